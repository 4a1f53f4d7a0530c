import { expect, test } from "vitest";
import { instantSchema } from "./instant";

test.each([
	["2028-02-29T23:59:59.999Z", true],
	["2027-03-02T08:00+05:30", true],
	["2027-02-29T08:00:00Z", false],
	["2027-03-02T24:00:00Z", false],
	["2027-03-02T08:00:00", false],
	["2027-03-02T08:00:00+25:00", false],
	["2027-03-02T08:00:00+01:60", false],
])("%s is an instant: %s", (text, isInstant) => {
	expect(instantSchema.safeParse(text).success).toBe(isInstant);
});
