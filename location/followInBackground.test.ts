import { launchHeadless } from "@/test/support/headlessApp";
import { findTown } from "@/test/support/places";
import { NOW } from "@/test/support/widgets";
import { NO_AIR_READING } from "@coatcheck/core/air/report";
import { expect, test, vi } from "vitest";

vi.mock("react-native", () => ({ Platform: { select: ({ ios }) => ios } }));

const INSTALL = { firstLaunchAt: NOW, isOnboarded: true, pushToken: "abc" };

async function wakeWith(position, stores) {
	const { services, readStore } = await launchHeadless({
		install: INSTALL,
		location: { followsInBackground: true },
		...stores,
	});
	Object.assign(services, {
		placeSearch: { findNearest: async () => findTown("Rome") },
		backend: {
			getAirQuality: async () => NO_AIR_READING,
			register: async () => ({}),
			replace: vi.fn(),
		},
		backgroundLocator: { hasAccess: async () => true, setRunning: vi.fn() },
	});
	const { followInBackground } = await import("./followInBackground");
	await followInBackground(services, { ...position, accuracyKm: 1, ageMs: 0 });
	return { ...services, readStore };
}

const ROME = { lat: 41.8902, lon: 12.4922 };

test("with no screen, a move reaches storage and, rounded, the server", async () => {
	const { backend, readStore } = await wakeWith(ROME);
	expect(readStore("places").current).toMatchObject({ name: "Rome", ...ROME });
	expect(backend.replace).toHaveBeenCalledWith(
		"id",
		"places",
		expect.arrayContaining([
			expect.objectContaining({
				timeZone: "Europe/Rome",
				lat: 41.89,
				lon: 12.49,
			}),
		]),
	);
});

test("staying put fetches nothing", async () => {
	const { weather } = await wakeWith(findTown("Bristol"));
	expect(weather.getSnapshot).not.toHaveBeenCalled();
});

test.each([
	["without the opt-in", { location: {} }],
	["without notifications", { install: { ...INSTALL, pushToken: null } }],
	["after the preview", { install: { ...INSTALL, firstLaunchAt: 1 } }],
])("%s the task stops itself and uses no position", async (_name, stores) => {
	const { backgroundLocator, readStore } = await wakeWith(ROME, stores);
	expect(backgroundLocator.setRunning).toHaveBeenCalledExactlyOnceWith(false);
	expect(readStore("places").current.name).toBe("Bristol");
});
