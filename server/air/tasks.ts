import { DAY_MS } from "@coatcheck/core/time/durations";
import { createFeedPoller, type FeedServices } from "./feeds";
import { pruneAir } from "./prune";
import type { AirSettings } from "./settings";

// One attempt each: the next run is the retry.
export const AIR_CRONTAB = [
	"*/10 * * * * poll_air_feeds ?max=1&jobKey=poll_air_feeds",
	"25 * * * * prune_air ?max=1&jobKey=prune_air",
].join("\n");

export function createAirTasks(
	{ AIR_FEEDS, AIR_KEEP_DAYS }: AirSettings,
	{ db, logger, now }: FeedServices,
): Record<"poll_air_feeds" | "prune_air", () => Promise<void>> {
	// Logs name a feed by its place in the list, because its address may hold a key.
	const pollers = AIR_FEEDS.map((feed, index) =>
		createFeedPoller(feed, {
			db,
			logger: logger.child({ feed: index + 1 }),
			now,
		}),
	);
	return {
		async poll_air_feeds() {
			for (const poll of pollers) await poll();
		},
		prune_air: () => pruneAir(db, now() - AIR_KEEP_DAYS * DAY_MS),
	};
}
