import { getItemAsync, setItemAsync } from "expo-secure-store";
import { expect, test, vi } from "vitest";
import { identity } from "./identity";

vi.mock("expo-crypto", () => import("node:crypto"));
vi.mock("expo-secure-store", () => ({
	AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "afterFirstUnlock",
	getItemAsync: vi.fn(),
	setItemAsync: vi.fn(async () => {}),
}));

test("a locked keychain never costs the id; only renewing replaces it", async () => {
	const stored = crypto.randomUUID();
	getItemAsync
		.mockRejectedValueOnce(new Error("Locked"))
		.mockResolvedValue(stored);
	await expect(identity.getInstallId()).rejects.toThrow("Locked");
	expect(await identity.getInstallId()).toBe(stored);
	expect(setItemAsync).not.toHaveBeenCalled();

	await identity.renewInstallId();
	const renewed = await identity.getInstallId();
	expect(renewed).not.toBe(stored);
	expect(setItemAsync).toHaveBeenCalledWith("coatcheck.installId", renewed, {
		keychainAccessible: "afterFirstUnlock",
	});
});

test("the first launch outlasts a reinstall, as the id does", async () => {
	getItemAsync.mockResolvedValue(null);
	expect(await identity.getFirstLaunch(5000)).toBe(5000);
	getItemAsync.mockResolvedValue(setItemAsync.mock.lastCall[1]);
	expect(await identity.getFirstLaunch(9000)).toBe(5000);
});
