import type { RainSpell } from "../guidance/rainSpells";
import { getDecidingSpells } from "../guidance/umbrella";
import {
	getRestOfToday,
	isDayAhead,
	isWithinLookAhead,
} from "../weather/outlook";
import { isWet } from "../weather/precipitation";
import type { Briefing } from "../wording/briefing";
import { joinSentences, nameRain } from "../wording/phrases";
import { explainUmbrella } from "../wording/umbrella";
import { findComingRain, type ComingRain } from "./comingRain";
import { announceRain, nameComingRain } from "./pushPhrases";

type Stretch = Pick<ComingRain, "start" | "end" | "need">;

interface Reason {
	sentence: string;
	/** The rain that it speaks of, and how strongly. */
	told: Stretch[];
}

/** The reason for the umbrella verdict, with any rain that the baseline takes in. */
export function describeSummaryRain(briefing: Briefing): string {
	const { sentence, told } =
		explainWholeDay(briefing) ?? explainVerdict(briefing);
	const coming = findComingRain(briefing);
	const untold = coming.filter(
		(rain) => !told.some((each) => covers(each, rain)),
	);
	if (untold.length === 0) return sentence;

	const tell = (rain: ComingRain): string => describeComing(briefing, rain);
	// A reason that plays this rain down would contradict it.
	const isPlayedDown =
		briefing.guidance.umbrella.need === "none" ||
		untold.some((rain) => told.some((each) => overlaps(each, rain)));
	if (isPlayedDown) return joinSentences(...coming.map(tell));

	const { start } = told[0] ?? briefing.guidance.umbrella.span;
	return joinSentences(
		...untold.filter((rain) => rain.start < start).map(tell),
		sentence,
		...untold.filter((rain) => rain.start >= start).map(tell),
	);
}

/** The first spell, if it is still to come and explains the verdict by itself. */
export function findDecidingSpell({
	outlook,
	guidance,
}: Briefing): RainSpell | undefined {
	const { need } = guidance.umbrella;
	const [first] = getDecidingSpells(guidance.umbrella);
	return need !== "none" && first?.need === need && first.start > outlook.time
		? first
		: undefined;
}

function explainWholeDay({ outlook, guidance }: Briefing): Reason | undefined {
	const { need, span, spells } = guidance.umbrella;
	const [first] = spells;
	if (need === "none" || !isDayAhead(outlook)) return undefined;
	if (!first || first.start > span.start || first.end < span.end)
		return undefined;
	return {
		sentence: `${nameRain(guidance.umbrella)} all day`,
		told: [{ ...first, need }],
	};
}

function explainVerdict(briefing: Briefing): Reason {
	const { outlook, guidance, format } = briefing;
	const { need, span, before, after } = guidance.umbrella;
	const spells = getDecidingSpells(guidance.umbrella);
	const announce = (rain: ComingRain): Reason => ({
		sentence: announceRain(briefing, rain),
		told: [rain],
	});
	const quoteHome = (...told: (Stretch | undefined)[]): Reason => ({
		sentence: explainUmbrella(briefing),
		told: told.filter((each) => each !== undefined),
	});
	if (need === "none") return quoteHome(before, after);
	const [first, second] = spells;
	if (first?.need === need && fillsRestOfDay(briefing, first))
		return {
			sentence: `${nameRain(first)} for the rest of the day`,
			told: [first],
		};
	if (outlook.isFalling)
		return quoteHome({ ...outlook.now, need: "yes" }, first, second);
	const deciding = findDecidingSpell(briefing);
	if (deciding) return announce(deciding);
	if (!first) return quoteHome();

	const { end, next } = spells.at(-1) ?? first;
	const isOnAndOff = second !== undefined;
	const all = { ...guidance.umbrella, start: first.start, end, isOnAndOff };
	if (first.start > outlook.time)
		return isOnAndOff ? announce(all) : quoteHome(all);
	return isWet(outlook.now) && next && end <= span.end
		? {
				sentence: `${nameComingRain(all)} until ${format.time(end)}`,
				told: [all],
			}
		: quoteHome(all);
}

function fillsRestOfDay(
	{ outlook }: Briefing,
	{ start, end }: Stretch,
): boolean {
	return getRestOfToday(outlook).every(
		(hour) => start <= hour.start && hour.end <= end,
	);
}

/** Rain before daylight gets its end, or it would read as the day's. */
function describeComing(briefing: Briefing, rain: ComingRain): string {
	const { outlook, guidance, format } = briefing;
	const { start, end } = rain;
	if (start >= guidance.umbrella.span.start || !isWithinLookAhead(outlook, end))
		return announceRain(briefing, rain);
	const when =
		start > outlook.time
			? format.range(start, end)
			: `until ${format.time(end)}`;
	return `${nameComingRain(rain)} ${when}`;
}

function overlaps(a: Stretch, b: Stretch): boolean {
	return a.start < b.end && b.start < a.end;
}

function covers(told: Stretch, rain: Stretch): boolean {
	return (
		overlaps(told, rain) && (told.need === "yes" || told.need === rain.need)
	);
}
