import { useNow } from "@/stores/clock";
import { useState } from "react";
import { createStore, type StoreApi } from "zustand";

/**
 * A time within the chosen hour. As a time, it holds across metrics and as hours
 * pass; as a store, it redraws only what reads it.
 */
export type ChosenHour = StoreApi<number>;

export function useChosenHour(): ChosenHour {
	const [store] = useState(() => createStore(() => useNow.getState()));
	return store;
}
