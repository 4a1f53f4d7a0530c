import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { makeSnapshot } from "../../test/support/weather";
import { BRISTOL, makeFacts, NOW, TOKYO } from "../../test/support/widgets";
import { METRIC_PREFS } from "../prefs/display";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../time/durations";
import { describeWidget } from "./entry";
import { listWidgetChoices } from "./facts";
import { buildTimeline } from "./timeline";

const ENDED = "Preview ended — open the app";
const STALE = "Open the app to update";
const LONG_AGO = NOW - 30 * DAY_MS;

/** What the widget shows `later` ms after the app last ran. */
const watch = (overrides, choiceId = "current") => {
	const steps = buildTimeline(makeFacts(overrides), choiceId, NOW);
	return (later = 0) =>
		steps.findLast(({ startsAt }) => startsAt <= NOW + later).entry;
};
const inBristol = (weather) => ({
	snapshots: { [BRISTOL.id]: makeSnapshot(weather) },
});

describe("an entry", () => {
	it("is ready to draw", () => {
		expect(watch()()).toEqual({
			weather: {
				place: "Bristol",
				updated: "08:12",
				glyph: "\uf002",
				temp: "11°",
				symbols: ["coat", "umbrellaOpen"],
			},
			shortLine: "Coat and umbrella",
			longLine: "Wear a coat. Rain from 15:00",
			spoken: "Bristol. 11°. Partly cloudy. Wear a coat. Rain from 15:00",
			link: `coatcheck://place/${BRISTOL.id}`,
		});
	});

	it("follows the user's units, clock and outfit shift", () => {
		const prefs = {
			...METRIC_PREFS,
			tempUnit: "fahrenheit",
			clock: "12h",
			outfitShift: "runsWarm",
		};
		const { weather, longLine } = watch({ prefs })();
		expect(weather.temp).toBe("52°");
		expect(longLine).toMatch(/^Wear a jacket\. Rain from 3\spm$/i);
	});

	it("asks for a place before onboarding, and for weather when there is none", () => {
		expect(watch({ places: [], firstLaunchAt: 0 })().shortLine).toBe(
			"Open the app to choose a place",
		);
		expect(watch({ snapshots: {} })().shortLine).toBe(STALE);
	});
});

describe("without the app running", () => {
	it("moves on hour by hour, into the night", () => {
		const after = watch(
			inBristol({ current: { temp: -3 }, hours: (hour) => ({ temp: hour }) }),
		);
		const temps = [0, 59, 60, 107, 108].map(
			(minutes) => after(minutes * MINUTE_MS).weather.temp,
		);
		expect(temps).toEqual(["−3°", "−3°", "9°", "9°", "10°"]);
		expect(after(12 * HOUR_MS).weather).toMatchObject({
			temp: "20°",
			glyph: "\uf086",
		});
	});

	it("puts the umbrella away after the rain", () => {
		const { shortLine, weather } = watch()(10 * HOUR_MS);
		expect([shortLine, weather.symbols]).toEqual([
			"Wear a coat",
			["coat", "umbrellaClosed"],
		]);
	});

	it("asks for an update at 24 hours, and still ends with the preview", () => {
		const after = watch();
		expect(after(DAY_MS - 1).weather.place).toBe("Bristol");
		expect(after(DAY_MS)).toMatchObject({ weather: null, longLine: STALE });
		expect(after(3 * DAY_MS).longLine).toBe(ENDED);
	});

	it("ends at the very end of the preview", () => {
		const after = watch({ firstLaunchAt: NOW - 70.5 * HOUR_MS });
		expect(after(1.5 * HOUR_MS - 1).weather.place).toBe("Bristol");
		expect(after(1.5 * HOUR_MS)).toMatchObject({
			weather: null,
			shortLine: ENDED,
			link: "coatcheck://place/current",
		});
		expect(after(9 * DAY_MS).shortLine).toBe(ENDED);
	});

	it("ends with a cancelled subscription, but not with one due to renew", () => {
		const plus = { firstLaunchAt: LONG_AGO, plusUntil: NOW + HOUR_MS };
		expect(watch(plus, TOKYO.id)(HOUR_MS - 1).weather.place).toBe("Tokyo");
		expect(watch(plus, TOKYO.id)(HOUR_MS).shortLine).toBe(ENDED);
		const renewing = watch({ ...plus, willRenew: true }, TOKYO.id);
		expect(renewing(2 * HOUR_MS).weather.place).toBe("Tokyo");
		expect(renewing(9 * DAY_MS).shortLine).toBe(STALE);
	});

	it("shows what the app would say at any moment", () => {
		const hour = fc.record({
			temp: fc.integer({ min: -5, max: 30 }),
			feelsLike: fc.integer({ min: -5, max: 30 }),
			precipProb: fc.constantFrom(0, 0, 40, 80),
			precipMm: fc.constantFrom(0, 0, 0.4, 2),
		});
		const minutes = fc
			.integer({ min: 0, max: 26 * 60 })
			.map((count) => count * MINUTE_MS);
		const world = fc.record({
			rows: fc.array(hour, { minLength: 30, maxLength: 30 }),
			timeZone: fc.constantFrom(
				"Europe/London",
				"Asia/Kolkata",
				"Asia/Kathmandu",
			),
			hourCount: fc.constantFrom(0, 5, 49),
			plusLeft: minutes,
			moments: fc.array(minutes, { minLength: 40, maxLength: 40 }),
		});
		fc.assert(
			fc.property(world, ({ rows, plusLeft, moments, ...weather }) => {
				const snapshot = makeSnapshot({
					...weather,
					hours: (key) => rows[key % rows.length],
				});
				const facts = {
					plusUntil: NOW + plusLeft,
					snapshots: { [BRISTOL.id]: snapshot, [TOKYO.id]: snapshot },
				};
				const after = watch(facts, TOKYO.id);
				for (const later of moments.map((moment) => moment + 500))
					expect(after(later)).toEqual(
						describeWidget(makeFacts(facts), TOKYO.id, NOW + later),
					);
			}),
			{ seed: 7, numRuns: 60 },
		);
	});
});

describe("a widget's place", () => {
	const plus = { firstLaunchAt: LONG_AGO, plusUntil: Infinity };

	it("is its own with Plus, on that place's clock", () => {
		expect(watch(plus, TOKYO.id)()).toMatchObject({
			weather: { place: "Tokyo", updated: "17:12" },
			link: `coatcheck://place/${TOKYO.id}`,
		});
	});

	it.each([
		["during the preview", {}],
		["once its own is deleted", { ...plus, places: [BRISTOL] }],
		["when Plus lapses within the preview", { plusUntil: -Infinity }],
	])("is the current one %s", (_, facts) => {
		expect(watch(facts, TOKYO.id)().weather.place).toBe("Bristol");
	});

	it("is the manual place when there is no position", () => {
		expect(watch({ places: [TOKYO] })().weather.place).toBe("Tokyo");
	});

	it("can be chosen only with Plus", () => {
		const offer = (facts) =>
			listWidgetChoices(makeFacts(facts), NOW).map(({ name }) => name);
		expect(offer({})).toEqual(["Current place"]);
		expect(offer(plus)).toEqual(["Current place", "Tokyo"]);
	});
});
