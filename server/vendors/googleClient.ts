import { gaxios, JWT } from "google-auth-library";
import type { Network } from "./Network";

export interface ServiceAccount {
	projectId: string;
	email: string;
	key: string;
}

export interface GoogleReply {
	status: number;
	headers: Headers;
	/** Undefined unless the reply is JSON. */
	body: unknown;
}

/** Posts `body`, or else gets. Rejects when no whole reply arrives in time. */
export type GoogleClient = (url: string, body?: object) => Promise<GoogleReply>;

export class AccountRefusedError extends Error {
	override name = "ServiceAccountRefused";
}

interface GoogleClientOptions {
	account: ServiceAccount;
	scope: string;
	network: Network;
	/** Tells a 401 that a new access token would not cure. */
	isFinal?: (reply: GoogleReply) => boolean;
}

export function createGoogleClient({
	account: { email, key },
	scope,
	network,
	isFinal,
}: GoogleClientOptions): GoogleClient {
	// Not GoogleAuth, which looks for other credentials on the host and its network.
	const signIn = (): JWT =>
		new JWT({
			email,
			key,
			scopes: scope,
			transporterOptions: {
				fetchImplementation: network.fetch,
				timeout: network.timeoutMs,
				retryConfig: { retry: 0 },
			},
		});
	let auth = signIn();

	async function request(url: string, init: RequestInit): Promise<GoogleReply> {
		const response = await network.fetch(url, {
			...init,
			headers: {
				authorization: `Bearer ${await getAccessToken(auth)}`,
				"content-type": "application/json",
			},
		});
		const body = await response.json().catch((error: unknown) => {
			if (!(error instanceof SyntaxError)) throw error;
		});
		return { status: response.status, headers: response.headers, body };
	}

	return async (url, body) => {
		const init = {
			signal: AbortSignal.timeout(network.timeoutMs),
			...(body && { method: "POST", body: JSON.stringify(body) }),
		};
		const firstAuth = auth;
		const reply = await request(url, init);
		if (reply.status !== 401 || isFinal?.(reply)) return reply;
		// Calls refused together share one new token.
		if (auth === firstAuth) auth = signIn();
		return request(url, init);
	};
}

async function getAccessToken(auth: JWT): Promise<string> {
	try {
		return String((await auth.getAccessToken()).token);
	} catch (error) {
		const status = error instanceof gaxios.GaxiosError && error.status;
		throw status === 400 || status === 401 ? new AccountRefusedError() : error;
	}
}
