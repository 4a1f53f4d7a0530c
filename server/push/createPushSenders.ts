import { INTERNET } from "../vendors/Network";
import { createApnsSender } from "./apnsSender";
import { createFcmSender } from "./fcmSender";
import type { PushSenders } from "./PushSender";
import type { PushSettings } from "./settings";

export function createPushSenders({ apns, fcm }: PushSettings): PushSenders {
	return {
		ios: apns && createApnsSender({ ...apns, timeoutMs: INTERNET.timeoutMs }),
		android:
			fcm && createFcmSender({ ...fcm, network: INTERNET, now: Date.now }),
	};
}
