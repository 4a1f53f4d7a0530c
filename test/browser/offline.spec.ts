import { makePlace } from "../support/places";
import { expect, test } from "./support/fixtures";

const BANNER = /^Updated 08:1\d, offline$/;

async function openAndCache(app) {
	await app.open({ scenario: "coldAndWet" });
	await expect(app.row("Air quality")).toContainText("Good");
	await expect
		.poll(() => app.page.evaluate(() => localStorage["coatcheck.cache"]))
		.toMatch(/fetchedAt/);
}

const cutServer = (app) =>
	app.page.route(`${app.apiUrl}/**`, (route) => route.abort());

test("check 11: in airplane mode the cached weather shows under the banner, and Retry fails gracefully", async ({
	app,
	context,
}) => {
	await openAndCache(app);
	await context.setOffline(true);
	await expect(app.text(BANNER)).toBeVisible();

	await app.button("Retry").click();
	await expect.poll(() => app.count("/weather")).toBe(2);
	await expect(app.button("Retry")).toBeVisible();
	await expect(app.card("Outfit")).toContainText("Wear a coat");
	await app.expectAccessible();

	await context.setOffline(false);
	await expect(app.text(BANNER)).toBeHidden();
});

test("failed refreshes keep the snapshot across restarts, for 24 hours", async ({
	app,
	page,
}) => {
	await openAndCache(app);
	await cutServer(app);
	for (const pause of ["20:00", "23:00:00"]) {
		await page.clock.fastForward(pause);
		await page.reload();
		await expect(app.text(BANNER)).toBeVisible();
		await expect(app.card("Outfit")).toContainText("Wear a coat");
	}

	await page.clock.fastForward("45:00");
	await expect(app.text("No weather yet")).toBeVisible();
	await page.reload();
	await expect(app.text("No weather yet")).toBeVisible();
	expect(
		await page.evaluate(() => localStorage["coatcheck.cache"]),
	).not.toMatch(/fetchedAt/);
});

test("the stored snapshot is drawn before any reply", async ({ app, page }) => {
	await openAndCache(app);
	await page.route(`${app.apiUrl}/**`, () => {});
	await page.clock.fastForward("20:00");
	await page.reload();
	await expect(app.card("Outfit")).toContainText("Wear a coat");
});

test("a refresh that times out raises the banner over a fresh snapshot", async ({
	app,
}) => {
	await openAndCache(app);
	await app.setSwitch("Weather", "Slow");
	await expect(app.text(BANNER)).toBeVisible();
	await expect(app.card("Outfit")).toContainText("Wear a coat");
	await expect(app.row("Air quality")).toContainText("—");
});

test("with no cache and no weather, Retry is the way on", async ({
	app,
	page,
}) => {
	await cutServer(app);
	await app.open();
	await expect(app.text("No weather yet")).toBeVisible();
	await app.expectAccessible();
	await page.unrouteAll();
	await app.button("Retry").click();
	await expect(app.heading("Bristol")).toBeVisible();
	await expect(app.card("Outfit")).toBeVisible();
});

for (const [direction, time] of [
	["forward", "2027-03-03T09:00:00Z"],
	["back", "2027-03-01T07:00:00Z"],
]) {
	test(`when the clock jumps a day ${direction}, the weather follows`, async ({
		app,
		page,
	}) => {
		await openAndCache(app);
		await page.clock.setSystemTime(time);
		await page.clock.fastForward("01:01");
		await expect(
			app.text(new RegExp(`^Updated ${time.slice(11, 15)}\\d$`)),
		).toBeVisible();
		await expect(app.row("Air quality")).toContainText("Good");
	});
}

test("damaged storage is discarded piece by piece", async ({ app, page }) => {
	await app.open({
		geolocation: null,
		stores: {
			settings: { tempUnit: "fahrenheit", windUnit: 7 },
			places: {
				current: "?",
				saved: [{ name: "Atlantis" }, makePlace("Rome")],
			},
		},
	});
	await expect(app.heading("Rome")).toBeVisible();
	await expect(app.row("Temperature")).toContainText("70°");
	await expect(app.row("Wind")).toContainText("km/h");

	for (const damage of [
		'{"state":{"tem',
		"null",
		"[]",
		'{"clientState":{"queries":[{"queryKey":["weather"],"state":{"data":1,"dataUpdatedAt":1}}]}}',
	]) {
		await page.evaluate((text) => {
			for (const name of [
				"cache",
				"settings",
				"notifications",
				"plus",
				"outbox",
				"location",
				"installId",
			]) {
				localStorage[`coatcheck.${name}`] = text;
			}
		}, damage);
		await page.reload();
		await expect(app.heading("Rome")).toBeVisible();
		await expect(app.row("Temperature")).toContainText("21°");
	}
});

test("storage from a newer version opens, and keeps what we don't know", async ({
	app,
	page,
}) => {
	await openAndCache(app);
	await page.evaluate(() => {
		localStorage["coatcheck.settings"] = JSON.stringify({
			version: 9,
			state: { tempUnit: "fahrenheit", pollen: true },
		});
	});
	await page.reload();
	await expect(app.row("Temperature")).toContainText("52°");
	expect(await app.readStore("settings")).toMatchObject({ pollen: true });
});

test("with full storage a change still applies, and the user is told", async ({
	app,
	page,
}) => {
	await openAndCache(app);
	await page.evaluate(() => {
		Storage.prototype.setItem = () => {
			throw new DOMException("Full", "QuotaExceededError");
		};
	});
	await app.tab("Settings").click();
	await app.row("Temperature").click();
	await page.getByRole("radio", { name: "Fahrenheit" }).click();
	await expect(app.text(/Changes can't be saved/)).toBeVisible();
	await app.tab("Home").click();
	await expect(app.row("Temperature")).toContainText("52°");
});
