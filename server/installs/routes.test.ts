import { makePlace } from "@/test/support/places";
import { setUpScheduler } from "@/test/support/scheduler";
import { makePrefs, march } from "@/test/support/subscriber";
import { toInstant } from "@coatcheck/core/time/instant";
import { describe, expect, test, vi } from "vitest";
import { createAlertJobs } from "../alerts/jobs";
import { startWorker } from "../jobs/startWorker";

const world = setUpScheduler();

/** Every row of every table, the queue's included, as text. */
async function dumpDatabase() {
	const { rows } = await world.db.execute(`
		select query_to_xml(format('table %I.%I', schemaname, tablename), false, false, '')
		from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`);
	return JSON.stringify(rows);
}

describe("registering", () => {
	test("is new exactly once, however many tries arrive together", async () => {
		const { register } = world.connect();
		const replies = await Promise.all([register(), register(), register()]);
		expect(replies.map(({ status }) => status).sort()).toEqual([201, 204, 204]);
	});

	test("never puts the first launch after the server's first sight", async () => {
		const { register, read } = world.connect();
		await register({ firstLaunchAt: "9999-12-31T23:59:59-12:00" });
		world.time = march(9);
		await register();
		expect((await read()).firstLaunchAt).toBe(march(2));
		await register({ firstLaunchAt: toInstant(march(1)) });
		expect((await read()).firstLaunchAt).toBe(march(1));
		const ancient = await register({ firstLaunchAt: "0000-01-01T00:00:00Z" });
		expect(ancient.status).toBe(204);
	});

	test("must come first", async () => {
		const { put } = world.connect();
		const unknown = { status: 404, code: "unknown_install" };
		const proof = { store: "google", purchaseToken: "any" };
		expect(await put("prefs", makePrefs())).toMatchObject(unknown);
		expect(await put("places", [])).toMatchObject(unknown);
		expect(await put("purchase", proof)).toMatchObject(unknown);
		expect(world.play.requests).toEqual([]);
	});
});

test.each([
	["morningTime", { quietStart: "22:00", quietEnd: "07:00" }],
	["quietEnd", { quietStart: "22:00", quietEnd: "22:00" }],
	["afternoonTime", { afternoonTime: "4pm" }],
])("bad prefs name %s and change nothing", async (field, prefs) => {
	const { put, read } = await world.install();
	expect(await put("prefs", makePrefs(prefs))).toMatchObject({
		status: 400,
		message: expect.stringMatching(`^${field}: `),
	});
	expect((await read()).prefs).toEqual(makePrefs());
});

describe("places", () => {
	test("are replaced as a whole, and a fifth is refused", async () => {
		const { put, read } = await world.install();
		const five = ["Bath", "Paris", "Rome", "Tokyo", "Suva"].map((name) =>
			makePlace(name),
		);
		const listNames = async () => (await read()).places.map(({ name }) => name);
		expect((await put("places", five)).message).toContain("Up to four places");
		expect(await listNames()).toEqual(["Bristol"]);
		await Promise.all(five.map((place) => put("places", [place])));
		expect(await listNames()).toHaveLength(1);
		await put("places", []);
		expect(await listNames()).toEqual([]);
	});

	test("keep only the latest position, rounded", async () => {
		const here = makePlace("Tokyo", { isCurrentLocation: true });
		const { put, read } = await world.install({ places: [here] });
		expect(await world.runAt(march(2, "18:00"))).toHaveLength(1);

		const moved = { name: "Osaka", lat: 34.69374, lon: 135.50218 };
		await put("places", [{ ...here, ...moved }]);
		expect((await read()).places).toMatchObject([{ lat: 34.69, lon: 135.5 }]);
		const dump = await dumpDatabase();
		expect(dump).toContain("135.5");
		expect(dump).not.toContain(String(here.lon));
	});
});

describe("another install", () => {
	test("can't be named in a path or a body", async () => {
		const owner = await world.install();
		const before = await owner.read();
		const { send, register } = await world.install();
		const path = `/installs/${owner.id}`;
		const replies = await Promise.all([
			register({ installId: owner.id }),
			send("PUT", `${path}/prefs`, makePrefs({ clock: "12h" })),
			send("PUT", `${path}/places`, []),
			send("PUT", `${path}/purchase`, {}),
			send("DELETE", path),
		]);
		expect(replies.map(({ status }) => status)).toEqual(Array(5).fill(403));
		expect(await owner.read()).toEqual(before);
	});

	test("is untouched by one that uses its place's id and its token", async () => {
		const owner = await world.install();
		await world.runAt(march(2, "03:00"));
		const before = [await owner.read(), await world.readLog()];

		const other = await world.install({
			pushToken: owner.token,
			places: [makePlace("Tokyo", { id: owner.places[0].id })],
		});
		expect((await other.read()).places).toMatchObject([{ name: "Tokyo" }]);
		await other.put("places", []);
		await other.remove();
		expect([await owner.read(), await world.readLog()]).toEqual(before);
	});
});

test("deleting leaves nothing of the install, and is safe to repeat", async () => {
	const { id, token, places, remove } = await world.install({
		plusUntil: march(31),
	});
	const traces = new RegExp([id, token, places[0].id, "Bristol"].join("|"));
	world.time = march(2, "03:00");
	const worker = await startWorker(
		world.services,
		createAlertJobs(world.services),
	);
	await vi.waitUntil(() => world.apns.delivered.pop(), 50_000);
	await worker.stop();
	expect(await world.readLog()).toHaveLength(1);
	expect(await dumpDatabase()).toMatch(traces);

	expect(await remove()).toEqual({ status: 204 });
	expect(await remove()).toEqual({ status: 204 });
	expect(await dumpDatabase()).not.toMatch(traces);
	expect(await world.runAt(march(2, "16:00"))).toEqual([]);
	expect(world.logLines.join()).not.toMatch(traces);
});
