import { expect, test } from "vitest";
import { findDropIndex, measureShift } from "./dragGeometry";

const HEIGHTS = [100, 200, 100, 100];

test.each([
	[0, 0, 0],
	[0, 100, 0],
	[0, 101, 1],
	[0, 251, 2],
	[0, 9000, 3],
	[3, -51, 2],
	[3, -201, 1],
	[0, -9000, 0],
])("row %i pulled by %i drops at %i", (from, offset, to) => {
	expect(findDropIndex(HEIGHTS, { from, offset })).toBe(to);
});

test.each([
	[60, [0, 60, -200, 0]],
	[-500, [200, -100, 0, 0]],
])(
	"a tall row pulled by %i stays in the list, and those it passed make room",
	(offset, shifts) => {
		expect(
			HEIGHTS.map((_, index) =>
				measureShift(HEIGHTS, { from: 1, offset }, index),
			),
		).toEqual(shifts);
	},
);
