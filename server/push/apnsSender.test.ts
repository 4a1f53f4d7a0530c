import { apnsError, startApns } from "@/test/support/apnsServer";
import { makeAppleKey } from "@/test/support/keys";
import {
	expectRetryThenDelivery,
	PUSH,
	retryAfter,
	sendAnswered,
	SENT,
} from "@/test/support/pushOutcomes";
import { NETWORK_FAULTS } from "@/test/support/vendorReplies";
import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";
import { expect, onTestFinished, test } from "vitest";
import { createApnsSender } from "./apnsSender";

async function start(options?) {
	const apns = await startApns(options);
	onTestFinished(apns.close);
	return apns;
}

function createSender(options) {
	const sender = createApnsSender(options);
	onTestFinished(sender.close);
	return sender;
}

const countJwts = ({ requests }) =>
	new Set(requests.map(({ headers }) => headers.authorization)).size;

test("sends an alert with the place where expo-notifications looks for it", async () => {
	const { sender, requests, delivered } = await start();
	expect(await sender.send(PUSH)).toEqual(SENT);
	expect(delivered).toEqual([PUSH]);
	expect(requests[0].headers["apns-priority"]).toBe("10");
	expect(JSON.parse(requests[0].body)).toEqual({
		aps: { alert: { title: PUSH.title, body: PUSH.body }, sound: "default" },
		body: { placeId: PUSH.placeId },
	});
});

test("a silent push is still an alert, with no sound", async () => {
	const { sender, requests } = await start();
	await sender.send({ ...PUSH, isSilent: true });
	expect(Object.keys(JSON.parse(requests[0].body).aps)).toEqual(["alert"]);
});

test("a batch shares one connection and JWT, and a bad token holds up no other", async () => {
	const apns = await start();
	apns.answer("7", apnsError(400, "BadDeviceToken"));
	await Promise.all(
		Array.from({ length: 200 }, (_, index) =>
			apns.sender.send({ ...PUSH, token: String(index) }),
		),
	);
	expect(apns.delivered).toHaveLength(199);
	expect(apns.connections).toHaveLength(1);
	expect(countJwts(apns)).toBe(1);
});

test("a token stays one path segment", async () => {
	const { sender, requests } = await start();
	await sender.send({ ...PUSH, token: "a/b?c" });
	expect(requests[0].headers[":path"]).toBe("/3/device/a%2Fb%3Fc");
});

test.each([
	[410, "Unregistered", 1_800_000_000_000],
	[410, "ExpiredToken", 1_800_000_000_000],
	[400, "BadDeviceToken", undefined],
	[400, "DeviceTokenNotForTopic", undefined],
])("%i %s drops the token", async (status, reason, timestamp) => {
	const reply = apnsError(status, reason, timestamp);
	expect(await sendAnswered(await start(), reply)).toEqual({
		kind: "dropToken",
		reason: `APNs ${status} ${reason}`,
		deadSince: timestamp ?? null,
	});
});

test.each([
	[403, "Forbidden"],
	[403, "BadEnvironmentKeyIdInToken"],
	[400, "TopicDisallowed"],
	[400, "BadCollapseId"],
	[404, "BadPath"],
	[413, "PayloadTooLarge"],
])("%i %s fails and keeps the token", async (status, reason) => {
	const reply = apnsError(status, reason);
	expect(await sendAnswered(await start(), reply)).toEqual({
		kind: "failed",
		reason: `APNs ${status} ${reason}`,
	});
});

test("a wrong key fails and keeps the token", async () => {
	const { options } = await start();
	const token = { ...options.token, key: makeAppleKey().pem };
	expect(await createSender({ ...options, token }).send(PUSH)).toEqual({
		kind: "failed",
		reason: "APNs 403 InvalidProviderToken",
	});
});

test.each([
	[429, "TooManyRequests", 1, 60],
	[429, "TooManyProviderTokenUpdates", 3, 240],
	[500, "InternalServerError", 1, 900],
	[503, "ServiceUnavailable", 1, 900],
	[503, "Shutdown", 4, 900],
])(
	"%i %s on attempt %i waits %i s and keeps the JWT",
	async (status, reason, attempt, seconds) => {
		const apns = await start();
		apns.answer(PUSH.token, apnsError(status, reason));
		expect(await apns.sender.send(PUSH, attempt)).toEqual({
			...retryAfter(seconds),
			reason: `APNs ${status} ${reason}`,
		});
		expect(await apns.sender.send(PUSH)).toEqual(SENT);
		expect(apns.requests).toHaveLength(2);
		expect(countJwts(apns)).toBe(1);
	},
);

test("an expired JWT is replaced, and the push tried once more", async () => {
	const apns = await start();
	const expired = apnsError(403, "ExpiredProviderToken");
	apns.answer(PUSH.token, expired);
	expect(await apns.sender.send(PUSH)).toEqual(SENT);
	expect(countJwts(apns)).toBe(2);

	apns.answer(PUSH.token, expired, expired);
	expect(await apns.sender.send(PUSH)).toMatchObject({ kind: "failed" });
	expect(apns.requests).toHaveLength(4);
});

test("IdleTimeout is retried on a new connection", async () => {
	const { sender, answer, connections } = await start();
	answer(PUSH.token, apnsError(400, "IdleTimeout"));
	expect(await sender.send(PUSH)).toEqual(retryAfter(10));
	expect(await sender.send(PUSH, 2)).toEqual(SENT);
	expect(connections).toHaveLength(2);
});

test.each(NETWORK_FAULTS)(
	"%s is retried, and then gets through",
	async (fault) => {
		const { sender, answer } = await start({ timeoutMs: 500 });
		answer(PUSH.token, fault);
		await expectRetryThenDelivery(sender);
	},
);

test("a connection that stays open but carries nothing is replaced", async () => {
	const { options } = await start({ timeoutMs: 500 });
	const sockets = [];
	const relay = createServer((socket) => {
		sockets.push(socket.on("error", () => {}));
		if (sockets.length === 1) return;
		pipeline(socket, connect(options.host.port, "localhost"), socket, () => {});
	});
	await once(relay.listen(0, "localhost"), "listening");
	onTestFinished(() => {
		for (const socket of sockets) socket.destroy();
		relay.close();
	});
	const host = { ...options.host, port: relay.address().port };
	const sender = createSender({ ...options, host });

	await expectRetryThenDelivery(sender);
});

test("a host with an unknown certificate is sent nothing", async () => {
	const { options, requests } = await start({ timeoutMs: 500 });
	const { address, port } = options.host;
	const sender = createSender({ ...options, host: { address, port } });
	expect(await sender.send(PUSH)).toEqual(retryAfter(10));
	expect(requests).toEqual([]);
});
