import {
	mayRain,
	type RainSpell,
	type UmbrellaNeed,
} from "../guidance/rainSpells";
import {
	getDecidingSpells,
	isDecidedByChance,
	type UmbrellaAdvice,
} from "../guidance/umbrella";
import { readWallClock } from "../time/wallClock";
import {
	coversLookAhead,
	DAYTIME,
	getRestOfToday,
	isDayAhead,
} from "../weather/outlook";
import { isWet } from "../weather/precipitation";
import { getNearEnd } from "../weather/runs";
import type { Briefing } from "./briefing";
import {
	FALLING_NAMES,
	joinSentences,
	nameRain,
	PRECIP_NAMES,
} from "./phrases";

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
	const spells = getDecidingSpells(umbrella);
	const cause = nameDecidingValue(briefing);
	const limit = nameSpanEnd(briefing);
	const [first] = spells;
	const last = spells.at(-1);
	// Traces can add up to an umbrella without any one hour being wet.
	if (!first || !last) return `${cause} before ${limit}`;

	const startsNow = first.start === outlook.now.start;
	const from = `from ${format.time(first.start)}`;
	if (first.start < span.start && exceeds(first, umbrella)) {
		return `${cause} in daylight${outlook.isFalling ? "" : ", plus some before dawn"}`;
	}
	if (last.end > span.end && exceeds(last, umbrella)) {
		return startsNow
			? `${cause} before ${limit}, more later`
			: `${cause} ${from}, more after ${limit}`;
	}
	if (!last.next || (last.end > span.end && !getNearEnd(outlook, last))) {
		return `${cause} ${startsNow ? "from now on" : from}`;
	}
	const when = describePeriod(briefing, first.start, last.end);
	if (spells.length > 1) return `${cause}, on and off ${when}`;
	return startsNow ? `${cause} ${when}` : `${cause}, ${when}`;
}

function nameSpanEnd({ outlook, guidance, format }: Briefing): string {
	const { end, endsAtDark } = guidance.umbrella.span;
	if (endsAtDark) return "dark";
	const { hour, minute } = readWallClock(end, outlook.timeZone);
	return hour === 0 && minute === 0 ? "midnight" : format.time(end);
}

/** Changes ahead gives a whole spell's figure, which may exceed the span's. */
function exceeds(spell: RainSpell, umbrella: UmbrellaAdvice): boolean {
	const { start, end } = umbrella.span;
	if (!isDecidedByChance(umbrella))
		return spell.hours.some(
			(hour) => (hour.start < start || hour.end > end) && isWet(hour),
		);
	return (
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
	const { spells, span, before, after, type, totalMm } = guidance.umbrella;
	const later = after && `${nameRain(after)} from ${format.time(after.start)}`;

	const [drops] = spells;
	const dry = drops || totalMm > 0 ? "Mostly dry" : "Dry";
	if (before) {
		const early = describeEarlyRain(briefing, before);
		return joinSentences(`${early}, then a ${dry.toLowerCase()} day`, later);
	}
	if (drops) {
		const startsNow = drops.start === outlook.now.start;
		const when = startsNow ? "now" : `from ${format.time(drops.start)}`;
		if (drops.need !== "none") {
			const limit = nameSpanEnd(briefing);
			return startsNow
				? `Little ${drops.type} before ${limit}, ${drops.need === "yes" ? "more" : "maybe more"} later`
				: `${nameRain(drops)} ${when}, but little before ${limit}`;
		}
		const few = nameRain({ ...drops, type, need: "none" });
		return joinSentences(`${few} ${when}`, after?.need !== "none" && later);
	}
	if (later)
		return `${dry} ${span.endsAtDark ? "until dark" : "for now"}. ${later}`;
	return `${dry} ${sayHowLongDry(briefing)}`;
}

/** It gets an end only if the rest of the night is dry. */
function describeEarlyRain(briefing: Briefing, early: RainSpell): string {
	const { span, spells } = briefing.guidance.umbrella;
	const name = nameRain(spells[0]?.start === early.start ? spells[0] : early);
	const goesOn = briefing.outlook.hours.some(
		(hour) =>
			hour.start >= early.end && hour.start <= span.start && mayRain(hour),
	);
	return `${name} ${goesOn ? "before dawn" : describePeriod(briefing, early.start, early.end)}`;
}

function sayHowLongDry({ outlook }: Briefing): string {
	const seesDayOut = outlook.hours.length > getRestOfToday(outlook).length;
	if (!seesDayOut || !coversLookAhead(outlook)) return "for now";
	if (isDayAhead(outlook)) return "all day";
	const { hour } = readWallClock(outlook.time, outlook.timeZone);
	return hour < DAYTIME.untilHour ? "for the rest of the day" : "tonight";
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
