import {
	PLEASANT_HUMIDITY,
	toHumidityBand,
	type HumidityBand,
} from "../../weather/measures";
import type { Hour } from "../../weather/outlook";
import { findRuns } from "../../weather/runs";
import { HUMIDITY_NAMES } from "../../wording/phrases";
import { joinClauses } from "../clauses";
import type { MetricSpec } from "../metricSpec";
import { sayFrom, sayPeriod } from "../moments";

export const HUMIDITY: MetricSpec = {
	name: "Humidity",
	measure: (hour) => hour.humidity,

	read:
		({ format }) =>
		(_hour, humidity) => ({
			value: format.percent(humidity),
			advice: HUMIDITY_NAMES[toHumidityBand(humidity)],
		}),

	plot: ({ format }) => ({
		shape: "line",
		domain: [0, 100],
		marks: [0, PLEASANT_HUMIDITY.min, PLEASANT_HUMIDITY.max, 100],
		nameMark: format.percent,
		band: { ...PLEASANT_HUMIDITY, label: HUMIDITY_NAMES.pleasant },
	}),

	summarize(briefing, hours) {
		const band = hours.map(getBand).find((each) => each !== "pleasant");
		const [run, again] = findRuns(hours, (hour) => getBand(hour) === band);
		if (!run) return "Pleasant throughout, neither dry nor humid";
		return joinClauses(
			// A bare "Dry" would be taken for "no rain".
			`${band === "dry" ? "Dry air" : "Humid"} ${sayPeriod(briefing, run)}`,
			again && `and again ${sayFrom(briefing, again.start)}`,
		);
	},
};

function getBand({ humidity }: Hour): HumidityBand | null {
	return humidity === null ? null : toHumidityBand(humidity);
}
