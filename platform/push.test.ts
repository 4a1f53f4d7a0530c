import * as Notifications from "expo-notifications";
import { afterEach, expect, test, vi } from "vitest";
import { push } from "./push";

vi.mock("react-native", () => ({ Linking: {} }));
vi.mock("expo-notifications", () => {
	const listen = () => vi.fn(() => ({ remove: vi.fn() }));
	return {
		PermissionStatus: { GRANTED: "granted" },
		AndroidImportance: { LOW: 4, HIGH: 6 },
		setNotificationHandler: vi.fn(),
		setNotificationChannelAsync: vi.fn(),
		getPermissionsAsync: vi.fn(async () => ({ status: "granted" })),
		requestPermissionsAsync: vi.fn(async () => ({ status: "granted" })),
		getDevicePushTokenAsync: vi.fn(async () => ({ type: "ios", data: "a1b2" })),
		getLastNotificationResponse: vi.fn(() => null),
		clearLastNotificationResponse: vi.fn(),
		addNotificationResponseReceivedListener: listen(),
	};
});

const [[foregroundHandler]] = Notifications.setNotificationHandler.mock.calls;

const makeTap = (data, date = 1) => ({
	notification: { date, request: { identifier: "summary", content: { data } } },
});

afterEach(() => {
	vi.resetAllMocks();
	vi.useRealTimers();
});

test.each([
	["iOS, never asked", "undetermined", false, true, "notAsked"],
	["Android 13, never asked", "denied", false, true, "notAsked"],
	["Android 13, allowed but switched off", "denied", true, true, "refused"],
	["refused for good", "denied", false, false, "refused"],
	["allowed", "granted", true, true, "granted"],
])("permission: %s", async (_name, status, granted, canAskAgain, expected) => {
	Notifications.getPermissionsAsync.mockResolvedValue({
		status,
		granted,
		canAskAgain,
	});
	expect(await push.getPermission()).toBe(expected);
	expect(await push.register()).toBe(expected === "granted" ? "a1b2" : null);
});

test("both channels exist before Android is asked", async () => {
	await push.requestPermission();
	expect(Notifications.setNotificationChannelAsync.mock.calls).toMatchObject([
		["weather", { importance: 6 }],
		["weather-silent", { importance: 4 }],
	]);
	expect(Notifications.requestPermissionsAsync).toHaveBeenCalledAfter(
		Notifications.setNotificationChannelAsync,
	);
});

test("a token that never comes is given up on", async () => {
	vi.useFakeTimers();
	Notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));
	await Promise.all([
		expect(push.register()).rejects.toThrow("timed out"),
		vi.advanceTimersByTimeAsync(8000),
	]);
});

test("a push shows while the app is open, without sound", async () => {
	expect(await foregroundHandler.handleNotification()).toMatchObject({
		shouldShowBanner: true,
		shouldPlaySound: false,
	});
});

test("the launching tap counts once, and a later push with the same id counts again", () => {
	Notifications.getLastNotificationResponse.mockReturnValue(
		makeTap({ placeId: "a" }),
	);
	const taps = [];
	push.onTap(({ placeId }) => taps.push(placeId));
	const [[listener]] =
		Notifications.addNotificationResponseReceivedListener.mock.calls;
	listener(makeTap({ placeId: "a" }));
	listener(makeTap({ placeId: "a" }, 2));
	listener(makeTap(null, 3));
	listener(makeTap({ placeId: 7 }, 4));

	expect(taps).toEqual(["a", "a", null, null]);
	expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
