import type { Fix } from "@coatcheck/core/location/planRefresh";

interface Coordinates {
	latitude: number;
	longitude: number;
	accuracy: number | null;
}

export function toFix({
	coords,
	timestamp,
}: {
	coords: Coordinates;
	timestamp: number;
}): Fix {
	return {
		lat: coords.latitude,
		lon: coords.longitude,
		accuracyKm: (coords.accuracy ?? 0) / 1000,
		ageMs: Date.now() - timestamp,
	};
}
