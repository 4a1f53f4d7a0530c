import type { Comfort } from "../guidance/comfort";
import type { Outfit } from "../guidance/outfit";
import type { Briefing } from "./briefing";
import { COMFORT_VERDICTS, explainComfort } from "./comfort";
import { explainOutfit, sayOutfit } from "./outfit";
import { explainUmbrella, UMBRELLA_VERDICTS } from "./umbrella";
import { explainVentilation, VENTILATION_VERDICTS } from "./ventilation";

export type GuidanceSymbol =
	| Outfit
	| Comfort
	| "umbrellaOpen"
	| "umbrellaClosed"
	| "windowOpen"
	| "windowClosed";

export interface Card {
	caption: string;
	symbol: GuidanceSymbol;
	verdict: string;
	reason: string;
}

export function describeCards(briefing: Briefing): Card[] {
	const { outfit, umbrella, ventilation, comfort } = briefing.guidance;
	return [
		{
			caption: "Outfit",
			symbol: outfit.outfit,
			verdict: sayOutfit(outfit.outfit),
			reason: explainOutfit(briefing),
		},
		{
			caption: "Umbrella",
			symbol: umbrella.need === "none" ? "umbrellaClosed" : "umbrellaOpen",
			verdict: UMBRELLA_VERDICTS[umbrella.need],
			reason: explainUmbrella(briefing),
		},
		{
			caption: "Ventilation",
			symbol:
				ventilation.state === "keepClosed" ? "windowClosed" : "windowOpen",
			verdict: VENTILATION_VERDICTS[ventilation.state],
			reason: explainVentilation(briefing),
		},
		{
			caption: "Comfort",
			symbol: comfort.rating,
			verdict: COMFORT_VERDICTS[comfort.rating],
			reason: explainComfort(briefing),
		},
	];
}
