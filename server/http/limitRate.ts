import { ApiError } from "@coatcheck/core/api/errors";
import { SECOND_MS } from "@coatcheck/core/time/durations";
import type { RequestHandler } from "express";
import { rateLimit } from "express-rate-limit";
import { readInstallId } from "./installId";

/** Counts in this process's memory, so a refusal costs no query. */
export function limitRate(
	per: "address" | "install",
	limit: number,
	windowMs: number,
): RequestHandler {
	return rateLimit({
		limit,
		windowMs,
		keyGenerator: per === "install" ? readInstallId : undefined,
		legacyHeaders: false,
		// Its advice about proxies goes to the console, and any client can provoke it.
		validate: false,
		handler(_request, response, next) {
			response.set("Retry-After", String(windowMs / SECOND_MS));
			next(
				new ApiError(429, "rate_limited", `Too many requests from this ${per}`),
			);
		},
	});
}
