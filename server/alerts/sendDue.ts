import { loadInstalls } from "../installs/loadInstalls";
import type { AlertServices } from "./AlertServices";
import { shareBulletins } from "./bulletins";
import { claimBatch, type Batch } from "./claimBatch";
import { createCourier, type Courier } from "./courier";
import { servePlace, type Served } from "./servePlace";
import { settleBatch } from "./settleBatch";

interface RoundOptions {
	/** Ends the round after the batch in hand. */
	signal?: AbortSignal;
	/** Called when more is due than one batch holds. */
	onBacklog?(): Promise<unknown>;
}

/** One round: batch after batch until nothing is due. Any number may run at once. */
export async function sendDue(
	services: AlertServices,
	{ signal, onBacklog }: RoundOptions = {},
): Promise<void> {
	const { db, logger, senders, now } = services;
	const couriers = new Map<string, Courier>();
	for (const [platform, sender] of Object.entries(senders)) {
		if (sender) couriers.set(platform, createCourier(sender, now));
	}

	const claim = async (): Promise<Batch | null> =>
		signal?.aborted ? null : claimBatch(db, now());

	async function settle(batch: Batch, served: Served[]): Promise<void> {
		await settleBatch(db, batch, served, now());
		const hasFailure = served.some(({ outcome }) => outcome?.kind === "failed");
		logger[hasFailure ? "error" : "info"](
			{ places: served.length, pushes: countOutcomes(served) },
			"Served a batch",
		);
	}

	let batch = await claim();
	while (batch) {
		if (batch.hasMore) await onBacklog?.();
		const served = await serveBatch(services, batch, couriers);
		// In a burst, the next claim need not wait for this save. One that fails is made again.
		const next = batch.hasMore ? claim().catch(() => null) : null;
		await settle(batch, served);
		batch = (await next) ?? (await claim());
	}
}

async function serveBatch(
	services: AlertServices,
	{ keys, lookUpUntil, sendUntil }: Batch,
	couriers: Map<string, Courier>,
): Promise<Served[]> {
	const installs = await loadInstalls(
		services.db,
		keys.map(({ installId }) => installId),
	);
	const claimed = keys.flatMap(({ installId, id }) => {
		const install = installs.get(installId);
		const place = install?.places.find((each) => each.id === id);
		return install && place ? [{ install, place }] : [];
	});
	const places = claimed.map(({ place }) => place);
	const getBulletin = shareBulletins(services, places, lookUpUntil);
	const now = services.now();
	const served = await Promise.all(
		claimed.map(({ install, place }) => {
			const courier = couriers.get(install.platform);
			const turn = { install, place, courier, getBulletin, now, sendUntil };
			// Left unsettled, it comes round again when the claim runs out.
			return servePlace(turn).catch((err: unknown) => {
				services.logger.error({ err }, "A place could not be served");
			});
		}),
	);
	return served.filter((each) => each !== undefined);
}

function countOutcomes(served: readonly Served[]): Record<string, number> {
	const counts: Record<string, number> = {};
	for (const { outcome } of served) {
		if (!outcome) continue;
		const name =
			outcome.kind === "sent" ? "sent" : `${outcome.kind}: ${outcome.reason}`;
		counts[name] = (counts[name] ?? 0) + 1;
	}
	return counts;
}
