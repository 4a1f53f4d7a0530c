import { SECOND_MS } from "@coatcheck/core/time/durations";
import apn, { type Notification, type Provider } from "@parse/node-apn";
import withTimeout from "p-timeout";
import { readApnsReason, toApnsOutcome, type ApnsFailure } from "./apnsOutcome";
import type { Push, PushSender } from "./PushSender";

export interface ApnsOptions {
	token: { key: string; keyId: string; teamId: string };
	bundleId: string;
	host: { address: string; port?: number; ca?: string[] };
	timeoutMs: number;
}

export function createApnsSender({
	token,
	bundleId,
	host,
	timeoutMs,
}: ApnsOptions): PushSender {
	const connect = (): Provider =>
		new apn.Provider({
			...host,
			token,
			// Its own retries come with no pause.
			connectionRetryLimit: 0,
			// Only frees the stream: it misses a dropped connection, so we keep the time.
			requestTimeout: 2 * timeoutMs,
		});
	let provider = connect();

	const orTimeOut = <Value>(work: Promise<Value>): Promise<Value | null> =>
		withTimeout(work, { milliseconds: timeoutMs, fallback: () => null });

	async function disconnect(old: Provider): Promise<void> {
		await orTimeOut(new Promise<void>((resolve) => old.shutdown(resolve)));
	}

	async function post(push: Push): Promise<ApnsFailure | undefined> {
		const used = provider;
		const result = await orTimeOut(
			used.send(toNotification(push, bundleId), encodeURIComponent(push.token)),
		);
		const failure: ApnsFailure | undefined = result ? result.failed[0] : {};
		// A provider replaces a closed connection, but never one that went quiet.
		const isStale = !result || failure?.response?.reason === "IdleTimeout";
		if (isStale && used === provider) {
			provider = connect();
			void disconnect(used);
		}
		return failure;
	}

	return {
		async send(push, attempt = 1) {
			let failure = await post(push);
			// The provider has signed a new token by now.
			if (failure && readApnsReason(failure) === "ExpiredProviderToken")
				failure = await post(push);
			return failure ? toApnsOutcome(failure, attempt) : { kind: "sent" };
		},
		close: () => disconnect(provider),
	};
}

function toNotification(push: Push, topic: string): Notification {
	return new apn.Notification({
		topic,
		pushType: "alert",
		priority: 10,
		expiry: Math.floor(push.expiresAt / SECOND_MS),
		collapseId: push.collapseId,
		alert: { title: push.title, body: push.body },
		sound: push.isSilent ? undefined : "default",
		// On iOS, expo-notifications hands the app this `body` and nothing else.
		payload: { body: { placeId: push.placeId } },
	});
}
