import { createEmptyDatabase } from "@/test/support/database";
import { startDatabaseProxy } from "@/test/support/databaseProxy";
import { recordLogs } from "@/test/support/logs";
import { sql } from "drizzle-orm";
import { once } from "node:events";
import { expect, onTestFinished, test, vi } from "vitest";
import { connectDatabase } from "../db/database";
import { startWorker } from "./startWorker";

const NEVER = "0 0 31 2 *";

const waitUntil = (isDone) => vi.waitUntil(isDone, 50_000);

async function setUp() {
	const database = await createEmptyDatabase();
	const proxy = await startDatabaseProxy(database.url);
	const logs = recordLogs();
	const db = connectDatabase(proxy.url, logs.logger, { max: 4 });
	onTestFinished(async () => {
		await db.$client.end();
		await proxy.close();
		await database.drop();
	});
	return { db, proxy, ...logs };
}

test("a worker outlives the database going away during a job", async () => {
	const { db, proxy, logger, count } = await setUp();
	const run = vi.fn(async () => {});
	run.mockImplementationOnce(async () => {
		proxy.cut();
		await db.execute(sql`select ${"private value"}`);
	});
	const worker = await startWorker(
		{ db, logger },
		{ job: { cron: NEVER, run } },
	);
	await waitUntil(() => count("A job failed") && count("The job queue failed"));

	proxy.restore();
	await waitUntil(() => run.mock.calls.length === 2);
	await worker.stop();
	expect(count("private value")).toBe(0);
});

test("stopping tells the job in hand, and waits for it", async () => {
	const { db, logger } = await setUp();
	const run = vi.fn(async ({ signal }) => {
		await once(signal, "abort");
		await db.execute("select pg_sleep(0.1)");
	});
	const worker = await startWorker(
		{ db, logger },
		{ job: { cron: NEVER, run } },
	);
	await waitUntil(() => run.mock.calls.length === 1);
	await worker.stop();
	expect(run).toHaveResolvedTimes(1);
});
