import { findRainSpells } from "../guidance/rainSpells";
import {
	findAiringObstacle,
	type AiringObstacle,
	type VentilationState,
} from "../guidance/ventilation";
import { DAY_MS } from "../time/durations";
import { coversLookAhead, isWithinLookAhead } from "../weather/outlook";
import { getNearEnd, type Run } from "../weather/runs";
import type { Briefing } from "./briefing";
import { FALLING_NAMES, joinSentences, nameAir, nameRain } from "./phrases";

export const VENTILATION_VERDICTS: Record<VentilationState, string> = {
	open: "Open the windows",
	brief: "Air briefly",
	keepClosed: "Keep closed",
};

/** A longer one, such as 22:00–13:00, reads as if it ran backwards. */
const LONGEST_RANGE_MS = DAY_MS / 2;

const WHAT_FOLLOWS: Record<AiringObstacle, string> = {
	poorAir: "Poor air",
	wet: "Wet",
	moderateAir: "Worse air",
	cold: "Too cold",
	hot: "Too hot",
	humid: "Too damp",
};

export function explainVentilation(briefing: Briefing): string {
	const { guidance, format } = briefing;
	const { state, obstacle, obstacleEnd, bestWindow } = guidance.ventilation;
	if (obstacle === null) return explainOpen(briefing);

	const cause = nameObstacle(briefing, obstacle);
	if (bestWindow) {
		const end = getWindowEnd(briefing, bestWindow);
		const when =
			end === null || end - bestWindow.start > LONGEST_RANGE_MS
				? `from ${format.time(bestWindow.start)}`
				: format.range(bestWindow.start, end);
		return joinSentences(
			obstacle === "wet" ? cause + sayHowSoon(briefing) : cause,
			`Open up ${when}`,
		);
	}
	if (state === "brief") return joinSentences(cause, "A few minutes will do");
	if (obstacle === "wet") return `${cause} ${sayHowLong(briefing)}`;
	// Bad air with no end may only lack a forecast.
	return obstacleEnd === null
		? `${cause} for now`
		: joinSentences(cause, `Better from ${format.time(obstacleEnd)}`);
}

/** "Rain now" would contradict an observation that says "Cloudy". */
function sayHowSoon({ outlook }: Briefing): string {
	if (outlook.isFalling) return " now";
	return findRainSpells(outlook.hours)[0]?.need === "yes" ? " this hour" : "";
}

/** To the spell's end, as on the umbrella card and in Changes ahead. */
function sayHowLong({ outlook, format }: Briefing): string {
	const end = getNearEnd(outlook, findRainSpells(outlook.hours)[0]);
	if (end !== null) return `until ${format.time(end)}`;
	return coversLookAhead(outlook) ? "for hours" : "for now";
}

function explainOpen(briefing: Briefing): string {
	const { outlook, guidance, format } = briefing;
	const { bestWindow } = guidance.ventilation;
	const lead =
		outlook.now.aqi === 1
			? "Clean air"
			: `${format.temp(outlook.now.temp)} outside`;
	if (outlook.warnings.length > 0) return `${lead}, but mind the warning`;

	const end = bestWindow ? getWindowEnd(briefing, bestWindow) : null;
	const closer = bestWindow?.next && findAiringObstacle(bestWindow.next);
	const [spell] = findRainSpells(outlook.hours);

	// A mere chance of rain shuts no window, but it rules out the word "dry".
	if (
		spell &&
		spell.start < (end ?? Infinity) &&
		isWithinLookAhead(outlook, spell.start)
	) {
		const when =
			spell.start === outlook.now.start
				? ""
				: ` from ${format.time(spell.start)}`;
		return joinSentences(
			`${lead}, but watch for ${spell.type}${when}`,
			end !== null && `Close by ${format.time(end)}`,
		);
	}
	if (end === null || !closer) {
		return `${lead}, and dry${coversLookAhead(outlook) ? " for hours" : ""}`;
	}
	return closer === "wet" && spell?.start === end
		? `${lead}, and dry until ${format.time(end)}`
		: `${lead}. ${WHAT_FOLLOWS[closer]} from ${format.time(end)}`;
}

/** A clock time a day or more away would be taken for today's. */
function getWindowEnd({ outlook }: Briefing, window: Run): number | null {
	return window.next && window.end < outlook.now.start + DAY_MS
		? window.end
		: null;
}

function nameObstacle(
	{ outlook, format }: Briefing,
	obstacle: AiringObstacle,
): string {
	const { now } = outlook;
	switch (obstacle) {
		case "poorAir":
		case "moderateAir":
			return nameAir(now);
		case "wet": {
			const [spell] = findRainSpells(outlook.hours);
			return spell && !outlook.isFalling
				? nameRain(spell)
				: FALLING_NAMES[now.precipType ?? "rain"];
		}
		case "cold":
			return `Cold at ${format.temp(now.temp)}`;
		case "hot":
			return `Hot at ${format.temp(now.temp)}`;
		case "humid":
			return `${format.percent(now.humidity)} humidity`;
	}
}
