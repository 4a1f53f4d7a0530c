import { WIND_UNITS } from "../../format/units";
import {
	reaches,
	STRONG_GUST_KMH,
	WINDY_GUST_KMH,
} from "../../weather/measures";
import type { Hour } from "../../weather/outlook";
import { findRuns } from "../../weather/runs";
import { joinClauses } from "../clauses";
import { findPeak } from "../findPeak";
import type { MetricSpec, Reading } from "../metricSpec";
import { sayPeriod, sayWhen } from "../moments";

// Where forces 1 and 4 begin on the Beaufort scale.
const LIGHT_AIR_KMH = 1;
const BREEZE_KMH = 20;
const LEAST_TOP_KMH = 70;

export const WIND: MetricSpec = {
	name: "Wind",
	measure: (hour) => hour.windSpeed,

	read:
		({ format, prefs }) =>
		(hour) => ({
			value: format.bareSpeed(hour.windSpeed),
			unit: WIND_UNITS[prefs.windUnit].symbol,
			detail: isCalm(hour)
				? undefined
				: `${format.direction(hour.windDir)}, gusts ${format.bareSpeed(hour.windGust)}`,
			...adviseOnWind(hour),
		}),

	plot({ outlook, format }, trace) {
		const peak = Math.max(...outlook.hours.map(getTopSpeed));
		const marks = [0, WINDY_GUST_KMH, STRONG_GUST_KMH];
		return {
			shape: "line",
			domain: [0, Math.max(peak, LEAST_TOP_KMH)],
			marks: peak > LEAST_TOP_KMH ? [...marks, peak] : marks,
			nameMark: format.bareSpeed,
			dashed: trace((hour) => hour.windGust),
			strip: {
				kind: "directions",
				degrees: trace((hour) => (isCalm(hour) ? null : hour.windDir)),
			},
		};
	},

	summarize(briefing, hours) {
		const { format } = briefing;
		const peak = findPeak(hours, getTopSpeed);
		if (isCalm(peak)) return "Calm throughout";
		const [windy] = findRuns(hours, (hour) =>
			reaches(getTopSpeed(hour), WINDY_GUST_KMH),
		);
		const first = windy ? findPeak(windy.hours, getTopSpeed) : peak;
		const [near, top] = [first, peak].map((hour) =>
			format.speed(getTopSpeed(hour)),
		);
		const reach = `${first.windGust === null ? "speeds" : "gusts"} up to ${near}`;
		return joinClauses(
			windy
				? `Windy ${sayPeriod(briefing, windy)}, with ${reach}`
				: `No strong wind: ${reach}`,
			top !== near && `then ${top} ${sayWhen(briefing, peak.start)}`,
		);
	},
};

function getTopSpeed({ windSpeed, windGust }: Hour): number {
	return Math.max(windSpeed ?? 0, windGust ?? 0);
}

function isCalm(hour: Hour): boolean {
	return !reaches(getTopSpeed(hour), LIGHT_AIR_KMH);
}

function adviseOnWind(hour: Hour): Pick<Reading, "advice" | "shortAdvice"> {
	if (reaches(getTopSpeed(hour), STRONG_GUST_KMH))
		return { advice: "Strong gusts: take care", shortAdvice: "Take care" };
	if (reaches(getTopSpeed(hour), WINDY_GUST_KMH))
		return { advice: "Windy: hold your hat", shortAdvice: "Windy" };
	if (reaches(hour.windSpeed, BREEZE_KMH)) return { advice: "Breezy" };
	return { advice: isCalm(hour) ? "Calm" : "Light wind" };
}
