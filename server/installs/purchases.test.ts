import { playError } from "@/test/support/playServer";
import { setUpScheduler } from "@/test/support/scheduler";
import { march } from "@/test/support/subscriber";
import { DAY_MS } from "@coatcheck/core/time/durations";
import { expect, test } from "vitest";

const world = setUpScheduler();
const PAST_PREVIEW = { firstLaunchAt: "2027-01-01T00:00:00Z" };

const subscribe = (plusUntil) => world.install({ ...PAST_PREVIEW, plusUntil });
const countPushes = async (time) => (await world.runAt(time)).length;

test("a purchase that the store confirms starts alerts, at the user's own times", async () => {
	const prefs = { morningTime: "07:30" };
	const { put } = await world.install({ ...PAST_PREVIEW, prefs });
	const proof = world.play.setSubscription("paid", { expiresAt: march(31) });
	expect(await put("purchase", proof)).toEqual({ status: 204 });
	expect(await countPushes(march(2, "03:00"))).toBe(0);
	expect(await countPushes(march(2, "07:30"))).toBe(1);
});

test("the client's own word, or a proof that has run out, gives no Plus", async () => {
	const { put, register } = await world.install(PAST_PREVIEW);
	const claim = { isPlus: true, plusUntil: march(31) };
	const ended = { state: "EXPIRED", expiresAt: march(1) };
	await register(claim);
	await put("purchase", {
		...world.play.setSubscription("old", ended),
		...claim,
	});
	expect(await countPushes(march(2, "03:00"))).toBe(0);
});

test.each([
	["a bad proof", 422, { store: "google", purchaseToken: "unknown" }],
	["a store that is down", 503, { store: "google", purchaseToken: "down" }],
	["a store not set up", 503, { store: "apple", signedTransaction: "a.b.c" }],
])("%s answers %i and changes nothing", async (_name, status, proof) => {
	const { put, read } = await subscribe(march(31));
	const before = await read();
	world.play.answer("down", "page502");
	expect(await put("purchase", proof)).toMatchObject({ status });
	expect(await read()).toEqual(before);
});

test("the store is asked daily and at expiry, so a renewal continues alerts", async () => {
	const { token } = await subscribe(march(3, "03:00"));
	const countAsks = () => world.play.requests.length - 1;
	await world.runAt(march(2, "23:59"));
	expect(countAsks()).toBe(0);
	await world.runAt(march(3));
	expect(countAsks()).toBe(1);

	world.play.setSubscription(token, { expiresAt: march(31) });
	expect(await countPushes(march(3, "03:00"))).toBe(1);
	expect(countAsks()).toBe(2);
});

test("a summary due at expiry waits for a store that is down", async () => {
	const { token } = await subscribe(march(2, "03:00"));
	world.play.setSubscription(token, { expiresAt: march(31) });
	world.play.answer(token, "page502");
	expect(await countPushes(march(2, "03:00"))).toBe(0);
	expect(await countPushes(march(2, "03:05"))).toBe(1);
});

test("a write during that wait keeps the summary and the baseline", async () => {
	const { token, register, read } = await subscribe(march(2, "03:00"));
	await world.runAt(march(2, "02:00"));
	world.play.setSubscription(token, { expiresAt: march(31) });
	world.play.answer(token, "page502");
	expect(await countPushes(march(2, "03:00"))).toBe(0);
	await register();
	expect((await read()).places[0].watch.baseline).toBeDefined();
	expect(await countPushes(march(2, "03:05"))).toBe(1);
});

test("Plus holds while the store calls it active past its end, and no longer", async () => {
	const expiresAt = march(2, "02:59");
	const { token } = await subscribe(expiresAt);
	expect(await countPushes(march(2, "03:00"))).toBe(1);
	world.play.setSubscription(token, { state: "EXPIRED", expiresAt });
	expect(await countPushes(march(2, "16:00"))).toBe(0);
});

test("a failed daily check changes nothing", async () => {
	const { token } = await subscribe(march(31));
	world.play.answer(token, playError(503, "backendError"));
	expect(await countPushes(march(3, "03:00"))).toBe(1);
	expect(world.play.requests).toHaveLength(2);
});

test("a refund ends alerts within a day", async () => {
	const { token } = await subscribe(march(31));
	world.play.setSubscription(token, { state: "EXPIRED", expiresAt: march(2) });
	expect(await countPushes(march(3, "03:00"))).toBe(0);
	expect(world.weatherCalls).toEqual([]);
});

test("a payment that comes through weeks late brings alerts back", async () => {
	const { token } = await subscribe(march(3));
	world.play.setSubscription(token, { state: "ON_HOLD", expiresAt: march(3) });
	expect(await countPushes(march(3, "03:00"))).toBe(0);
	world.play.setSubscription(token, { expiresAt: march(31) });
	await world.runAt(march(20));
	expect(await countPushes(march(20, "03:00"))).toBe(1);
});

test("an ended subscription is asked about for 100 days", async () => {
	const { token } = await subscribe(march(3));
	world.play.setSubscription(token, { state: "EXPIRED", expiresAt: march(3) });
	for (const days of [0, 50, 50.5, 101, 102, 200])
		await world.runAt(march(3) + days * DAY_MS);
	expect(world.play.requests).toHaveLength(1 + 3);
});
