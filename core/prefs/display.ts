import { z } from "zod/v3";

export const displayPrefsSchema = z.object({
	tempUnit: z.enum(["celsius", "fahrenheit"]).default("celsius"),
	windUnit: z.enum(["kmh", "mph", "ms"]).default("kmh"),
	rainUnit: z.enum(["mm", "in"]).default("mm"),
	clock: z.enum(["24h", "12h"]).default("24h"),
	outfitShift: z.enum(["runsCold", "none", "runsWarm"]).default("none"),
});

/** What Home, widgets and pushes need in order to say the same thing. */
export type DisplayPrefs = z.infer<typeof displayPrefsSchema>;
export type OutfitShift = DisplayPrefs["outfitShift"];

export const METRIC_PREFS: DisplayPrefs = displayPrefsSchema.parse({});

export interface DeviceLocale {
	regionCode: string | null;
	temperatureUnit: DisplayPrefs["tempUnit"] | null;
	uses24hourClock: boolean | null;
}

const US_CUSTOMARY_REGIONS = ["US", "PR", "GU", "VI", "AS", "MP", "LR"];

export function getLocalePrefs(locale: DeviceLocale): DisplayPrefs {
	const isCustomary = US_CUSTOMARY_REGIONS.includes(locale.regionCode ?? "");
	return {
		tempUnit:
			locale.temperatureUnit ?? (isCustomary ? "fahrenheit" : "celsius"),
		windUnit: isCustomary || locale.regionCode === "GB" ? "mph" : "kmh",
		rainUnit: isCustomary ? "in" : "mm",
		clock: (locale.uses24hourClock ?? !isCustomary) ? "24h" : "12h",
		outfitShift: "none",
	};
}
