import { findTown } from "../support/places";
import { expect, test } from "./support/fixtures";

test.beforeEach(({ app }) => app.open({ geolocation: null }));

test("search waits for two letters and a pause of 400 ms", async ({
	app,
	page,
}) => {
	const field = page.getByLabel("Town or city");
	await field.fill("t");
	await page.clock.pauseAt("2027-03-02T08:20:00Z");
	await field.pressSequentially("romso");
	await page.clock.runFor(390);
	expect(app.count("/towns")).toBe(0);
	await page.clock.resume();
	await expect(app.button("Tromsø, Troms, Norway")).toBeVisible();
	expect(app.count("/towns")).toBe(1);
});

test("a slow older answer never replaces a newer one", async ({
	app,
	page,
}) => {
	const held = new Promise((resolve) => page.route("**/towns?q=par", resolve));
	await page.getByLabel("Town or city").fill("par");
	const older = await held;
	await page.getByLabel("Town or city").fill("rome");
	await expect(app.button(/^Rome/)).toBeVisible();
	await older.fulfill({ json: [findTown("Paris")] });
	await page.clock.runFor(1000);
	await expect(app.button(/^Rome/)).toBeVisible();
	await expect(app.button(/^Paris/)).toBeHidden();
});

test("no match and no server each say what to do", async ({ app, page }) => {
	await page.getByLabel("Town or city").fill("<b>%_'");
	await expect(app.text(/No town by that name/)).toBeVisible();

	await page.route("**/towns?*", (route) => route.abort(), { times: 1 });
	await page.getByLabel("Town or city").fill("bath");
	await app.button("Retry").click();
	await expect(app.button(/^Bath/)).toBeVisible();
});

test("without Plus, a new manual place replaces the old one", async ({
	app,
	page,
}) => {
	await page.getByLabel("Town or city").fill("rome");
	await app.button(/^Rome/).click();
	await app.tab("Settings").click();
	await app.row("Location").click();
	await app.row("Choose a place").click();
	await page.getByLabel("Town or city").fill("paris");
	await app.button(/^Paris/).click();
	await expect(app.row("Choose a place")).toContainText("Paris");
	expect((await app.readStore("places")).saved).toMatchObject([
		{ name: "Paris" },
	]);
});

test("a lapsed subscriber keeps the saved place on choosing another", async ({
	app,
	page,
}) => {
	await page.getByLabel("Town or city").fill("rome");
	await app.button(/^Rome/).click();
	await app.setSwitch("Plus", "Lapsed");
	await app.goTo("/search");
	await page.getByLabel("Town or city").fill("paris");
	await app.button(/^Paris/).click();
	await expect(app.heading("Paris")).toBeVisible();
	expect((await app.readStore("places")).saved).toMatchObject([
		{ name: "Paris" },
		{ name: "Rome" },
	]);
});

test("with no place yet, search has Back only where a page is behind it", async ({
	app,
	page,
}) => {
	await expect(app.heading("Choose a place")).toBeVisible();
	await expect(app.button("Back")).toBeHidden();

	await app.goTo("/places");
	await page.getByRole("link", { name: "Choose a place" }).click();
	await app.button("Back").click();
	await expect(app.heading("Places")).toBeVisible();
});
