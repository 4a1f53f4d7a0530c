import { expect, test } from "vitest";
import { describeOffer } from "./describeOffer";

test.each([
	[null, "P1W", 1, "First week free"],
	[null, "P3D", 1, "First 3 days free"],
	[null, "P4W1D", 1, "First 4 weeks and 1 day free"],
	["£4.99", "P1Y", 1, "First year for £4.99"],
	["1,99 €", "P3M", 1, "First 3 months for 1,99 €"],
	["¥100", "P1M", 3, "First 3 months at ¥100 every month"],
	["$1.00", "P2M", 3, "First 6 months at $1.00 every 2 months"],
])("%s for %s, %i times, reads %j", (price, period, periodCount, words) => {
	expect(describeOffer([{ price, period, periodCount }])).toBe(words);
});
