import { expect, test } from "vitest";
import { getLocalePrefs, METRIC_PREFS } from "../prefs/display";
import { createFormatter } from "./formatter";

const US_PREFS = getLocalePrefs({
	regionCode: "US",
	temperatureUnit: null,
	uses24hourClock: null,
});
const metric = createFormatter(METRIC_PREFS, "Europe/London");
const customary = createFormatter(US_PREFS, "Europe/London");

test.each([
	["temp", -0.4, "0°", "31°"],
	["temp", -17.9, "−18°", "0°"],
	["temp", null, "—", "—"],
	["speed", 40, "40 km/h", "25 mph"],
	["rain", 0, "0 mm", "0 in"],
	["rain", 0.06, "<0.1 mm", "<0.01 in"],
	["rain", 2, "2 mm", "0.08 in"],
	["direction", 0, "N", "N"],
	["direction", 350, "N", "N"],
	["time", Date.parse("2027-01-05T00:00:00Z"), "00:00", "12\u00a0AM"],
	["time", Date.parse("2027-07-05T11:30:00Z"), "12:30", "12:30\u00a0PM"],
])("%s of %s is %s or %s", (kind, value, inMetric, inCustomary) => {
	expect([metric[kind](value), customary[kind](value)]).toEqual([
		inMetric,
		inCustomary,
	]);
});

test("wind can be in m/s", () => {
	expect(
		createFormatter({ ...METRIC_PREFS, windUnit: "ms" }, "UTC").speed(36),
	).toBe("10 m/s");
});

test("a wall time that the device's own zone skips is still shown right", () => {
	expect(metric.time(Date.parse("2027-03-14T02:30:00Z"))).toBe("02:30");
});

test("Britain gets Celsius with miles", () => {
	const prefs = getLocalePrefs({
		regionCode: "GB",
		temperatureUnit: "celsius",
		uses24hourClock: true,
	});
	expect(prefs).toEqual({ ...METRIC_PREFS, windUnit: "mph" });
});
