import { ApiError } from "@coatcheck/core/api/errors";
import { MINUTE_MS, SECOND_MS } from "@coatcheck/core/time/durations";
import type { Request, RequestHandler, Response } from "express";
import ipaddr from "ipaddr.js";
import { LRUCache } from "lru-cache";
import { readInstallId } from "./installId";
import type { HttpSettings } from "./settings";

const MAX_CALLERS = 100_000;
/** An IPv6 customer gets a /56, and may call from any address in it. */
const CUSTOMER_PREFIX_BYTES = 7;

/** Counts the request, and throws a 429 if it is one too many. */
export type RateLimit = (request: Request, response: Response) => void;

/** Counts in this process's memory, so a refusal costs no query. */
export function createRateLimit(
	per: "address" | "install",
	limit: number,
	windowMs: number,
): RateLimit {
	const readCaller = per === "install" ? readInstallId : readAddress;
	const windows = new LRUCache<string, { count: number }>({
		max: MAX_CALLERS,
		ttl: windowMs,
		memoMethod: () => ({ count: 0 }),
	});
	return (request, response) => {
		const caller = readCaller(request);
		if (++windows.memo(caller).count <= limit) return;
		const seconds = Math.ceil(windows.getRemainingTTL(caller) / SECOND_MS);
		response.setHeader("Retry-After", seconds);
		throw new ApiError(
			429,
			"rate_limited",
			`Too many requests from this ${per}`,
		);
	};
}

/** Also refuses a request that has no install id. */
export function limitRequests(settings: HttpSettings): RequestHandler {
	const limits = [
		createRateLimit("address", settings.ADDRESS_REQUESTS_PER_MINUTE, MINUTE_MS),
		createRateLimit("install", settings.INSTALL_REQUESTS_PER_MINUTE, MINUTE_MS),
	];
	return (request, response, next) => {
		for (const limit of limits) limit(request, response);
		next();
	};
}

function readAddress({ ip = "" }: Request): string {
	// An IPv4 address may come wrapped as IPv6, or with a port.
	const [ipv4] = /\b(\d{1,3}\.){3}\d{1,3}/.exec(ip) ?? [];
	if (ipv4 || !ipaddr.isValid(ip)) return ipv4 ?? ip;
	return ipaddr.parse(ip).toByteArray().slice(0, CUSTOMER_PREFIX_BYTES).join();
}
