import { z } from "zod/v3";

/** Instants are ISO text on the wire and in storage, epoch ms everywhere else. */
export const instantSchema = z
	.string()
	// Not .datetime(), which builds this pattern anew for every value.
	.regex(
		z.datetimeRegex({ offset: true }),
		"Expected an ISO time with an offset",
	)
	.regex(/(Z|[+-]([01]\d|2[0-3]):?[0-5]\d)$/, "Not a real time");

export function toInstant(time: number): string {
	return new Date(time).toISOString();
}
