import { TEMP_UNITS } from "../../format/units";
import { chooseOutfit, type Outfit } from "../../guidance/outfit";
import { getFeltTemp } from "../../weather/measures";
import type { Hour } from "../../weather/outlook";
import type { Briefing } from "../../wording/briefing";
import { OUTFIT_NAMES, sayOutfit } from "../../wording/outfit";
import { findPeak } from "../findPeak";
import type { MetricSpec } from "../metricSpec";
import { sayWhen } from "../moments";

/** Room for the high's and low's labels, as a share of the range. */
const HEADROOM = 0.12;
/** Keeps a steady day from being stretched into hills. */
const LEAST_HEADROOM_DEGREES = 2;

export const TEMPERATURE: MetricSpec = {
	name: "Temperature",

	// In the user's unit, so that gridlines fall on its round numbers.
	measure: (hour, briefing) => toDegrees(briefing, hour.temp),

	read: (briefing) => (hour) => ({
		value: briefing.format.temp(hour.temp),
		detail: `Feels like ${briefing.format.temp(hour.feelsLike)}`,
		advice: sayOutfit(dressFor(briefing, hour)),
		shortAdvice: OUTFIT_NAMES[dressFor(briefing, hour)],
	}),

	plot(briefing, trace) {
		const { outlook, format } = briefing;
		const degrees = outlook.hours
			.flatMap((hour) => [hour.temp, getFeltTemp(hour)])
			.map((celsius) => toDegrees(briefing, celsius));
		const [min, max] = [Math.min(...degrees), Math.max(...degrees)];
		const room = Math.max(LEAST_HEADROOM_DEGREES, (max - min) * HEADROOM);
		const { high, low, isSteady } = findExtremes(briefing);
		return {
			shape: "line",
			domain: [min - room, max + room],
			nameMark: (mark) => `${format.number(mark)}°`,
			dashed: trace(({ feelsLike }) =>
				feelsLike === null ? null : toDegrees(briefing, feelsLike),
			),
			callouts: isSteady
				? []
				: [
						{
							kind: "high",
							start: high.start,
							label: `H ${format.temp(high.temp)}`,
						},
						{
							kind: "low",
							start: low.start,
							label: `L ${format.temp(low.temp)}`,
						},
					],
			strip: {
				kind: "outfits",
				outfits: trace((hour) => dressFor(briefing, hour)),
			},
		};
	},

	summarize(briefing) {
		const { high, low, isSteady } = findExtremes(briefing);
		if (isSteady) return `Steady at ${briefing.format.temp(high.temp)}`;
		const warmest = sayWhen(briefing, high.start);
		const coldest = sayWhen(briefing, low.start);
		// A night that needs no jacket is not cold.
		const isMild = ["lightLayer", "tShirt"].includes(dressFor(briefing, low));
		const lowName = isMild ? "Coolest" : "Coldest";
		return low.start < high.start
			? `${lowName} ${coldest}, warmest ${warmest}`
			: `Warmest ${warmest}, ${lowName.toLowerCase()} ${coldest}`;
	},
};

function toDegrees({ prefs }: Briefing, celsius: number): number {
	return TEMP_UNITS[prefs.tempUnit].fromMetric(celsius);
}

function dressFor({ prefs }: Briefing, hour: Hour): Outfit {
	return chooseOutfit(getFeltTemp(hour), prefs.outfitShift);
}

function findExtremes({ outlook, format }: Briefing): {
	high: Hour;
	low: Hour;
	isSteady: boolean;
} {
	const high = findPeak(outlook.hours, (hour) => hour.temp);
	const low = findPeak(outlook.hours, (hour) => -hour.temp);
	return {
		high,
		low,
		isSteady: format.temp(high.temp) === format.temp(low.temp),
	};
}
