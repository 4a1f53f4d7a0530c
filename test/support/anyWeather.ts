import * as fc from "fast-check";

export const tenths = (min, max) =>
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

/** Input for `makeBriefing`. */
export const anyWeather = fc
	.record({
		minute: fc.nat(365 * 24 * 60),
		timeZone: fc.constantFrom(
			"Europe/Madrid",
			"Asia/Kathmandu",
			"Pacific/Kiritimati",
			"America/St_Johns",
		),
		blocks: fc.array(conditions, { minLength: 1, maxLength: 12 }),
		current: fc.constantFrom({}, {}, {}, { conditionCode: "Rain" }),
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

export const forAll = (...property) =>
	fc.assert(fc.property(...property), { seed: 2027, numRuns: 500 });
