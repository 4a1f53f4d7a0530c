import type { Parser } from "@coatcheck/core/api/lenient";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod/v3";
import {
	create,
	type Mutate,
	type StoreApi,
	type UseBoundStore,
} from "zustand";
import { persist, type PersistStorage } from "zustand/middleware";
import { trackSave } from "./storageHealth";

const VERSION = 1;

const envelopeSchema = z.object({
	state: z.record(z.unknown()),
	version: z.number(),
});
type Stored = z.infer<typeof envelopeSchema>["state"];

export type SavedStore<State> = UseBoundStore<
	Mutate<StoreApi<State>, [["zustand/persist", Stored]]>
>;

/** A store that outlives the app. A damaged field falls back alone to its default. */
export function createSavedStore<State extends object>(
	name: string,
	fields: { [Field in keyof State]: Parser<State[Field]> },
	defaults: NoInfer<State>,
): SavedStore<State> {
	return create<State>()(
		persist(() => defaults, {
			name: `coatcheck.${name}`,
			version: VERSION,
			storage: createStorage(),
			// Another version can only be a newer one: read what we understand of it.
			migrate: (stored) => stored as Stored,
			merge(stored = {}) {
				const state: Stored = { ...(stored as Stored), ...defaults };
				for (const [field, schema] of Object.entries<Parser<unknown>>(fields)) {
					const value = (stored as Stored)[field];
					const parsed = value === undefined ? null : schema.safeParse(value);
					if (parsed?.success) state[field] = parsed.data;
				}
				return state as State;
			},
		}),
	);
}

function createStorage(): PersistStorage<Stored> {
	let isUnread = false;
	return {
		async getItem(key) {
			const text = await AsyncStorage.getItem(key).catch(
				() => void (isUnread = true),
			);
			try {
				return text ? envelopeSchema.parse(JSON.parse(text)) : null;
			} catch {
				return null;
			}
		},
		setItem: (key, value) =>
			trackSave(
				key,
				// What could not be read may be whole, so defaults must not replace it.
				isUnread
					? Promise.reject(new Error(`${key} was never read`))
					: AsyncStorage.setItem(key, JSON.stringify(value)),
			),
		removeItem: (key) => AsyncStorage.removeItem(key),
	};
}

interface Restorable {
	persist: {
		hasHydrated(): boolean;
		onFinishHydration(listener: () => void): unknown;
	};
}

export function whenRestored(store: Restorable): Promise<void> {
	return new Promise((resolve) => {
		if (store.persist.hasHydrated()) resolve();
		else store.persist.onFinishHydration(() => resolve());
	});
}
