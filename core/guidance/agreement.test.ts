import { anyWeather, forAll } from "@/test/support/anyWeather";
import { makeView } from "@/test/support/hourlyView";
import { makeBriefing } from "@/test/support/weather";
import * as fc from "fast-check";
import { expect, test } from "vitest";
import { describeSummaryRain } from "../alerts/summaryRain";
import { explainUmbrella } from "../wording/umbrella";
import { explainVentilation } from "../wording/ventilation";

test("a summary calls a day dry only in Home's words", () => {
	forAll(anyWeather, (input) => {
		const briefing = makeBriefing(input);
		const sentence = describeSummaryRain(briefing);
		fc.pre(/dry/i.test(sentence));
		expect(sentence).toBe(explainUmbrella(briefing));
	});
});

test("no hour that Home has judged asks for more of an umbrella than Home", () => {
	const tooMuch = { none: /umbrella/, maybe: /Take an umbrella/ };
	forAll(anyWeather, (input) => {
		const { need, span } = makeBriefing(input).guidance.umbrella;
		fc.pre(need !== "yes");
		const { rows = [] } = makeView("rain", input);
		const advice = rows
			.filter(({ start }) => start >= span.start && start < span.end)
			.map((row) => row.advice);
		expect(advice.join()).not.toMatch(tooMuch[need]);
	});
});

test("the rain that shuts the windows ends when the umbrella card says", () => {
	const readEnd = (reason) =>
		/^Raining (?:now, )?until ([^.]+)/.exec(reason)?.[1];
	forAll(anyWeather, (input) => {
		const briefing = makeBriefing({
			...input,
			current: { conditionCode: "Rain" },
		});
		const ends = [explainUmbrella(briefing), explainVentilation(briefing)]
			.map(readEnd)
			.filter(Boolean);
		expect(new Set(ends).size).toBeLessThanOrEqual(1);
	});
});

test("nothing says that it rains now unless that was observed", () => {
	forAll(anyWeather, (input) => {
		const briefing = makeBriefing({ ...input, current: {} });
		for (const say of [
			explainUmbrella,
			explainVentilation,
			describeSummaryRain,
		])
			expect(say(briefing)).not.toMatch(/Raining|Rain now/);
	});
});
