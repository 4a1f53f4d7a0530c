import type { PushChannel, ReceivedPush } from "@/services/PushChannel";
import { focusManager } from "@tanstack/react-query";
import { create } from "zustand";
import {
	readPushSwitches,
	usePushSwitches,
	type PERMISSION_LABELS,
} from "./pushSwitches";

interface Tray {
	/** The push that the banner shows. */
	shown: ReceivedPush | null;
	tapped: ReceivedPush | null;
}

export const useTray = create<Tray>(() => ({ shown: null, tapped: null }));

function watchTray(
	field: keyof Tray,
	handler: (push: ReceivedPush) => void,
): () => void {
	return useTray.subscribe(({ [field]: push }, before) => {
		if (push && push !== before[field]) handler(push);
	});
}

/** As on a phone, the app learns of the change only by looking on its return. */
export function visitSettings(
	permission: keyof typeof PERMISSION_LABELS,
): void {
	focusManager.setFocused(false);
	usePushSwitches.setState({ permission });
	setTimeout(() => focusManager.setFocused(true));
}

/** Plays a phone's part in a browser: the dev panel holds the permission. */
export const browserPush: Omit<PushChannel, "register" | "onTokenChange"> = {
	isSupported: true,
	getPermission: async () => (await readPushSwitches()).permission,
	async requestPermission() {
		if ((await readPushSwitches()).permission === "notAsked")
			usePushSwitches.setState({ permission: "granted" });
		return usePushSwitches.getState().permission;
	},
	// As if the user had allowed notifications there.
	openSettings: async () => visitSettings("granted"),
	onReceive: (handler) => watchTray("shown", handler),
	onTap(handler) {
		void readPushSwitches().then(({ launchTap }) => {
			if (!launchTap) return;
			usePushSwitches.setState({ launchTap: null });
			handler(launchTap);
		});
		return watchTray("tapped", handler);
	},
};
