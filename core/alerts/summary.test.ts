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
			"20° to 24°. Dry all day.",
		);
	});
});

describe("the afternoon summary", () => {
	test("covers what is left of the day", () => {
		const hours = (hour) => temp(hour < 24 ? 30 - hour : -10);
		expect(afternoon({ daily: today(-4, 19), hours })).toMatchObject({
			title: "Bristol: jacket now, coat later",
			body: "14°, falling to 7°. Dry for the rest of the day.",
		});
	});

	test("moves the umbrella to the body when the title has two outfits", () => {
		const hours = { 16: temp(25), 17: { precipProb: 80 }, 23: temp(15) };
		expect(afternoon({ hours })).toMatchObject({
			title: "Bristol: T-shirt now, jacket later",
			body: "Take an umbrella. 25°, falling to 15°. Rain from 17:00.",
		});
	});

	test.each([
		["20°, rising to 24°.", { 18: temp(24) }],
		["20°, falling to 17°.", { 17: temp(21), 23: temp(17) }],
		["20° now, then between 17° and 24°.", { 18: temp(24), 23: temp(17) }],
	])("starts from the temperature now: %s", (text, hours) => {
		expect(afternoon({ hours }).body).toContain(text);
	});

	test("names a cold turn past midnight that the baseline takes in", () => {
		const late = { at: "2027-03-02T21:00:00Z", hours: { 26: temp(2) } };
		expect(afternoon(late).body).toMatch(/Down to 2° by 02:00\.$/);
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

describe("a summary's rain", () => {
	const MAYBE = { precipProb: 35 };
	const DROPS = { precipMm: 0.6 };
	const POUR = { precipProb: 90, precipMm: 5 };
	const readRain = ({ body }) => body.replace(/^.*?°\. /, "");

	test.each([
		["Rain possible from 17:00. Rain from 20:00.", { 17: MAYBE, 20: POUR }],
		["Rain for the rest of the day.", () => POUR],
		["Rain from 17:00.", { 17: MAYBE, 18: POUR }],
		["Rain possible from 21:00.", { 19: MAYBE, 21: { precipProb: 55 } }],
		["Rain on and off from 19:00.", { 19: DROPS, 21: DROPS }],
	])("at 16:00 names all that an alert would have: %s", (text, hours) => {
		expect(readRain(afternoon({ hours }))).toBe(text);
	});

	test.each([
		["a chance", { hours: { 16: MAYBE, 20: POUR } }],
		["a shower", { hours: { 20: POUR }, current: { precipMmPerHour: 1 } }],
	])("names a downpour that follows %s under way", (_name, weather) => {
		expect(afternoon(weather).body).toMatch(/17:00\. Rain from 20:00\.$/);
	});

	test.each([
		["Rain 04:00–05:00. Rain possible from 15:00.", { 4: POUR, 15: MAYBE }],
		["Rain on and off from 14:00.", { 14: DROPS, 17: DROPS }],
		["Rain from 15:00.", { 10: MAYBE, 15: { precipMm: 2 } }],
		["Rain until 12:00.", between(0, 12, POUR)],
		["Rain all day.", () => POUR],
		["Rain possible all day.", () => MAYBE],
		["Dry all day.", {}],
	])("at 03:00 reads: %s", (text, hours) => {
		expect(readRain(morning({ hours }))).toBe(text);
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
