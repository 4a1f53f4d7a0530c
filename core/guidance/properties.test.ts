import { makeBriefing } from "@/test/support/weather";
import * as fc from "fast-check";
import { expect, test } from "vitest";
import { HOUR_MS } from "../time/durations";
import { describeCards } from "../wording/cards";
import { describeChanges } from "../wording/changes";
import { describeTiles } from "../wording/tiles";
import { chooseOutfit, OUTFITS } from "./outfit";
import { mayRain } from "./rainSpells";

const tenths = (min, max) =>
	fc.integer({ min: min * 10, max: max * 10 }).map((n) => n / 10);
const mostlyZero = (arbitrary) =>
	fc.oneof({ arbitrary: fc.constant(0), weight: 4 }, fc.option(arbitrary));

const conditions = fc.record({
	temp: tenths(-15, 40),
	feelsLike: fc.option(tenths(-25, 45)),
	humidity: fc.option(fc.nat(100)),
	windSpeed: fc.option(tenths(0, 80)),
	windGust: fc.option(tenths(0, 120)),
	windDir: fc.option(fc.nat(360)),
	precipProb: mostlyZero(fc.nat(100)),
	precipMm: mostlyZero(tenths(0, 2)),
	uvIndex: fc.option(fc.nat(12)),
});

const weather = fc
	.record({
		minute: fc.nat(365 * 24 * 60),
		timeZone: fc.constantFrom(
			"Europe/Madrid",
			"Asia/Kathmandu",
			"Pacific/Kiritimati",
			"America/St_Johns",
		),
		blocks: fc.array(conditions, { minLength: 1, maxLength: 12 }),
		hourCount: fc.constantFrom(0, 4, 25, 49, 49, 49),
		aqi: fc.constantFrom(undefined, 1, 2, 3, 4, 5),
		prefs: fc.constantFrom(
			{},
			{ tempUnit: "fahrenheit", rainUnit: "in", clock: "12h" },
		),
	})
	.map(({ minute, blocks, ...rest }) => ({
		...rest,
		at: new Date(Date.UTC(2027, 0, 1, 0, minute)).toISOString(),
		hours: (hour) => blocks[Math.floor(hour / 3) % blocks.length],
	}));

const forAll = (...property) =>
	fc.assert(fc.property(...property), { seed: 2027, numRuns: 500 });

const readHome = (briefing) =>
	[
		...describeCards(briefing).flatMap(({ verdict, reason }) => [
			verdict,
			reason,
		]),
		...describeChanges(briefing).flatMap(({ title, detail }) => [
			title,
			detail,
		]),
	].join("\n");

test("no line has a hole or a negative zero", () => {
	forAll(weather, (input) => {
		const briefing = makeBriefing(input);
		expect(readHome(briefing)).not.toMatch(
			/undefined|null|NaN|Infinity|—|[-−]0°| {2}|^$/m,
		);
		expect(JSON.stringify(describeTiles(briefing))).not.toMatch(
			/undefined|null|NaN|[-−]0°/,
		);
	});
});

test("changes are at most six, in order, within 12 hours", () => {
	forAll(weather, (input) => {
		const now = Date.parse(input.at);
		const times = describeChanges(makeBriefing(input)).map(({ at }) => at);
		expect(times.length).toBeLessThanOrEqual(6);
		expect(times).toEqual(
			times
				.filter((at) => at > now && at < now + 12 * HOUR_MS)
				.sort((a, b) => a - b),
		);
	});
});

test("no card says dry while this hour may be wet", () => {
	forAll(weather, (input) => {
		const briefing = makeBriefing(input);
		fc.pre(mayRain(briefing.outlook.now));
		const [, umbrella, ventilation] = describeCards(briefing);
		expect(umbrella.reason).not.toMatch(/^Dry/);
		expect(ventilation.reason).not.toMatch(/dry/);
	});
});

test("no card promises lasting dryness above a line about rain", () => {
	forAll(weather, (input) => {
		const briefing = makeBriefing(input);
		fc.pre(briefing.guidance.changes.some(({ kind }) => kind === "rainStarts"));
		expect(readHome(briefing)).not.toMatch(
			/Dry for the rest|Dry this evening|and dry for hours/,
		);
	});
});

test("air is called clean only at level 1, and never named without a reading", () => {
	forAll(weather, (input) => {
		const forbidden = {
			1: /poor air/i,
			undefined: /clean air|air quality|(poor|worse) air/i,
		};
		expect(readHome(makeBriefing(input))).not.toMatch(
			forbidden[input.aqi] ?? /clean air/i,
		);
	});
});

test("warmer weather never asks for warmer clothes", () => {
	const rank = (feelsLike) => OUTFITS.indexOf(chooseOutfit(feelsLike, "none"));
	forAll(tenths(-40, 50), tenths(0, 20), (feelsLike, rise) => {
		expect(rank(feelsLike + rise)).toBeGreaterThanOrEqual(rank(feelsLike));
	});
});
