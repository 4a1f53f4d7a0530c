import {
	APIError,
	APIException,
	Environment,
	Status,
	type LastTransactionsItem,
	type SignedDataVerifier,
} from "@apple/app-store-server-library";
import { findPlusPeriod } from "@coatcheck/core/plus/products";
import {
	openEnvironment,
	type AppStoreAccess,
	type AppStoreEnvironment,
} from "./appStoreEnvironment";
import { holdThroughRenewal } from "./renewal";
import type { StoreVerdict } from "./StoreCheck";
import type { StoreClient } from "./StoreClient";

const UNKNOWN_PURCHASE_ERRORS: APIException["apiError"][] = [
	APIError.INVALID_TRANSACTION_ID,
	APIError.INVALID_ORIGINAL_TRANSACTION_ID,
	APIError.ACCOUNT_NOT_FOUND,
	APIError.TRANSACTION_ID_NOT_FOUND,
	APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
];

export function createAppStore({
	now,
	...access
}: AppStoreAccess & { now: () => number }): StoreClient {
	const environments = [
		openEnvironment(Environment.PRODUCTION, access),
		// App Review and TestFlight buy here.
		openEnvironment(Environment.SANDBOX, access),
	];

	return {
		async verify(signedTransaction) {
			for (const environment of environments) {
				const transaction = await environment.verifier
					.verifyAndDecodeTransaction(signedTransaction)
					.catch(() => null);
				if (!transaction) continue;
				const { originalTransactionId, productId } = transaction;
				// The proof's own dates are from when it was signed, before any refund.
				return originalTransactionId && findPlusPeriod(productId)
					? askApple(environment, originalTransactionId, now()).catch(
							readRefusal,
						)
					: { kind: "invalid", reason: "Not a Plus subscription" };
			}
			return { kind: "invalid", reason: "Not signed by Apple for this app" };
		},
		async recheck(id) {
			const [name, originalTransactionId] = id.split(":");
			const environment = environments.find((known) => known.name === name);
			return environment && originalTransactionId
				? askApple(environment, originalTransactionId, now()).catch(readRefusal)
				: { kind: "invalid", reason: "Not an App Store reference" };
		},
	};
}

async function askApple(
	{ name, api, verifier }: AppStoreEnvironment,
	id: string,
	now: number,
): Promise<StoreVerdict> {
	const { data = [] } = await api.getAllSubscriptionStatuses(id);
	const latest = data
		.flatMap((group) => group.lastTransactions ?? [])
		.find(({ originalTransactionId }) => originalTransactionId === id);
	if (!latest?.status)
		return { kind: "unreachable", reason: "The App Store gave no status" };
	return {
		kind: "verified",
		reference: { store: "apple", id: `${name}:${id}` },
		plusUntil: await readPlusUntil(verifier, latest, now),
	};
}

async function readPlusUntil(
	verifier: SignedDataVerifier,
	latest: LastTransactionsItem,
	now: number,
): Promise<number> {
	const { status, signedTransactionInfo = "", signedRenewalInfo = "" } = latest;
	const { expiresDate = now, revocationDate = now } =
		await verifier.verifyAndDecodeTransaction(signedTransactionInfo);
	if (status === Status.ACTIVE) return holdThroughRenewal(expiresDate, now);
	if (status === Status.BILLING_GRACE_PERIOD) {
		const renewal =
			await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);
		return holdThroughRenewal(
			renewal.gracePeriodExpiresDate ?? expiresDate,
			now,
		);
	}
	return Math.min(expiresDate, revocationDate, now);
}

function readRefusal(error: unknown): StoreVerdict {
	if (!(error instanceof APIException)) throw error;
	const { httpStatusCode, apiError } = error;
	return {
		kind: UNKNOWN_PURCHASE_ERRORS.includes(apiError)
			? "invalid"
			: "unreachable",
		reason: `The App Store answered ${apiError ?? httpStatusCode}`,
	};
}
