import { between, makeSnapshot } from "../support/weather";
import { expect, test } from "./support/fixtures";

test("check 3: feeling like 8° with a 70% chance means a coat and an umbrella", async ({
	app,
}) => {
	await app.open({ scenario: "coldAndWet" });
	await expect(app.card("Outfit")).toContainText(
		"Wear a coatFeels like 8°, and windy",
	);
	await expect(app.card("Umbrella")).toContainText(
		"Yes, take one70% chance of rain",
	);
});

test("check 4: air level 4 keeps the windows closed, and says why", async ({
	app,
}) => {
	await app.open({ scenario: "badAir" });
	await expect(app.card("Ventilation")).toContainText(
		"Keep closedPoor air quality",
	);
	await expect(app.row("Air quality")).toContainText("4 Poor");
});

test("late air quality fills in without holding up or moving the weather", async ({
	app,
	page,
}) => {
	const held = new Promise((resolve) => page.route("**/air-quality*", resolve));
	await app.open();
	await expect(app.card("Ventilation")).toContainText("Open the windows");
	await expect(app.row("Air quality")).toContainText("—");
	const before = await app.row("Rain").boundingBox();

	await (await held).continue();
	await expect(app.row("Air quality")).toContainText("1 Good");
	expect(await app.row("Rain").boundingBox()).toEqual(before);
});

for (const [fault, body, status] of [
	["refuses", { error: { code: "unavailable", message: "Down" } }, 503],
	["talks nonsense", { index: 9 }, 200],
]) {
	test(`when the air call ${fault}, the tile has a dash and ventilation ignores air`, async ({
		app,
	}) => {
		await app.open({ scenario: "badAir" });
		await expect(app.card("Ventilation")).toContainText("Keep closed");
		await app.serve("/air-quality", body, status);
		await app.button("Refresh").click();
		await expect(app.row("Air quality")).toContainText("—No reading");
		await expect(app.card("Ventilation")).toContainText("Open the windows");
		await expect(app.text(/offline/)).toBeHidden();
	});
}

test("an official warning stands above the weather, with its source and link", async ({
	app,
}) => {
	await app.open({ scenario: "storm" });
	await expect(
		app.text("Tornado Watch · Sample Weather Service"),
	).toBeVisible();
	await expect(app.button("Details")).toBeVisible();
	await expect(app.card("Comfort")).toContainText("Mind the official warning");
});

test("the clock, the advice and the day move on while Home stays open", async ({
	app,
	page,
}) => {
	const at = "2027-03-02T22:30:00Z";
	const snapshot = makeSnapshot({
		at,
		hours: between(24, 48, { feelsLike: -3 }),
	});
	snapshot.daily[1].high = 31;
	await app.serve("/weather", snapshot);
	await app.open({ at });
	await expect(app.card("Outfit")).toContainText("Wear a light layer");
	await expect(app.heading("Through the day")).toBeVisible();

	await page.clock.fastForward("02:00:00");
	await expect(app.text(/^Current location · 00:3\d$/)).toBeVisible();
	await expect(app.card("Outfit")).toContainText("Wear a heavy coat");
	await expect(app.row("Temperature")).toContainText("H 31°");
	await expect(app.heading("Through the day")).toBeHidden();
});

test("Home credits Apple, and Data sources the station and GeoNames too", async ({
	app,
	page,
}) => {
	await app.open();
	await expect(app.row("Air quality")).toContainText("Good");
	await expect(page.getByRole("link", { name: "Apple Weather" })).toBeVisible();
	await page.getByRole("link", { name: "Data sources" }).click();
	await expect(
		app.text(/at Sample station, 2.4 km away. Source: Sample data/),
	).toBeVisible();
	await expect(app.text(/come from GeoNames/)).toBeVisible();
});

test("the dev panel switches the weather and the position", async ({ app }) => {
	await app.open();
	await app.setSwitch("Weather", "Snow");
	await expect(app.card("Umbrella")).toContainText("Snowing now");
	await app.setSwitch("Position", "Tokyo");
	await expect(app.heading("Tokyo")).toBeVisible();
	await app.setSwitch("Position", "Denied");
	await expect(app.heading("Choose a place")).toBeVisible();
});
