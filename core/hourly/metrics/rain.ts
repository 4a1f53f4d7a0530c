import {
	findRainSpells,
	LIKELY_RAIN_PERCENT,
	mayRain,
	POSSIBLE_RAIN_PERCENT,
	UMBRELLA_TOTAL_MM,
	type RainSpell,
	type UmbrellaNeed,
} from "../../guidance/rainSpells";
import { reaches } from "../../weather/measures";
import type { Hour } from "../../weather/outlook";
import { isWet, tallyRain } from "../../weather/precipitation";
import type { PrecipType } from "../../weather/snapshot";
import type { Briefing } from "../../wording/briefing";
import { nameRain, PRECIP_NAMES, sayRainTotal } from "../../wording/phrases";
import { joinClauses } from "../clauses";
import { findPeak } from "../findPeak";
import type { MetricSpec } from "../metricSpec";
import { sayFrom, sayPeriod, sayWhen } from "../moments";

const WEIGHTS: Record<UmbrellaNeed, number> = { none: 0, maybe: 1, yes: 2 };

export const RAIN: MetricSpec = {
	name: "Rain",

	// A wet hour whose chance is unknown has no bar, but it is no gap either.
	measure: (hour) => hour.precipProb ?? (isWet(hour) ? 0 : null),

	read(briefing) {
		const spells = findRainSpells(briefing.outlook.hours);
		return (hour) => ({
			value: briefing.format.percent(hour.precipProb),
			detail: describeAmount(briefing, hour),
			advice: adviseOnRain(
				briefing,
				hour,
				spells.find((spell) => spell.hours.includes(hour)),
			),
		});
	},

	plot({ outlook, format }, trace) {
		const amounts = outlook.hours.map((hour) => hour.precipMm ?? 0);
		const max = Math.max(UMBRELLA_TOTAL_MM, ...amounts);
		return {
			shape: "bars",
			domain: [0, 100],
			marks: [0, POSSIBLE_RAIN_PERCENT, LIKELY_RAIN_PERCENT, 100],
			nameMark: format.percent,
			strip: {
				kind: "amounts",
				amounts: trace((hour) => hour.precipMm),
				max,
				maxLabel: format.rain(max),
			},
		};
	},

	summarize(briefing, hours) {
		const spells = findRainSpells(hours);
		if (spells.length === 0) return describeNoSpell(briefing, hours);
		const main = findPeak(spells, ({ need }) => WEIGHTS[need]);
		const other = spells.find((each) => each !== main && each.need !== "none");
		const likely = main.peakChance >= LIKELY_RAIN_PERCENT ? " likely" : "";
		return joinClauses(
			`${nameRain(main)}${likely} ${sayPeriod(briefing, main)}`,
			sayRainTotal(briefing, main, main.next !== undefined),
			other && mentionSpell(briefing, other, main),
		);
	},
};

function describeAmount({ format }: Briefing, hour: Hour): string | undefined {
	const type = getType(hour);
	const amount = format.rain(hour.precipMm);
	if (hour.precipMm) {
		// Bare millimetres of snow would be read as its depth.
		return type === "rain"
			? `${amount} of rain`
			: `${PRECIP_NAMES[type]}, ${amount} as water`;
	}
	if (type !== "rain" && mayRain(hour)) return `As ${type}`;
	return hour.precipMm === null ? undefined : amount;
}

function getType(hour: Hour): PrecipType {
	return hour.precipType ?? "rain";
}

/** By the hour's whole spell, as Home's "Changes ahead" judges it. */
function adviseOnRain(
	{ guidance: { umbrella } }: Briefing,
	hour: Hour,
	spell: RainSpell | undefined,
): string {
	if (!spell) {
		if (hour.precipMm) return "Mostly dry";
		return reaches(hour.precipProb, 1)
			? `${PRECIP_NAMES[getType(hour)]} unlikely`
			: "Dry";
	}
	// Rain that picks up after dark must not overrule the umbrella card before it.
	const isJudged =
		hour.start >= umbrella.span.start && hour.end <= umbrella.span.end;
	const { need } =
		isJudged && WEIGHTS[umbrella.need] < WEIGHTS[spell.need] ? umbrella : spell;
	if (need === "none") return nameRain({ ...spell, need });
	return need === "yes" ? "Take an umbrella" : "Maybe an umbrella";
}

function mentionSpell(
	briefing: Briefing,
	spell: RainSpell,
	main: RainSpell,
): string {
	if (spell.start < main.start)
		return `with a first chance ${sayWhen(briefing, spell.start)}`;
	const from = sayFrom(briefing, spell.start);
	const what = spell.type === main.type ? "more" : spell.type;
	return `${spell.need === "yes" ? "then" : "then maybe"} ${what} ${from}`;
}

function describeNoSpell(briefing: Briefing, hours: Hour[]): string {
	const rain = tallyRain(hours);
	// Traces can add up to an umbrella without any one hour being wet.
	if (rain.totalMm > 0)
		return joinClauses(
			`Only traces of ${rain.type}`,
			sayRainTotal(briefing, rain, true),
		);
	if (rain.peakChance > 0)
		return `${PRECIP_NAMES[rain.type]} is unlikely: ${briefing.format.percent(rain.peakChance)} at most`;
	return "No rain or snow in the forecast";
}
