import type { AirLevel } from "../air/levels";
import type { AirReport } from "../air/report";
import { readWallClock } from "../time/wallClock";
import type { Outlook } from "../weather/outlook";

/** Each local date's worst level from now on. A date with no value has no entry. */
export function findWorstAirByDate(
	{ hours, now, time, timeZone }: Outlook,
	air: AirReport | null,
): Map<string, AirLevel> {
	const { end } = hours.at(-1) ?? now;
	const beyondOutlook = (air?.hourly ?? [])
		.map((hour) => ({ start: Date.parse(hour.time), aqi: hour.index }))
		.filter(({ start }) => start >= end);

	const worst = new Map<string, AirLevel>();
	for (const { start, aqi } of [...hours, ...beyondOutlook]) {
		if (aqi === null) continue;
		// Where hours start on the half hour, the current one may date from yesterday.
		const { date } = readWallClock(Math.max(start, time), timeZone);
		if (aqi > (worst.get(date) ?? 0)) worst.set(date, aqi);
	}
	return worst;
}
