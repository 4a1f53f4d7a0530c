import { createContext, use } from "react";

export const WasShownContext = createContext(true);

/** False in a tab that is only drawn in advance, and so must fetch nothing. */
export function useWasShown(): boolean {
	return use(WasShownContext);
}
