import { setUpScheduler } from "@/test/support/scheduler";
import { seedInstalls } from "@/test/support/seedInstalls";
import { makeWatchedPlace, march } from "@/test/support/subscriber";
import { fork } from "node:child_process";
import { once } from "node:events";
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

function forkWorker(time) {
	const child = fork("test/support/alertWorker.ts", {
		execArgv: ["--import", "tsx"],
	});
	const exited = once(child, "exit");
	const { url, apns, fcm } = world;
	child.send({ url, time, apns: apns.options, fcm: fcm.options });
	async function kill() {
		child.kill("SIGKILL");
		await exited;
	}
	onTestFinished(kill);
	return { kill };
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
	forkWorker(march(2, "03:00"));
	forkWorker(march(2, "03:00"));
	await waitUntil(isAllLogged);

	const tokens = listDelivered().map(({ token }) => token);
	expect(tokens).toHaveLength(COUNT);
	expect(countDistinct(tokens)).toBe(COUNT);
});

test("a worker killed mid-batch loses nothing, and a repeat has the same collapse id", async () => {
	await seed();
	world.apns.answer("token-0", "hang");
	const doomed = forkWorker(march(2, "03:00"));
	await waitUntil(
		() =>
			world.apns.requests.some(({ token }) => token === "token-0") &&
			listDelivered().some(({ token }) => token === `token-${POSITIONS}`),
	);
	await doomed.kill();
	expect(await isAllLogged()).toBe(false);

	forkWorker(march(2, "03:02"));
	await waitUntil(isAllLogged);

	const pushes = listDelivered();
	expect(pushes.length).toBeGreaterThan(COUNT);
	expect(countDistinct(pushes.map(({ token }) => token))).toBe(COUNT);
	expect(
		countDistinct(pushes.map(({ token, collapseId }) => token + collapseId)),
	).toBe(COUNT);
	expect(await world.readLog()).toHaveLength(COUNT);
});
