import { launchHeadless, RENEWING_PLUS } from "@/test/support/headlessApp";
import { findTown } from "@/test/support/places";
import { NOW } from "@/test/support/widgets";
import { toInstant } from "@coatcheck/core/time/instant";
import { expect, test, vi } from "vitest";

vi.mock("react-native", () => ({ Platform: { select: ({ ios }) => ios } }));

const INSTALL = { firstLaunchAt: NOW, isOnboarded: true, pushToken: "abc" };

async function wakeWith(position, stores?, getEntitlement?) {
	const { services, readStore } = await launchHeadless({
		install: INSTALL,
		location: { followsInBackground: true },
		...stores,
	});
	Object.assign(services, {
		billing: { getEntitlement },
		backend: {
			...services.backend,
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

test.each([
	["has renewed it", async () => RENEWING_PLUS, "Rome"],
	["can't be reached", () => Promise.reject(new Error("Offline")), "Rome"],
	[
		"has ended it",
		async () => ({ ...RENEWING_PLUS, isPlus: false }),
		"Bristol",
	],
])(
	"past Plus's stored end, following depends on a store that %s",
	async (_name, getEntitlement, town) => {
		const entitlement = { ...RENEWING_PLUS, expiresAt: toInstant(NOW - 1) };
		const stores = {
			install: { ...INSTALL, firstLaunchAt: 1 },
			plus: { entitlement },
		};
		const { readStore } = await wakeWith(ROME, stores, getEntitlement);
		expect(readStore("places").current.name).toBe(town);
	},
);
