import {
	findRainSpells,
	judgeRain,
	type RainSpell,
	type RainVerdict,
} from "../guidance/rainSpells";
import { getNextHours } from "../weather/outlook";
import { tallyRain } from "../weather/precipitation";
import type { Briefing } from "../wording/briefing";
import { ALERT_HOURS } from "./baseline";
import { isNotableRain } from "./significantChanges";

export interface ComingRain extends RainVerdict {
	start: number;
	end: number;
	/** Several spells that matter only together. */
	isOnAndOff?: boolean;
}

/** The rain that a baseline taken now would hold, so that a push can name it. */
export function findComingRain(briefing: Briefing): ComingRain[] {
	const { outlook } = briefing;
	const ahead = getNextHours(outlook, ALERT_HOURS);
	if (!isNotableRain(tallyRain(ahead))) return [];

	// As on Home, a spell counts in full, though only its start may be in range.
	const { end } = ahead.at(-1) ?? outlook.now;
	const spells = findRainSpells(outlook.hours).filter(
		({ start }) => start < end,
	);
	const notable = spells.filter(isNotableRain);
	if (notable.length > 0)
		return notable.map((spell) => startAsOnHome(briefing, spell));

	const { start } = spells[0] ?? outlook.now;
	const isOnAndOff = spells.length > 1;
	return [
		{ ...judgeRain(ahead), start, end: spells.at(-1)?.end ?? end, isOnAndOff },
	];
}

/** A spell can open with a mere chance or a few drops, which Home does not call rain. */
function startAsOnHome({ guidance }: Briefing, spell: RainSpell): ComingRain {
	const line = guidance.changes.find(
		(change) =>
			change.kind === "rainStarts" && change.spell.start === spell.start,
	);
	if (line) return { ...spell, start: line.hour.start };
	const { need, before, after } = guidance.umbrella;
	const isAfterDark =
		need === "none" &&
		!before &&
		after?.end === spell.end &&
		isNotableRain(after);
	return isAfterDark ? after : spell;
}
