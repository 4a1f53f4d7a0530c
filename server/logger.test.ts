import { createTestDatabase } from "@/test/support/database";
import { recordLogs } from "@/test/support/logs";
import { sql } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { expect, onTestFinished, test } from "vitest";

function logError(err) {
	const { logger, lines } = recordLogs();
	logger.error({ err }, "Failed");
	return JSON.parse(lines[0]).err;
}

test("a failed query is logged with its cause and without its values", async () => {
	const { db, drop } = await createTestDatabase();
	onTestFinished(drop);
	const query = db.execute(sql`select ${"Bristol\n    at Clifton"}::uuid`);

	const logged = logError(await query.catch((error) => error));

	expect(logged.cause).toMatchObject({ code: "22P02" });
	expect(JSON.stringify(logged)).not.toMatch(/Bristol|Clifton/);
});

test.each([
	["Can't fetch https://example.com/51/-2?q=Bath", "Can't fetch …"],
	[`No install ${randomUUID()}`, "No install …"],
	["Nothing at 51.45, -2.59", "Nothing at …, -…"],
	["Connection terminated unexpectedly", "Connection terminated unexpectedly"],
])("a message loses what may be a user's (%#)", (message, kept) => {
	const logged = logError(new Error("Outer", { cause: new Error(message) }));
	expect(logged.cause.message).toBe(kept);
	expect(logged.cause.stack).toMatch(/^ {4}at .*logger\.test\.ts/);
});
