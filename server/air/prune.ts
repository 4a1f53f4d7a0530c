import { eq, lt, notExists } from "drizzle-orm";
import type { Database } from "../db/database";
import { lockAirTables } from "./lock";
import { airReadings, airStations } from "./schema";

/** Removes the readings from before a time, and the stations left with none. */
export function pruneAir(db: Database, before: number): Promise<void> {
	return db.transaction(async (tx) => {
		await lockAirTables(tx);
		await tx.delete(airReadings).where(lt(airReadings.time, new Date(before)));
		const ownReadings = tx
			.select()
			.from(airReadings)
			.where(eq(airReadings.stationId, airStations.id));
		await tx.delete(airStations).where(notExists(ownReadings));
	});
}
