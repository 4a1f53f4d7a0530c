import type { LocationAccess } from "@/services/Locator";
import { z } from "zod/v3";
import { create } from "zustand";
import { createSavedStore } from "./savedStore";

export interface LocationChoices {
	/** "Not now" holds even where the system's permission was already given. */
	isDeclined: boolean;
	followsInBackground: boolean;
	/** The server could not be asked what the current place is called. */
	needsName: boolean;
}

export const useLocationChoices = createSavedStore<LocationChoices>(
	"location",
	{
		isDeclined: z.boolean(),
		followsInBackground: z.boolean(),
		needsName: z.boolean(),
	},
	{ isDeclined: false, followsInBackground: false, needsName: false },
	{ ifUnread: { isDeclined: true } },
);

export type LocationState =
	Exclude<LocationAccess, "granted"> | "locating" | "following" | "noFix";

interface LocationStatus {
	state: LocationState;
	/** We have moved, but the new place's weather could not be fetched. */
	hasMoveFailed: boolean;
}

export const useLocationStatus = create<LocationStatus>(() => ({
	state: "locating",
	hasMoveFailed: false,
}));
