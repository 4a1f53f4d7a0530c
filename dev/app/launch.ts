import type { Position } from "@coatcheck/core/places/position";

/** Set by `npm run dev -- --recording`: the app then lives at that place and time. */
export const recording: { position: Position; asOf: string } | null =
	JSON.parse(process.env.EXPO_PUBLIC_RECORDING ?? "null");

export const hasRealWeather = process.env.EXPO_PUBLIC_REAL_WEATHER === "true";

export function readDevClock(): number {
	return recording ? Date.parse(recording.asOf) : Date.now();
}
