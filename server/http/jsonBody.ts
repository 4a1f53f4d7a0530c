import { json, type NextFunction, type Request, type Response } from "express";
import { MAX_BODY_BYTES, tooLarge } from "./errors";

const parseJson = json({ limit: MAX_BODY_BYTES, inflate: false });

export function readJsonBody(
	request: Request,
	response: Response,
	next: NextFunction,
): void {
	// The parser would wait for the last byte before it refused.
	if (Number(request.get("Content-Length")) > MAX_BODY_BYTES) next(tooLarge());
	else parseJson(request, response, next);
}
