import { findTown, makePlace } from "@/test/support/places";
import { expect, test } from "vitest";
import { findSaveRefusal } from "./place";
import { roundPosition } from "./position";

test("a fifth place is refused", () => {
	const saved = ["Rome", "Paris", "Tokyo", "Bath"].map((name) =>
		makePlace(name),
	);
	expect(findSaveRefusal(saved.slice(1), findTown("Berlin"))).toBeNull();
	expect(findSaveRefusal(saved, findTown("Berlin"))).toBe(
		"Up to four places. Remove one first.",
	);
});

test.each([
	[0.0089, "You already have Rome"],
	[0.0091, null],
])("%s° from a saved place is measured before rounding", (lat, refusal) => {
	expect(
		findSaveRefusal([makePlace("Rome", { lat: 0, lon: 0 })], { lat, lon: 0 }),
	).toBe(refusal);
});

test("positions round to two decimals, with no negative zero", () => {
	expect(roundPosition({ lat: 51.4779, lon: -0.0015 })).toEqual({
		lat: 51.48,
		lon: 0,
	});
});
