import cors from "cors";
import type { RequestHandler } from "express";

/** The most that Chromium allows. */
const PREFLIGHT_SECONDS = 7200;

/** Any page may call: there are no cookies, and the install's id is the only credential. */
export const allowAnyOrigin: RequestHandler = cors({
	maxAge: PREFLIGHT_SECONDS,
});

export const markAsPrivateData: RequestHandler = (_request, response, next) => {
	response.setHeader("Cache-Control", "no-store");
	response.setHeader("X-Content-Type-Options", "nosniff");
	next();
};
