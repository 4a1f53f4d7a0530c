import type { OutfitShift } from "../prefs/display";
import {
	getFeltTemp,
	HIGH_UV,
	reaches,
	whole,
	WINDY_GUST_KMH,
} from "../weather/measures";
import { getNextHours, type Hour, type Outlook } from "../weather/outlook";

/** From warmest to lightest. */
export const OUTFITS = [
	"heavyCoat",
	"coat",
	"jacket",
	"lightLayer",
	"tShirt",
] as const;
export type Outfit = (typeof OUTFITS)[number];

const SHIFT_CELSIUS: Record<OutfitShift, number> = {
	runsCold: -3,
	none: 0,
	runsWarm: 3,
};

export function chooseOutfit(feelsLike: number, shift: OutfitShift): Outfit {
	const felt = whole(feelsLike) + SHIFT_CELSIUS[shift];
	if (felt <= 0) return "heavyCoat";
	if (felt <= 9) return "coat";
	if (felt <= 15) return "jacket";
	return felt <= 21 ? "lightLayer" : "tShirt";
}

export interface OutfitStage {
	hour: Hour;
	outfit: Outfit;
}

export interface OutfitAdvice {
	outfit: Outfit;
	isWindy: boolean;
	needsSunCover: boolean;
	/** The user's shift, when it is what tipped the answer. */
	decidingShift: OutfitShift;
	/** Each new outfit in the next 12 hours that lasts two hours or more. */
	laterStages: OutfitStage[];
}

export function adviseOutfit(
	outlook: Outlook,
	shift: OutfitShift,
): OutfitAdvice {
	const { now, hours } = outlook;
	const dressFor = (hour: Hour): Outfit =>
		chooseOutfit(getFeltTemp(hour), shift);
	const outfit = dressFor(now);

	const laterStages: OutfitStage[] = [];
	getNextHours(outlook).forEach((hour, index) => {
		const wanted = dressFor(hour);
		const following = hours[index + 1];
		const lasts =
			following?.start === hour.end && dressFor(following) === wanted;
		const worn = laterStages.at(-1)?.outfit ?? outfit;
		if (lasts && wanted !== worn) laterStages.push({ hour, outfit: wanted });
	});

	return {
		outfit,
		isWindy: reaches(now.windGust, WINDY_GUST_KMH),
		needsSunCover: reaches(now.uvIndex, HIGH_UV),
		decidingShift:
			outfit === chooseOutfit(getFeltTemp(now), "none") ? "none" : shift,
		laterStages,
	};
}
