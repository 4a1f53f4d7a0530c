import { makePlace } from "@/test/support/places";
import { setUpScheduler } from "@/test/support/scheduler";
import { march } from "@/test/support/subscriber";
import { answerErrors } from "@coatcheck/server/http/errors";
import { installRoutes } from "@coatcheck/server/installs/routes";
import express from "express";
import { expect, onTestFinished, test, vi } from "vitest";
import { DEV_PURCHASE_TOKENS } from "../scenarios";
import { startDevAlerts } from "./devAlerts";
import { SCHEDULER_OFF, startDevWorker } from "./devWorker";
import { listen } from "./listen";

const world = setUpScheduler();

async function serveDevAlerts() {
	const { services } = world;
	const alerts = await startDevAlerts({
		...services,
		fetchSnapshot: services.getSnapshot,
	});
	onTestFinished(alerts.close);
	await world.api.close();
	world.api = await listen(
		express()
			.use(alerts.routes, express.json())
			.use(installRoutes({ ...services, ...alerts }))
			.use(answerErrors(console.error)),
	);
}

test("a browser with the dev store's Plus collects the real scheduler's pushes", async () => {
	await serveDevAlerts();
	const { send } = world.connect();
	const runAt = (time, scenario?) =>
		send("POST", "/dev/scheduler", { now: `2027-03-02T${time}:00Z`, scenario });

	await runAt("08:00");
	const bath = makePlace("Bath", { sortOrder: 1 });
	const token = "dev-browser";
	const { put } = await world.install({
		pushToken: token,
		platform: "web",
		places: [makePlace("Bristol", { alertsEnabled: false }), bath],
	});
	const buy = (purchaseToken) =>
		put("purchase", { store: "google", purchaseToken });
	expect(await buy("made-up")).toMatchObject({ status: 422 });
	expect(await buy(DEV_PURCHASE_TOKENS.active)).toEqual({ status: 204 });

	await runAt("09:00", "mild");
	await runAt("10:00", "raining");
	const collect = async () =>
		(await fetch(`${world.api.url}/dev/pushes?token=${token}`)).json();
	expect(await collect()).toEqual([
		{
			title: "Bath: rain has started, colder than expected",
			body: expect.stringMatching(/^Raining now/),
			placeId: bath.id,
		},
	]);
	expect(await collect()).toEqual([]);
});

function recordWarnings() {
	const warn = vi.spyOn(console, "warn").mockImplementation(() => {});
	onTestFinished(() => warn.mockRestore());
	return warn.mock.calls;
}

test.each([
	["push token", {}],
	["purchase", { pushToken: null, plusUntil: march(31) }],
])("a database with a real %s is left alone", async (_name, device) => {
	const warnings = recordWarnings();
	const { read } = await world.install(device);
	const before = await read();
	await serveDevAlerts();

	const round = { now: "2027-03-03T03:00:00Z" };
	expect(
		await world.connect().send("POST", "/dev/scheduler", round),
	).toMatchObject({ status: 503, message: SCHEDULER_OFF });
	expect(warnings).toEqual([[SCHEDULER_OFF]]);
	expect(await read()).toEqual(before);
});

test("the dev worker stops when a real install arrives later", async () => {
	const warnings = recordWarnings();
	const run = vi.fn(async () => {});
	const worker = await startDevWorker(world.services, {
		probe: { cron: "0 0 31 2 *", run },
	});
	onTestFinished(worker.stop);
	await vi.waitUntil(() => run.mock.calls.length > 0, 30_000);

	await world.install();
	await run.mock.calls[0][0].callForHelp();
	await vi.waitUntil(() => warnings.length > 0, 30_000);
	expect(warnings).toEqual([[SCHEDULER_OFF]]);
	expect(run).toHaveBeenCalledOnce();
});
