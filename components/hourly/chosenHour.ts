import { useNow } from "@/stores/clock";
import { findSlotIndex, type Slot } from "@coatcheck/core/hourly/slots";
import { useState } from "react";
import { createStore, type StoreApi } from "zustand";
import type { LiveIndex } from "./live/liveProps";

/**
 * Times within the chosen hour. As times, they hold across metrics and as hours
 * pass; as a store, they redraw only what reads them.
 */
export type ChosenHour = StoreApi<{
	/** Follows a finger. */
	inChart: number;
	/** Catches up when the finger lifts. */
	inList: number;
}>;

export function useChosenHour(): ChosenHour {
	const [store] = useState(() => {
		const now = useNow.getState();
		return createStore(() => ({ inChart: now, inList: now }));
	});
	return store;
}

export function followInChart(chosen: ChosenHour, slots: Slot[]): LiveIndex {
	return {
		get: () => findSlotIndex(slots, chosen.getState().inChart),
		subscribe: chosen.subscribe,
	};
}
