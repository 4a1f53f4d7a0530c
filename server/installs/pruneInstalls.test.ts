import { setUpScheduler } from "@/test/support/scheduler";
import { makePrefs, march } from "@/test/support/subscriber";
import { DAY_MS } from "@coatcheck/core/time/durations";
import { expect, test } from "vitest";
import { createAlertJobs } from "../alerts/jobs";

const world = setUpScheduler();

test("an install goes after 90 days with no purchase to recheck or write", async () => {
	const pruneAfter = (days) => {
		world.time = march(2) + days * DAY_MS;
		return createAlertJobs(world.services).pruneInstalls.run();
	};
	const idle = await world.install();
	const paying = await world.install({ pushToken: null, plusUntil: march(31) });
	const writing = await world.install({ pushToken: null });
	const launching = await world.install({ pushToken: null });

	await pruneAfter(90);
	expect(await idle.read()).toBeDefined();
	await writing.put("prefs", makePrefs());
	await launching.register({ pushToken: null });

	await pruneAfter(91);
	expect(await idle.put("prefs", makePrefs())).toMatchObject({
		code: "unknown_install",
	});
	for (const kept of [paying, writing, launching])
		expect(await kept.read()).toBeDefined();
});
