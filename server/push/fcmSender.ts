import { PUSH_CHANNEL_IDS } from "@coatcheck/core/api/push";
import { SECOND_MS } from "@coatcheck/core/time/durations";
import {
	createGoogleClient,
	type ServiceAccount,
} from "../vendors/googleClient";
import type { Network } from "../vendors/Network";
import {
	readFcmErrorCode,
	toFcmOutcome,
	toUnansweredOutcome,
} from "./fcmOutcome";
import type { Push, PushSender } from "./PushSender";

export interface FcmOptions {
	account: ServiceAccount;
	network: Network;
	now: () => number;
}

export function createFcmSender({
	account,
	network,
	now,
}: FcmOptions): PushSender {
	const url = `https://fcm.googleapis.com/v1/projects/${account.projectId}/messages:send`;
	const callGoogle = createGoogleClient({
		account,
		network,
		scope: "https://www.googleapis.com/auth/firebase.messaging",
		isFinal: (reply) => readFcmErrorCode(reply) === "THIRD_PARTY_AUTH_ERROR",
	});

	return {
		send: (push, attempt = 1) =>
			callGoogle(url, { message: toMessage(push, now()) }).then(
				(reply) => toFcmOutcome(reply, { attempt, now: now() }),
				(error: unknown) => toUnansweredOutcome(error, attempt),
			),
		close: async () => {},
	};
}

function toMessage(push: Push, now: number): object {
	const ttlSeconds = Math.floor(Math.max(0, push.expiresAt - now) / SECOND_MS);
	return {
		token: push.token,
		notification: { title: push.title, body: push.body },
		data: { placeId: push.placeId },
		android: {
			priority: "HIGH",
			ttl: `${ttlSeconds}s`,
			notification: {
				channelId: PUSH_CHANNEL_IDS[push.isSilent ? "silent" : "audible"],
				// Android 7 has no channels.
				defaultSound: !push.isSilent,
				tag: push.collapseId,
			},
		},
	};
}
