const UNITS = [
	{ pattern: /(\d+)Y/, name: "year", days: 365 },
	{ pattern: /(\d+)M/, name: "month", days: 365 / 12 },
	{ pattern: /(\d+)W/, name: "week", days: 7 },
	{ pattern: /(\d+)D/, name: "day", days: 1 },
];

/** The stores write periods as ISO durations: P1M, P4W2D. */
function readParts(
	duration: string,
): { count: number; name: string; days: number }[] {
	return UNITS.map(({ pattern, ...unit }) => ({
		...unit,
		count: Number(pattern.exec(duration)?.[1]),
	})).filter(({ count }) => count > 0);
}

export function countDays(duration: string): number {
	return readParts(duration).reduce(
		(sum, { count, days }) => sum + count * days,
		0,
	);
}

/** Words to follow "first" or "every": "week", "3 months". */
export function describeDuration(duration: string, times = 1): string {
	const parts = readParts(duration);
	return parts
		.map(({ count, name }) => {
			if (count * times > 1) return `${count * times} ${name}s`;
			return parts.length > 1 ? `1 ${name}` : name;
		})
		.join(" and ");
}
