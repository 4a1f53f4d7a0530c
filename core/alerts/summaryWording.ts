import { chooseOutfit, type Outfit } from "../guidance/outfit";
import type { UmbrellaNeed } from "../guidance/rainSpells";
import type { Briefing } from "../wording/briefing";
import { OUTFIT_NOUNS } from "../wording/outfit";
import { joinSentences, nameRain } from "../wording/phrases";
import { explainUmbrella } from "../wording/umbrella";
import { describeHazard } from "./changeWording";
import type { PushText } from "./pushTypes";
import type { Summary } from "./summary";

/** "coat and umbrella", for the middle of a sentence. */
export function nameKit(outfit: Outfit, umbrella: UmbrellaNeed): string {
	const noun = OUTFIT_NOUNS[outfit];
	if (umbrella === "none") return `wear a ${noun}`;
	return umbrella === "yes"
		? `${noun} and umbrella`
		: `${noun}, maybe an umbrella`;
}

export function describeSummary(
	briefing: Briefing,
	summary: Summary,
	placeName: string,
): PushText {
	const { guidance, prefs, format } = briefing;
	const outfit = chooseOutfit(summary.dressFor, prefs.outfitShift);
	const low = format.temp(summary.low);
	const high = format.temp(summary.high);
	const body = joinSentences(
		low === high ? `Around ${low}` : `${low} to ${high}`,
		describeRain(briefing),
		...summary.hazards.map((each) => describeHazard(briefing, each).sentence),
	);
	return {
		title: `${placeName}: ${nameKit(outfit, guidance.umbrella.need)}`,
		body: `${body}.`,
	};
}

/** The short form where the first spell explains the verdict, or else Home's reason. */
export function describeRain(briefing: Briefing): string {
	const { outlook, guidance, format } = briefing;
	const { need, spells } = guidance.umbrella;
	const [first] = spells;
	return need !== "none" && first?.need === need && first.start > outlook.time
		? `${nameRain(first)} from ${format.time(first.start)}`
		: explainUmbrella(briefing);
}
