import { SECOND_MS } from "@coatcheck/core/time/durations";

/** How a client reaches Apple or Google, and how long one call may take in all. */
export interface Network {
	fetch: typeof fetch;
	timeoutMs: number;
}

/** Leaves a purchase check time to answer before the app gives up. */
export const VENDOR_TIMEOUT_MS = 5 * SECOND_MS;

export const INTERNET: Network = { fetch, timeoutMs: VENDOR_TIMEOUT_MS };

/** Not the message, which may quote an address or a page that holds a token. */
export function nameFault(error: unknown): string {
	if (!(error instanceof Error)) return "Error";
	if (error.cause instanceof Error) return nameFault(error.cause);
	return "code" in error && typeof error.code === "string"
		? error.code
		: error.name;
}
