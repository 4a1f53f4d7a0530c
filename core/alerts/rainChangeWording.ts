import {
	findRainSpells,
	judgeRain,
	mayRain,
	UMBRELLA_TOTAL_MM,
	type RainSpell,
} from "../guidance/rainSpells";
import {
	getRestOfToday,
	isWithinLookAhead,
	type Hour,
	type Outlook,
} from "../weather/outlook";
import type { Briefing } from "../wording/briefing";
import { FALLING_NAMES, joinSentences, nameRain } from "../wording/phrases";
import { ALERT_HOURS } from "./baseline";
import { findComingRain } from "./comingRain";
import { announceRain, describeStart, type Wording } from "./pushPhrases";
import { isNotableRain } from "./significantChanges";

export function describeRainComing(briefing: Briefing, hours: Hour[]): Wording {
	const { outlook, format } = briefing;
	const coming = findComingRain(briefing);
	const named = coming.find(({ need }) => need === "yes") ?? coming[0];
	const { type, need, peakChance, totalMm } = named ?? judgeRain(hours);
	const amount =
		type === "rain" &&
		totalMm >= UMBRELLA_TOTAL_MM &&
		`${format.rain(totalMm)} expected`;
	const falling = outlook.isFalling && (outlook.now.precipType ?? type);
	const sentences = coming.map((rain) => {
		if (rain !== named) return announceRain(briefing, rain);
		return falling
			? joinSentences(`${FALLING_NAMES[falling]} now`, amount)
			: joinSentences(
					announceRain(briefing, rain),
					amount ||
						(peakChance > 0 && `Up to ${format.percent(peakChance)} chance`),
				);
	});
	const forecast = need === "yes" ? `${type} on the way` : `chance of ${type}`;
	return {
		headline: falling ? `${falling} has started` : forecast,
		sentence: joinSentences(...sentences),
	};
}

export function describeRainEasing(briefing: Briefing, hours: Hour[]): Wording {
	const { outlook, format } = briefing;
	const later = findLaterSpells(outlook, hours);
	const remnant = hours.find(mayRain);
	if (remnant) {
		const next = later.find(isNotableRain);
		return {
			headline: `${judgeRain(hours).type} less likely${next ? " for now" : ""}`,
			sentence: joinSentences(
				describeRemnant(briefing, hours, remnant),
				next && announceRain(briefing, next),
			),
		};
	}
	const [next] = later;
	return next
		? {
				headline: "dry for now",
				sentence: `Dry until ${format.time(next.start)}`,
			}
		: {
				headline: "looking dry",
				sentence: `Dry for the next ${ALERT_HOURS} hours`,
			};
}

/** Past the hours of an alert, but near enough for Home to speak of. */
function findLaterSpells(outlook: Outlook, hours: Hour[]): RainSpell[] {
	const midnight = (getRestOfToday(outlook).at(-1) ?? outlook.now).end;
	return findRainSpells(outlook.hours.slice(hours.length)).filter(
		({ start }) => start < midnight || isWithinLookAhead(outlook, start),
	);
}

function describeRemnant(
	briefing: Briefing,
	hours: Hour[],
	first: Hour,
): string {
	const { format } = briefing;
	const rain = judgeRain(hours);
	const { type, need, peakChance, totalMm } = rain;
	if (need === "none")
		return `${nameRain(rain)} ${describeStart(briefing, first.start)}`;
	const fall =
		peakChance > 0 ? `is down to ${format.percent(peakChance)}` : "has fallen";
	const amount = type === "rain" ? format.rain(totalMm) : "some";
	const caveat = need === "yes" ? `, but ${amount} is still expected` : "";
	return `The chance of ${type} ${fall}${caveat}`;
}
