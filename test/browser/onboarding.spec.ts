import { MORNING } from "../support/weather";
import { expect, test } from "./support/fixtures";

test("check 1: with location allowed, onboarding ends on Home with four cards and six tiles", async ({
	app,
}) => {
	await app.open({ isOnboarded: false, scenario: "sample" });
	await expect(app.heading("Coatcheck")).toBeVisible();
	await app.expectAccessible();
	expect(app.requests).toEqual([]);
	await app.button("Allow").click();
	await expect(app.text(/^Free for your first 3 days/)).toBeVisible();
	await app.button("Allow").click();

	await expect(app.heading("Bristol")).toBeVisible();
	await expect(app.text(/^Current location · 08:1\d$/)).toBeVisible();
	for (const card of ["Outfit", "Umbrella", "Ventilation", "Comfort"]) {
		await expect(app.card(card)).toBeInViewport({ ratio: 1 });
	}
	for (const tile of [
		"Temperature",
		"Air quality",
		"Wind",
		"Humidity",
		"Rain",
		"UV index",
	]) {
		await expect(app.row(tile)).toBeInViewport({ ratio: 1 });
	}
	await app.expectAccessible();
});

test("check 2: Not now leads to Place search, and the chosen town to Home", async ({
	app,
	page,
}) => {
	await app.open({ isOnboarded: false, geolocation: null });
	await app.button("Not now").click();
	await expect(app.heading("Notifications")).toBeVisible();
	await app.button("Not now").click();

	await page.getByLabel("Town or city").fill("sev");
	await expect(app.button("Seville, Andalusia, Spain")).toBeVisible();
	await app.expectAccessible();
	await app.button("Seville, Andalusia, Spain").click();

	await expect(app.heading("Seville")).toBeVisible();
	await expect(app.text(/^09:1\d$/)).toBeVisible();
	await expect(app.card("Outfit")).toBeVisible();
});

test("the first launch starts the preview clock, and later ones leave it", async ({
	app,
	page,
}) => {
	await app.open({ isOnboarded: false });
	await expect(app.button("Allow")).toBeVisible();
	const { firstLaunchAt } = await app.readStore("install");
	expect(firstLaunchAt - Date.parse(MORNING)).toBeLessThan(60_000);

	await page.clock.fastForward("02:00:00");
	await page.reload();
	await expect(app.button("Allow")).toBeVisible();
	expect(await app.readStore("install")).toMatchObject({ firstLaunchAt });
});

test("Not now holds even where the browser already allows location", async ({
	app,
}) => {
	await app.open({
		isOnboarded: false,
		stores: { install: { firstLaunchAt: Date.parse("2027-01-01") } },
	});
	await app.button("Not now").click();
	await expect(app.text(/^Part of Plus, and off without it/)).toBeVisible();
	await app.button("Not now").click();
	await expect(app.heading("Choose a place")).toBeVisible();
	expect(app.count("/towns/nearest")).toBe(0);

	await app.button("Use my location").click();
	await expect(app.heading("Bristol")).toBeVisible();
});
