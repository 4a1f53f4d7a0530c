import { HOUR_MS } from "../time/durations";
import type { AirLevel } from "./levels";
import { MAX_READING_AGE_MS, type AirReport } from "./report";

export interface AirValue {
	index: AirLevel;
	pm25: number | null;
}

export interface AirTimeline {
	/** The station's reading while it is recent enough to stand for now. */
	latest: AirValue | undefined;
	/** The measured or forecast value for the hour that starts at `start`. */
	findHour(start: number): AirValue | undefined;
}

export function readAirTimeline(
	report: AirReport | null,
	now: number,
): AirTimeline {
	const hours = (report?.hourly ?? []).map((hour) => ({
		...hour,
		start: Date.parse(hour.time),
	}));
	return {
		latest:
			report?.index && now - Date.parse(report.time) <= MAX_READING_AGE_MS
				? report
				: undefined,
		findHour(start) {
			// By the midpoint, because some zones' hours straddle a station's.
			const middle = start + HOUR_MS / 2;
			return hours.find(
				(hour) => hour.start <= middle && middle < hour.start + HOUR_MS,
			);
		},
	};
}
