import { makeBriefing } from "@/test/support/weather";
import * as fc from "fast-check";
import { expect, test } from "vitest";
import { displayPrefsSchema } from "../prefs/display";
import { createBulletin } from "./bulletin";

const anyPrefs = fc.record(
	Object.fromEntries(
		Object.entries(displayPrefsSchema.shape).map(([name, choice]) => [
			name,
			fc.constantFrom(...choice.removeDefault().options),
		]),
	),
);

test("those who share a bulletin each get their own units and place name", () => {
	const { outlook } = makeBriefing({
		all: { feelsLike: 10, precipProb: 80, precipMm: 1, windGust: 70 },
	});
	const shared = createBulletin(outlook);
	const property = fc.property(
		fc.constantFrom("summaryMorning", "summaryAfternoon"),
		anyPrefs,
		fc.constantFrom("Bristol", "Clifton"),
		(...reader) => {
			expect(shared.wordSummary(...reader)).toEqual(
				createBulletin(outlook).wordSummary(...reader),
			);
		},
	);
	fc.assert(property, { seed: 2027, numRuns: 300 });
});
