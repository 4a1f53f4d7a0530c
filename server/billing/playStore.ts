import { findPlusPeriod } from "@coatcheck/core/plus/products";
import { instantSchema } from "@coatcheck/core/time/instant";
import { z } from "zod/v3";
import {
	createGoogleClient,
	type GoogleReply,
	type ServiceAccount,
} from "../vendors/googleClient";
import type { Network } from "../vendors/Network";
import { holdThroughRenewal } from "./renewal";
import type { StoreVerdict } from "./StoreCheck";
import type { StoreClient } from "./StoreClient";

export interface PlayStoreOptions {
	account: ServiceAccount;
	packageName: string;
	network: Network;
	now: () => number;
}

const RENEWING_STATES = [
	"SUBSCRIPTION_STATE_ACTIVE",
	"SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
];

const BAD_TOKEN_STATUSES = [400, 404, 410];

const subscriptionSchema = z.object({
	subscriptionState: z.string(),
	lineItems: z.array(
		z.object({ productId: z.string(), expiryTime: instantSchema.optional() }),
	),
});

const refusalSchema = z.object({
	error: z.object({
		errors: z.array(z.object({ reason: z.string() })).optional(),
	}),
});

export function createPlayStore({
	account,
	packageName,
	network,
	now,
}: PlayStoreOptions): StoreClient {
	const tokensUrl = `https://androidpublisher.googleapis.com/androidpublisher/v3/applications/${packageName}/purchases/subscriptionsv2/tokens`;
	const callGoogle = createGoogleClient({
		account,
		network,
		scope: "https://www.googleapis.com/auth/androidpublisher",
	});

	async function ask(token: string): Promise<StoreVerdict> {
		const askedAt = now();
		const reply = await callGoogle(`${tokensUrl}/${encodeURIComponent(token)}`);
		if (reply.status !== 200) return readRefusal(reply);

		const { subscriptionState, lineItems } = subscriptionSchema.parse(
			reply.body,
		);
		const ends = lineItems
			.filter(({ productId }) => findPlusPeriod(productId))
			.map(({ expiryTime }) => (expiryTime ? Date.parse(expiryTime) : askedAt));
		if (ends.length === 0)
			return { kind: "invalid", reason: "Not a Plus subscription" };
		return {
			kind: "verified",
			reference: { store: "google", id: token },
			plusUntil: readPlusUntil(subscriptionState, Math.max(...ends), askedAt),
		};
	}

	return { verify: ask, recheck: ask };
}

function readPlusUntil(state: string, end: number, now: number): number {
	if (RENEWING_STATES.includes(state)) return holdThroughRenewal(end, now);
	// A cancelled subscription runs to the end of what was paid for.
	return state === "SUBSCRIPTION_STATE_CANCELED" ? end : Math.min(end, now);
}

function readRefusal({ status, body }: GoogleReply): StoreVerdict {
	const refusal = refusalSchema.safeParse(body).data?.error;
	const cause = refusal?.errors?.[0]?.reason;
	// Neither a proxy's page nor our own wrong package name may end anyone's Plus.
	const isTokenBad =
		refusal &&
		BAD_TOKEN_STATUSES.includes(status) &&
		cause !== "applicationNotFound";
	return {
		kind: isTokenBad ? "invalid" : "unreachable",
		reason: `Google Play answered ${status} ${cause ?? ""}`.trim(),
	};
}
