import { MAX_READING_AGE_MS } from "@coatcheck/core/air/report";
import { HOUR_MS } from "@coatcheck/core/time/durations";
import { toInstant } from "@coatcheck/core/time/instant";
import type { Database } from "../db/database";
import type { Logger } from "../logger";
import { StatusError } from "./download";
import { importFile } from "./importFile";
import type { Feed } from "./settings";

// Files come late and get revised, so look at every hour that can still count.
const HOURS_BACK = MAX_READING_AGE_MS / HOUR_MS;

const NOT_MODIFIED = 304;
// S3 answers 403 for a file that is not there.
const NOT_PUBLISHED = [403, 404];

export interface FeedServices {
	db: Database;
	logger: Logger;
	now: () => number;
}

/** The feed's files for the last hours, oldest first. */
export function listAddresses({ address }: Feed, now: number): string[] {
	const addresses = Array.from({ length: HOURS_BACK + 1 }, (_, index) => {
		const time = toInstant(now - (HOURS_BACK - index) * HOUR_MS);
		return address
			.replaceAll("{YYYY}", time.slice(0, 4))
			.replaceAll("{MM}", time.slice(5, 7))
			.replaceAll("{DD}", time.slice(8, 10))
			.replaceAll("{HH}", time.slice(11, 13));
	});
	return [...new Set(addresses)];
}

/** Each call imports what the feed has anew. Failures are logged; the next call retries. */
export function createFeedPoller(
	feed: Feed,
	{ db, logger, now }: FeedServices,
): (signal: AbortSignal) => Promise<void> {
	let etags = new Map<string, string | undefined>();

	async function pollAddress(
		address: string,
		signal: AbortSignal,
	): Promise<{ isMissing: boolean }> {
		try {
			const { stored, unchanged, skipped, etag } = await importFile(
				db,
				address,
				{ now, signal, encoding: feed.encoding, etag: etags.get(address) },
			);
			etags.set(address, etag);
			const reasons = skipped.map(({ reason, count }) => [reason, count]);
			logger.info(
				{ stored, unchanged, skipped: Object.fromEntries(reasons) },
				"Imported an air feed's file",
			);
		} catch (err) {
			const status = err instanceof StatusError ? err.status : 0;
			if (NOT_PUBLISHED.includes(status)) return { isMissing: true };
			if (status !== NOT_MODIFIED && !signal.aborted)
				logger.warn({ err }, "Could not import an air feed's file");
		}
		return { isMissing: false };
	}

	return async (signal) => {
		const addresses = listAddresses(feed, now());
		etags = new Map(addresses.map((address) => [address, etags.get(address)]));
		const outcomes = [];
		for (const address of addresses) {
			if (signal.aborted) return;
			outcomes.push(await pollAddress(address, signal));
		}
		if (outcomes.every(({ isMissing }) => isMissing))
			logger.warn("An air feed has no recent file, or refuses access");
	};
}
