import { expect, test } from "vitest";
import { createTimeReader } from "./times";

const read = createTimeReader({});
const TIME = Date.parse("2026-01-31T14:00:00Z");

test.each([
	"2026-01-31T14:00:00.000000Z",
	"2026-01-31t14:00z",
	"2026-01-31 19:30:00+05:30",
	"2026-01-31 09:00:00 -0500",
	"2026-01-31 15:00+01",
	"2026-01-31 24:00+10:00",
	"2026/1/31 14:00 UTC",
	"31.01.2026, 15:00 GMT+1",
	"31/01/2026 14:00Z",
	"1/31/2026 2:00 PM UTC",
	"1 Feb 2026 12:00 am +10:00",
])("reads %s", (cell) => {
	expect(read(cell)).toBe(TIME);
});

test.each([
	"",
	"2026-01-31",
	"2026-02-30T14:00Z",
	"2026-01-31T25:00Z",
	"26-01-31T14:00Z",
	"2026-01-31 14:00 CST",
	"46053.58",
])("%j is not a time", (cell) => {
	expect(read(cell)).toBeNull();
});

test("a day and month that could be swapped need the format's word", () => {
	expect(() => read("01/02/2026 14:00Z")).toThrow(
		'"01/02/2026 14:00Z" could be on 2026-02-01 or 2026-01-02. Write times like',
	);
	const readAmerican = createTimeReader({ isMonthFirst: true });
	for (const date of ["01/02/2026", "01/02/26"])
		expect(readAmerican(`${date} 0:00Z`)).toBe(Date.parse("2026-01-02"));
});

test("a time without a zone needs the format's word", () => {
	expect(() => read("2026-01-31 14:00")).toThrow("names no time zone");
	expect(createTimeReader({ isUtc: true })("2026-01-31 14:00")).toBe(TIME);
});
