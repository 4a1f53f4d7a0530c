import { connectToFcm, fcmError, startFcm } from "@/test/support/fcmServer";
import { googleError } from "@/test/support/googleServer";
import { makeGoogleKey } from "@/test/support/keys";
import {
	expectRetryThenDelivery,
	PUSH,
	retryAfter,
	sendAnswered,
	SENT,
	SENT_AT,
} from "@/test/support/pushOutcomes";
import { NETWORK_FAULTS } from "@/test/support/vendorReplies";
import { expect, onTestFinished, test } from "vitest";

const now = () => SENT_AT;

async function start(options?) {
	const fcm = await startFcm({ now, ...options });
	onTestFinished(fcm.close);
	return fcm;
}

const sendBatch = (sender) =>
	Promise.all(
		Array.from({ length: 20 }, (_, index) =>
			sender.send({ ...PUSH, token: String(index) }),
		),
	);

test("sends a notification with the place in its data", async () => {
	const { sender, requests, delivered } = await start();
	expect(await sender.send(PUSH)).toEqual(SENT);
	expect(delivered).toEqual([PUSH]);
	expect(requests[0]).toEqual({
		token: PUSH.token,
		notification: { title: PUSH.title, body: PUSH.body },
		data: { placeId: PUSH.placeId },
		android: {
			priority: "HIGH",
			ttl: "3600s",
			notification: {
				channelId: "weather",
				defaultSound: true,
				tag: PUSH.collapseId,
			},
		},
	});
});

test("a silent push goes to the channel without sound", async () => {
	const { sender, requests } = await start();
	await sender.send({ ...PUSH, isSilent: true });
	expect(requests[0].android.notification).toMatchObject({
		channelId: "weather-silent",
		defaultSound: false,
	});
});

test("a push past its expiry is not kept for an offline device", async () => {
	const { sender, requests } = await start();
	await sender.send({ ...PUSH, expiresAt: SENT_AT - 5000 });
	expect(requests[0].android.ttl).toBe("0s");
});

test("a batch shares one access token, and one new one when that is refused", async () => {
	const fcm = await start();
	fcm.answer("7", fcmError(404, "UNREGISTERED"));
	await sendBatch(fcm.sender);
	expect(fcm.delivered).toHaveLength(19);
	expect(fcm.accessTokens).toHaveLength(1);

	fcm.revokeAccessTokens();
	await sendBatch(fcm.sender);
	expect(fcm.delivered).toHaveLength(39);
	expect(fcm.accessTokens).toHaveLength(2);
});

test("a second 401 fails", async () => {
	const { sender, answer, requests } = await start();
	answer(PUSH.token, googleError(401), googleError(401));
	expect(await sender.send(PUSH)).toMatchObject({ kind: "failed" });
	expect(requests).toHaveLength(2);
});

test("UNREGISTERED drops the token, and a bare 404 does not", async () => {
	const { sender, answer } = await start();
	answer(
		PUSH.token,
		fcmError(404, "UNREGISTERED"),
		googleError(404, { status: "NOT_FOUND" }),
	);
	expect(await sender.send(PUSH)).toEqual({
		kind: "dropToken",
		reason: "FCM 404 UNREGISTERED",
		deadSince: null,
	});
	expect(await sender.send(PUSH)).toEqual({
		kind: "failed",
		reason: "FCM 404 NOT_FOUND",
	});
});

test.each([
	[400, "INVALID_ARGUMENT"],
	[403, "SENDER_ID_MISMATCH"],
	[401, "THIRD_PARTY_AUTH_ERROR"],
])("%i %s fails at once and keeps the token", async (status, code) => {
	const reply = fcmError(status, code);
	expect(await sendAnswered(await start(), reply)).toEqual({
		kind: "failed",
		reason: `FCM ${status} ${code}`,
	});
});

test.each([
	[429, "QUOTA_EXCEEDED", "5", 1, 60],
	[429, "QUOTA_EXCEEDED", "300", 1, 300],
	[429, "QUOTA_EXCEEDED", "", 3, 240],
	[500, "INTERNAL", "", 1, 10],
	[500, "INTERNAL", "soon", 2, 20],
	[503, "UNAVAILABLE", "Wed, 10 Mar 2027 03:02:00 GMT", 1, 120],
	[503, "UNAVAILABLE", "", 30, 900],
	[503, "UNAVAILABLE", "99999999999999", 1, 86_400],
])(
	"%i %s with Retry-After %j on attempt %i waits %i s",
	async (status, code, header, attempt, seconds) => {
		const reply = fcmError(status, code, { "retry-after": header });
		expect(await sendAnswered(await start(), reply, attempt)).toEqual(
			retryAfter(seconds),
		);
	},
);

test("a service account that Google refuses fails, and names the cause", async () => {
	const { options } = await start();
	const account = { ...options.account, key: makeGoogleKey().pem };
	expect(await connectToFcm({ ...options, account }, now).send(PUSH)).toEqual({
		kind: "failed",
		reason: "FCM ServiceAccountRefused",
	});
});

test.each(NETWORK_FAULTS)(
	"%s is retried, and then gets through",
	async (fault) => {
		const { sender, answer } = await start({ timeoutMs: 500 });
		answer(PUSH.token, fault);
		await expectRetryThenDelivery(sender);
	},
);

test.each(NETWORK_FAULTS)("%s at sign-in is retried too", async (fault) => {
	const { sender, answerSignIn } = await start({ timeoutMs: 500 });
	answerSignIn(fault);
	await expectRetryThenDelivery(sender);
});
