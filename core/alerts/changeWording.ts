import {
	findRainSpells,
	judgeRain,
	mayRain,
	UMBRELLA_TOTAL_MM,
} from "../guidance/rainSpells";
import type { Hour } from "../weather/outlook";
import type { Briefing } from "../wording/briefing";
import {
	FALLING_NAMES,
	joinSentences,
	nameAir,
	nameRain,
	nameUv,
} from "../wording/phrases";
import { ALERT_HOURS } from "./baseline";
import type { Hazard } from "./hazards";
import type { PushText } from "./pushTypes";
import type { SignificantChange } from "./significantChanges";

const MAX_HEADLINES = 2;

interface Wording {
	headline: string;
	sentence: string;
}

/** One push for one or more changes. */
export function describeChangeAlert(
	briefing: Briefing,
	changes: readonly SignificantChange[],
	placeName: string,
): PushText {
	const parts = changes.map((change) => describeChange(briefing, change));
	const headlines = parts.slice(0, MAX_HEADLINES).map((part) => part.headline);
	return {
		title: `${placeName}: ${headlines.join(", ")}`,
		body: `${joinSentences(...parts.map((part) => part.sentence))}.`,
	};
}

function describeChange(
	briefing: Briefing,
	change: SignificantChange,
): Wording {
	const { outlook, format } = briefing;
	switch (change.kind) {
		case "rainComing":
			return describeRainComing(briefing, change.hours);
		case "rainEasing":
			return describeRainEasing(briefing, change.hours);
		case "hourOutOfRange": {
			const { isRise, hour } = change;
			const when =
				hour.start > outlook.time ? `by ${format.time(hour.start)}` : "now";
			return {
				headline: isRise ? "turning warmer" : "turning colder",
				sentence: `${isRise ? "Up" : "Down"} to ${format.temp(hour.temp)} ${when}`,
			};
		}
		case "dayRevised": {
			const { end, from, to } = change;
			return {
				headline: `${to > from ? "warmer" : "colder"} than expected`,
				sentence: `Today's ${end} is now ${format.temp(to)}, not ${format.temp(from)}`,
			};
		}
		default:
			return describeHazard(briefing, change);
	}
}

function describeRainComing(briefing: Briefing, ahead: Hour[]): Wording {
	const { outlook, format } = briefing;
	// As on Home, a spell counts in full, though only its start may be in range.
	const { end } = ahead.at(-1) ?? outlook.now;
	const spells = findRainSpells(outlook.hours).filter(
		({ start }) => start < end,
	);
	const until = Math.max(end, spells.at(-1)?.end ?? end);
	const rain = judgeRain(outlook.hours.filter(({ start }) => start < until));
	const { type, need, peakChance, totalMm } = rain;
	const amount =
		type === "rain" &&
		totalMm >= UMBRELLA_TOTAL_MM &&
		`${format.rain(totalMm)} expected`;
	if (outlook.isFalling) {
		const falling = outlook.now.precipType ?? type;
		return {
			headline: `${falling} has started`,
			sentence: joinSentences(`${FALLING_NAMES[falling]} now`, amount),
		};
	}
	const spell = spells.find((each) => each.need === need) ?? spells[0];
	// Traces can add up to a millimetre without any one hour being wet.
	const when = spell ? describeStart(briefing, spell.hours[0]) : "on and off";
	return {
		headline: need === "yes" ? `${type} on the way` : `chance of ${type}`,
		sentence: joinSentences(
			`${nameRain(rain)} ${when}`,
			amount || `Up to ${format.percent(peakChance)} chance`,
		),
	};
}

function describeRainEasing({ format }: Briefing, hours: Hour[]): Wording {
	const { type, peakChance, totalMm } = judgeRain(hours);
	const isStillDue = totalMm >= UMBRELLA_TOTAL_MM;
	if (!isStillDue && !hours.some(mayRain)) {
		return {
			headline: "looking dry",
			sentence: `Dry for the next ${ALERT_HOURS} hours`,
		};
	}
	const amount = type === "rain" ? format.rain(totalMm) : "some";
	const caveat = isStillDue ? `, but ${amount} is still expected` : "";
	return {
		headline: `${type} less likely`,
		sentence: `The chance of ${type} is down to ${format.percent(peakChance)}${caveat}`,
	};
}

export function describeHazard(
	briefing: Briefing,
	{ kind, hours }: Hazard,
): Wording {
	const [first] = hours;
	const when = describeStart(briefing, first);
	switch (kind) {
		case "poorAir":
			return {
				headline: "poor air",
				sentence: `${nameAir(first)} ${when}, so keep the windows closed`,
			};
		case "veryHighUv":
			return {
				headline: "strong sun",
				sentence: `${nameUv(first)} ${when}, so stay in the shade`,
			};
		case "strongGusts": {
			const peak = Math.max(...hours.map(({ windGust }) => windGust ?? 0));
			return {
				headline: "strong gusts",
				sentence: `Gusts of up to ${briefing.format.speed(peak)} ${when}`,
			};
		}
	}
}

function describeStart({ outlook, format }: Briefing, { start }: Hour): string {
	return start > outlook.time ? `from ${format.time(start)}` : "from now";
}
