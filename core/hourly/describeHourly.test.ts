import { describe, expect, it } from "vitest";
import { makeView } from "../../test/support/hourlyView";
import { makeAir, makeSnapshot } from "../../test/support/weather";
import { NO_AIR_READING } from "../air/report";
import { speakRow } from "./rows";

const pluck = ({ rows }, key) => rows.map((row) => row[key]);

describe("what an hour says", () => {
	const air = (level) => ({ air: makeAir(1, { levels: { 1: level } }) });
	it.each([
		["temperature", "20°, Feels like 9°, Wear a coat", { feelsLike: 9.4 }],
		["temperature", "20°, Feels like 10°, Wear a jacket", { feelsLike: 9.6 }],
		[
			"temperature",
			"20°, Feels like 12°, Wear a coat",
			{ feelsLike: 12 },
			{ prefs: { outfitShift: "runsCold" } },
		],
		["air", "2 Fair, PM2.5 20, Open the windows", {}, air(2)],
		["air", "3 Moderate, PM2.5 40, Air briefly", {}, air(3)],
		["air", "4 Poor, PM2.5 80, Close the windows", {}, air(4)],
		["air", "1 Good, PM2.5 7, Wet: close windows", { precipMm: 1 }, air(1)],
		[
			"wind",
			"10 km/h, N, gusts 40, Windy: hold your hat",
			{ windGust: 40, windDir: 0 },
		],
		[
			"wind",
			"3 m/s, SW, gusts 17, Strong gusts: take care",
			{ windGust: 60 },
			{ prefs: { windUnit: "ms" } },
		],
		["humidity", "29%, Dry", { humidity: 29 }],
		["humidity", "66%, Humid", { humidity: 66 }],
		["humidity", "No forecast", { humidity: null }],
		["rain", "0%, 0 mm, Dry", {}],
		["rain", "29%, 0 mm, Rain unlikely", { precipProb: 29 }],
		["rain", "30%, 0 mm, Maybe an umbrella", { precipProb: 30 }],
		[
			"rain",
			"2 mm of rain, Take an umbrella",
			{ precipProb: null, precipMm: 2 },
		],
		[
			"rain",
			"60%, Snow, 2 mm as water, Take an umbrella",
			{ precipProb: 60, precipMm: 2, precipType: "snow" },
		],
		["uv", "6 High, Hat and sunscreen", { uvIndex: 5.5 }],
		["uv", "11 Extreme, Avoid the sun", { uvIndex: 11 }],
	])("%s: %s", (metric, words, values, more = {}) => {
		const { rows } = makeView(metric, { hours: { 9: values }, ...more });
		expect(speakRow(rows[1])).toBe(`Tuesday 09:00, ${words}`);
	});
});

describe("the hours", () => {
	it("start at the current one, however old the snapshot", () => {
		const view = makeView("temperature", {
			now: "2027-03-02T17:30:00Z",
			hours: (temp) => ({ temp }),
		});
		expect(view.title).toBe("Next 40 hours");
		expect(view.rows[0]).toMatchObject({
			when: "Now",
			value: "17°",
			isNight: false,
		});
		expect(view.rows[7]).toMatchObject({
			heading: "Wednesday",
			value: "24°",
			isNight: true,
		});
	});

	it("keep their places around a missing one", () => {
		const hourly = makeSnapshot({ hourCount: 4 }).hourly.toSpliced(2, 1);
		const view = makeView("wind", { hourly });
		expect(pluck(view, "measure")).toEqual([10, 10, null, 10]);
		expect(view.plot.dashed).toEqual([18, 18, null, 18]);
	});

	it.each([
		[
			"Europe/Madrid",
			"2027-10-30T23:10:00Z",
			["Sunday 02:00", "Sunday 02:00 again"],
			"Clocks go back",
		],
		[
			"Europe/Madrid",
			"2027-03-27T23:10:00Z",
			["Sunday 01:00", "Sunday 03:00"],
			"Clocks go forward",
		],
		[
			"Asia/Kolkata",
			"2027-03-02T17:10:00Z",
			["Tuesday 23:30", "Wednesday 00:30"],
			"Wednesday",
		],
		[
			"Asia/Kathmandu",
			"2027-03-02T08:10:00Z",
			["Tuesday 14:45", "Tuesday 15:45"],
			null,
		],
	])("follow the clocks of %s at %s", (timeZone, at, times, heading) => {
		const view = makeView("uv", { timeZone, at, hourCount: 3 });
		expect(pluck(view, "when")).toEqual(["Now", ...times]);
		expect(pluck(view, "heading")).toEqual([null, null, heading]);
	});

	it("give no chart when none has the value", () => {
		expect(makeView("uv", { all: { uvIndex: null } })).toMatchObject({
			kind: "empty",
			summary: "UV is missing from this forecast",
		});
	});
});

describe("air quality", () => {
	it("is joined by time, and never stretched over a gap", () => {
		const air = makeAir(2, { levels: { "-3": 5, 2: 3, 4: 1 } });
		expect(pluck(makeView("air", { air, hourCount: 6 }), "measure")).toEqual([
			2,
			null,
			3,
			null,
			1,
			null,
		]);
	});

	it("falls back on the last 24 measured hours", () => {
		const air = makeAir(2, {
			levels: { "-30": 5, "-25": 1, "-12": 4, "-2": 2 },
		});
		const view = makeView("air", { air, prefs: { windUnit: "mph" } });
		expect(view).toMatchObject({
			title: "Last 24 hours",
			summary:
				"No air forecast here. Readings were good to poor, worst yesterday at 20:00",
			source: "Measured at Temple Way, 0.7 mi away",
		});
		expect(view.rows).toHaveLength(24);
		expect(view.rows.filter((row) => row.measure !== null)).toMatchObject([
			{ when: "Monday 07:00", measure: 1, isNight: false },
			{ when: "Monday 20:00", measure: 4, isNight: true },
			{ when: "Tuesday 06:00", measure: 2, isNight: true },
		]);
	});

	it("charts a lone reading in the hour that it measured", () => {
		const { rows } = makeView("air", { air: makeAir(3) });
		expect(rows.filter((row) => row.measure !== null)).toMatchObject([
			{ when: "Tuesday 07:00", measure: 3 },
		]);
	});

	it("tells no station from no answer", () => {
		expect(makeView("air", { air: NO_AIR_READING }).summary).toBe(
			"No air-quality station nearby",
		);
		expect(makeView("air").summary).toBe("No air quality yet");
	});
});
