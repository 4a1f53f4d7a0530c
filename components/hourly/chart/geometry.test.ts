import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { makeView } from "../../../test/support/hourlyView";
import { buildFrame } from "./frame";
import { drawBars, drawCurve } from "./paths";
import { placeDays, placeTimes } from "./timeAxis";

function lay(metric, weather) {
	const view = makeView(metric, weather);
	const frame = buildFrame(view, { width: 334, height: 290, fontSize: 12 });
	return {
		frame,
		rows: view.rows,
		values: view.rows.map((row) => row.measure),
	};
}

const readHeights = (path) =>
	path
		.match(/-?[\d.]+/g)
		.map(Number)
		.filter((_, index) => index % 2);

describe("a curve", () => {
	it("passes through each hour, stays between neighbours and fits the chart", () => {
		const temps = fc.array(fc.integer({ min: -60, max: 55 }), {
			minLength: 3,
			maxLength: 48,
		});
		fc.assert(
			fc.property(temps, (given) => {
				const { frame, values } = lay("temperature", {
					hourCount: given.length,
					hours: (hour) => ({ temp: given[hour - 8] }),
				});
				const heights = readHeights(drawCurve(frame, values));
				given.forEach((temp, index) =>
					expect(heights[3 * index]).toBeCloseTo(frame.y(temp)),
				);
				// A Bézier segment lies within the hull of its four points.
				for (let at = 0; at + 3 < heights.length; at += 3) {
					const segment = heights.slice(at, at + 4);
					expect(Math.max(...segment) - Math.min(...segment)).toBeCloseTo(
						Math.abs(segment[3] - segment[0]),
					);
				}
				expect(Math.min(...heights)).toBeGreaterThan(frame.top);
				expect(Math.max(...heights)).toBeLessThan(frame.bottom);
			}),
			{ seed: 5 },
		);
	});

	it("breaks at a gap", () => {
		const { frame, values } = lay("humidity", {
			hours: { 12: { humidity: null } },
		});
		expect(drawCurve(frame, values).match(/M/g)).toHaveLength(2);
	});
});

it("draws a bar to its value, a stub for zero and nothing for a gap", () => {
	const { frame, values } = lay("rain", {
		hourCount: 3,
		hours: { 9: { precipProb: null }, 10: { precipProb: 60 } },
	});
	const heights = drawBars(frame, values)
		.match(/(?<=v)[\d.]+/g)
		.map(Number);
	expect(heights).toEqual([
		2,
		expect.closeTo(0.6 * (frame.bottom - frame.top)),
	]);
});

it.each([
	["temperature", "−2° −1° 0° 1° 2°", { all: { temp: 0, feelsLike: 0 } }],
	[
		"temperature",
		"30° 40° 50° 60° 70°",
		{ current: { temp: 0 }, prefs: { tempUnit: "fahrenheit" } },
	],
	["wind", "0 40 60", {}],
	[
		"wind",
		"0 25 37 75",
		{ current: { windGust: 120 }, prefs: { windUnit: "mph" } },
	],
	["humidity", "0% 30% 65% 100%", {}],
	["rain", "0% 30% 60% 100%", {}],
	["uv", "0 3 6 8", {}],
	["uv", "0 3 6 8 11", { current: { uvIndex: 13 } }],
])("marks %s at %s", (metric, marks, weather) => {
	expect(
		lay(metric, weather)
			.frame.gridlines.map(({ label }) => label)
			.join(" "),
	).toBe(marks);
});

describe("the time axis", () => {
	it("puts Kolkata's midnight between 23:30 and 00:30", () => {
		const { frame, rows } = lay("uv", { timeZone: "Asia/Kolkata" });
		const before = rows.findIndex(({ time }) => time === "23:30");
		expect(placeTimes(frame, rows, "24h")[0]).toMatchObject({
			text: "00:00",
			at: frame.x(before + 0.5),
		});
	});

	it("gives Madrid's long night 13 hours to noon, and no name to the evening before", () => {
		const { frame, rows } = lay("uv", {
			timeZone: "Europe/Madrid",
			at: "2027-10-30T20:12:00Z",
		});
		const [midnight, noon] = placeTimes(frame, rows, "24h");
		expect((noon.at - midnight.at) / frame.hourWidth).toBeCloseTo(13);
		expect(placeDays(frame, rows)).toMatchObject([
			{ text: "Sun", at: noon.at },
			{ text: "Mon" },
		]);
	});
});
