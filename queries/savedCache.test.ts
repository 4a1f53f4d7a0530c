import { launchHeadless } from "@/test/support/headlessApp";
import { BRISTOL, FINE_TOKYO, NOW } from "@/test/support/widgets";
import { DAY_MS } from "@coatcheck/core/time/durations";
import { expect, test, vi } from "vitest";

test("cleared weather leaves the disk, even after the clock went back a day", async () => {
	const { services, disk } = await launchHeadless();
	const { restoreState } = await import("@/runtime/restoreState");
	const { queryClient } = await import("./client");
	const { getWeatherKey } = await import("./weather");
	await restoreState(services);
	queryClient.setQueryData(getWeatherKey(BRISTOL), FINE_TOKYO);
	await vi.advanceTimersByTimeAsync(100);
	expect(disk.get("coatcheck.cache")).toContain("139.69");

	vi.setSystemTime(NOW - DAY_MS);
	queryClient.clear();
	await vi.advanceTimersByTimeAsync(100);
	expect(disk.get("coatcheck.cache")).not.toContain("139.69");
});
