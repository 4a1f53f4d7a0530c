import { PRODUCT_IDS } from "@coatcheck/core/plus/entitlement";
import { toInstant } from "@coatcheck/core/time/instant";
import { Router } from "express";
import { createPlayStore } from "../../server/billing/playStore";
import { googleError, SERVICE_ACCOUNT, startGoogle } from "./googleServer";
import { createScript, PATIENT_MS, play, reroute } from "./vendorReplies";

export const PACKAGE_NAME = "test.coatcheck";

export const playError = (status, reason) =>
	googleError(status, { errors: [{ reason }] });

/** Google Play's subscription API on loopback, and the real `client` aimed at it. */
export async function startPlay({ now, timeoutMs = PATIENT_MS }) {
	const script = createScript();
	const subscriptions = new Map();
	const requests = [];

	const google = await startGoogle(
		"https://www.googleapis.com/auth/androidpublisher",
		Router().get(
			`/androidpublisher.googleapis.com/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases/subscriptionsv2/tokens/:token`,
			(request, response) => {
				const { token } = request.params;
				requests.push(token);
				const reply = script.next(token) ?? subscriptions.get(token);
				play(reply ?? playError(400, "invalid"), request, response);
			},
		),
	);
	const network = { fetch: reroute(google.url), timeoutMs };

	return {
		...google,
		client: createPlayStore({
			account: SERVICE_ACCOUNT,
			packageName: PACKAGE_NAME,
			network,
			now,
		}),
		network,
		requests,
		answer: script.answer,
		/** Sets what Google says of a subscription from now on, and gives a device's proof of it. */
		setSubscription(
			purchaseToken,
			{ state = "ACTIVE", productId = PRODUCT_IDS.monthly, expiresAt },
		) {
			const body = {
				subscriptionState: `SUBSCRIPTION_STATE_${state}`,
				lineItems: [
					{ productId, expiryTime: expiresAt && toInstant(expiresAt) },
				],
			};
			subscriptions.set(purchaseToken, { status: 200, body });
			return { store: "google", purchaseToken };
		},
	};
}
