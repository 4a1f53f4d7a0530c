import { makePlace } from "@/test/support/places";
import { setUpScheduler } from "@/test/support/scheduler";
import { answerErrors } from "@coatcheck/server/http/errors";
import { installRoutes } from "@coatcheck/server/installs/routes";
import express from "express";
import { expect, onTestFinished, test } from "vitest";
import { DEV_PURCHASE_TOKENS } from "../scenarios";
import { startDevAlerts } from "./devAlerts";
import { listen } from "./listen";

const world = setUpScheduler();

test("a browser with the dev store's Plus collects the real scheduler's pushes", async () => {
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
	const { send } = world.connect();
	const runAt = (time, scenario?) =>
		send("POST", "/dev/scheduler", { now: `2027-03-02T${time}:00Z`, scenario });

	await runAt("08:00");
	const bath = makePlace("Bath", { sortOrder: 1 });
	const { put, token } = await world.install({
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
