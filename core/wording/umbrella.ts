import {
	LIKELY_RAIN_PERCENT,
	type RainSpell,
	type UmbrellaNeed,
} from "../guidance/rainSpells";
import type { UmbrellaAdvice } from "../guidance/umbrella";
import { readWallClock } from "../time/wallClock";
import { coversLookAhead } from "../weather/outlook";
import { getNearEnd } from "../weather/runs";
import type { Briefing } from "./briefing";
import {
	FALLING_NAMES,
	joinSentences,
	nameRain,
	PRECIP_NAMES,
} from "./phrases";

const EVENING_HOUR = 18;

export const UMBRELLA_VERDICTS: Record<UmbrellaNeed, string> = {
	yes: "Yes, take one",
	maybe: "Maybe pack one",
	none: "No need",
};

export function explainUmbrella(briefing: Briefing): string {
	const { outlook, guidance } = briefing;
	const { need, span } = guidance.umbrella;
	if (need === "none") return explainNoNeed(briefing);
	if (!outlook.isFalling) return explainForecast(briefing);
	const falling = `${FALLING_NAMES[outlook.now.precipType ?? "rain"]} now`;
	return span.start === outlook.now.start
		? falling + describeLetUp(briefing)
		: joinSentences(falling, explainForecast(briefing));
}

function describeLetUp({ outlook, guidance, format }: Briefing): string {
	const [current, following] = guidance.umbrella.spells;
	const end = getNearEnd(outlook, current);
	if (end === null)
		return coversLookAhead(outlook) ? ", with more to come" : "";
	return joinSentences(
		`, until ${format.time(end)}`,
		following &&
			`More${following.need === "yes" ? "" : " possible"} from ${format.time(following.start)}`,
	);
}

function explainForecast(briefing: Briefing): string {
	const { outlook, guidance, format } = briefing;
	const { umbrella } = guidance;
	const { span } = umbrella;
	const isByChance = isDecidedByChance(umbrella);
	// An amount belongs to the spells that bring it.
	const spells = umbrella.spells.filter(
		(spell) => isByChance || spell.totalMm > 0,
	);
	const cause = nameDecidingValue(briefing);
	const limit = span.endsAtDark ? "before dark" : `by ${format.time(span.end)}`;
	const [first] = spells;
	const last = spells.at(-1);
	// Traces can add up to an umbrella without any one hour being wet.
	if (!first || !last) return `${cause} ${limit}`;

	const startsNow = first.start === outlook.now.start;
	const from = `from ${format.time(first.start)}`;
	if (first.start < span.start && exceeds(first, umbrella)) {
		return `${cause} in daylight, more before dawn`;
	}
	if (last.end > span.end && exceeds(last, umbrella)) {
		return `${cause} ${limit}, ${startsNow ? "more later" : from}`;
	}
	if (last.end > span.end && getNearEnd(outlook, last) === null) {
		return `${cause} ${startsNow ? "from now on" : from}`;
	}
	const when = describePeriod(briefing, first.start, last.end);
	if (spells.length > 1) return `${cause}, on and off ${when}`;
	return startsNow ? `${cause} ${when}` : `${cause}, ${when}`;
}

function isDecidedByChance({ need, peakChance }: UmbrellaAdvice): boolean {
	return need === "maybe" || peakChance >= LIKELY_RAIN_PERCENT;
}

/** Changes ahead gives a whole spell's figure, which may exceed the span's. */
function exceeds(spell: RainSpell, umbrella: UmbrellaAdvice): boolean {
	return (
		!isDecidedByChance(umbrella) ||
		spell.peakChance > umbrella.peakChance ||
		(spell.need === "yes" && umbrella.need !== "yes")
	);
}

function nameDecidingValue({ guidance, format }: Briefing): string {
	const { peakChance, totalMm, type } = guidance.umbrella;
	if (isDecidedByChance(guidance.umbrella)) {
		return `${format.percent(peakChance)} chance of ${type}`;
	}
	// Millimetres of melted snow would be read as its depth.
	return type === "rain"
		? `${format.rain(totalMm)} of rain`
		: `${PRECIP_NAMES[type]} expected`;
}

function explainNoNeed(briefing: Briefing): string {
	const { outlook, guidance, format } = briefing;
	const { spells, span, before, after, type } = guidance.umbrella;
	const later = after && `${nameRain(after)} from ${format.time(after.start)}`;

	const [drops] = spells;
	if (before) {
		const early = `${nameRain(before)} ${describePeriod(briefing, before.start, before.end)}`;
		return joinSentences(
			`${early}, then a ${drops ? "mostly dry" : "dry"} day`,
			later,
		);
	}
	if (drops) {
		const when =
			drops.start === outlook.now.start
				? "now"
				: `from ${format.time(drops.start)}`;
		if (drops.need !== "none") {
			const limit = span.endsAtDark ? "dark" : format.time(span.end);
			return `${nameRain(drops)} ${when}, but little before ${limit}`;
		}
		const few = nameRain({ ...drops, type, need: "none" });
		return joinSentences(`${few} ${when}`, after?.need !== "none" && later);
	}
	if (later)
		return joinSentences(
			span.endsAtDark ? "Dry until dark" : "Dry for now",
			later,
		);
	if (!coversLookAhead(outlook)) return "Dry for now";
	return readWallClock(outlook.time, outlook.timeZone).hour >= EVENING_HOUR
		? "Dry this evening and tonight"
		: "Dry for the rest of the day";
}

function describePeriod(
	{ outlook, format }: Briefing,
	start: number,
	end: number,
): string {
	return start === outlook.now.start
		? `until ${format.time(end)}`
		: format.range(start, end);
}
