import { launchHeadless } from "@/test/support/headlessApp";
import { expect, test, vi } from "vitest";

const { AppState } = vi.hoisted(() => ({
	AppState: { currentState: "active", addEventListener: vi.fn() },
}));
vi.mock("react-native", () => ({ AppState }));
vi.mock("expo-network", () => ({
	addNetworkStateListener() {},
	getNetworkStateAsync: async () => ({}),
}));

async function openSettings() {
	const { useSettings } = await import("./settings");
	await (await import("./savedStore")).whenRestored(useSettings);
	return useSettings;
}

test("changes that found the disk full are saved on the return from making room", async () => {
	const { storage, readStore } = await launchHeadless({ settings: {} });
	const useSettings = await openSettings();
	const { useStorageHealth } = await import("./storageHealth");
	(await import("@/runtime/deviceSignals")).watchDeviceSignals();
	storage.setItem.mockRejectedValue(new Error("The disk is full"));
	await useSettings.setState({ clock: "12h" });
	await useSettings.setState({ windUnit: "mph" });
	expect(useStorageHealth.getState().unsaved).toEqual(["coatcheck.settings"]);

	const [, setAppState] = AppState.addEventListener.mock.lastCall;
	setAppState("background");
	storage.setItem.mockReset();
	setAppState("active");
	await vi.advanceTimersByTimeAsync(0);
	expect(readStore("settings")).toMatchObject({
		clock: "12h",
		windUnit: "mph",
	});
	expect(useStorageHealth.getState().unsaved).toEqual([]);
});

test("opening what a newer version saved changes none of it", async () => {
	const { disk } = await launchHeadless();
	const newer = '{"state":{"clock":"12h","windUnit":"knots"},"version":2}';
	disk.set("coatcheck.settings", newer);
	const useSettings = await openSettings();
	expect(useSettings.getState()).toMatchObject({
		clock: "12h",
		windUnit: "kmh",
	});
	expect(disk.get("coatcheck.settings")).toBe(newer);
});

test("what could not be read is not written over", async () => {
	const settings = { clock: "12h" };
	const { storage, readStore } = await launchHeadless({ settings });
	storage.getItem.mockRejectedValue(new Error("Disk I/O error"));
	await (await openSettings()).setState({ windUnit: "mph" });
	expect(readStore("settings")).toEqual(settings);
});

test("Delete all data writes over it all the same", async () => {
	const { storage, readStore, services } = await launchHeadless();
	storage.getItem.mockRejectedValue(new Error("Disk I/O error"));
	await (await import("@/runtime/restoreState")).restoreState(services);
	await (await import("@/runtime/deleteAllData")).deleteAllData(services);
	expect(readStore("places")).toMatchObject({ current: null, saved: [] });
});

test('a "Not now" that could not be read still holds', async () => {
	const { storage } = await launchHeadless();
	storage.getItem.mockRejectedValue(new Error("Disk I/O error"));
	const { whenRestored } = await import("./savedStore");
	for (const store of [
		(await import("./push")).usePushChoices,
		(await import("./location")).useLocationChoices,
	]) {
		await whenRestored(store);
		expect(store.getState().isDeclined).toBe(true);
	}
});
