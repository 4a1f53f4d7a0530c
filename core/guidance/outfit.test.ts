import { between, makeBriefing } from "@/test/support/weather";
import { expect, test } from "vitest";
import { describeOutfitStages, explainOutfit } from "../wording/outfit";
import { chooseOutfit } from "./outfit";

test.each([
	[-20, "heavyCoat"],
	[0.4, "heavyCoat"],
	[0.5, "coat"],
	[9.4, "coat"],
	[9.6, "jacket"],
	[15.4, "jacket"],
	[15.5, "lightLayer"],
	[21.4, "lightLayer"],
	[21.5, "tShirt"],
])("feeling like %s° calls for %s", (feelsLike, outfit) => {
	expect(chooseOutfit(feelsLike, "none")).toBe(outfit);
});

test.each([
	[12, "runsCold", "coat"],
	[13, "runsCold", "jacket"],
	[6, "runsWarm", "coat"],
	[7, "runsWarm", "jacket"],
])("%s° for someone who %s calls for %s", (feelsLike, shift, outfit) => {
	expect(chooseOutfit(feelsLike, shift)).toBe(outfit);
});

test("the shift changes the outfit alone, and the reason owns up to it", () => {
	const briefing = makeBriefing({
		all: { feelsLike: 2 },
		prefs: { outfitShift: "runsCold" },
	});
	expect(briefing.guidance.outfit.outfit).toBe("heavyCoat");
	expect(briefing.guidance.comfort.rating).not.toBe("poor");
	expect(explainOutfit(briefing)).toBe("Feels like 2°. You run cold");
});

test.each([
	[{ windGust: 39.4 }, "Feels like 20°"],
	[{ windGust: 39.5 }, "Feels like 20°, and windy"],
	[{ windGust: null }, "Feels like 20°"],
	[{ uvIndex: 5 }, "Feels like 20°"],
	[{ uvIndex: 6 }, "Feels like 20°. Hat and sunscreen"],
])("%o gives the reason %s", (all, reason) => {
	expect(explainOutfit(makeBriefing({ all }))).toBe(reason);
});

test("the day lists each outfit that lasts two hours, and no shorter one", () => {
	const listStages = (hours) =>
		describeOutfitStages(makeBriefing({ all: { feelsLike: 8 }, hours })).map(
			({ when, label }) => `${when} ${label}`,
		);
	expect(listStages(between(11, 13, { feelsLike: 11 }))).toEqual([
		"Now Coat, 8°",
		"11:00 Jacket, 11°",
		"13:00 Coat, 8°",
	]);
	expect(listStages(between(11, 12, { feelsLike: 11 }))).toEqual([
		"Now Coat, 8°",
	]);
});
