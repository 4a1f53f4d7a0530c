import { MODERATE_AIR, POOR_AIR } from "../air/levels";
import {
	getFeltTemp,
	HIGH_UV,
	PLEASANT_HUMIDITY,
	reaches,
	toHumidityBand,
	VERY_HIGH_UV,
	whole,
} from "../weather/measures";
import { getTodayBetween, type Hour, type Outlook } from "../weather/outlook";
import { isWet } from "../weather/precipitation";
import { findNearEnd, findRuns } from "../weather/runs";
import { mayRain } from "./rainSpells";

const PLEASANT_CELSIUS = { min: 18, max: 24 };
const BEARABLE_FELT_CELSIUS = { min: 0, max: 32 };
const WAKING = { fromHour: 6, untilHour: 22 };

export type Comfort = "poor" | "fair" | "good";

const DISCOMFORT_RATINGS = {
	veryHighUv: "poor",
	poorAir: "poor",
	freezing: "poor",
	sweltering: "poor",
	cool: "fair",
	warm: "fair",
	highUv: "fair",
	moderateAir: "fair",
	humid: "fair",
	dry: "fair",
} as const;
export type Discomfort = keyof typeof DISCOMFORT_RATINGS;

const DISCOMFORT_TESTS: [Discomfort, (hour: Hour) => boolean][] = [
	["veryHighUv", (hour) => reaches(hour.uvIndex, VERY_HIGH_UV)],
	["poorAir", (hour) => reaches(hour.aqi, POOR_AIR)],
	["freezing", (hour) => whole(getFeltTemp(hour)) < BEARABLE_FELT_CELSIUS.min],
	[
		"sweltering",
		(hour) => whole(getFeltTemp(hour)) > BEARABLE_FELT_CELSIUS.max,
	],
	["cool", (hour) => whole(hour.temp) < PLEASANT_CELSIUS.min],
	["warm", (hour) => whole(hour.temp) > PLEASANT_CELSIUS.max],
	["highUv", (hour) => reaches(hour.uvIndex, HIGH_UV)],
	["moderateAir", (hour) => reaches(hour.aqi, MODERATE_AIR)],
	[
		"humid",
		({ humidity }) => humidity !== null && toHumidityBand(humidity) === "humid",
	],
	[
		"dry",
		({ humidity }) => humidity !== null && toHumidityBand(humidity) === "dry",
	],
];

function findDiscomfort(
	hour: Hour,
): (typeof DISCOMFORT_TESTS)[number] | undefined {
	return DISCOMFORT_TESTS.find(([, applies]) => applies(hour));
}

function judgeComfort(hour: Hour): Comfort {
	const [discomfort] = findDiscomfort(hour) ?? [];
	return discomfort ? DISCOMFORT_RATINGS[discomfort] : "good";
}

interface Stretch {
	start: number;
	/** Null when it outlasts the day or the forecast. */
	end: number | null;
}

export interface ComfortAdvice {
	rating: Comfort;
	discomfort: Discomfort | null;
	/** When the discomfort ends or, with none, when the good, dry spell does. */
	until: number | null;
	/** Today's most comfortable stretch, when it beats now. */
	bestStretch: Stretch | undefined;
}

export function adviseComfort(outlook: Outlook): ComfortAdvice {
	const [discomfort, holds] = findDiscomfort(outlook.now) ?? [
		null,
		(hour: Hour): boolean => judgeComfort(hour) === "good" && !isWet(hour),
	];
	// The end of the air forecast is not the end of bad air.
	const isAir = discomfort === "poorAir" || discomfort === "moderateAir";
	const hours = outlook.hours.filter((hour) => !isAir || hour.aqi !== null);
	return {
		rating: judgeComfort(outlook.now),
		discomfort,
		until: findNearEnd({ ...outlook, hours }, holds),
		bestStretch: findBestStretch(outlook),
	};
}

// Strain ranks hours. One point is about one degree; a rating outweighs them all.
const RATING_STRAIN: Record<Comfort, number> = {
	good: 0,
	fair: 100,
	poor: 200,
};
const RAIN_STRAIN = 10;
const NOTICEABLE_STRAIN = 2;

function measureStrain(hour: Hour): number {
	return (
		RATING_STRAIN[judgeComfort(hour)] +
		(mayRain(hour) ? RAIN_STRAIN : 0) +
		measureExcess(hour.temp, PLEASANT_CELSIUS) +
		measureExcess(hour.humidity, PLEASANT_HUMIDITY) / 10 +
		measureExcess(hour.uvIndex, { min: 0, max: HIGH_UV - 1 })
	);
}

function measureExcess(
	value: number | null,
	band: { min: number; max: number },
): number {
	return value === null ? 0 : Math.max(0, band.min - value, value - band.max);
}

function findBestStretch(outlook: Outlook): Stretch | undefined {
	const { now } = outlook;
	// Without a forecast there is no reason to think that bad air will clear.
	const isKnown = (hour: Hour): boolean =>
		hour.aqi !== null || !reaches(now.aqi, MODERATE_AIR);
	const beatsNow = (hour: Hour): boolean =>
		isKnown(hour) &&
		!mayRain(hour) &&
		!reaches(hour.aqi, POOR_AIR) &&
		measureStrain(hour) <= measureStrain(now) - NOTICEABLE_STRAIN;

	const waking = getTodayBetween(outlook, WAKING);
	const light = waking.filter((hour) => hour.isDaylight);
	const candidates = (light.length > 0 ? light : waking).filter(beatsNow);
	const least = Math.min(...candidates.map(measureStrain));
	const best = candidates.find((hour) => measureStrain(hour) === least);
	if (!best) return undefined;

	const isAsGood = (hour: Hour): boolean =>
		beatsNow(hour) && measureStrain(hour) <= least + 1;
	const run = findRuns(
		outlook.hours.filter(isKnown),
		(hour) => waking.includes(hour) && isAsGood(hour),
	).find(({ hours }) => hours.includes(best));
	return (
		run && {
			start: run.start,
			end: run.next && !isAsGood(run.next) ? run.end : null,
		}
	);
}
