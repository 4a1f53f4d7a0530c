import { buildFixedReply } from "@/dev/weather/fixedWeather";
import { forAll } from "@/test/support/anyWeather";
import { damage } from "@/test/support/damage";
import { expect, test } from "vitest";
import { describeDays } from "../forecast/days";
import { METRIC_PREFS } from "../prefs/display";
import { createBriefing } from "../wording/briefing";
import { describeCards } from "../wording/cards";
import { describeTiles } from "../wording/tiles";
import { mapWeatherKit, UnusableReplyError } from "./mapWeatherKit";
import { buildOutlook } from "./outlook";
import { snapshotSchema } from "./snapshot";

const fetchedAt = Date.parse("2027-03-02T08:12:00Z");
const timeZone = "Europe/London";

const reply = JSON.parse(
	JSON.stringify(buildFixedReply("storm", timeZone, fetchedAt)),
);
// Few rows, so that the damage reaches every kind of field.
reply.forecastHourly.hours = reply.forecastHourly.hours.filter(
	({ forecastStart }) => /03-02T0[89]/.test(forecastStart),
);
reply.forecastDaily.days.length = 2;

test("a reply damaged anywhere is refused, or leaves no hole in what Home says", () => {
	forAll(damage(reply), (damaged) => {
		let snapshot;
		try {
			snapshot = mapWeatherKit(damaged, { timeZone, fetchedAt });
		} catch (error) {
			expect(error).toBeInstanceOf(UnusableReplyError);
			return;
		}
		const outlook = buildOutlook(
			snapshotSchema.parse(snapshot),
			null,
			fetchedAt,
		);
		const briefing = createBriefing(outlook, METRIC_PREFS);
		const shown = [
			describeCards(briefing),
			describeTiles(briefing),
			describeDays(briefing, null, 2),
		];
		expect(JSON.stringify(shown)).not.toMatch(/NaN|undefined|Infinity/);
	});
});
