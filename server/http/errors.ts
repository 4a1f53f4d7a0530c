import {
	ApiError,
	describeInvalid,
	type ErrorReply,
} from "@coatcheck/core/api/errors";
import type { ErrorRequestHandler } from "express";
import type { Parser } from "@coatcheck/core/api/lenient";

export function parseInput<Output>(
	schema: Parser<Output>,
	input: unknown,
): Output {
	const parsed = schema.safeParse(input);
	if (parsed.success) return parsed.data;
	throw new ApiError(400, "invalid_input", describeInvalid(parsed.error));
}

export function refuseUnknownRoute(): never {
	throw new ApiError(404, "not_found", "No such route");
}

/** Answers every error as JSON. Only errors that are our fault reach `onFault`. */
export function answerErrors(
	onFault: (error: unknown) => void,
): ErrorRequestHandler {
	return (error: unknown, _request, response, _next) => {
		const refusal = toRefusal(error);
		if (!refusal) onFault(error);
		const { status, code, message } =
			refusal ?? new ApiError(500, "internal", "Something went wrong");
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
	if (status === 413)
		return new ApiError(status, "too_large", "body: Too large");
	return status >= 400 && status < 500
		? new ApiError(
				status,
				"invalid_input",
				"The path or the JSON body is malformed",
			)
		: null;
}
