import { apnsError } from "@/test/support/apnsServer";
import { fcmError } from "@/test/support/fcmServer";
import { makePlace } from "@/test/support/places";
import { setUpScheduler } from "@/test/support/scheduler";
import { seedInstalls } from "@/test/support/seedInstalls";
import { makePrefs, makeWatchedPlace, march } from "@/test/support/subscriber";
import { SECOND_MS } from "@coatcheck/core/time/durations";
import { once } from "node:events";
import { createServer } from "node:net";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { createApnsSender } from "../push/apnsSender";

const world = setUpScheduler();
const { install, runAt, readLog } = world;

const listTokens = async (time) =>
	(await runAt(march(2, time))).map(({ token }) => token);
const fail = () => Promise.reject(new Error("Down"));

describe("a push service", () => {
	test("that calls a token dead costs only that token, until the app sends it again", async () => {
		const good = await install();
		const iphone = await install();
		const android = await install({ platform: "android" });
		const diedAt = march(2, "01:00");
		world.apns.answer(iphone.token, apnsError(410, "Unregistered", diedAt));
		world.fcm.answer(android.token, fcmError(404, "UNREGISTERED"));

		expect(await listTokens("03:00")).toEqual([good.token]);
		expect(await readLog()).toMatchObject([{ installId: good.id }]);
		expect((await iphone.read()).pushToken).toBeNull();
		await android.register();
		expect(await listTokens("16:00")).toEqual([good.token, android.token]);
	});

	test("can't drop a token that was registered after it died", async () => {
		const { token } = await install();
		world.apns.answer(token, apnsError(410, "Unregistered", march(1)));
		expect(await listTokens("03:00")).toEqual([]);
		expect(await listTokens("16:00")).toEqual([token]);
	});

	test("that asks for a pause gets it, and the retry skips those served", async () => {
		const served = await install();
		const { token } = await install();
		world.apns.answer(token, apnsError(503, "ServiceUnavailable"));
		expect(await listTokens("03:00")).toEqual([served.token]);
		expect(await listTokens("03:14")).toEqual([]);
		expect(await listTokens("03:19")).toEqual([token]);
		expect(await readLog()).toHaveLength(2);
	});

	test("that refuses our setup is reported, and the token kept", async () => {
		const { token } = await install();
		world.apns.answer(token, apnsError(403, "InvalidProviderToken"));
		expect(await listTokens("03:00")).toEqual([]);
		expect(await listTokens("03:30")).toEqual([]);
		expect(await listTokens("16:00")).toEqual([token]);
		expect(world.logLines[0]).toMatch(/"error".*InvalidProviderToken/);
	});

	test.each(["page502", apnsError(400, "BadTopic")])(
		"that answers %j does not use up a change",
		async (reply) => {
			const { token } = await install();
			await listTokens("08:00");
			world.weather = () => ({ all: { windGust: 70 } });
			world.apns.answer(token, reply);
			expect(await listTokens("09:00")).toEqual([]);
			expect(await listTokens("10:00")).toEqual([token]);
		},
	);

	test("that hangs is tried again, and the other service goes ahead", async () => {
		const iphone = await install();
		const android = await install({ platform: "android" });
		const { senders } = world.services;
		const silent = createServer().listen(0, "127.0.0.1");
		await once(silent, "listening");
		onTestFinished(() => void silent.close());
		const host = { address: "127.0.0.1", port: silent.address().port };
		senders.ios = createApnsSender({
			...world.apns.options,
			host,
			timeoutMs: 200,
		});
		onTestFinished(senders.ios.close);

		expect(await listTokens("03:00")).toEqual([android.token]);
		senders.ios = world.apns.sender;
		expect(await listTokens("03:01")).toEqual([iphone.token]);
	});

	test("that is down is not waited for once per push", async () => {
		await seedInstalls(world.db, { count: 400, now: march(2) });
		const { senders } = world.services;
		const timeOut = { kind: "retry", reason: "Timeout", waitMs: 10_000 };
		senders.ios = { send: vi.fn().mockResolvedValue(timeOut) };

		expect(await listTokens("03:00")).toHaveLength(200);
		expect(senders.ios.send.mock.calls.length).toBeLessThanOrEqual(100);
		senders.ios = world.apns.sender;
		expect(await listTokens("03:01")).toHaveLength(200);
	});
});

describe("weather", () => {
	test("that fails for one place holds up no other, and is tried again", async () => {
		const bristol = await install();
		const bath = await install({ places: [makePlace("Bath")] });
		world.weather = ({ lat }) => (lat === bath.places[0].lat ? fail() : {});
		expect(await listTokens("03:00")).toEqual([bristol.token]);
		world.weather = () => ({});
		expect(await listTokens("03:01")).toEqual([bath.token]);
	});

	test.each([{ hourly: [] }, { hourCount: 3 }, { all: { precipProb: null } }])(
		"that lacks the hours ahead makes no summary, and is tried again: %j",
		async (weather) => {
			const { token } = await install();
			world.weather = () => weather;
			expect(await listTokens("03:00")).toEqual([]);
			world.weather = () => ({});
			expect(await listTokens("03:01")).toEqual([token]);
		},
	);

	test("that looks may no longer have still reaches a summary at the same position", async () => {
		await install({
			places: [makePlace("Bristol", { summariesEnabled: false })],
		});
		const { token } = await install();
		const { getSnapshot } = world.services;
		world.services.getSnapshot = (query, purpose) =>
			purpose === "look" ? fail() : getSnapshot(query);
		await listTokens("02:00");
		expect(await listTokens("03:00")).toEqual([token]);
		expect(world.weatherCalls).toHaveLength(1);
	});

	test("that hangs for one place holds up no other", async () => {
		const bristol = await install();
		const bath = await install({ places: [makePlace("Bath")] });
		world.weather = ({ lat }) =>
			lat === bath.places[0].lat &&
			vi.waitUntil(() => world.apns.delivered.length > 0, 50_000);
		expect(await listTokens("03:00")).toEqual([bristol.token, bath.token]);
	});

	test("that is slow everywhere ends a batch before its claim does", async () => {
		await seedInstalls(world.db, {
			count: 100,
			now: march(2),
			vary: (index) => ({
				places: [makeWatchedPlace("Bristol", { lat: index / 100 })],
			}),
		});
		world.weather = () => void (world.time += 2 * SECOND_MS);
		const tokens = await listTokens("03:00");
		expect((await readLog())[0].sentAt).toBeLessThan(march(2, "03:02"));
		world.weather = () => ({});
		expect([...tokens, ...(await listTokens("03:30"))]).toHaveLength(100);
	});

	test("is enough when the air lookup fails", async () => {
		const { token } = await install();
		world.air = fail;
		expect(await listTokens("03:00")).toEqual([token]);
	});
});

describe("a write while the place is in a worker's hands", () => {
	test("keeps its effect on the schedule", async () => {
		const { put, token } = await install({ plusUntil: march(31) });
		const prefs = makePrefs({ afternoonTime: "03:02" });
		world.weather = () => put("prefs", prefs).then(() => ({}));
		expect(await listTokens("03:00")).toEqual([token]);
		expect(await listTokens("03:01")).toEqual([]);
		expect(await listTokens("03:02")).toEqual([token]);
	});

	test("that deletes the install leaves no log, and the batch still counts", async () => {
		const staying = await install();
		const leaving = await install();
		world.weather = () => leaving.remove().then(() => ({}));
		await listTokens("03:00");
		expect(await leaving.read()).toBeUndefined();
		expect(await readLog()).toMatchObject([{ installId: staying.id }]);
	});
});
