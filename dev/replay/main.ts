import { airLevelSchema } from "@coatcheck/core/air/levels";
import { instantSchema } from "@coatcheck/core/time/instant";
import { timeZoneSchema } from "@coatcheck/core/time/wallClock";
import { reportFailure } from "@coatcheck/server/reportFailure";
import { parseArgs } from "node:util";
import { z } from "zod/v3";
import { readRecording } from "../weather/recording";
import { replaySnapshot } from "./replaySnapshot";

const USAGE =
	"Usage: npm run --silent replay -- --zone ZONE [--at ISO] [--aqi 1-5] FILE…";

const optionsSchema = z.object({
	zone: timeZoneSchema,
	at: instantSchema.optional(),
	aqi: z
		.string()
		.regex(/^[1-5]$/, "Expected a level from 1 to 5")
		.transform(Number)
		.pipe(airLevelSchema)
		.optional(),
});

async function main(): Promise<void> {
	const { values, positionals: files } = parseArgs({
		options: {
			zone: { type: "string" },
			at: { type: "string" },
			aqi: { type: "string" },
		},
		allowPositionals: true,
	});
	const options = optionsSchema.parse(values);
	if (files.length === 0) throw new Error("Name at least one file");

	for (const file of files) {
		try {
			const { snapshot } = await readRecording(file, options.zone);
			console.log(JSON.stringify(replaySnapshot(snapshot, options)));
		} catch (error) {
			reportFailure(file, error);
		}
	}
}

main().catch((error: unknown) => {
	reportFailure("replay", error);
	console.error(USAGE);
});
