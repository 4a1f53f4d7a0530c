import type { NearestTown } from "@coatcheck/core/api/lookups";
import type { Town } from "@coatcheck/core/places/place";
import type { Position } from "@coatcheck/core/places/position";

export interface PlaceSearch {
	search(query: string, signal: AbortSignal): Promise<Town[]>;
	findNearest(position: Position): Promise<NearestTown>;
}
