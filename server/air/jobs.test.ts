import { listen } from "@/dev/backend/listen";
import {
	listStoredValues,
	NOON,
	ownFile,
	storeStationFile,
} from "@/test/support/air";
import { setUpAirDatabase } from "@/test/support/airDatabase";
import express from "express";
import { gzipSync } from "node:zlib";
import { expect, onTestFinished, test } from "vitest";
import { createLogger } from "../logger";
import { readSettings } from "../settings";
import { listAddresses } from "./feeds";
import { importFile } from "./importFile";
import { createAirJobs } from "./jobs";
import { airStations } from "./schema";
import { airSettingsSchema } from "./settings";

const db = await setUpAirDatabase();

const now = () => NOON;

async function serve(handler) {
	const server = await listen(express().use(handler));
	onTestFinished(server.close);
	return server.url;
}

function setUp(env, signal = new AbortController().signal) {
	const logs = [];
	const logger = createLogger("warn", { write: (line) => logs.push(line) });
	const jobs = createAirJobs(
		{ db, logger, now },
		readSettings(airSettingsSchema, env),
	);
	return { logs, run: (name) => jobs[name].run({ signal }) };
}

test("a feed's address is filled in for each hour that can still count, in UTC", () => {
	const address = "{YYYY}/{YYYY}{MM}{DD}{HH}";
	expect(listAddresses({ address }, Date.parse("2027-01-01T01:40Z"))).toEqual([
		"2026/2026123121",
		"2026/2026123122",
		"2026/2026123123",
		"2027/2027010100",
		"2027/2027010101",
	]);
	expect(listAddresses({ address: "latest" }, NOON)).toEqual(["latest"]);
});

test("there are no feeds by default, and a mistyped one is named", () => {
	const read = (AIR_FEEDS) => readSettings(airSettingsSchema, { AIR_FEEDS });
	expect(read(undefined).AIR_FEEDS).toEqual([]);
	expect(() => read("air.csv")).toThrow(
		"AIR_FEEDS.0.address: Expected an http",
	);
	expect(() => read("https://a.test/{hh}")).toThrow("only the fields");
	expect(() => read("https://a.test/#encoding=x")).toThrow("an encoding");
});

test("polling takes late files and does not download unchanged ones again", async () => {
	const files = { "/10.gz": ownFile({ hours: -2, pm25: 10 }) };
	const sent = [];
	const url = await serve(({ path, headers }, response) => {
		if (!files[path]) return response.sendStatus(404);
		if (headers["if-none-match"] === '"1"') return response.sendStatus(304);
		sent.push(path);
		response.set("ETag", '"1"').end(gzipSync(files[path]));
	});
	const { run, logs } = setUp({ AIR_FEEDS: `${url}/{HH}.gz` });
	await run("pollAirFeeds");
	files["/09.gz"] = ownFile({ hours: -3, pm25: 9 });
	await run("pollAirFeeds");
	expect(await listStoredValues(db)).toEqual([9, 10]);
	expect(sent).toEqual(["/10.gz", "/09.gz"]);
	expect(logs).toEqual([]);
});

test.each([
	["HTTP status 500", (response) => response.sendStatus(500)],
	["no recent file", (response) => response.sendStatus(403)],
	["This is HTML", (response) => response.send("<html>Back soon</html>")],
	["download failed", (response) => response.destroy()],
	[
		"download failed",
		(response) => response.write(`${ownFile({})}\n`, () => response.destroy()),
	],
])(
	"a bad feed is logged as %j and the next still runs",
	async (cause, fail) => {
		const good = Buffer.from(ownFile({ name: "León", pm25: 7 }), "latin1");
		const url = await serve(({ path }, response) =>
			path === "/good" ? response.end(good) : fail(response),
		);
		const { run, logs } = setUp({
			AIR_FEEDS: `${url}/bad?key=secret ${url}/good#encoding=latin1`,
		});
		await run("pollAirFeeds");
		expect(logs).toEqual([expect.stringContaining(cause)]);
		expect(logs[0]).not.toContain("secret");
		expect(await listStoredValues(db)).toEqual([7]);
	},
);

test.each([
	["before its reply", () => {}],
	["within its reply", (_, response) => response.write(ownFile({}))],
])("a feed that hangs %s is given up", async (_, handler) => {
	const url = await serve(handler);
	await expect(
		importFile(db, url, { now, silenceLimitMs: 200 }),
	).rejects.toThrow("timed out");
	expect(await listStoredValues(db)).toEqual([]);
});

test("stopping the worker ends a poll", async () => {
	const stop = new AbortController();
	let requests = 0;
	const url = await serve(() => {
		requests += 1;
		stop.abort();
	});
	const { run, logs } = setUp({ AIR_FEEDS: `${url}/{HH}` }, stop.signal);
	await run("pollAirFeeds");
	expect({ requests, logs }).toEqual({ requests: 1, logs: [] });
});

test("one poll runs at a time, and one that loses its connection holds up no other", async () => {
	const stop = new AbortController();
	const paths = [];
	const url = await serve(({ path }, response) => {
		paths.push(path);
		if (path === "/quick") response.end(ownFile({}));
	});
	const slow = setUp({ AIR_FEEDS: `${url}/slow` }, stop.signal).run(
		"pollAirFeeds",
	);
	await expect.poll(() => paths, { timeout: 30_000 }).toHaveLength(1);
	const other = setUp({ AIR_FEEDS: `${url}/quick` });
	await other.run("pollAirFeeds");
	expect(paths).toEqual(["/slow"]);

	await db.execute(`select pg_terminate_backend(pid, 30000) from pg_locks
		join pg_database on pg_database.oid = database
		where locktype = 'advisory' and datname = current_database()`);
	await other.run("pollAirFeeds");
	expect(paths).toEqual(["/slow", "/quick"]);
	stop.abort();
	await slow;
});

test("pruning removes old readings and the stations left empty", async () => {
	await storeStationFile(
		db,
		ownFile(
			{ name: "Closed", hours: -49 },
			{ hours: -49 },
			{ hours: -48, pm25: 1 },
			{ hours: 5, pm25: 2 },
		),
	);
	await setUp({ AIR_KEEP_DAYS: "2" }).run("pruneAir");
	expect(await listStoredValues(db)).toEqual([1, 2]);
	expect(await db.select().from(airStations)).toMatchObject([{ name: "Park" }]);
});
