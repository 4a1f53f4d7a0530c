import { z } from "zod/v3";

export const errorReplySchema = z.object({
	error: z.object({ code: z.string(), message: z.string() }),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

/** A refusal: thrown by a route to send it, and by the client on getting it. */
export class ApiError extends Error {
	readonly status: number;
	readonly code: string;

	constructor(status: number, code: string, message: string) {
		super(message);
		this.status = status;
		this.code = code;
	}
}

/** Names the first field at fault and what is wrong with it. */
export function describeInvalid({ issues: [issue] }: z.ZodError): string {
	return [issue?.path.join("."), issue?.message].filter(Boolean).join(": ");
}
