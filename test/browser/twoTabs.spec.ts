import { App } from "./support/App";
import { expect, test } from "./support/fixtures";
import { readLastSent } from "./support/places";

async function openTwice(app) {
	await app.open({ path: "/settings" });
	await expect.poll(() => readLastSent(app, "/places")).toHaveLength(1);
	const page = await app.page.context().newPage();
	const other = new App(page, app.siteUrl, app.apiUrl);
	await other.goTo("/settings");
	await expect(other.row("Temperature")).toBeVisible();
	return other;
}

test("a setting changed in one tab outlasts a change in another", async ({
	app,
}) => {
	const other = await openTwice(app);
	await app.row("Temperature").click();
	await app.page.getByRole("radio", { name: "Fahrenheit" }).click();
	await other.row("Wind").click();
	await other.page.getByRole("radio", { name: /mph|Miles/ }).click();
	await expect
		.poll(() => app.readStore("settings"))
		.toMatchObject({ tempUnit: "fahrenheit", windUnit: "mph" });
});

test("Delete all data reaches the other tab, which gives up the old id", async ({
	app,
}) => {
	const other = await openTwice(app);
	const { installId } = readLastSent(app, "/installs");
	await app.button("Delete all data").click();
	await app.button("Delete").click();

	await other.button("Not now").click();
	await expect(other.heading("Notifications")).toBeVisible();
	await other.button("Not now").click();
	await expect.poll(() => readLastSent(other, "/installs")).toBeDefined();
	expect(readLastSent(other, "/installs").installId).not.toBe(installId);
});

test("a change is sent by its own tab alone, and outlasts the other's failed save", async ({
	app,
	page,
}) => {
	const other = await openTwice(app);
	await page.evaluate(() => {
		window.setItem = Storage.prototype.setItem;
		Storage.prototype.setItem = () => {
			throw new DOMException("Full", "QuotaExceededError");
		};
	});
	await app.row("Theme").click();
	await page.getByRole("radio", { name: "Light" }).click();
	const notice = app.text(/^Changes can't be saved/);
	await expect(notice).toBeVisible();
	await page.evaluate(() => void (Storage.prototype.setItem = window.setItem));
	const requestCount = app.requests.length;

	await other.row("Clock").click();
	await other.page.getByRole("radio", { name: /^12/ }).click();
	await expect(notice).toBeHidden();
	await app.leaveAndReturn();
	await Promise.all([app.settle(), other.settle()]);
	expect(await app.readStore("settings")).toMatchObject({ clock: "12h" });
	expect(app.requests).toHaveLength(requestCount);
});
