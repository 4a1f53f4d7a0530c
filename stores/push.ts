import type { PushPermission } from "@/services/PushChannel";
import { z } from "zod/v3";
import { create } from "zustand";
import { createSavedStore } from "./savedStore";

export interface PushChoices {
	/** "Not now" holds even where the system allows notifications unasked. */
	isDeclined: boolean;
}

export const usePushChoices = createSavedStore<PushChoices>(
	"push",
	{ isDeclined: z.boolean() },
	{ isDeclined: false },
	{ ifUnread: { isDeclined: true } },
);

interface PushStatus {
	/** Null until the system has answered. */
	permission: PushPermission | null;
	/** Notifications are allowed, but the device has no token to get them by. */
	hasFailed: boolean;
}

export const usePushStatus = create<PushStatus>(() => ({
	permission: null,
	hasFailed: false,
}));

export function useIsPushAllowed(): boolean {
	return usePushStatus(({ permission }) => permission === "granted");
}
