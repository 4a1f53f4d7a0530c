import { DAY_MS } from "@coatcheck/core/time/durations";
import { instantSchema } from "@coatcheck/core/time/instant";
import { mapWeatherKit } from "@coatcheck/core/weather/mapWeatherKit";
import type { AlertServices } from "@coatcheck/server/alerts/AlertServices";
import { createAlertJobs } from "@coatcheck/server/alerts/jobs";
import { sendDue } from "@coatcheck/server/alerts/sendDue";
import type {
	PurchaseReference,
	StoreCheck,
	StoreVerdict,
} from "@coatcheck/server/billing/StoreCheck";
import { parseInput } from "@coatcheck/server/http/errors";
import { recheckPurchases } from "@coatcheck/server/installs/purchases";
import { startWorker } from "@coatcheck/server/jobs/startWorker";
import { json, Router } from "express";
import { z } from "zod/v3";
import {
	DEV_PURCHASE_TOKENS,
	SCENARIO_LABELS,
	type Scenario,
} from "../scenarios";
import { buildFixedReply } from "../weather/fixedWeather";
import { createPushInbox } from "./devAlertsInbox";
import type { FetchSnapshot } from "./fakeBackend";

const roundSchema = z.object({
	now: instantSchema.transform(Date.parse),
	scenario: z
		.custom<Scenario>((name) => Object.hasOwn(SCENARIO_LABELS, String(name)))
		.default("sample"),
});

interface DevAlertsOptions extends Pick<
	AlertServices,
	"db" | "logger" | "findAir"
> {
	fetchSnapshot: FetchSnapshot;
}

export interface DevAlerts {
	routes: Router;
	storeCheck: StoreCheck;
	/** The scheduler's clock, which the install routes must share. */
	now(): number;
	close(): Promise<void>;
}

/**
 * The real scheduler in this process. `POST /dev/scheduler` takes it off the wall
 * clock for good, and answers once a round at the given time is over.
 */
export async function startDevAlerts({
	fetchSnapshot,
	...given
}: DevAlertsOptions): Promise<DevAlerts> {
	let round: z.infer<typeof roundSchema> | undefined;
	const now = (): number => round?.now ?? Date.now();
	const { sender, routes } = createPushInbox();
	const getSnapshot: AlertServices["getSnapshot"] = async (query) => {
		if (!round || round.scenario === "sample")
			return fetchSnapshot(query, now());
		const { timeZone } = query;
		const reply = buildFixedReply(round.scenario, timeZone, now());
		return mapWeatherKit(reply, { timeZone, fetchedAt: now() });
	};
	const services = {
		...given,
		now,
		getSnapshot,
		storeCheck: believeDevStore(now),
		senders: { ios: sender, android: sender, web: sender },
	};

	const worker = await startWorker(services, createAlertJobs(services));
	let stopping: Promise<void> | undefined;
	const close = (): Promise<void> => (stopping ??= worker.stop());

	return {
		now,
		close,
		storeCheck: services.storeCheck,
		routes: Router()
			.use(routes)
			.post("/dev/scheduler", json(), async (request, response) => {
				const asked = parseInput(roundSchema, request.body);
				await close();
				round = asked;
				await recheckPurchases(services);
				await sendDue(services);
				response.sendStatus(204);
			}),
	};
}

function believeDevStore(now: () => number): StoreCheck {
	async function recheck(reference: PurchaseReference): Promise<StoreVerdict> {
		if (!Object.values(DEV_PURCHASE_TOKENS).includes(reference.id))
			return { kind: "invalid", reason: "Not from the dev store" };
		const isActive = reference.id === DEV_PURCHASE_TOKENS.active;
		const plusUntil = now() + (isActive ? 30 * DAY_MS : 0);
		return { kind: "verified", reference, plusUntil };
	}
	return {
		recheck,
		verify: (proof) =>
			recheck({
				store: proof.store,
				id:
					proof.store === "google"
						? proof.purchaseToken
						: proof.signedTransaction,
			}),
	};
}
