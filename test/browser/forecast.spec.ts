import { makeAir, makeSnapshot } from "../support/weather";
import { expect, test } from "./support/fixtures";

const NAMES = [
	"Today",
	"Wed",
	"Thu",
	"Fri",
	"Sat",
	"Sun",
	"Mon",
	"Tue",
	"Wed",
	"Thu",
];

const daily = makeSnapshot().daily.map((day, index) => ({
	...day,
	low: 10 + index,
	high: 21 + index,
	precipProb: 11 * index,
	uvMax: index,
}));

test.beforeEach(async ({ app }) => {
	await app.serve("/weather", makeSnapshot({ daily, all: { uvIndex: 0 } }));
	await app.serve(
		"/air-quality",
		makeAir(1, { levels: { 3: 2, 20: 4, 21: 1 } }),
	);
});

test("Plus has ten days, with their ranges on one scale", async ({
	app,
	page,
}) => {
	await app.open({ plan: "yearly" });
	await app.tab("Forecast").click();
	await expect(page.getByRole("listitem")).toHaveText(
		daily.map(
			({ low, high, precipProb, uvMax }, index) =>
				new RegExp(
					`^${NAMES[index]}.${low}°${high}°Rain ${precipProb}% · UV ${uvMax} · Air ${[2, 4][index] ?? "—"}$`,
				),
		),
	);

	const bars = await page.getByTestId("range").evaluateAll((ranges) =>
		ranges.map((range) => {
			const [bar, track] = [range, range.parentElement].map((box) =>
				box.getBoundingClientRect(),
			);
			return [bar.left, bar.right].map((x) => (x - track.left) / track.width);
		}),
	);
	expect(
		bars.map((ends) => ends.map((share) => Math.round(10 + share * 20))),
	).toEqual(daily.map(({ low, high }) => [low, high]));
	await app.expectAccessible();
	expect(app.count("/weather")).toBe(1);
});

test("without Plus there is today, and no other day's value in the page", async ({
	app,
	page,
}) => {
	await app.open({ path: "/forecast" });
	await expect(page.getByRole("listitem")).toHaveAccessibleName(
		"Today: Partly cloudy, Low 10°, High 21°, Rain 0%, UV 0, Air 2 Fair",
	);
	await expect(app.text("Sun")).toBeVisible();
	expect(
		new Set((await page.content()).match(/\d+°|Rain \d+%|UV \d+/g)),
	).toEqual(new Set(["10°", "21°", "Rain 0%", "UV 0"]));
	await expect(page.getByTestId("range")).toHaveCount(1);
	await app.expectAccessible();

	await app.button("See 10 days with Plus").click();
	await app.button("Buy").click();
	await expect(page.getByRole("listitem", { name: /High/ })).toHaveCount(10);
});
