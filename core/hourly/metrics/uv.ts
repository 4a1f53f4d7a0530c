import {
	EXTREME_UV,
	HIGH_UV,
	MODERATE_UV,
	reaches,
	toUvBand,
	VERY_HIGH_UV,
	whole,
	type UvBand,
} from "../../weather/measures";
import { findRuns } from "../../weather/runs";
import { UV_NAMES } from "../../wording/phrases";
import { joinClauses } from "../clauses";
import { findPeak } from "../findPeak";
import type { MetricSpec } from "../metricSpec";
import { sayPeriod, sayWhen } from "../moments";

const PROTECTION: Record<UvBand, string> = {
	low: "No protection needed",
	moderate: "Wear sunscreen",
	high: "Hat and sunscreen",
	veryHigh: "Stay in the shade",
	extreme: "Avoid the sun",
};

export const UV: MetricSpec = {
	name: "UV",

	// Whole, so that a bar reaches a gridline just when its advice changes.
	measure: ({ uvIndex }) => (uvIndex === null ? null : whole(uvIndex)),

	read:
		({ format }) =>
		(_hour, uvIndex) => ({
			value: format.number(uvIndex),
			unit: UV_NAMES[toUvBand(uvIndex)],
			advice: PROTECTION[toUvBand(uvIndex)],
		}),

	plot({ outlook, format }) {
		const indexes = outlook.hours.map((hour) => whole(hour.uvIndex ?? 0));
		const top = Math.max(VERY_HIGH_UV, ...indexes) + 1;
		return {
			shape: "bars",
			domain: [0, top],
			marks: [0, MODERATE_UV, HIGH_UV, VERY_HIGH_UV, EXTREME_UV].filter(
				(mark) => mark <= top,
			),
			nameMark: format.number,
		};
	},

	summarize(briefing, hours) {
		const [run] = findRuns(hours, (hour) => reaches(hour.uvIndex, MODERATE_UV));
		if (!run) return "Low UV throughout: no protection needed";
		const peak = findPeak(hours, (hour) => hour.uvIndex);
		const first = findPeak(run.hours, (hour) => hour.uvIndex);
		const [near, top] = [first, peak].map((hour) =>
			briefing.format.number(hour.uvIndex),
		);
		return joinClauses(
			`Sunscreen ${sayPeriod(briefing, run)}`,
			`with UV up to ${near}`,
			top !== near && `then ${top} ${sayWhen(briefing, peak.start)}`,
		);
	},
};
