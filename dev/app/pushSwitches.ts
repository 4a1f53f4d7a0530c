import { createSavedStore, whenRestored } from "@/stores/savedStore";
import { randomUUID } from "expo-crypto";
import { z } from "zod/v3";
import { DEV_PUSH_TOKEN_PREFIX } from "../scenarios";
import { keysOf } from "./switches";

export const PERMISSION_LABELS = {
	notAsked: "Not asked",
	granted: "Allowed",
	refused: "Refused",
};

/** What the dev panel sets. Browser tests store the same values. */
interface PushSwitches {
	/** In a browser only: a phone has its own. */
	permission: keyof typeof PERMISSION_LABELS;
	token: string;
	/** The tap that the next launch comes from. */
	launchTap: { placeId: string | null } | null;
	/** For a backend that `npm run dev` did not start. */
	hasScheduler: boolean;
}

export const usePushSwitches = createSavedStore<PushSwitches>(
	"devPush",
	{
		permission: keysOf(PERMISSION_LABELS),
		token: z.string(),
		launchTap: z.object({ placeId: z.string().nullable() }).nullable(),
		hasScheduler: z.boolean(),
	},
	{
		permission: "notAsked",
		token: makeDevToken(),
		launchTap: null,
		hasScheduler: false,
	},
);

export function makeDevToken(): string {
	return DEV_PUSH_TOKEN_PREFIX + randomUUID();
}

export async function readPushSwitches(): Promise<PushSwitches> {
	await whenRestored(usePushSwitches);
	return usePushSwitches.getState();
}
