import { launchHeadless, RENEWING_PLUS } from "@/test/support/headlessApp";
import { BRISTOL, TOKYO } from "@/test/support/widgets";
import { HOUR_MS, MINUTE_MS } from "@coatcheck/core/time/durations";
import { expect, test, vi } from "vitest";

async function launch(stores) {
	const { services, readStore } = await launchHeadless(stores);
	await (await import("@/runtime/restoreState")).restoreState(services);
	const { refreshIfDue } = await import("./refresher");
	return {
		readStore,
		report: (lat, ageMs = 0) =>
			refreshIfDue(services, { fix: { lat, lon: 12.5, accuracyKm: 1, ageMs } })
				.done,
	};
}

test("a saved place on Home stays current throughout a journey", async () => {
	const { report } = await launch({
		plus: { entitlement: RENEWING_PLUS },
		places: {
			current: BRISTOL,
			isCurrentInUse: true,
			saved: [TOKYO],
			selectedId: TOKYO.id,
		},
	});
	for (let minute = 0; minute < 40; minute++) {
		await vi.advanceTimersByTimeAsync(MINUTE_MS);
		await report(41 + minute / 50);
	}
	const { readSnapshotAge } = await import("@/queries/weather");
	expect(readSnapshotAge(TOKYO)).toBeLessThan(30 * MINUTE_MS);
});

test.each([
	["an old fix leaves a chosen place alone", [TOKYO], 2 * HOUR_MS, false],
	["a new fix takes over from a chosen place", [TOKYO], 0, true],
	["an old fix is better than no place", [], 2 * HOUR_MS, true],
])("%s", async (_name, saved, ageMs, isCurrentInUse) => {
	const { report, readStore } = await launch({
		places: { current: BRISTOL, isCurrentInUse: false, saved },
	});
	await report(41.9, ageMs);
	expect(readStore("places")).toMatchObject({ isCurrentInUse });
});
