import {
	AIR_LEVEL_NAMES,
	MODERATE_AIR,
	POOR_AIR,
	type AirLevel,
} from "../../air/levels";
import {
	findAiringObstacle,
	type AiringObstacle,
} from "../../guidance/ventilation";
import { reaches } from "../../weather/measures";
import type { Hour } from "../../weather/outlook";
import { findRuns } from "../../weather/runs";
import type { Briefing } from "../../wording/briefing";
import { sayPm25 } from "../../wording/phrases";
import { VENTILATION_VERDICTS } from "../../wording/ventilation";
import type { MetricSpec, Plot, Reading } from "../metricSpec";
import { sayPeriod } from "../moments";

/** Where the air is not the cause, the advice says what is. */
const WINDOW_ADVICE: Record<AiringObstacle, string> = {
	poorAir: "Close the windows",
	wet: "Wet: close windows",
	moderateAir: VENTILATION_VERDICTS.brief,
	cold: "Cold: air briefly",
	hot: "Hot: air briefly",
	humid: "Damp: air briefly",
};

export const AIR_PLOT: Plot = {
	shape: "bars",
	domain: [0, 5],
	marks: [1, 2, 3, 4, 5],
	nameMark: nameLevel,
};

export const AIR: MetricSpec = {
	name: "Air quality",
	measure: (hour) => hour.aqi,

	read: (briefing) => (hour, level) => {
		const obstacle = findAiringObstacle(hour);
		return {
			...readAir(briefing, level, hour.pm25),
			advice: obstacle ? WINDOW_ADVICE[obstacle] : VENTILATION_VERDICTS.open,
		};
	},

	plot: () => AIR_PLOT,

	summarize(briefing, hours) {
		const [poor] = findRuns(hours, (hour) => reaches(hour.aqi, POOR_AIR));
		if (poor)
			return `${nameAirOf(poor.hours)} ${sayPeriod(briefing, poor)}: keep the windows closed`;
		const [moderate] = findRuns(hours, (hour) =>
			reaches(hour.aqi, MODERATE_AIR),
		);
		if (moderate)
			return `${nameAirOf(moderate.hours)} ${sayPeriod(briefing, moderate)}: open the windows only briefly`;
		const isComplete = hours.length === briefing.outlook.hours.length;
		return `${nameAirOf(hours)} ${isComplete ? "throughout" : "as far as the forecast goes"}`;
	},
};

export function readAir(
	briefing: Briefing,
	level: number,
	pm25: number | null,
): Reading {
	return {
		value: briefing.format.number(level),
		unit: nameLevel(level),
		detail: sayPm25(briefing, pm25),
	};
}

/** "Good", or "Good to moderate". */
export function nameAirRange(levels: number[]): string {
	const best = nameLevel(Math.min(...levels));
	const worst = nameLevel(Math.max(...levels));
	return best === worst ? best : `${best} to ${worst.toLowerCase()}`;
}

function nameAirOf(hours: Hour[]): string {
	return `${nameAirRange(hours.flatMap((hour) => hour.aqi ?? []))} air`;
}

function nameLevel(level: number): string {
	return AIR_LEVEL_NAMES[level as AirLevel];
}
