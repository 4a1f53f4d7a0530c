const BEFORE_UNIT = /(\d) (?=(mm|in|km\/h|mph|m\/s)\b)/g;

/** Makes one sentence, in which no line can break between a number and its unit. */
export function joinClauses(
	...clauses: (string | false | undefined)[]
): string {
	return clauses.filter(Boolean).join(", ").replace(BEFORE_UNIT, "$1\u00a0");
}
