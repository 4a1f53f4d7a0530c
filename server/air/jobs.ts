import { DAY_MS } from "@coatcheck/core/time/durations";
import { unlessLocked } from "../db/lock";
import type { RecurringJob } from "../jobs/RecurringJob";
import { createFeedPoller, type FeedServices } from "./feeds";
import { pruneAir } from "./prune";
import type { AirSettings } from "./settings";

export function createAirJobs(
	{ db, logger, now }: FeedServices,
	{ AIR_FEEDS, AIR_KEEP_DAYS }: AirSettings,
): Record<"pollAirFeeds" | "pruneAir", RecurringJob> {
	// Logs name a feed by its place in the list, because its address may hold a key.
	const pollers = AIR_FEEDS.map((feed, index) =>
		createFeedPoller(feed, {
			db,
			logger: logger.child({ feed: index + 1 }),
			now,
		}),
	);
	return {
		pollAirFeeds: {
			cron: "*/10 * * * *",
			// Polls of a slow feed would pile up and take every slot of the workers.
			run: ({ signal }) =>
				unlessLocked(db, "pollAirFeeds", async () => {
					for (const poll of pollers) await poll(signal);
				}),
		},
		pruneAir: {
			cron: "25 * * * *",
			run: () => pruneAir(db, now() - AIR_KEEP_DAYS * DAY_MS),
		},
	};
}
