import { describeInvalid } from "@coatcheck/core/api/errors";
import { DrizzleQueryError } from "drizzle-orm";
import { ZodError } from "zod/v3";

function describeFailure(error: unknown): string {
	if (error instanceof ZodError) return `--${describeInvalid(error)}`;
	// Its own message is the whole query with its values.
	if (error instanceof DrizzleQueryError) return describeFailure(error.cause);
	if (error instanceof AggregateError) return describeFailure(error.errors[0]);
	return error instanceof Error ? error.message : String(error);
}

/** One plain line on standard error and a failing exit code, never a stack. */
export function reportFailure(subject: string, error: unknown): void {
	console.error(`${subject}: ${describeFailure(error)}`);
	process.exitCode = 1;
}
