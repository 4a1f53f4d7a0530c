import { z } from "zod/v3";
import { createSavedStore } from "./savedStore";

export interface Install {
	/** Zero only until the first launch has been noted. */
	firstLaunchAt: number;
	isOnboarded: boolean;
	/** Null while notifications are not allowed. */
	pushToken: string | null;
}

export const useInstall = createSavedStore<Install>(
	"install",
	{
		firstLaunchAt: z.number().positive().max(Date.UTC(9999, 0)),
		isOnboarded: z.boolean(),
		pushToken: z.string().nullable(),
	},
	{ firstLaunchAt: 0, isOnboarded: false, pushToken: null },
);
