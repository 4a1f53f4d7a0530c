import type { PushChannel, PushPermission } from "@/services/PushChannel";

let permission: PushPermission = "notAsked";

/** Grants permission without a system prompt. */
export const devPush: PushChannel = {
	isSupported: true,
	getPermission: async () => permission,
	requestPermission: async () => (permission = "granted"),
	register: async () => null,
	onTokenChange: () => () => {},
	onReceive: () => () => {},
	onTap: () => () => {},
};
