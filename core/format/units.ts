import type { DisplayPrefs } from "../prefs/display";
import { roundTo } from "../weather/measures";

const KM_PER_MILE = 1.609344;

export interface Unit {
	symbol: string;
	decimals: number;
	fromMetric(value: number): number;
}

export const TEMP_UNITS: Record<DisplayPrefs["tempUnit"], Unit> = {
	celsius: { symbol: "°C", decimals: 0, fromMetric: (celsius) => celsius },
	fahrenheit: {
		symbol: "°F",
		decimals: 0,
		fromMetric: (celsius) => celsius * 1.8 + 32,
	},
};

export const WIND_UNITS: Record<DisplayPrefs["windUnit"], Unit> = {
	kmh: { symbol: "km/h", decimals: 0, fromMetric: (kmh) => kmh },
	mph: { symbol: "mph", decimals: 0, fromMetric: (kmh) => kmh / KM_PER_MILE },
	ms: { symbol: "m/s", decimals: 0, fromMetric: (kmh) => kmh / 3.6 },
};

export const RAIN_UNITS: Record<DisplayPrefs["rainUnit"], Unit> = {
	mm: { symbol: "mm", decimals: 1, fromMetric: (mm) => mm },
	in: { symbol: "in", decimals: 2, fromMetric: (mm) => mm / 25.4 },
};

/** People who read the wind in mph think in miles. */
export function formatDistance(km: number, { windUnit }: DisplayPrefs): string {
	return windUnit === "mph"
		? `${roundTo(km / KM_PER_MILE, 1)} mi`
		: `${roundTo(km, 1)} km`;
}
