import { useInstall } from "@/stores/install";
import { usePushStatus } from "@/stores/push";
import { whenRestored } from "@/stores/savedStore";
import { beforeEach, expect, test, vi } from "vitest";
import { checkPush } from "./registration";

vi.mock("@react-native-async-storage/async-storage", () => ({
	default: { getItem: async () => null, setItem: async () => {} },
}));

const allowing = (register) => ({
	getPermission: async () => "granted",
	register,
});
const offline = allowing(() => Promise.reject(new Error("No network")));
const readToken = () => useInstall.getState().pushToken;

beforeEach(async () => {
	await whenRestored(useInstall);
	useInstall.setState({ isOnboarded: true, pushToken: null });
});

test("a failure is reported only until there is a token, which later failures keep", async () => {
	await checkPush(offline);
	expect(usePushStatus.getState().hasFailed).toBe(true);

	await checkPush(allowing(async () => "first"));
	await checkPush(offline);
	expect(readToken()).toBe("first");
	expect(usePushStatus.getState().hasFailed).toBe(false);
});

test.each([
	["all data was deleted", () => useInstall.setState({ isOnboarded: false })],
	[
		"permission went",
		() => checkPush({ getPermission: async () => "refused" }),
	],
])("a token is dropped if meanwhile %s", async (_name, interrupt) => {
	await checkPush(
		allowing(async () => {
			await interrupt();
			return "late";
		}),
	);
	expect(readToken()).toBeNull();
});
