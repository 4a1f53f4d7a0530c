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
import { onWriteByOtherTab } from "./otherTabs";
import { trackSave } from "./storageHealth";

const VERSION = 1;

const envelopeSchema = z.object({ state: z.record(z.unknown()) });
type Stored = z.infer<typeof envelopeSchema>["state"];

export type SavedStore<State> = UseBoundStore<
	Mutate<StoreApi<State>, [["zustand/persist", Stored]]>
>;

const unreadKeys = new Set<string | undefined>();

const storage: PersistStorage<Stored> = {
	async getItem(key) {
		const text = await AsyncStorage.getItem(key).catch(
			() => void unreadKeys.add(key),
		);
		if (!text) return null;
		try {
			// Another version can only be a newer one. Told so, zustand would rewrite it.
			return { ...envelopeSchema.parse(JSON.parse(text)), version: VERSION };
		} catch {
			return null;
		}
	},
	setItem: (key, value) =>
		trackSave(key, async () => {
			if (unreadKeys.has(key)) throw new Error(`${key} was never read`);
			await AsyncStorage.setItem(key, JSON.stringify(value));
		}),
	removeItem: (key) => AsyncStorage.removeItem(key),
};

/** A store that outlives the app. A damaged field falls back alone to its default. */
export function createSavedStore<State extends object>(
	name: string,
	fields: { [Field in keyof State]: Parser<State[Field]> },
	defaults: NoInfer<State>,
	/** Where a default would be unsafe in place of what could not be read. */
	{ ifUnread }: { ifUnread?: Partial<NoInfer<State>> } = {},
): SavedStore<State> {
	const key = `coatcheck.${name}`;
	const store = create<State>()(
		persist(() => defaults, {
			name: key,
			version: VERSION,
			storage,
			merge(stored = {}) {
				const state: Stored = { ...(stored as Stored), ...defaults };
				for (const [field, schema] of Object.entries<Parser<unknown>>(fields)) {
					const value = (stored as Stored)[field];
					const parsed = value === undefined ? null : schema.safeParse(value);
					if (parsed?.success) state[field] = parsed.data;
				}
				return { ...state, ...(unreadKeys.has(key) && ifUnread) } as State;
			},
		}),
	);
	onWriteByOtherTab(key, () => void store.persist.rehydrate());
	return store;
}

/** Back to the defaults, on the disk too, even over what could not be read. */
export function eraseStore<State>(store: SavedStore<State>): void {
	unreadKeys.delete(store.persist.getOptions().name);
	store.setState(store.getInitialState(), true);
}

interface Restorable {
	persist: {
		getOptions(): { name?: string };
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

/** What could not be read may be whole, so the store's defaults must replace nothing. */
export function isUnread(store: Restorable): boolean {
	return unreadKeys.has(store.persist.getOptions().name);
}
