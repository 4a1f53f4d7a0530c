import {
	AppStoreServerAPIClient,
	Environment,
	SignedDataVerifier,
} from "@apple/app-store-server-library";
import type { Network } from "../vendors/Network";

export interface AppStoreAccess {
	key: string;
	keyId: string;
	issuerId: string;
	bundleId: string;
	appAppleId: number;
	rootCertificate: Buffer;
	network: Network;
}

// Apple's other two environments skip the signature check.
const HOSTS = {
	[Environment.PRODUCTION]: "api.storekit.apple.com",
	[Environment.SANDBOX]: "api.storekit-sandbox.apple.com",
};

export interface AppStoreEnvironment {
	name: keyof typeof HOSTS;
	verifier: SignedDataVerifier;
	api: AppStoreServerAPIClient;
}

type Transport = AppStoreServerAPIClient["makeFetchRequest"];

export function openEnvironment(
	name: AppStoreEnvironment["name"],
	access: AppStoreAccess,
): AppStoreEnvironment {
	const { key, keyId, issuerId, bundleId, appAppleId, network } = access;

	/** The library's own transport has no time limit. */
	class TimedClient extends AppStoreServerAPIClient {
		protected override makeFetchRequest(
			...[path, query, method, body, headers]: Parameters<Transport>
		): ReturnType<Transport> {
			const signal = AbortSignal.timeout(network.timeoutMs);
			const reply: Promise<unknown> = network.fetch(
				`https://${HOSTS[name]}${path}?${query}`,
				{ method, body, headers, signal },
			);
			// Typed for node-fetch, but only `ok`, `status` and `json` are read.
			return reply as ReturnType<Transport>;
		}
	}

	// A proof only names a subscription, and Apple is then asked about it, so
	// asking whether the certificates were revoked would add nothing.
	const checksOnline = false;
	return {
		name,
		verifier: new SignedDataVerifier(
			[access.rootCertificate],
			checksOnline,
			name,
			bundleId,
			appAppleId,
		),
		api: new TimedClient(key, keyId, issuerId, bundleId, name),
	};
}
