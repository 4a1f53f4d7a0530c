import { anyWeather, forAll, tenths } from "@/test/support/anyWeather";
import { makeBriefing } from "@/test/support/weather";
import * as fc from "fast-check";
import { expect, test } from "vitest";
import { HOUR_MS } from "../time/durations";
import { readWallClock } from "../time/wallClock";
import { describeCards } from "../wording/cards";
import { describeChanges } from "../wording/changes";
import { describeTiles } from "../wording/tiles";
import { chooseOutfit, OUTFITS } from "./outfit";
import { mayRain } from "./rainSpells";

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
	forAll(anyWeather, (input) => {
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
	forAll(anyWeather, (input) => {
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
	forAll(anyWeather, (input) => {
		const briefing = makeBriefing(input);
		fc.pre(mayRain(briefing.outlook.now));
		const [, umbrella, ventilation] = describeCards(briefing);
		expect(umbrella.reason).not.toMatch(/^Dry/);
		expect(ventilation.reason).not.toMatch(/dry/);
	});
});

test("no card promises lasting dryness above a line about rain", () => {
	forAll(anyWeather, (input) => {
		const briefing = makeBriefing(input);
		fc.pre(briefing.guidance.changes.some(({ kind }) => kind === "rainStarts"));
		expect(readHome(briefing)).not.toMatch(
			/dry (all day|for the rest|tonight)|and dry for hours/i,
		);
	});
});

test("air is called clean only at level 1, and never named without a reading", () => {
	forAll(anyWeather, (input) => {
		const forbidden = {
			1: /poor air/i,
			undefined: /clean air|air quality|(poor|worse) air/i,
		};
		expect(readHome(makeBriefing(input))).not.toMatch(
			forbidden[input.aqi] ?? /clean air/i,
		);
	});
});

test("the best stretch is still to come, while people are awake", () => {
	forAll(anyWeather, (input) => {
		const { outlook, guidance } = makeBriefing(input);
		const { bestStretch } = guidance.comfort;
		fc.pre(bestStretch !== undefined);
		const { hour } = readWallClock(bestStretch.start, input.timeZone);
		expect(bestStretch.start).toBeGreaterThan(outlook.time);
		expect(hour).toBeGreaterThanOrEqual(6);
		expect(hour).toBeLessThan(22);
	});
});

test("warmer weather never asks for warmer clothes", () => {
	const rank = (feelsLike) => OUTFITS.indexOf(chooseOutfit(feelsLike, "none"));
	forAll(tenths(-40, 50), tenths(0, 20), (feelsLike, rise) => {
		expect(rank(feelsLike + rise)).toBeGreaterThanOrEqual(rank(feelsLike));
	});
});
