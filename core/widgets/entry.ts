import { describeRain, nameKit } from "../alerts/summaryWording";
import type { Outfit } from "../guidance/outfit";
import type { Place } from "../places/place";
import { getCondition } from "../weather/conditions";
import { buildOutlook } from "../weather/outlook";
import { getSkyGlyph } from "../weather/skyGlyphs";
import { isUsable, type Snapshot } from "../weather/snapshot";
import { createBriefing, type Briefing } from "../wording/briefing";
import { sayOutfit } from "../wording/outfit";
import { joinSentences } from "../wording/phrases";
import { CURRENT_PLACE, getWidgetPlace, type WidgetFacts } from "./facts";

const PLACE_LINK = "coatcheck://place/";

const NO_PLACE = "Open the app to choose a place";
const PREVIEW_ENDED = "Preview ended — open the app";
const OUT_OF_DATE = "Open the app to update";

export type WidgetSymbol = Outfit | "umbrellaOpen" | "umbrellaClosed";

export interface WidgetWeather {
	place: string;
	updated: string;
	/** A character of the Weather Icons font. */
	glyph: string;
	temp: string;
	symbols: WidgetSymbol[];
}

/** What a widget shows, ready to draw. */
export interface WidgetEntry {
	/** Null when the lines say why there is none. */
	weather: WidgetWeather | null;
	/** For the small size. */
	shortLine: string;
	longLine: string;
	spoken: string;
	link: string;
}

export function describeWidget(
	facts: WidgetFacts,
	choiceId: string,
	time: number,
): WidgetEntry {
	if (facts.places.length === 0) return describeAbsence(NO_PLACE);
	const place = getWidgetPlace(facts, choiceId, time);
	if (!place) return describeAbsence(PREVIEW_ENDED);

	const snapshot = facts.snapshots[place.id];
	// Neither the outfit nor the umbrella depends on air quality.
	const outlook =
		snapshot && isUsable(snapshot, time) && buildOutlook(snapshot, null, time);
	return outlook
		? describeWeather(createBriefing(outlook, facts.prefs), place, snapshot)
		: describeAbsence(OUT_OF_DATE, place.id);
}

function describeAbsence(
	line: string,
	placeId: string = CURRENT_PLACE.id,
): WidgetEntry {
	return {
		weather: null,
		shortLine: line,
		longLine: line,
		spoken: line,
		link: PLACE_LINK + placeId,
	};
}

function describeWeather(
	briefing: Briefing,
	place: Place,
	{ fetchedAt }: Snapshot,
): WidgetEntry {
	const { outlook, guidance, format } = briefing;
	const { outfit } = guidance.outfit;
	const { need } = guidance.umbrella;
	const condition = getCondition(outlook.now.conditionCode);
	const temp = format.temp(outlook.now.temp);
	const kit = nameKit(outfit, need);
	const longLine = joinSentences(sayOutfit(outfit), describeRain(briefing));
	return {
		weather: {
			place: place.name,
			updated: format.time(Date.parse(fetchedAt)),
			glyph: getSkyGlyph(condition.sky, outlook.now.isDaylight === false),
			temp,
			symbols: [outfit, need === "none" ? "umbrellaClosed" : "umbrellaOpen"],
		},
		shortLine: kit.charAt(0).toUpperCase() + kit.slice(1),
		longLine,
		spoken: joinSentences(place.name, temp, condition.name, longLine),
		link: PLACE_LINK + place.id,
	};
}
