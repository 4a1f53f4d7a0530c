import { SECOND_MS } from "@coatcheck/core/time/durations";

/** How a client reaches Apple or Google, and how long one call may take in all. */
export interface Network {
	fetch: typeof fetch;
	timeoutMs: number;
}

/** The limit leaves a purchase check time to answer before the app gives up. */
export const INTERNET: Network = { fetch, timeoutMs: 5 * SECOND_MS };

/** Not the message, which may quote an address or a page that holds a token. */
export function nameFault(error: unknown): string {
	if (!(error instanceof Error)) return "Error";
	if (error.cause instanceof Error) return nameFault(error.cause);
	return "code" in error && typeof error.code === "string"
		? error.code
		: error.name;
}
