import type { Outfit } from "../guidance/outfit";
import type { OutfitShift } from "../prefs/display";
import { getFeltTemp } from "../weather/measures";
import type { Briefing } from "./briefing";
import { joinSentences } from "./phrases";

export const OUTFIT_NAMES: Record<Outfit, string> = {
	heavyCoat: "Heavy coat",
	coat: "Coat",
	jacket: "Jacket",
	lightLayer: "Light layer",
	tShirt: "T-shirt",
};

/** The same names for the middle of a sentence. */
export const OUTFIT_NOUNS: Record<Outfit, string> = {
	heavyCoat: "heavy coat",
	coat: "coat",
	jacket: "jacket",
	lightLayer: "light layer",
	tShirt: "T-shirt",
};

const SHIFT_NOTES: Record<OutfitShift, string | null> = {
	runsCold: "You run cold",
	none: null,
	runsWarm: "You run warm",
};

export function sayOutfit(outfit: Outfit): string {
	return `Wear a ${OUTFIT_NOUNS[outfit]}`;
}

export function explainOutfit({ outlook, guidance, format }: Briefing): string {
	const { isWindy, needsSunCover, decidingShift, laterStages } =
		guidance.outfit;
	const [next] = laterStages;
	return joinSentences(
		`Feels like ${format.temp(getFeltTemp(outlook.now))}${isWindy ? ", and windy" : ""}`,
		SHIFT_NOTES[decidingShift],
		needsSunCover
			? "Hat and sunscreen"
			: next &&
					`${OUTFIT_NAMES[next.outfit]} from ${format.time(next.hour.start)}`,
	);
}

export interface OutfitStageLine {
	when: string;
	outfit: Outfit;
	label: string;
}

export function describeOutfitStages({
	outlook,
	guidance,
	format,
}: Briefing): OutfitStageLine[] {
	const first = { hour: outlook.now, outfit: guidance.outfit.outfit };
	return [first, ...guidance.outfit.laterStages].map(({ hour, outfit }) => ({
		when: hour === outlook.now ? "Now" : format.time(hour.start),
		outfit,
		label: `${OUTFIT_NAMES[outfit]}, ${format.temp(getFeltTemp(hour))}`,
	}));
}
