import { THRESHOLDS, type Change, type Threshold } from "../guidance/changes";
import { LIKELY_RAIN_PERCENT } from "../guidance/rainSpells";
import { OUTFITS } from "../guidance/outfit";
import { getFeltTemp, getPeakGust } from "../weather/measures";
import {
	coversLookAhead,
	isWithinLookAhead,
	LOOK_AHEAD_HOURS,
} from "../weather/outlook";
import { getNearEnd } from "../weather/runs";
import { HOUR_MS } from "../time/durations";
import type { Briefing } from "./briefing";
import { OUTFIT_NAMES, OUTFIT_NOUNS } from "./outfit";
import {
	joinSentences,
	nameAir,
	nameRain,
	nameUv,
	PRECIP_NAMES,
	sayRainTotal,
} from "./phrases";

const LONG_DRY_SPELL_MS = 3 * HOUR_MS;

interface Wording {
	title: string;
	detail: string;
}

export interface ChangeLine extends Wording {
	kind: Change["kind"];
	at: number;
	when: string;
}

type ChangeOf<Kind> = Extract<Change, { kind: Kind }>;

export function describeChanges(briefing: Briefing): ChangeLine[] {
	return briefing.guidance.changes.map((change) => ({
		kind: change.kind,
		at: change.hour.start,
		when: briefing.format.time(change.hour.start),
		...describeChange(briefing, change),
	}));
}

export function describeNoChanges({ outlook }: Briefing): string {
	return coversLookAhead(outlook)
		? `No big changes in the next ${LOOK_AHEAD_HOURS} hours`
		: "The hourly forecast is incomplete right now";
}

function describeChange(briefing: Briefing, change: Change): Wording {
	const { format } = briefing;
	switch (change.kind) {
		case "rainStarts":
			return describeRainStart(briefing, change);
		case "rainEnds":
			return describeRainEnd(briefing, change);
		case "outfit":
			return {
				title: nameOutfitChange(change),
				detail: `Feels like ${format.temp(getFeltTemp(change.hour))}`,
			};
		case "temperature": {
			const isRise = change.hour.temp > change.from;
			return {
				title: `${isRise ? "Warming" : "Cooling"} to ${format.temp(change.hour.temp)}`,
				detail: `${isRise ? "Up" : "Down"} from ${format.temp(change.from)}`,
			};
		}
		default:
			return describeCrossing(briefing, change);
	}
}

function describeRainStart(
	briefing: Briefing,
	{ spell, hour }: ChangeOf<"rainStarts">,
): Wording {
	const { outlook, guidance, format } = briefing;
	const end = getNearEnd(outlook, spell);
	// Hourly chances can stay low through a soaking; then only the amount tells.
	const isChanceTelling =
		spell.peakChance >= (spell.need === "yes" ? LIKELY_RAIN_PERCENT : 1);
	const facts = [
		isChanceTelling && `Up to ${format.percent(spell.peakChance)}`,
		isChanceTelling && spell.next
			? spell.type === "rain" && spell.totalMm > 0 && format.rain(spell.totalMm)
			: sayRainTotal(briefing, spell, spell.next !== undefined),
		spell.need !== "yes" && end !== null && `until ${format.time(end)}`,
	];
	return {
		title: spell.need === "yes" ? `${nameRain(spell)} starts` : nameRain(spell),
		detail: joinSentences(
			facts.filter(Boolean).join(", ") ||
				(end === null ? "No end in sight" : `Until ${format.time(end)}`),
			guidance.ventilation.bestWindow?.end === hour.start &&
				"Close the windows",
		),
	};
}

function describeRainEnd(
	{ outlook, format }: Briefing,
	{ spell, hour, following }: ChangeOf<"rainEnds">,
): Wording {
	const title =
		spell.need === "yes"
			? `${PRECIP_NAMES[spell.type]} ends`
			: `Chance of ${spell.type} passes`;
	const dryUntil = following?.start ?? (outlook.hours.at(-1) ?? hour).end;
	const isLong = dryUntil - hour.start >= LONG_DRY_SPELL_MS;
	if (following && (!isLong || isWithinLookAhead(outlook, dryUntil))) {
		return { title, detail: `Dry until ${format.time(dryUntil)}` };
	}
	return {
		title,
		detail: isLong ? "Then dry for hours" : "Then dry for a while",
	};
}

function nameOutfitChange({ outfit, earlier }: ChangeOf<"outfit">): string {
	if (earlier.includes(outfit)) return `${OUTFIT_NAMES[outfit]} again`;
	const isLighter =
		OUTFITS.indexOf(outfit) > OUTFITS.indexOf(earlier.at(-1) ?? outfit);
	return isLighter
		? `A ${OUTFIT_NOUNS[outfit]} will do`
		: `Time for a ${OUTFIT_NOUNS[outfit]}`;
}

function describeCrossing(
	{ outlook, format }: Briefing,
	{ kind, hour, run }: ChangeOf<Threshold>,
): Wording {
	const hours = run.hours.slice(0, LOOK_AHEAD_HOURS);
	const end = getNearEnd(outlook, run);
	const until = end === null ? "" : ` until ${format.time(end)}`;
	switch (kind) {
		case "poorAir":
			return { title: nameAir(hour), detail: "Keep the windows closed" };
		case "strongGusts":
			return {
				title: "Strong gusts",
				detail: `Up to ${format.speed(getPeakGust(hours))}${until}`,
			};
		case "windy": {
			// Strong gusts get a line of their own.
			const lesser = hours.filter((each) => !THRESHOLDS.strongGusts(each));
			return {
				title: "Turning windy",
				detail: `Gusts reach ${format.speed(getPeakGust([hour, ...lesser]))}`,
			};
		}
		case "veryHighUv":
			return { title: nameUv(hour), detail: `Stay in the shade${until}` };
		case "highUv":
			return { title: nameUv(hour), detail: `Hat and sunscreen${until}` };
		case "frost":
			return {
				title: "Frost",
				detail: `As low as ${format.temp(Math.min(...hours.map((each) => each.temp)))}`,
			};
	}
}
