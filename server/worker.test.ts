import { createTestDatabase } from "@/test/support/database";
import { seedInstalls } from "@/test/support/seedInstalls";
import { DAY_MS } from "@coatcheck/core/time/durations";
import { fork } from "node:child_process";
import { once } from "node:events";
import { expect, onTestFinished, test, vi } from "vitest";

function runEntry(env) {
	// From a folder that has no .env, so a developer's credentials stay out of it.
	const child = fork(`${import.meta.dirname}/worker.ts`, {
		cwd: `${import.meta.dirname}/jobs`,
		execArgv: ["--import", "tsx"],
		silent: true,
		env,
	});
	onTestFinished(() => void child.kill("SIGKILL"));
	const entry = { child, output: "", closed: once(child, "close") };
	for (const stream of [child.stdout, child.stderr])
		stream.on("data", (text) => (entry.output += text));
	return entry;
}

test("without credentials the worker says so, sends nothing and stops cleanly", async () => {
	const { db, url, drop } = await createTestDatabase();
	onTestFinished(drop);
	await seedInstalls(db, {
		count: 2,
		now: Date.now() - DAY_MS,
		vary: () => ({ plusUntil: Date.now() + DAY_MS }),
	});

	const entry = runEntry({ DATABASE_URL: url });
	await vi.waitUntil(() => entry.output.includes("Served a batch"), 50_000);
	entry.child.kill("SIGTERM");

	expect(await entry.closed).toEqual([0, null]);
	expect(entry.output).toContain('"places":2,"pushes":{}');
	expect(entry.output.match(/has no credentials/g)).toHaveLength(5);
	expect(entry.output).not.toContain('"level":"error"');
});

test("the worker names a setting that is missing", async () => {
	const entry = runEntry({});
	expect(await entry.closed).toEqual([1, null]);
	expect(entry.output).toContain("The worker could not run: DATABASE_URL");
});
