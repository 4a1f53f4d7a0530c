import { describeInvalid } from "@coatcheck/core/api/errors";
import { ZodError } from "zod/v3";

/** One plain line on standard error and a failing exit code, never a stack. */
export function reportFailure(subject: string, error: unknown): void {
	const cause =
		error instanceof ZodError
			? `--${describeInvalid(error)}`
			: error instanceof Error
				? error.message
				: String(error);
	console.error(`${subject}: ${cause}`);
	process.exitCode = 1;
}
