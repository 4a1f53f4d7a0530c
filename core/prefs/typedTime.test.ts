import * as fc from "fast-check";
import { expect, test } from "vitest";
import { createTypedTimeSchema, formatMinutes, readMinutes } from "./typedTime";

function read(text, clock) {
	const { data, error } = createTypedTimeSchema(clock).safeParse(text);
	return data ?? error.issues[0].message;
}

test.each([
	["7", "07:00"],
	["12", "12:00"],
	["730", "07:30"],
	["0730", "07:30"],
	["1230", "12:30"],
	[" 7.30 ", "07:30"],
	["19h30", "19:30"],
	["19h", "19:00"],
	["7 30", "07:30"],
	["７：３０", "07:30"],
	["24:00", "00:00"],
	["7:30 P.M.", "19:30"],
	["12am", "00:00"],
	["12p", "12:00"],
])("%s is %s", (text, time) => {
	expect(read(text, "24h")).toBe(time);
});

test.each([
	"",
	"soon",
	"25:00",
	"7:60",
	"7:3",
	"13 pm",
	"0 am",
	"-7",
	"07:30:15",
	"760",
])("%j is refused with an example", (text) => {
	expect(read(text, "24h")).toBe("Type a time such as 07:30.");
});

test.each([
	["7:30", "Add AM or PM."],
	["12", "Add AM or PM."],
	["07:30", "07:30"],
	["19:30", "19:30"],
	["0:15", "00:15"],
])("on a 12-hour clock %s gives %s", (text, result) => {
	expect(read(text, "12h")).toBe(result);
});

test.each(["24h", "12h"])(
	"every time shown on a %s clock reads back",
	(clock) => {
		for (let minutes = 0; minutes < 1440; minutes++)
			expect(readMinutes(formatMinutes(minutes, clock), clock)).toBe(minutes);
	},
);

test("steps go round midnight", () => {
	expect(formatMinutes(-15, "24h")).toBe("23:45");
	expect(formatMinutes(1440, "24h")).toBe("00:00");
});

test("whatever is typed gives a time of day or advice", () => {
	const typed = fc.oneof(
		fc.string({
			unit: fc.constantFrom(..."0123456789012:., hapm"),
			maxLength: 6,
		}),
		fc.string({ unit: "binary" }),
	);
	const property = fc.property(
		typed,
		fc.constantFrom("24h", "12h"),
		(text, clock) => {
			expect(read(text, clock)).toMatch(
				/^(([01]\d|2[0-3]):[0-5]\d$|Type a time|Add AM or PM)/,
			);
		},
	);
	fc.assert(property, { seed: 2027, numRuns: 5000 });
});
