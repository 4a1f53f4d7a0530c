import { makeAir, makeBriefing } from "@/test/support/weather";
import { expect, test } from "vitest";
import { describeTiles } from "../wording/tiles";
import { toAirLevel } from "./levels";

test.each([
	[7.4, "1 Good", "PM2.5 7"],
	[15, "1 Good", "PM2.5 15"],
	[15.2, "2 Fair", "PM2.5 16"],
	[29.6, "2 Fair", "PM2.5 30"],
	[30.01, "3 Moderate", "PM2.5 31"],
	[55.4, "4 Poor", "PM2.5 56"],
	[110.3, "5 Very poor", "PM2.5 111"],
])("PM2.5 of %s shows as %s beside %s", (pm25, value, note) => {
	const air = { ...makeAir(toAirLevel(pm25)), pm25 };
	const [, tile] = describeTiles(makeBriefing({ air }));
	expect(tile).toMatchObject({ value, note });
});
