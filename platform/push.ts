import type { PushChannel, PushPermission } from "@/services/PushChannel";
import { PUSH_CHANNEL_IDS } from "@coatcheck/core/api/push";
import * as Notifications from "expo-notifications";
import { Linking } from "react-native";
import { withinTimeLimit } from "./withinTimeLimit";

// Without a handler, a push that arrives while the app is open stays hidden.
Notifications.setNotificationHandler({
	handleNotification: async () => ({
		shouldShowBanner: true,
		shouldShowList: true,
		shouldPlaySound: false,
		shouldSetBadge: false,
	}),
});

/**
 * Android's `status` is "denied" before it has ever asked, and its `granted`
 * ignores the app's notification switch.
 */
function toPermission({
	status,
	granted,
	canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
	if (status === Notifications.PermissionStatus.GRANTED) return "granted";
	return canAskAgain && !granted ? "notAsked" : "refused";
}

function readPlaceId({ request }: Notifications.Notification): string | null {
	const placeId = request.content.data?.placeId;
	return typeof placeId === "string" ? placeId : null;
}

/** Android shows no prompt until a channel exists, and sets sound by channel. */
async function createChannels(): Promise<void> {
	await Notifications.setNotificationChannelAsync(PUSH_CHANNEL_IDS.audible, {
		name: "Weather alerts and summaries",
		importance: Notifications.AndroidImportance.HIGH,
	});
	await Notifications.setNotificationChannelAsync(PUSH_CHANNEL_IDS.silent, {
		name: "Overnight, without sound",
		importance: Notifications.AndroidImportance.LOW,
	});
}

export const push: PushChannel = {
	isSupported: true,
	getPermission: async () =>
		toPermission(await Notifications.getPermissionsAsync()),
	async requestPermission() {
		await createChannels();
		return toPermission(await Notifications.requestPermissionsAsync());
	},
	openSettings: () => Linking.openSettings(),
	async register() {
		if ((await push.getPermission()) !== "granted") return null;
		await createChannels();
		const token = await withinTimeLimit(
			Notifications.getDevicePushTokenAsync(),
		);
		return String(token.data);
	},
	onTokenChange(handler) {
		const listener = Notifications.addPushTokenListener(({ data }) =>
			handler(String(data)),
		);
		return () => listener.remove();
	},
	onReceive(handler) {
		const listener = Notifications.addNotificationReceivedListener(
			(notification) => {
				const { title, body } = notification.request.content;
				handler({
					title: title ?? "",
					body: body ?? "",
					placeId: readPlaceId(notification),
				});
			},
		);
		return () => listener.remove();
	},
	onTap(handler) {
		let lastTap: string | undefined;
		// The tap that launched the app may come both ways.
		const handleTap = ({
			notification,
		}: Notifications.NotificationResponse): void => {
			const tap = `${notification.request.identifier} ${notification.date}`;
			Notifications.clearLastNotificationResponse();
			if (tap === lastTap) return;
			lastTap = tap;
			handler({ placeId: readPlaceId(notification) });
		};
		const listener =
			Notifications.addNotificationResponseReceivedListener(handleTap);
		const launchTap = Notifications.getLastNotificationResponse();
		if (launchTap) handleTap(launchTap);
		return () => listener.remove();
	},
};
