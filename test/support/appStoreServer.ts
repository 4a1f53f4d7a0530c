import { PRODUCT_IDS } from "@coatcheck/core/plus/entitlement";
import express from "express";
import { jwtVerify } from "jose";
import { listen } from "../../dev/backend/listen";
import { createAppStore } from "../../server/billing/appStore";
import { makeAppleSigner } from "./appleSigning";
import { makeAppleKey } from "./keys";
import { createScript, PATIENT_MS, play, reroute } from "./vendorReplies";

const signer = makeAppleSigner();
const apiKey = makeAppleKey();

export const APP_STORE_ACCESS = {
	key: apiKey.pem,
	keyId: "STOREKEY12",
	issuerId: "3f0c5f7e-1b2a-4c3d-8e9f-0a1b2c3d4e5f",
	bundleId: "test.coatcheck",
	appAppleId: 1234567890,
	rootCertificate: signer.rootCertificate,
};
const { keyId, issuerId, bundleId } = APP_STORE_ACCESS;

const HOSTS = {
	Production: "api.storekit.apple.com",
	Sandbox: "api.storekit-sandbox.apple.com",
};

export const appStoreError = (status, errorCode) => ({
	status,
	body: { errorCode, errorMessage: "Refused" },
});

function isAuthorized(header = "") {
	return jwtVerify(header.replace("Bearer ", ""), apiKey.publicKey, {
		issuer: issuerId,
		audience: "appstoreconnect-v1",
	}).then(
		({ payload, protectedHeader }) =>
			payload.bid === bundleId && protectedHeader.kid === keyId,
		() => false,
	);
}

/** The App Store Server API on loopback, and the real `client` aimed at it. */
export async function startAppStore({ now, timeoutMs = PATIENT_MS }) {
	const script = createScript();
	const statuses = new Map();
	const requests = [];

	function lookUp({ host, id }) {
		const latest = statuses.get(`${host}/${id}`);
		return latest
			? {
					status: 200,
					body: { bundleId, data: [{ lastTransactions: [latest] }] },
				}
			: appStoreError(404, 4040010);
	}

	const { url, close } = await listen(
		express().get(
			"/:host/inApps/v1/subscriptions/:id",
			async (request, response) => {
				const { params } = request;
				requests.push({ ...params });
				const reply = (await isAuthorized(request.get("authorization")))
					? (script.next(params.id) ?? lookUp(params))
					: { status: 401 };
				play(reply, request, response);
			},
		),
	);
	const network = { fetch: reroute(url), timeoutMs };

	return {
		client: createAppStore({ ...APP_STORE_ACCESS, network, now }),
		network,
		requests,
		answer: script.answer,
		close,
		/** Sets what Apple says of a subscription from now on, and gives a device's proof of it. */
		async setSubscription(
			id,
			{ status = 1, gracePeriodExpiresDate, ...fields },
		) {
			const { environment = "Production" } = fields;
			const shared = { originalTransactionId: id, environment };
			const signedTransaction = await signer.sign({
				...shared,
				bundleId,
				productId: PRODUCT_IDS.monthly,
				...fields,
			});
			statuses.set(`${HOSTS[environment]}/${id}`, {
				status,
				originalTransactionId: id,
				signedTransactionInfo: signedTransaction,
				signedRenewalInfo: await signer.sign({
					...shared,
					gracePeriodExpiresDate,
				}),
			});
			return { store: "apple", signedTransaction };
		},
	};
}
