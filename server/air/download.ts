import { MINUTE_MS, SECOND_MS } from "@coatcheck/core/time/durations";
import pTimeout from "p-timeout";

const SILENCE_LIMIT_MS = 20 * SECOND_MS;
const DOWNLOAD_LIMIT_MS = 15 * MINUTE_MS;

export class StatusError extends Error {
	readonly status: number;

	constructor(status: number) {
		super(`The server answered with HTTP status ${status}.`);
		this.status = status;
	}
}

export interface DownloadOptions {
	/** Aborting it closes the connection. */
	signal: AbortSignal;
	/** Of an earlier download. An unchanged file then gives status 304. */
	etag?: string;
	silenceLimitMs?: number;
}

export interface Download {
	bytes: AsyncIterable<Uint8Array>;
	etag?: string;
}

export function isAddress(location: string): boolean {
	return /^https?:\/\//i.test(location);
}

export async function download(
	address: string,
	{ signal, etag, silenceLimitMs = SILENCE_LIMIT_MS }: DownloadOptions,
): Promise<Download> {
	const deadline = performance.now() + DOWNLOAD_LIMIT_MS;

	function waitFor<Result>(step: Promise<Result>): Promise<Result> {
		return pTimeout(step.catch(explainFailure), {
			milliseconds: silenceLimitMs,
			message: `The download timed out: nothing came for ${silenceLimitMs / SECOND_MS} s.`,
		});
	}

	const response = await waitFor(
		fetch(address, { signal, headers: etag ? { "If-None-Match": etag } : {} }),
	);
	if (response.status !== 200 || !response.body)
		throw new StatusError(response.status);
	const body = response.body.getReader();

	async function* readBody(): AsyncIterable<Uint8Array> {
		while (performance.now() < deadline) {
			const { done, value } = await waitFor(body.read());
			if (done) return;
			yield value;
		}
		throw new Error(
			`The download took over ${DOWNLOAD_LIMIT_MS / MINUTE_MS} minutes.`,
		);
	}
	return { bytes: readBody(), etag: response.headers.get("ETag") ?? undefined };
}

// fetch itself says only "fetch failed" or "terminated".
function explainFailure(error: Error): never {
	const { message, code } = (error.cause ?? error) as NodeJS.ErrnoException;
	throw new Error(`The download failed: ${message || code}.`);
}
