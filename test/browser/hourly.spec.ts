import { NO_AIR_READING } from "@coatcheck/core/air/report";
import { makeHourlyCase } from "../support/hourlyCases";
import { makeAir } from "../support/weather";
import { expect, test } from "./support/fixtures";
import { Hourly, METRIC_TABS } from "./support/Hourly";

const LIVELY = makeHourlyCase("a lively day");

test("check 12: after the preview the UV tile leads to the Paywall, and a purchase to the UV chart", async ({
	app,
	page,
}) => {
	await app.open({ ageDays: 4 });
	await app.row("UV index").click();
	await expect(app.heading("Coatcheck Plus")).toBeVisible();
	await app.button("Buy").click();

	await expect(page.getByRole("slider", { name: "UV by hour" })).toBeVisible();
	await expect(page).toHaveURL(/\/hourly\/uv$/);

	await app.button("Back").click();
	await expect(app.card("Outfit")).toBeVisible();
	await expect(page).toHaveURL(`${app.siteUrl}/`);
});

test("the browser's Back skips the Paywall and the tabs that were tried", async ({
	app,
	page,
}) => {
	await app.open({ ageDays: 4 });
	await app.row("Wind").click();
	await app.button("Buy").click();
	await new Hourly(app).show("rain");
	await expect(page).toHaveURL(/\/hourly\/rain$/);

	await page.goBack();
	await expect(app.card("Outfit")).toBeVisible();
	await expect(page).toHaveURL(`${app.siteUrl}/`);
});

for (const [user, standing] of Object.entries({
	preview: { ageDays: 0 },
	free: { ageDays: 4 },
	lapsed: { ageDays: 90, plan: "lapsed" },
})) {
	test(`a ${user} user's deep link ends at the Paywall`, async ({
		app,
		page,
	}) => {
		await app.open({ path: "/hourly/rain", ...standing });
		await expect(app.heading("Coatcheck Plus")).toBeVisible();
		await expect(page.getByTestId("chart")).toHaveCount(0);
		await app.button("Close").click();
		await expect(app.card("Outfit")).toBeVisible();
	});
}

test("each tile opens its metric, on the value that the tile shows", async ({
	app,
	page,
}) => {
	await app.open({ plan: "monthly", scenario: "sample" });
	for (const [metric, name] of Object.entries(METRIC_TABS)) {
		const tile = app.button(new RegExp(`^${name}( index)?:`));
		const [, value] = (await tile.getAttribute("aria-label")).match(/: (.+?),/);
		await tile.click();
		await expect(page).toHaveURL(`${app.siteUrl}/hourly/${metric}`);
		await expect(app.tab(name)).toHaveAttribute("aria-selected", "true");
		await expect(app.text("Bristol")).toBeVisible();
		await new Hourly(app).expectChosen(new RegExp(`^Now, ${value}[ ,]`));
		await app.button("Back").click();
	}
	expect(app.count("/weather")).toBe(1);
});

test("an address that names no metric opens the temperature", async ({
	app,
}) => {
	const hourly = await Hourly.open(app, "pollen", LIVELY);
	await expect(hourly.slider).toHaveAccessibleName("Temperature by hour");
	await app.expectAccessible();
});

test("the charts' code comes after Home's, and then Hourly opens offline", async ({
	app,
	page,
	context,
}) => {
	const fetched = page.waitForEvent("requestfinished", (request) =>
		/\/charts-\w+\.js$/.test(request.url()),
	);
	await app.open({ plan: "monthly" });
	await expect(app.row("Rain")).toBeVisible();
	await fetched;
	expect(await (await page.request.get(app.siteUrl)).text()).not.toContain(
		"charts-",
	);

	await context.setOffline(true);
	await app.row("Rain").click();
	await expect(
		page.getByRole("slider", { name: "Rain by hour" }),
	).toBeVisible();
	await expect(app.text(/^Updated 08:1\d, offline$/)).toBeVisible();
});

test("with no weather it says so and offers Retry", async ({ app }) => {
	await app.serve("/weather", {}, 503);
	await app.open({ path: "/hourly/wind", plan: "monthly" });
	await expect(app.text("No weather yet")).toBeVisible();
	await app.serve("/weather", LIVELY.snapshot);
	await app.button("Retry").click();
	await expect(app.heading("Next 48 hours")).toBeVisible();
});

test("with no air forecast it charts the station's last day, and says so", async ({
	app,
}) => {
	const air = makeAir(2, { levels: { "-24": 1, "-5": 4, "-1": 2 } });
	const hourly = await Hourly.open(app, "air", { ...LIVELY, air });
	await expect(app.heading("Last 24 hours")).toBeVisible();
	await expect(hourly.summary).toHaveText(/^No air forecast here/);
	await expect(app.text("Measured at Temple Way, 1.2 km away")).toBeVisible();
	await hourly.expectChosen("Tuesday 07:00, 2 Fair, PM2.5 20, Measured");
	await hourly.slider.press("ArrowLeft");
	await hourly.expectChosen("Tuesday 06:00, Not measured");
	await expect(hourly.chart.getByTestId("bars")).toHaveAttribute(
		"d",
		/^(M[^M]+){3}$/,
	);

	await hourly.show("wind");
	await hourly.expectChosen(/^Now, /);
});

test("with no station it says that", async ({ app }) => {
	const hourly = await Hourly.open(app, "air", {
		...LIVELY,
		air: NO_AIR_READING,
	});
	await expect(app.text("No air-quality station nearby")).toBeVisible();
	await expect(hourly.chart).toHaveCount(0);
	await hourly.show("uv");
	await expect(hourly.rows.first()).toBeVisible();
});

test("a wide Home has the temperature chart, with Plus alone", async ({
	app,
	page,
}) => {
	await page.setViewportSize({ width: 1180, height: 820 });
	await app.open();
	await expect(app.card("Outfit")).toBeVisible();
	await expect(page.getByTestId("chart")).toHaveCount(0);

	await app.row("Wind").click();
	await app.button("Buy").click();
	await app.button("Back").click();
	await page.getByRole("link", { name: /^Temperature, next 48 hours/ }).click();
	await expect(page.getByRole("slider")).toHaveAccessibleName(
		"Temperature by hour",
	);
});
