import { setUpScheduler } from "@/test/support/scheduler";
import { march } from "@/test/support/subscriber";
import { expect, test } from "vitest";

const { install, runAt } = setUpScheduler();

async function countPushesAt(...times) {
	await install({ plusUntil: march(31) });
	const counts = [];
	for (const time of times) counts.push((await runAt(time)).length);
	return counts;
}

test("a clock set back a day repeats no summary", async () => {
	const morning = march(2, "03:00");
	expect(
		await countPushesAt(morning, march(1, "03:00"), morning, march(2, "16:00")),
	).toEqual([1, 0, 0, 1]);
});

test("a clock set forward a day sends none that it skipped", async () => {
	expect(await countPushesAt(march(3, "00:00"), march(3, "03:00"))).toEqual([
		0, 1,
	]);
});
