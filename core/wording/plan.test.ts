import { expect, test } from "vitest";
import { HOUR_MS } from "../time/durations";
import { describePreviewLeft } from "./plan";

test.each([
	[-24, "3 days left"],
	[0, "3 days left"],
	[24, "2 days left"],
	[71, "1 day left"],
])("%i hours after the first launch: %s", (hours, words) => {
	expect(describePreviewLeft(0, hours * HOUR_MS)).toBe(words);
});
