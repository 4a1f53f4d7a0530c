import * as Location from "expo-location";
import { expect, test, vi } from "vitest";
import { locator } from "./locator";

vi.mock("expo-location", () => ({
	Accuracy: { Low: 2 },
	PermissionStatus: { UNDETERMINED: "undetermined" },
	getForegroundPermissionsAsync: vi.fn(),
	hasServicesEnabledAsync: vi.fn(),
	watchPositionAsync: vi.fn(),
}));

test.each([
	["notAsked", { status: "undetermined", canAskAgain: true }, true],
	["granted", { granted: true, android: { accuracy: "coarse" } }, true],
	["denied", { status: "denied", canAskAgain: true }, true],
	["blocked", { status: "denied", canAskAgain: false }, true],
	["servicesOff", { granted: true }, false],
])(
	"a phone's answer is read as %s",
	async (access, permission, hasServices) => {
		Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
		Location.hasServicesEnabledAsync.mockResolvedValue(hasServices);
		expect(await locator.getAccess()).toBe(access);
	},
);

test("a watch is coarse, and can be stopped before it has started", async () => {
	const remove = vi.fn();
	Location.watchPositionAsync.mockResolvedValue({ remove });
	locator.watch(vi.fn(), vi.fn())();
	expect(Location.watchPositionAsync.mock.lastCall[0].accuracy).toBe(2);
	await expect.poll(() => remove).toHaveBeenCalled();
});

test("a watch that can't start reports its end", async () => {
	const onEnd = vi.fn();
	Location.watchPositionAsync.mockRejectedValue(new Error("No provider"));
	locator.watch(vi.fn(), onEnd);
	await expect.poll(() => onEnd).toHaveBeenCalled();
});
