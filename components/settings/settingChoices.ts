import type { Settings } from "@/stores/settings";

interface SettingChoices<Value extends string> {
	title: string;
	labels: Record<Value, string>;
	note?: string;
}

const CHOICES: { [Name in keyof Settings]: SettingChoices<Settings[Name]> } = {
	outfitShift: {
		title: "How I dress",
		labels: {
			runsCold: "I run cold",
			none: "Like most people",
			runsWarm: "I run warm",
		},
		note: "Dresses you for a few degrees colder or warmer than it feels. Only the outfit changes.",
	},
	tempUnit: {
		title: "Temperature",
		labels: { celsius: "Celsius, °C", fahrenheit: "Fahrenheit, °F" },
	},
	windUnit: { title: "Wind", labels: { kmh: "km/h", mph: "mph", ms: "m/s" } },
	rainUnit: { title: "Rain", labels: { mm: "Millimetres", in: "Inches" } },
	clock: { title: "Clock", labels: { "24h": "24-hour", "12h": "12-hour" } },
	theme: {
		title: "Theme",
		labels: { system: "Same as the system", dark: "Dark", light: "Light" },
	},
};

export const SETTING_NAMES = Object.keys(CHOICES) as (keyof Settings)[];

export function getChoices(name: keyof Settings): SettingChoices<string> {
	return CHOICES[name];
}
