import { ApiError } from "@coatcheck/core/api/errors";
import { instantSchema } from "@coatcheck/core/time/instant";
import { mapWeatherKit } from "@coatcheck/core/weather/mapWeatherKit";
import type { AlertServices } from "@coatcheck/server/alerts/AlertServices";
import { createAlertJobs } from "@coatcheck/server/alerts/jobs";
import { sendDue } from "@coatcheck/server/alerts/sendDue";
import type { StoreCheck } from "@coatcheck/server/billing/StoreCheck";
import { parseInput } from "@coatcheck/server/http/errors";
import { recheckPurchases } from "@coatcheck/server/installs/purchases";
import { json, Router } from "express";
import { z } from "zod/v3";
import { SCENARIO_LABELS, type Scenario } from "../scenarios";
import { buildFixedReply } from "../weather/fixedWeather";
import { createPushInbox } from "./devAlertsInbox";
import { believeDevStore } from "./devStore";
import { SCHEDULER_OFF, startDevWorker } from "./devWorker";
import type { FetchSnapshot } from "./fakeBackend";
import { hasRealInstalls } from "./realInstalls";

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

	const worker = await startDevWorker(services, createAlertJobs(services));

	return {
		now,
		close: worker.stop,
		storeCheck: services.storeCheck,
		routes: Router()
			.use(routes)
			.post("/dev/scheduler", json(), async (request, response) => {
				const asked = parseInput(roundSchema, request.body);
				await worker.stop();
				if (await hasRealInstalls(services.db))
					throw new ApiError(503, "unavailable", SCHEDULER_OFF);
				round = asked;
				await recheckPurchases(services);
				await sendDue(services);
				response.sendStatus(204);
			}),
	};
}
