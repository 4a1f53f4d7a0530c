import { positionQuerySchema } from "@coatcheck/core/api/lookups";
import { instantSchema } from "@coatcheck/core/time/instant";
import { parseArgs } from "node:util";
import { z } from "zod/v3";
import { runCommand } from "./command";
import { prepareAirLookup } from "./lookup";

const optionsSchema = positionQuerySchema.and(
	z.object({ at: instantSchema.transform(Date.parse).optional() }),
);

await runCommand({
	name: "air:lookup",
	usage: "npm run --silent air:lookup -- --lat=LAT --lon=LON [--at ISO]",
	readOptions() {
		const { values } = parseArgs({
			options: {
				lat: { type: "string" },
				lon: { type: "string" },
				at: { type: "string" },
			},
		});
		return optionsSchema.parse(values);
	},
	async run(db, { at = Date.now(), ...position }) {
		console.log(JSON.stringify(await prepareAirLookup(db)(position, at)));
	},
});
