import { getPeakGust } from "../weather/measures";
import type { Briefing } from "../wording/briefing";
import { joinSentences, nameAir, nameUv } from "../wording/phrases";
import type { Hazard } from "./hazards";
import { describeStart, type Wording } from "./pushPhrases";
import type { PushText } from "./pushTypes";
import { describeRainComing, describeRainEasing } from "./rainChangeWording";
import type { SignificantChange } from "./significantChanges";

const MAX_HEADLINES = 2;

/** One push for one or more changes. */
export function describeChangeAlert(
	briefing: Briefing,
	changes: readonly SignificantChange[],
	placeName: string,
): PushText {
	const parts = changes.map((change) => describeChange(briefing, change));
	const headlines = parts.slice(0, MAX_HEADLINES).map((part) => part.headline);
	return {
		title: `${placeName}: ${headlines.join(", ")}`,
		body: `${joinSentences(...parts.map((part) => part.sentence))}.`,
	};
}

export function describeChange(
	briefing: Briefing,
	change: SignificantChange,
): Wording {
	const { outlook, format } = briefing;
	switch (change.kind) {
		case "rainComing":
			return describeRainComing(briefing, change.hours);
		case "rainEasing":
			return describeRainEasing(briefing, change.hours);
		case "hourOutOfRange": {
			const { isRise, hour } = change;
			const when =
				hour.start > outlook.time ? `by ${format.time(hour.start)}` : "now";
			return {
				headline: isRise ? "turning warmer" : "turning colder",
				sentence: `${isRise ? "Up" : "Down"} to ${format.temp(hour.temp)} ${when}`,
			};
		}
		case "dayRevised": {
			const { end, from, to } = change;
			return {
				headline: `${to > from ? "warmer" : "colder"} than expected`,
				sentence: `Today's ${end} is now ${format.temp(to)}, not ${format.temp(from)}`,
			};
		}
		default:
			return describeHazard(briefing, change);
	}
}

function describeHazard(briefing: Briefing, { kind, hours }: Hazard): Wording {
	const [first] = hours;
	const when = describeStart(briefing, first.start);
	switch (kind) {
		case "poorAir":
			return {
				headline: "poor air",
				sentence: `${nameAir(first)} ${when}, so keep the windows closed`,
			};
		case "veryHighUv":
			return {
				headline: "strong sun",
				sentence: `${nameUv(first)} ${when}, so stay in the shade`,
			};
		case "strongGusts":
			return {
				headline: "strong gusts",
				sentence: `Gusts of up to ${briefing.format.speed(getPeakGust(hours))} ${when}`,
			};
	}
}
