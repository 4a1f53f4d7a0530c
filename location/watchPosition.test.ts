import { launchHeadless } from "@/test/support/headlessApp";
import { expect, test, vi } from "vitest";

test.each([
	[1, "following"],
	[120, "noFix"],
])(
	"when all we get is a last known fix of %s minutes ago, the state is %s",
	async (minutes, state) => {
		await launchHeadless();
		const { watchPosition } = await import("./watchPosition");
		const { useLocationStatus } = await import("@/stores/location");
		const fix = { lat: 1, lon: 1, accuracyKm: 1, ageMs: minutes * 60_000 };
		const onFix = vi.fn();
		watchPosition(
			{
				getAccess: async () => "granted",
				getLastKnownFix: async () => fix,
				watch: () => () => {},
			},
			onFix,
		);
		await vi.advanceTimersByTimeAsync(10_000);
		expect(onFix).toHaveBeenCalledExactlyOnceWith(fix);
		expect(useLocationStatus.getState().state).toBe(state);
	},
);
