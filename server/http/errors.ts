import {
	ApiError,
	describeInvalid,
	type ErrorReply,
} from "@coatcheck/core/api/errors";
import type { Parser } from "@coatcheck/core/api/lenient";
import type { ErrorRequestHandler } from "express";
import { isDatabaseDown } from "../db/outage";

export const MAX_BODY_BYTES = 16 * 1024;

export function parseInput<Output>(
	schema: Parser<Output>,
	input: unknown,
): Output {
	const { success, data, error } = schema.safeParse(input);
	if (success) return data;
	// A query is always an object, so only a body can be wrong as a whole.
	const whole = error.issues[0]?.path.length === 0 ? "JSON body: " : "";
	throw new ApiError(400, "invalid_input", whole + describeInvalid(error));
}

export function refuseUnknownRoute(): never {
	throw new ApiError(404, "not_found", "No such route");
}

export function tooLarge(): ApiError {
	return new ApiError(
		413,
		"too_large",
		`JSON body: At most ${MAX_BODY_BYTES} bytes`,
	);
}

/** Answers every error as JSON. Only errors that are our fault reach `onFault`. */
export function answerErrors(
	onFault: (error: unknown) => void,
): ErrorRequestHandler {
	return (error: unknown, _request, response, _next) => {
		const refusal = toRefusal(error);
		if (!refusal) onFault(error);
		const { status, code, message } = refusal ?? toApology(error);
		response
			.status(status)
			.json({ error: { code, message } } satisfies ErrorReply);
	};
}

function toRefusal(error: unknown): ApiError | null {
	if (error instanceof ApiError) return error;
	// Express and its body parser mark the client's faults with a 4xx status.
	const status =
		error instanceof Error && "status" in error ? Number(error.status) : 500;
	if (status === 413) return tooLarge();
	const message =
		error instanceof URIError
			? "path: Malformed percent-encoding"
			: "JSON body: Expected an object or array, in uncompressed UTF-8";
	return status >= 400 && status < 500
		? new ApiError(status, "invalid_input", message)
		: null;
}

function toApology(error: unknown): ApiError {
	return isDatabaseDown(error)
		? new ApiError(503, "unavailable", "The database does not answer")
		: new ApiError(500, "internal", "Something went wrong");
}
