import { ownFile } from "@/test/support/air";
import { createEmptyDatabase } from "@/test/support/database";
import { NO_AIR_READING } from "@coatcheck/core/air/report";
import { execFile } from "node:child_process";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";

/** Runs npm scripts from a folder of their own, on a database with no tables. */
async function setUp(files = {}) {
	const database = await createEmptyDatabase();
	const cwd = await mkdtemp(join(tmpdir(), "coatcheck-air-"));
	onTestFinished(database.drop);
	onTestFinished(() => rm(cwd, { recursive: true }));
	for (const [name, text] of Object.entries(files))
		await writeFile(join(cwd, name), text);
	const env = { ...process.env, DATABASE_URL: database.url };
	return (script, ...args) =>
		new Promise((resolve) => {
			execFile(
				"npm",
				["--prefix", process.cwd(), "run", "--silent", script, "--", ...args],
				{ cwd, env },
				(error, stdout, stderr) =>
					resolve({ code: error?.code ?? 0, stdout, stderr }),
			);
		});
}

test("air:import reports on each file, and air:lookup prints the reading", async () => {
	const rows = [{ lon: -3.2, pm25: 80 }, { pm25: 999 }, { pm25: "high" }];
	const run = await setUp({
		"page.html": "<html>",
		"my air.csv": ownFile(...rows).replaceAll("2026", "2020"),
	});

	const imported = await run(
		"air:import",
		"page.html",
		"gone.csv",
		"my air.csv",
	);
	expect(imported.code).toBe(1);
	expect(imported.stderr).toContain("page.html was not imported: This is HTML");
	expect(imported.stderr).toMatch(/gone.csv was not imported: .*no such file/);
	expect(imported.stdout.trim().split(/\n */)).toEqual([
		"my air.csv (Coatcheck): 1 stored, 0 unchanged, 2 skipped",
		"1  900 µg/m³ or more, a fault code",
		'1  value is not a number like 12.5 (first on line 4: "high")',
	]);

	const found = await run(
		"air:lookup",
		"--lat=50",
		"--lon=-3.2",
		"--at",
		"2020-03-14T13:00:00+01:00",
	);
	expect(JSON.parse(found.stdout)).toMatchObject({ index: 4, pm25: 80 });
});

test("air:lookup answers on a new database, and names a bad option", async () => {
	const run = await setUp();
	const empty = await run("air:lookup", "--lat=0", "--lon=0");
	expect(empty.code).toBe(0);
	expect(JSON.parse(empty.stdout)).toEqual(NO_AIR_READING);
	expect(await run("air:lookup", "--lat=91", "--lon=0")).toEqual({
		code: 1,
		stdout: "",
		stderr: expect.stringMatching(/--lat: .*90\nUsage/),
	});
});
