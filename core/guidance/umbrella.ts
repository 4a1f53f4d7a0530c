import {
	getNextHours,
	getRestOfToday,
	isWithinLookAhead,
	type Hour,
	type Outlook,
} from "../weather/outlook";
import {
	findRainSpells,
	judgeRain,
	LIKELY_RAIN_PERCENT,
	type RainSpell,
	type RainVerdict,
} from "./rainSpells";

const LEAST_DARK_SPAN_HOURS = 3;

export interface UmbrellaAdvice extends RainVerdict {
	/** The hours judged. They end at dark, or else at midnight or later. */
	span: { start: number; end: number; endsAtDark: boolean };
	/** The spells that touch the span, each at its full length. */
	spells: RainSpell[];
	/** Rain between now and daylight. */
	before: RainSpell | undefined;
	/** The most notable rain after the span, today or in the next 12 hours. */
	after: RainSpell | undefined;
}

export function adviseUmbrella(outlook: Outlook): UmbrellaAdvice {
	const { hours, now } = outlook;
	const today = getRestOfToday(outlook);
	const judged = chooseHours(outlook, today);
	const start = (judged[0] ?? now).start;
	const end = (judged.at(-1) ?? now).end;
	const midnight = (today.at(-1) ?? now).end;

	return {
		...judgeRain(judged),
		span: { start, end, endsAtDark: end < midnight },
		spells: findRainSpells(hours).filter(
			(spell) => spell.start < end && spell.end > start,
		),
		before: pickNotable(
			findRainSpells(hours.filter((hour) => hour.start < start)),
		),
		after: pickNotable(
			findRainSpells(hours.filter((hour) => hour.start >= end)).filter(
				(spell) =>
					spell.start < midnight || isWithinLookAhead(outlook, spell.start),
			),
		),
	};
}

export function isDecidedByChance({
	need,
	peakChance,
}: UmbrellaAdvice): boolean {
	return need === "maybe" || peakChance >= LIKELY_RAIN_PERCENT;
}

/** An amount belongs to the spells that bring it. */
export function getDecidingSpells(umbrella: UmbrellaAdvice): RainSpell[] {
	return umbrella.spells.filter(
		(spell) => isDecidedByChance(umbrella) || spell.totalMm > 0,
	);
}

function chooseHours(outlook: Outlook, today: Hour[]): Hour[] {
	// An hour of unknown light counts, so that its rain is never overlooked.
	const daylight = today.filter((hour) => hour.isDaylight !== false);
	if (daylight.length > 0) return daylight;
	const least = getNextHours(outlook, LEAST_DARK_SPAN_HOURS);
	return today.length >= least.length ? today : least;
}

function pickNotable(spells: RainSpell[]): RainSpell | undefined {
	return spells.find((spell) => spell.need === "yes") ?? spells[0];
}
