import { push } from "@/platform/push";
import type { PushChannel, ReceivedPush } from "@/services/PushChannel";
import { browserPush, useTray } from "./browserPush";
import { readPushSwitches, usePushSwitches } from "./pushSwitches";

/**
 * On a phone, the real permission and taps over on-device notifications. Only the
 * token is made up: Expo Go on Android throws at any mention of a real one.
 */
export const devPush: PushChannel = {
	...(push.isSupported ? push : browserPush),
	async register() {
		if ((await devPush.getPermission()) !== "granted") return null;
		return (await readPushSwitches()).token;
	},
	onTokenChange: (handler) =>
		usePushSwitches.subscribe(({ token }, before) => {
			if (token !== before.token) handler(token);
		}),
};

/** Shows a push as if it had just arrived. */
export async function deliverPush(received: ReceivedPush): Promise<void> {
	if (!push.isSupported) return useTray.setState({ shown: received });
	const { title, body, placeId } = received;
	const { scheduleNotificationAsync } = await import("expo-notifications");
	await scheduleNotificationAsync({
		content: { title, body, data: { placeId } },
		trigger: null,
	});
}
