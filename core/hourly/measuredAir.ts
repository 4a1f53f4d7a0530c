import {
	MAX_STATION_DISTANCE_KM,
	type AirReading,
	type AirReport,
} from "../air/report";
import { formatDistance } from "../format/units";
import { DAY_MS, HOUR_MS } from "../time/durations";
import type { Briefing } from "../wording/briefing";
import { findPeak } from "./findPeak";
import { AIR, AIR_PLOT, nameAirRange, readAir } from "./metrics/air";
import { sayWhen } from "./moments";
import { describeGap } from "./rows";
import { findSlotIndex, listSlots } from "./slots";
import type { ChartView, EmptyView } from "./view";

const MEASURED_HOURS = 24;

interface Measurement extends Pick<AirReading, "index" | "pm25"> {
	start: number;
}

/** With no forecast, the station's last day stands in, and says that it does. */
export function describeMeasuredAir(
	briefing: Briefing,
	report: AirReading,
): ChartView {
	const all = listMeasurements(report);
	const last = findPeak(all, ({ start }) => start).start;
	const first = last - (MEASURED_HOURS - 1) * HOUR_MS;
	const measured = all.filter(({ start }) => start >= first);
	const slots = listSlots(briefing, first, last);
	const bySlot = new Map(
		measured.map((each) => [findSlotIndex(slots, each.start), each]),
	);
	const distance = formatDistance(report.distanceKm, briefing.prefs);

	return {
		kind: "chart",
		title: `Last ${MEASURED_HOURS} hours`,
		name: AIR.name,
		rows: slots.map((slot, index) => {
			const air = bySlot.get(index);
			return {
				...slot,
				...(air
					? { ...readAir(briefing, air.index, air.pm25), advice: "Measured" }
					: describeGap("Not measured")),
				measure: air?.index ?? null,
				isNight: wasNight(briefing, slot.start),
			};
		}),
		plot: AIR_PLOT,
		summary: `No air forecast here. ${summarize(briefing, measured)}`,
		source: `Measured at ${report.station}, ${distance} away`,
	};
}

export function explainNoAir(
	{ prefs }: Briefing,
	report: AirReport | null,
): Pick<EmptyView, "summary" | "explanation"> {
	return report
		? {
				summary: "No air-quality station nearby",
				explanation: `None within ${formatDistance(MAX_STATION_DISTANCE_KM, prefs)} has a recent reading, and there is no air forecast here.`,
			}
		: {
				summary: "No air quality yet",
				explanation:
					"The readings haven't arrived. Check your connection and try again.",
			};
}

function listMeasurements(report: AirReading): Measurement[] {
	const hours = report.hourly
		.filter((hour) => !hour.isForecast)
		.map((hour) => ({ ...hour, start: Date.parse(hour.time) }));
	return hours.length > 0
		? hours
		: [{ ...report, start: Date.parse(report.time) - HOUR_MS }];
}

function summarize(briefing: Briefing, measured: Measurement[]): string {
	const levels = measured.map(({ index }) => index);
	const worst = findPeak(measured, ({ pm25 }) => pm25);
	const range = `Readings were ${nameAirRange(levels).toLowerCase()}`;
	return levels.every((level) => level === worst.index)
		? range
		: `${range}, worst ${sayWhen(briefing, worst.start)}`;
}

/** The outlook has no past, but the sun keeps nearly the same hours each day. */
function wasNight({ outlook }: Briefing, start: number): boolean {
	const daysAgo = Math.ceil((outlook.now.start - start) / DAY_MS);
	const time = start + daysAgo * DAY_MS;
	const twin = outlook.hours.find(
		(hour) => hour.start <= time && time < hour.end,
	);
	return twin?.isDaylight === false;
}
