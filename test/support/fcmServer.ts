import { PUSH_CHANNEL_IDS } from "@coatcheck/core/api/push";
import { Router } from "express";
import { z } from "zod/v3";
import { createFcmSender } from "../../server/push/fcmSender";
import { googleError, SERVICE_ACCOUNT, startGoogle } from "./googleServer";
import { createScript, PATIENT_MS, play, reroute } from "./vendorReplies";

const bodySchema = z.strictObject({
	message: z.strictObject({
		token: z.string(),
		notification: z.strictObject({ title: z.string(), body: z.string() }),
		data: z.record(z.string()),
		android: z.strictObject({
			priority: z.enum(["NORMAL", "HIGH"]),
			ttl: z.string().regex(/^\d+s$/),
			notification: z.strictObject({
				channelId: z.nativeEnum(PUSH_CHANNEL_IDS),
				defaultSound: z.boolean(),
				tag: z.string(),
			}),
		}),
	}),
});

export function fcmError(status, errorCode, headers?) {
	const details = [
		{ "@type": "type.googleapis.com/google.rpc.BadRequest" },
		{
			"@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError",
			errorCode,
		},
	];
	return { ...googleError(status, { details }), headers };
}

function toPush({ token, notification, data, android }, now) {
	return {
		token,
		...notification,
		placeId: data.placeId,
		collapseId: android.notification.tag,
		expiresAt: now + parseInt(android.ttl) * 1000,
		isSilent: android.notification.channelId === PUSH_CHANNEL_IDS.silent,
	};
}

/** The real sender for a loopback FCM's `options`, which may come from another process. */
export function connectToFcm({ account, url, timeoutMs }, now) {
	const network = { fetch: reroute(url), timeoutMs };
	return createFcmSender({ account, network, now });
}

/**
 * FCM on loopback, and the real `sender` aimed at it. `delivered` lists the
 * accepted pushes; `answer(token, ...replies)` lines up other replies.
 */
export async function startFcm({ now, timeoutMs = PATIENT_MS }) {
	const script = createScript();
	const requests = [];
	const delivered = [];
	const project = `projects/${SERVICE_ACCOUNT.projectId}`;

	const google = await startGoogle(
		"https://www.googleapis.com/auth/firebase.messaging",
		Router().post(
			`/fcm.googleapis.com/v1/${project}/messages\\:send`,
			(request, response) => {
				const { message } = request.body;
				requests.push(message);
				const isValid =
					bodySchema.safeParse(request.body).success &&
					request.get("content-length") <= 4096;
				const refusal = isValid
					? script.next(message.token)
					: fcmError(400, "INVALID_ARGUMENT");
				if (!refusal) delivered.push(toPush(message, now()));
				const name = `${project}/messages/${requests.length}`;
				play(refusal ?? { status: 200, body: { name } }, request, response);
			},
		),
	);
	const options = { account: SERVICE_ACCOUNT, url: google.url, timeoutMs };

	return {
		...google,
		sender: connectToFcm(options, now),
		options,
		requests,
		delivered,
		answer: script.answer,
	};
}
