import { adviseUmbrella } from "../guidance/umbrella";
import { getFeltTemp, toUvBand, whole } from "../weather/measures";
import {
	DAYTIME,
	getNextHours,
	getRestOfToday,
	getTodayBetween,
	type Outlook,
} from "../weather/outlook";
import {
	ALERT_HOURS,
	getTodaysRange,
	measureRange,
	type TempRange,
} from "./baseline";
import { findHazards, type Hazard } from "./hazards";
import type { SummaryType } from "./pushTypes";
import {
	findHourOutOfRange,
	type SignificantChange,
} from "./significantChanges";

/** What a summary says about a place, whoever reads it. */
export interface Summary extends TempRange {
	type: SummaryType;
	/** The coldest that it feels while people are out. */
	dressFor: number;
	hazards: Hazard[];
	/** A turn past midnight that takes the temperature well out of the range. */
	turn: SignificantChange | undefined;
	/** Equal for two summaries when the second is routine. */
	digest: string;
}

export function summarize(outlook: Outlook, type: SummaryType): Summary {
	const isMorning = type === "summaryMorning";
	const hours = getRestOfToday(outlook);
	const daytime = isMorning ? getTodayBetween(outlook, DAYTIME) : [];
	const { low, high } =
		(isMorning && getTodaysRange(outlook)) || measureRange(hours);
	// A summary moves the baseline, so it tells all that an alert would have.
	const ahead = getNextHours(outlook, ALERT_HOURS);
	return {
		type,
		low,
		high,
		dressFor: Math.min(
			...(daytime.length > 0 ? daytime : hours).map(getFeltTemp),
		),
		hazards: findHazards(outlook, hours.length > ahead.length ? hours : ahead),
		turn: findHourOutOfRange({ low, high }, ahead),
		digest: [
			whole(high),
			whole(low),
			adviseUmbrella(outlook).need,
			Math.max(...hours.map(({ aqi }) => aqi ?? 0)),
			toUvBand(Math.max(...hours.map(({ uvIndex }) => uvIndex ?? 0))),
		].join(),
	};
}
