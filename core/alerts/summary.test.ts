import { between, makeBriefing } from "@/test/support/weather";
import { describe, expect, test } from "vitest";
import { summarize } from "./summary";
import { describeSummary } from "./summaryWording";

const today = (low, high) => [{ date: "2027-03-02", low, high }];
const temp = (value) => ({ temp: value, feelsLike: value });

function write(type, weather) {
	const briefing = makeBriefing(weather);
	const summary = summarize(briefing.outlook, type);
	return { ...summary, ...describeSummary(briefing, summary, "Bristol") };
}
const morning = (weather) =>
	write("summaryMorning", { at: "2027-03-02T03:00:00Z", ...weather });
const afternoon = (weather) =>
	write("summaryAfternoon", { at: "2027-03-02T16:00:00Z", ...weather });

const WET_DAY = {
	all: temp(8),
	daily: today(6, 14),
	hours: between(15, 17, { precipProb: 70, precipMm: 1 }),
};

describe("the morning summary", () => {
	test("covers the whole day", () => {
		expect(morning(WET_DAY)).toMatchObject({
			title: "Bristol: coat and umbrella",
			body: "6° to 14°. Rain from 15:00.",
		});
	});

	test("uses the reader's units, clock and outfit shift", () => {
		const prefs = {
			tempUnit: "fahrenheit",
			clock: "12h",
			outfitShift: "runsWarm",
		};
		expect(morning({ ...WET_DAY, prefs })).toMatchObject({
			title: "Bristol: jacket and umbrella",
			body: "43° to 57°. Rain from 3\u00a0PM.",
		});
	});

	test.each([undefined, true, false])(
		"dresses for the daytime, not for 03:00 (daylight all day: %s)",
		(isDaylight) => {
			const all = isDaylight === undefined ? {} : { isDaylight };
			const { title } = morning({ all, hours: between(0, 7, temp(-2)) });
			expect(title).toBe("Bristol: wear a light layer");
		},
	);

	test("says snow when it is snow, and maybe when it is a chance", () => {
		const hours = between(9, 12, { precipProb: 40, precipType: "snow" });
		expect(
			morning({ all: temp(-3), daily: today(-5, -0.2), hours }),
		).toMatchObject({
			title: "Bristol: heavy coat, maybe an umbrella",
			body: "−5° to 0°. Snow possible from 09:00.",
		});
	});

	test("takes the range from the hours when the day's row is missing", () => {
		expect(morning({ daily: [], hours: { 14: temp(24) } }).body).toBe(
			"20° to 24°. Dry for the rest of the day.",
		);
	});
});

describe("the afternoon summary", () => {
	test("covers what is left of the day", () => {
		const hours = (hour) => temp(hour < 24 ? 30 - hour : -10);
		expect(afternoon({ daily: today(-4, 19), hours })).toMatchObject({
			title: "Bristol: wear a coat",
			body: "7° to 14°. Dry for the rest of the day.",
		});
	});

	test("names rain after dark, as Home does", () => {
		const hours = between(19, 22, { precipProb: 80, precipMm: 2 });
		expect(afternoon({ hours }).body).toBe(
			"Around 20°. Dry until dark. Rain from 19:00.",
		);
	});

	test("names what an alert would have, also past midnight", () => {
		const { body } = afternoon({
			at: "2027-03-02T21:00:00Z",
			hours: { 25: { windGust: 72 } },
		});
		expect(body).toMatch(/Gusts of up to 72 km\/h from 01:00\.$/);
	});
});

describe("the digest", () => {
	const usual = morning({}).digest;

	test.each([
		["tenths of a degree", { daily: today(12.4, 21.6) }],
		["UV within its band", { all: { uvIndex: 1 } }],
		["a chance that needs no umbrella", { all: { precipProb: 20 } }],
	])("ignores %s", (_name, weather) => {
		expect(morning(weather).digest).toBe(usual);
	});

	test.each([
		["the high", { daily: today(12, 23) }],
		["the low", { daily: today(11, 22) }],
		["the umbrella", { hours: { 12: { precipProb: 30 } } }],
		["the air band", { aqi: 3 }],
		["the UV band", { hours: { 12: { uvIndex: 3 } } }],
	])("follows %s", (_name, weather) => {
		expect(morning(weather).digest).not.toBe(usual);
	});
});
