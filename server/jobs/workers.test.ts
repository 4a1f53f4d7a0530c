import { forkAlertWorker } from "@/test/support/alertWorker";
import { setUpScheduler } from "@/test/support/scheduler";
import { seedInstalls } from "@/test/support/seedInstalls";
import { makeWatchedPlace, march } from "@/test/support/subscriber";
import { expect, onTestFinished, test, vi } from "vitest";
import { BATCH_SIZE } from "../alerts/claimBatch";
import { alertLog } from "../alerts/schema";
import { sendDue } from "../alerts/sendDue";

vi.setConfig({ testTimeout: 180_000 });

const world = setUpScheduler();
const COUNT = 2 * BATCH_SIZE + 100;
const POSITIONS = 30;

const waitUntil = (isDone) =>
	vi.waitUntil(isDone, { timeout: 150_000, interval: 100 });
const listDelivered = () => [...world.apns.delivered, ...world.fcm.delivered];
const countDistinct = (values) => new Set(values).size;
const isAllLogged = async () => (await world.db.$count(alertLog)) >= COUNT;

const seed = () =>
	seedInstalls(world.db, {
		count: COUNT,
		now: march(2, "02:59:30"),
		vary: (index) => ({
			pushToken: `token-${index}`,
			places: [makeWatchedPlace("Bristol", { lat: index % POSITIONS })],
		}),
	});

async function forkWorker(time, url = world.url) {
	const worker = await forkAlertWorker();
	onTestFinished(worker.kill);
	const senders = { apns: world.apns.options, fcm: world.fcm.options };
	worker.start({ url, poolSize: 4, time, ...senders });
	return worker;
}

test("rounds that run at once share out whole positions", async () => {
	await seed();
	world.time = march(2, "03:00");
	await Promise.all([1, 2, 3].map(() => sendDue(world.services)));
	expect(listDelivered()).toHaveLength(COUNT);
	expect(world.weatherCalls).toHaveLength(POSITIONS);
});

test("two workers send nothing twice", async () => {
	await seed();
	const workers = await Promise.all(
		[1, 2].map(() => forkWorker(march(2, "03:00"))),
	);
	await waitUntil(isAllLogged);

	const tokens = listDelivered().map(({ token }) => token);
	expect(tokens).toHaveLength(COUNT);
	expect(countDistinct(tokens)).toBe(COUNT);
	expect(workers.flatMap(({ errors }) => errors)).toEqual([]);
});

test("a worker killed mid-batch loses nothing, and a repeat has the same collapse id", async () => {
	await seed();
	world.apns.answer("token-0", "hang");
	const doomed = await forkWorker(march(2, "03:00"));
	await waitUntil(
		() =>
			world.apns.requests.some(({ token }) => token === "token-0") &&
			listDelivered().some(({ token }) => token === `token-${POSITIONS}`),
	);
	await doomed.kill();
	expect(await isAllLogged()).toBe(false);

	await forkWorker(march(2, "03:02"));
	await waitUntil(isAllLogged);

	const pushes = listDelivered();
	expect(pushes.length).toBeGreaterThan(COUNT);
	expect(countDistinct(pushes.map(({ token }) => token))).toBe(COUNT);
	expect(
		countDistinct(pushes.map(({ token, collapseId }) => token + collapseId)),
	).toBe(COUNT);
	expect(await world.readLog()).toHaveLength(COUNT);
});
