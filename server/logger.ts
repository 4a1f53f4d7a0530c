import { DrizzleQueryError } from "drizzle-orm";
import {
	pino,
	stdTimeFunctions,
	type DestinationStream,
	type LevelWithSilent,
	type Logger,
} from "pino";

export type { Logger };

interface LoggedError {
	type: string;
	code?: string;
	message?: string;
	stack?: string;
	cause?: LoggedError;
}

// Quoted values, addresses, ids, tokens and coordinates.
const PRIVATE_TEXT = /".*"|\w+:\/\/\S+|[\w:-]{32,}|\d+(\.\d+)+/gs;
const MAX_CAUSES = 4;

/** JSON lines. Log an error as `logger.error({ err }, "What failed")`. */
export function createLogger(
	level: LevelWithSilent = "info",
	destination?: DestinationStream,
): Logger {
	return pino(
		{
			level,
			timestamp: stdTimeFunctions.isoTime,
			formatters: { level: (label) => ({ level: label }) },
			serializers: { err: (error) => describeError(error, MAX_CAUSES) },
		},
		destination,
	);
}

/** Libraries put query parameters and addresses in their errors; logs may hold neither. */
function describeError(error: unknown, causesLeft: number): LoggedError {
	if (!(error instanceof Error)) return { type: typeof error };
	const { message, stack = "", cause } = error;
	return {
		type: error.constructor.name,
		code: "code" in error ? String(error.code) : undefined,
		message:
			error instanceof DrizzleQueryError
				? undefined
				: message.replace(PRIVATE_TEXT, "…"),
		stack: stack
			.replace(message, "")
			.match(/^ {4}at .*/gm)
			?.join("\n"),
		cause:
			cause && causesLeft > 0
				? describeError(cause, causesLeft - 1)
				: undefined,
	};
}
