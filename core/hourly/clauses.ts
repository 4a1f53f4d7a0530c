const AFTER_UP_TO = /(up to) /g;
const BEFORE_UNIT = /(\d) (?=(mm|in|km\/h|mph|m\/s)\b)/g;

/** Makes one sentence, in which no line break can strand a figure. */
export function joinClauses(
	...clauses: (string | false | undefined)[]
): string {
	return clauses
		.filter(Boolean)
		.join(", ")
		.replace(AFTER_UP_TO, "$1\u00a0")
		.replace(BEFORE_UNIT, "$1\u00a0");
}
