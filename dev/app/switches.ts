import { createSavedStore, whenRestored } from "@/stores/savedStore";
import { positionSchema, type Position } from "@coatcheck/core/places/position";
import { z } from "zod/v3";
import { SCENARIO_LABELS, type Scenario } from "../scenarios";

export const ACCESS_LABELS = {
	notAsked: "Not asked",
	denied: "Denied",
	blocked: "Blocked",
	servicesOff: "Services off",
	noFix: "No fix",
};

/** What the dev panel sets. Browser tests store the same values. */
export interface Switches {
	/** Null for the backend that `npm run dev` starts. */
	apiUrl: string | null;
	scenario: Scenario;
	/** A position, a reason to have none, or null for the device's own. */
	position: Position | keyof typeof ACCESS_LABELS | null;
}

export function keysOf<Key extends string>(
	labels: Record<Key, unknown>,
): z.ZodType<Key> {
	return z.custom<Key>((key) => Object.hasOwn(labels, key));
}

export const useSwitches = createSavedStore<Switches>(
	"dev",
	{
		apiUrl: z.string().nullable(),
		scenario: keysOf(SCENARIO_LABELS),
		position: positionSchema.or(keysOf(ACCESS_LABELS)).nullable(),
	},
	{ apiUrl: null, scenario: "sample", position: null },
);

export async function readSwitches(): Promise<Switches> {
	await whenRestored(useSwitches);
	return useSwitches.getState();
}
