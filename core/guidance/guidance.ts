import type { OutfitShift } from "../prefs/display";
import type { Outlook } from "../weather/outlook";
import { findChanges, type Change } from "./changes";
import { adviseComfort, type ComfortAdvice } from "./comfort";
import { adviseOutfit, type OutfitAdvice } from "./outfit";
import { adviseUmbrella, type UmbrellaAdvice } from "./umbrella";
import { adviseVentilation, type VentilationAdvice } from "./ventilation";

/** The four answers as data. `wording/` turns them into sentences. */
export interface Guidance {
	outfit: OutfitAdvice;
	umbrella: UmbrellaAdvice;
	ventilation: VentilationAdvice;
	comfort: ComfortAdvice;
	changes: Change[];
}

export function advise(outlook: Outlook, shift: OutfitShift): Guidance {
	const outfit = adviseOutfit(outlook, shift);
	return {
		outfit,
		umbrella: adviseUmbrella(outlook),
		ventilation: adviseVentilation(outlook),
		comfort: adviseComfort(outlook),
		changes: findChanges(outlook, outfit),
	};
}
