import { expect, test } from "vitest";
import { MINUTE_MS } from "../time/durations";
import { planRefresh } from "./planRefresh";

const ORIGIN = { lat: 0, lon: 0 };
const fixAt = (km, rest) => ({
	lat: km / 111.195,
	lon: 0,
	accuracyKm: 0.1,
	ageMs: 0,
	...rest,
});

const plan = (facts) =>
	planRefresh({
		now: 5 * MINUTE_MS,
		used: ORIGIN,
		needsName: false,
		weatherAgeMs: 5 * MINUTE_MS,
		lastAttempt: { at: 0, position: ORIGIN },
		pending: null,
		fix: null,
		isReturning: false,
		...facts,
	});

test.each([
	["990 m", fixAt(0.99), false],
	["1,010 m", fixAt(1.01), true],
	["2 km with a 3 km margin", fixAt(2, { accuracyKm: 3 }), false],
	["4 km with a 3 km margin", fixAt(4, { accuracyKm: 3 }), true],
	[
		"110 km, 14 minutes ago, with a 12 km margin",
		fixAt(110, { accuracyKm: 12, ageMs: 14 * MINUTE_MS }),
		true,
	],
	["300 km with a 50 km margin", fixAt(300, { accuracyKm: 50 }), false],
	["9,000 km with a 50 km margin", fixAt(9000, { accuracyKm: 50 }), true],
	["50 km, an hour ago", fixAt(50, { ageMs: 60 * MINUTE_MS }), false],
])("a fix %s away", (_name, fix, isMove) => {
	expect(plan({ fix })).toEqual(
		isMove ? { move: fix, waitMs: 0 } : { move: null, waitMs: 25 * MINUTE_MS },
	);
});

test("any first fix is better than none", () => {
	const fix = fixAt(0, { accuracyKm: 80, ageMs: 1e9 });
	expect(plan({ used: null, lastAttempt: null, fix })).toEqual({
		move: fix,
		waitMs: 0,
	});
});

test("crossing the date line by a few metres is no move", () => {
	expect(
		plan({ used: { lat: 0, lon: 179.999 }, fix: fixAt(0, { lon: -179.999 }) })
			.move,
	).toBeNull();
});

test("a move waits out the minute and is then made without a new fix", () => {
	const { move, waitMs } = plan({ now: 20_000, fix: fixAt(2) });
	expect(waitMs).toBe(40_000);
	expect(plan({ now: 60_000, pending: move })).toEqual({ move, waitMs: 0 });
});

test("a waiting move survives a bad fix, but not a return", () => {
	const pending = fixAt(3);
	expect(plan({ pending, fix: fixAt(40, { accuracyKm: 30 }) }).move).toBe(
		pending,
	);
	expect(plan({ pending, fix: fixAt(0.2) }).move).toBeNull();
});

test("a jump to another region does not wait", () => {
	expect(plan({ now: 1000, fix: fixAt(900) }).waitMs).toBe(0);
});

test.each([
	[29, false, false],
	[30, false, true],
	[14, true, false],
	[15, true, true],
	[-24 * 60, false, true],
])(
	"after %s minutes, returning: %s, due: %s",
	(minutes, isReturning, isDue) => {
		expect(
			plan({
				now: minutes * MINUTE_MS,
				weatherAgeMs: Math.abs(minutes) * MINUTE_MS,
				isReturning,
			}).waitMs === 0,
		).toBe(isDue);
	},
);

test("a place that could not be named is looked up again where it is", () => {
	expect(plan({ needsName: true, fix: fixAt(0.3) })).toMatchObject({
		move: ORIGIN,
		waitMs: 0,
	});
});
