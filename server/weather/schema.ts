import { date, integer, pgTable } from "drizzle-orm/pg-core";

export const weatherKitCalls = pgTable("weatherkit_calls", {
	/** In UTC. */
	day: date("day").primaryKey(),
	calls: integer("calls").notNull(),
});
