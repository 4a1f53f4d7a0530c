import type { PushChannel } from "@/services/PushChannel";

const neverFires = (): (() => void) => () => {};

/** APNs and FCM reach phones only. */
export const push: PushChannel = {
	isSupported: false,
	getPermission: async () => "unsupported",
	requestPermission: async () => "unsupported",
	openSettings: async () => {},
	register: async () => null,
	onTokenChange: neverFires,
	onReceive: neverFires,
	onTap: neverFires,
};
