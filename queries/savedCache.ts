import { listPlaces, usePlaces } from "@/stores/places";
import { airReportSchema } from "@coatcheck/core/air/report";
import { soundRows } from "@coatcheck/core/api/lenient";
import { isUsable, snapshotSchema } from "@coatcheck/core/weather/snapshot";
import { hashKey } from "@tanstack/react-query";
import {
	persistQueryClientSave,
	persistQueryClientSubscribe,
} from "@tanstack/react-query-persist-client";
import { z } from "zod/v3";
import { queryClient } from "./client";
import { createPersister } from "./persister";
import { getAirKey, getWeatherKey } from "./weather";

const savedCacheSchema = z.object({
	clientState: z.object({
		queries: soundRows(
			z.object({
				queryKey: z.tuple([z.enum(["weather", "air"])]).rest(z.unknown()),
				state: z.object({ data: z.unknown(), dataUpdatedAt: z.number() }),
			}),
		),
	}),
});

/** Reads the saved weather entry by entry, then keeps it saved. */
export async function restoreCache(now: number): Promise<void> {
	const persister = createPersister();
	const saved = await Promise.resolve(persister.restoreClient()).catch(
		() => null,
	);
	const entries =
		savedCacheSchema.safeParse(saved).data?.clientState.queries ?? [];
	const schemas = {
		weather: snapshotSchema.transform((snapshot) =>
			isUsable(snapshot, now) ? snapshot : undefined,
		),
		air: airReportSchema,
	};
	for (const { queryKey, state } of entries) {
		const { data } = schemas[queryKey[0]].safeParse(state.data);
		if (data)
			queryClient.setQueryData(queryKey, data, {
				updatedAt: state.dataUpdatedAt,
			});
	}

	const options: Parameters<typeof persistQueryClientSave>[0] = {
		queryClient,
		persister,
		dehydrateOptions: {
			// The default would drop a snapshot as soon as its refresh failed.
			shouldDehydrateQuery: ({ queryKey: [kind], state }) =>
				state.data !== undefined && String(kind) in schemas,
		},
	};
	persistQueryClientSubscribe(options);
	usePlaces.subscribe(forgetLeftPlaces);
	if (queryClient.getQueryCache().getAll().length < entries.length) {
		void persistQueryClientSave(options);
	}
}

/** A journey must not leave a trail of snapshots behind. */
function forgetLeftPlaces(): void {
	const held = listPlaces(usePlaces.getState())
		.flatMap((place) => [getWeatherKey(place), getAirKey(place)])
		.map(hashKey);
	queryClient.removeQueries({
		type: "inactive",
		fetchStatus: "idle",
		predicate: ({ queryHash }) => !held.includes(queryHash),
	});
}
