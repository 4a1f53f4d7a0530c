import { toInstant } from "@coatcheck/core/time/instant";
import { eq, lt, sql } from "drizzle-orm";
import type { Database } from "../db/database";
import type { Logger } from "../logger";
import { weatherKitCalls } from "./schema";

export interface Budget {
	/** Counts one call. False, counting nothing, once the day's are spent. */
	spend(now: number): Promise<boolean>;
}

export function toUtcDay(time: number): string {
	return toInstant(time).slice(0, 10);
}

export async function countCalls(db: Database, day: string): Promise<number> {
	const [row] = await db
		.select()
		.from(weatherKitCalls)
		.where(eq(weatherKitCalls.day, day));
	return row?.calls ?? 0;
}

/** Kept in the database, so that it holds across servers, workers and restarts. */
export function createDailyBudget(
	db: Database,
	dailyCalls: number,
	logger: Logger,
): Budget {
	const count = db
		.insert(weatherKitCalls)
		.values({ day: sql.placeholder("day"), calls: 1 })
		.onConflictDoUpdate({
			target: weatherKitCalls.day,
			set: { calls: sql`${weatherKitCalls.calls} + 1` },
			setWhere: lt(weatherKitCalls.calls, dailyCalls),
		})
		// Every call queues on this row, so none waits for the disk. A database
		// crash may forget the last moment's calls.
		.returning({
			mode: sql`set_config('synchronous_commit', 'off', true)`,
		})
		.prepare("count_weatherkit_call");

	let spentDay: string | undefined;
	return {
		async spend(now) {
			const day = toUtcDay(now);
			if (day === spentDay) return false;
			const counted = await count.execute({ day });
			if (counted.length > 0) return true;
			if (day !== spentDay)
				logger.error({ dailyCalls }, "The day's WeatherKit budget is spent");
			spentDay = day;
			return false;
		},
	};
}
