import { alertFor } from "@/test/support/changeAlert";
import { between } from "@/test/support/weather";
import { expect, test } from "vitest";

const rain = (precipProb, precipMm = 0, precipType = "rain") => ({
	hours: between(11, 13, { precipProb, precipMm, precipType }),
});

test("fires when the highest chance reaches 50%", () => {
	expect(alertFor({}, rain(49.4))).toBeNull();
	expect(alertFor({}, rain(49.6))).toBe(
		"Bristol: chance of rain | Rain possible from 11:00. Up to 50% chance.",
	);
	expect(alertFor(rain(50), rain(90, 3))).toBeNull();
});

test("looks six hours ahead and no further", () => {
	expect(alertFor({}, { hours: { 14: { precipProb: 90 } } })).not.toBeNull();
	expect(alertFor({}, { hours: { 15: { precipProb: 90 } } })).toBeNull();
});

test("fires when the chance falls under 50%", () => {
	expect(alertFor(rain(70), rain(10))).toBe(
		"Bristol: looking dry | Dry for the next 6 hours.",
	);
	expect(alertFor(rain(70), rain(45))).toBe(
		"Bristol: rain less likely | The chance of rain is down to 45%.",
	);
});

test("words a dry gap before later rain as a break", () => {
	const later = between(16, 18, { precipProb: 80, precipMm: 2 });
	expect(alertFor(rain(70), { hours: later })).toBe(
		"Bristol: dry for now | Dry until 16:00.",
	);
	expect(alertFor(rain(70), { hours: later, all: { precipProb: 35 } })).toMatch(
		/less likely for now \| The chance of rain is down to 35%\. Rain from/,
	);
});

test("never gives a chance of 0% for what may still fall", () => {
	expect(alertFor(rain(70), rain(0, 0.1))).toBe(
		"Bristol: rain less likely | A few drops possible from 11:00.",
	);
	expect(alertFor(rain(70), rain(0, 1))).toContain("has fallen, but 2 mm");
	expect(alertFor({}, rain(0, 1, "snow"))).toBe(
		"Bristol: snow on the way | Snow from 11:00.",
	);
});

test("gives the named spell's own amount", () => {
	const hours = { 9: { precipMm: 0.3 }, 12: { precipMm: 2.7 } };
	expect(alertFor({}, { hours })).toContain(
		"| Rain from 12:00. 2.7 mm expected.",
	);
});

test("adds up spells that matter only together", () => {
	const hours = { 9: { precipMm: 0.6 }, 12: { precipMm: 0.6 } };
	expect(alertFor({}, { hours })).toContain(
		"| Rain on and off from 09:00. 1.2 mm expected.",
	);
});

test("starts a spell where Home does, not at its first chance or drop", () => {
	const chance = (hour) =>
		hour === 11
			? { precipProb: 90, precipMm: 3 }
			: hour < 11 && { precipProb: 35 };
	expect(alertFor({}, { hours: chance })).toContain("| Rain from 11:00. 3 mm");
	const hours = { 17: { precipMm: 0.2 }, 18: { precipMm: 4 } };
	expect(alertFor({}, { at: "2027-03-02T17:36:00Z", hours })).toContain(
		"| Rain from 18:00. 4 mm",
	);
});

test("never words a fall as dry while 1 mm is still due", () => {
	expect(alertFor(rain(70), rain(20, 0.5))).toBe(
		"Bristol: rain less likely | The chance of rain is down to 20%, but 1 mm is still expected.",
	);
});

test("fires at 1 mm when the baseline had neither 50% nor 1 mm", () => {
	expect(alertFor({}, rain(45, 0.4))).toBeNull();
	expect(alertFor({}, rain(45, 0.5))).toBe(
		"Bristol: rain on the way | Rain from 11:00. 1 mm expected.",
	);
	expect(alertFor(rain(45, 0.5), rain(45, 4))).toBeNull();
	expect(alertFor(rain(45, 0.5), {}, rain(45, 4))).not.toBeNull();
});

test("gives snow no depth", () => {
	expect(alertFor({}, rain(80, 3, "snow"))).toBe(
		"Bristol: snow on the way | Snow from 11:00. Up to 80% chance.",
	);
	expect(alertFor(rain(80), rain(40, 3, "snow"))).not.toContain("mm");
});

test("says so when it has begun", () => {
	expect(alertFor({}, { current: { precipMmPerHour: 0.4 } })).toBe(
		"Bristol: rain has started | Raining now.",
	);
});

test("does not take a forecast with holes for a dry one", () => {
	expect(alertFor(rain(70), { hourCount: 2 })).toBeNull();
	expect(alertFor(rain(70), { all: { precipProb: null } })).toBeNull();
});

test("rain that is due this hour but not yet seen is soon, not now", () => {
	expect(alertFor({}, { hours: { 8: { precipMm: 2 } } })).toBe(
		"Bristol: rain on the way | Rain soon. 2 mm expected.",
	);
});
