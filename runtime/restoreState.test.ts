import { damage } from "@/test/support/damage";
import { launchHeadless } from "@/test/support/headlessApp";
import RELEASED from "@/test/support/savedBy1.0.0.json";
import * as fc from "fast-check";
import { expect, test, vi } from "vitest";

vi.mock("react-native", () => ({ Platform: { select: ({ ios }) => ios } }));
vi.mock("expo-secure-store", () => ({
	AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlock",
	getItemAsync: async (key) => RELEASED.vault[key],
}));

const readSaved = (name) => RELEASED.storage[`coatcheck.${name}`];

async function launchWith(storage) {
	const { disk, services } = await launchHeadless();
	for (const [key, value] of Object.entries(storage))
		disk.set(key, JSON.stringify(value));
	const { restoreWidgetState } = await import("@/widgets/android/choices");
	await import("@/stores/push");
	await restoreWidgetState(services);
	return services;
}

test("what release 1.0.0 saved opens whole", async () => {
	await launchWith(RELEASED.storage);
	const stores = {
		install: (await import("@/stores/install")).useInstall,
		settings: (await import("@/stores/settings")).useSettings,
		notifications: (await import("@/stores/settings")).useNotificationPrefs,
		places: (await import("@/stores/places")).usePlaces,
		plus: (await import("@/stores/plus")).usePlus,
		location: (await import("@/stores/location")).useLocationChoices,
		push: (await import("@/stores/push")).usePushChoices,
		outbox: (await import("@/stores/outbox")).useOutbox,
	};
	for (const [name, store] of Object.entries(stores))
		expect(store.getState()).toMatchObject(readSaved(name).state);

	const { current, saved } = readSaved("places").state;
	const { readChoice } = await import("@/widgets/android/choices");
	expect(readChoice(7)).toBe(saved[0].id);

	const { readAirReport, readSnapshot } = await import("@/queries/weather");
	expect([readAirReport(current), readSnapshot(current)]).toMatchObject(
		readSaved("cache").clientState.queries.map(({ state }) => state.data),
	);

	const { identity } = await import("@/platform/identity");
	expect([
		await identity.getInstallId(),
		await identity.getFirstLaunch(Date.now()),
	]).toEqual([
		RELEASED.vault["coatcheck.installId"],
		readSaved("install").state.firstLaunchAt,
	]);
});

test("after any damage to saved state, the widgets and the server get sound values", () => {
	const damaged = ["install", "settings", "places", "plus", "cache"].map(
		(name) =>
			damage(readSaved(name)).map((value) => ({
				[`coatcheck.${name}`]: value,
			})),
	);
	const property = fc.asyncProperty(fc.oneof(...damaged), async (entry) => {
		const { now } = await launchWith({ ...RELEASED.storage, ...entry });
		const { buildFeed } = await import("@/widgets/ios/feed");
		expect(JSON.stringify(buildFeed(now()))).not.toMatch(/NaN|undefined/);

		const copy = (await import("@/sync/serverCopy")).readServerCopy();
		if (!copy) return;
		const api = await import("@coatcheck/core/api/installs");
		expect(api.prefsBodySchema.parse(copy.prefs).morningTime).toBe("07:30");
		expect(api.placesBodySchema.parse(copy.places)).toEqual(copy.places);
	});
	return fc.assert(property, { seed: 2027, numRuns: 50 });
});
