import { positionSchema, type Position } from "@coatcheck/core/places/position";
import { mapWeatherKit } from "@coatcheck/core/weather/mapWeatherKit";
import type { Snapshot } from "@coatcheck/core/weather/snapshot";
import { readFile } from "node:fs/promises";
import { basename, resolve } from "node:path";
import { z } from "zod/v3";

const locatedReplySchema = z.object({
	currentWeather: z.object({
		metadata: z.object({
			latitude: positionSchema.shape.lat,
			longitude: positionSchema.shape.lon,
		}),
	}),
});

export interface Recording {
	name: string;
	position: Position;
	snapshot: Snapshot;
}

/** Reads a saved WeatherKit reply as if it had been fetched at its own `asOf`. */
export async function readRecording(
	file: string,
	timeZone: string,
): Promise<Recording> {
	// npm runs scripts from the project's root; paths are typed from INIT_CWD.
	const bytes = await readFile(resolve(process.env.INIT_CWD ?? ".", file));
	const reply: unknown = JSON.parse(new TextDecoder().decode(bytes));
	const snapshot = mapWeatherKit(reply, { timeZone, fetchedAt: 0 });
	const metadata =
		locatedReplySchema.safeParse(reply).data?.currentWeather.metadata;
	return {
		name: basename(file, ".json"),
		position: { lat: metadata?.latitude ?? 0, lon: metadata?.longitude ?? 0 },
		snapshot: { ...snapshot, fetchedAt: snapshot.current.observedAt },
	};
}
