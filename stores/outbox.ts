import { installIdSchema } from "@coatcheck/core/api/installs";
import { soundRows } from "@coatcheck/core/api/lenient";
import { z } from "zod/v3";
import { createSavedStore } from "./savedStore";

export interface Outbox {
	/** Each write's last acknowledged body, as JSON. Whatever differs now is queued. */
	settled: Record<string, string>;
	/** Installs that the server has yet to delete. */
	deletions: string[];
}

export const useOutbox = createSavedStore<Outbox>(
	"outbox",
	{ settled: z.record(z.string()), deletions: soundRows(installIdSchema) },
	{ settled: {}, deletions: [] },
);
