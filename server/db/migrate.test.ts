import { createEmptyDatabase } from "@/test/support/database";
import { expect, onTestFinished, test } from "vitest";
import journal from "../migrations/meta/_journal.json";
import { migrateDatabase } from "./migrate";

test("programs that start at once apply each migration once", async () => {
	const { db, drop } = await createEmptyDatabase();
	onTestFinished(drop);

	await Promise.all([1, 2, 3].map(() => migrateDatabase(db)));

	const applied = await db.execute("select from drizzle.__drizzle_migrations");
	expect(applied.rowCount).toBe(journal.entries.length);
});
