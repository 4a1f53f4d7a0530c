import { chooseOutfit, type Outfit } from "../guidance/outfit";
import type { UmbrellaNeed } from "../guidance/rainSpells";
import { whole } from "../weather/measures";
import type { Briefing } from "../wording/briefing";
import { OUTFIT_NOUNS } from "../wording/outfit";
import { joinSentences } from "../wording/phrases";
import { explainUmbrella } from "../wording/umbrella";
import { describeChange } from "./changeWording";
import { announceRain } from "./pushPhrases";
import type { PushText } from "./pushTypes";
import type { Summary } from "./summary";
import { describeSummaryRain, findDecidingSpell } from "./summaryRain";

/** A last degree of warming is not worth a clause. */
const LEAST_RISE_CELSIUS = 2;

const UMBRELLA_REMINDERS: Record<UmbrellaNeed, string | null> = {
	yes: "Take an umbrella",
	maybe: "Maybe pack an umbrella",
	none: null,
};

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
	const { guidance, prefs } = briefing;
	const { need } = guidance.umbrella;
	const worn = guidance.outfit.outfit;
	const outfit = chooseOutfit(summary.dressFor, prefs.outfitShift);
	const isChanging = summary.type === "summaryAfternoon" && outfit !== worn;
	const kit = isChanging
		? `${OUTFIT_NOUNS[worn]} now, ${OUTFIT_NOUNS[outfit]} later`
		: nameKit(outfit, need);
	const body = joinSentences(
		// Two outfits fill a lock screen's title.
		isChanging && UMBRELLA_REMINDERS[need],
		describeTemperatures(briefing, summary),
		describeSummaryRain(briefing),
		...[...summary.hazards, summary.turn].map(
			(change) => change && describeChange(briefing, change).sentence,
		),
	);
	return { title: `${placeName}: ${kit}`, body: `${body}.` };
}

function describeTemperatures(
	{ outlook, format }: Briefing,
	summary: Summary,
): string {
	const { temp } = outlook.now;
	const [now, low, high] = [temp, summary.low, summary.high].map(format.temp);
	if (low === high) return `Around ${low}`;
	if (summary.type === "summaryMorning") return `${low} to ${high}`;
	if (now === low) return `${now}, rising to ${high}`;
	return whole(summary.high) - whole(temp) >= LEAST_RISE_CELSIUS
		? `${now} now, then between ${low} and ${high}`
		: `${now}, falling to ${low}`;
}

/** The short form where the first spell explains the verdict, or else Home's reason. */
export function describeRain(briefing: Briefing): string {
	const spell = findDecidingSpell(briefing);
	return spell ? announceRain(briefing, spell) : explainUmbrella(briefing);
}
