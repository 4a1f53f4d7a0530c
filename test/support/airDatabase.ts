import { afterAll, beforeEach } from "vitest";
import { createTestDatabase } from "./database";

/** A test file's own database, with no station at the start of each test. */
export async function setUpAirDatabase() {
	const { db, drop } = await createTestDatabase();
	afterAll(drop);
	beforeEach(() => db.$client.query("delete from air_stations"));
	return db;
}
