import { POOR_AIR } from "../air/levels";
import {
	HIGH_UV,
	reaches,
	STRONG_GUST_KMH,
	VERY_HIGH_UV,
	whole,
	WINDY_GUST_KMH,
} from "../weather/measures";
import {
	getNextHours,
	isWithinLookAhead,
	type Hour,
	type Outlook,
} from "../weather/outlook";
import { isWet } from "../weather/precipitation";
import { findRuns, type Run } from "../weather/runs";
import type { Outfit, OutfitAdvice } from "./outfit";
import {
	findRainSpells,
	LIKELY_RAIN_PERCENT,
	type RainSpell,
} from "./rainSpells";

export const NOTABLE_MOVE_CELSIUS = 5;
const MAX_CHANGES = 6;

export const THRESHOLDS = {
	poorAir: (hour: Hour) => reaches(hour.aqi, POOR_AIR),
	strongGusts: (hour: Hour) => reaches(hour.windGust, STRONG_GUST_KMH),
	windy: (hour: Hour) => reaches(hour.windGust, WINDY_GUST_KMH),
	veryHighUv: (hour: Hour) => reaches(hour.uvIndex, VERY_HIGH_UV),
	highUv: (hour: Hour) => reaches(hour.uvIndex, HIGH_UV),
	frost: (hour: Hour) => whole(hour.temp) <= 0,
} satisfies Record<string, (hour: Hour) => boolean>;
export type Threshold = keyof typeof THRESHOLDS;

export type Change = { hour: Hour } & (
	| { kind: "rainStarts"; spell: RainSpell }
	| { kind: "rainEnds"; spell: RainSpell; following: RainSpell | undefined }
	| { kind: "outfit"; outfit: Outfit; earlier: Outfit[] }
	| { kind: "temperature"; from: number }
	| { kind: Threshold; run: Run }
);

/** When there are too many changes, those at the end of this list give way. */
const BY_IMPORTANCE: Change["kind"][] = [
	"poorAir",
	"strongGusts",
	"rainStarts",
	"frost",
	"veryHighUv",
	"outfit",
	"rainEnds",
	"windy",
	"highUv",
	"temperature",
];

export function findChanges(outlook: Outlook, outfit: OutfitAdvice): Change[] {
	return [
		...findRainChanges(outlook),
		...findOutfitChanges(outfit),
		...findTemperatureMoves(outlook),
		...findCrossings(outlook, "poorAir"),
		...findCrossings(outlook, "strongGusts", "windy"),
		...findCrossings(outlook, "veryHighUv", "highUv"),
		...findCrossings(outlook, "frost"),
	]
		.filter(
			({ hour }) =>
				hour !== outlook.now && isWithinLookAhead(outlook, hour.start),
		)
		.sort(
			(a, b) => BY_IMPORTANCE.indexOf(a.kind) - BY_IMPORTANCE.indexOf(b.kind),
		)
		.slice(0, MAX_CHANGES)
		.sort((a, b) => a.hour.start - b.hour.start);
}

function findRainChanges({ hours, now }: Outlook): Change[] {
	return findRainSpells(hours).flatMap((spell, index, spells) => {
		const isUnderWay = spell.start === now.start;
		// A spell that is only a chance so far starts when the rain itself is due.
		const first = isUnderWay
			? spell.hours.find(
					(hour) =>
						isWet(hour) || reaches(hour.precipProb, LIKELY_RAIN_PERCENT),
				)
			: spell.hours[0];
		const changes: Change[] = first
			? [{ kind: "rainStarts", hour: first, spell }]
			: [];
		// The line for a lesser spell gives its end, which saves a second line.
		const isAnnounced = first !== undefined && first !== now;
		if (spell.next && (spell.need === "yes" || !isAnnounced)) {
			changes.push({
				kind: "rainEnds",
				hour: spell.next,
				spell,
				following: spells[index + 1],
			});
		}
		return changes;
	});
}

function findOutfitChanges({ outfit, laterStages }: OutfitAdvice): Change[] {
	const worn = [outfit, ...laterStages.map((stage) => stage.outfit)];
	return laterStages.map((stage, index) => ({
		kind: "outfit",
		...stage,
		earlier: worn.slice(0, index + 1),
	}));
}

function findTemperatureMoves(outlook: Outlook): Change[] {
	const moves: Change[] = [];
	let from = outlook.now.temp;
	for (const hour of getNextHours(outlook)) {
		if (Math.abs(whole(hour.temp) - whole(from)) >= NOTABLE_MOVE_CELSIUS) {
			moves.push({ kind: "temperature", hour, from });
			from = hour.temp;
		}
	}
	return moves;
}

/** Each threshold's next crossing. Two in one hour count as the first given. */
function findCrossings(
	{ hours, now }: Outlook,
	...kinds: Threshold[]
): Change[] {
	const crossings: Change[] = [];
	for (const kind of kinds) {
		const run = findRuns(hours, THRESHOLDS[kind]).find(
			({ start }) => start > now.start,
		);
		if (run && !crossings.some(({ hour }) => hour.start === run.start)) {
			crossings.push({ kind, hour: run.hours[0], run });
		}
	}
	return crossings;
}
