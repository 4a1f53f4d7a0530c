import { expect, test } from "./support/fixtures";

test("each setting shows on Home at once, offline too, and lasts", async ({
	app,
	page,
	context,
}) => {
	await app.open({ scenario: "coldAndWet" });
	await expect(app.card("Outfit")).toContainText("Wear a coat");
	await context.setOffline(true);

	await app.tab("Settings").click();
	for (const [row, name] of [
		["Temperature", "Fahrenheit"],
		["Wind", "m/s"],
		["Rain", "Inches"],
		["Clock", "12-hour"],
		["How I dress", "I run warm"],
		["Theme", "Light"],
	]) {
		await app.row(row).click();
		await page.getByRole("radio", { name }).click();
	}
	await app.tab("Home").click();
	await expect(app.card("Outfit")).toContainText(
		"Wear a jacketFeels like 46°, and windy. You run warm",
	);
	await expect(app.row("Wind")).toContainText("6 m/s");
	await expect(app.row("Rain")).toContainText("0 in");
	await expect(app.text(/^Current location · 8:1\d\sAM$/)).toBeVisible();
	await expect(page.getByRole("main")).toHaveCSS(
		"background-color",
		"rgb(255, 255, 255)",
	);
	expect(app.count("/weather")).toBe(1);

	await context.setOffline(false);
	await page.reload();
	await expect(app.row("Wind")).toContainText("6 m/s");
});

test("Settings leads to the terms, and Location to the alerts that it needs", async ({
	app,
	page,
}) => {
	await app.open({ path: "/settings", plan: "yearly" });
	await app.button("Terms").click();
	await expect(app.heading("Everyday advice only")).toBeVisible();
	await app.button("Back").click();

	await app.row("Location").click();
	const follow = page.getByRole("switch", { name: "Follow me when closed" });
	await expect(follow).toBeDisabled();
	await app.button("Notifications").click();
	await app.button("Allow").click();
	await app.button("Back").click();
	await expect(follow).toBeEnabled();
});

test.describe("in the United States", () => {
	test.use({ locale: "en-US" });

	test("units and clock follow the locale", async ({ app }) => {
		await app.open();
		await expect(app.row("Temperature")).toContainText("70°");
		await expect(app.row("Wind")).toContainText("6 mph");
		await expect(app.text(/^Current location · 8:1\d\sAM$/)).toBeVisible();
	});
});

for (const colorScheme of ["dark", "light"]) {
	test(`the pages are accessible and fit 320 wide, ${colorScheme}`, async ({
		app,
		page,
	}) => {
		await page.emulateMedia({ colorScheme });
		await page.setViewportSize({ width: 320, height: 568 });
		await app.open();
		for (const [path, heading] of [
			["/", "Changes ahead"],
			["/settings", "Settings"],
			["/settings/outfitShift", "How I dress"],
			["/settings/location", "When you travel"],
			["/sources", "Data sources"],
			["/privacy", "Privacy"],
			["/terms", "Terms"],
			["/paywall", "Coatcheck Plus"],
			["/nowhere", "Coatcheck"],
		]) {
			await app.goTo(path);
			await expect(app.heading(heading)).toBeVisible();
			await app.expectAccessible();
			expect(
				await page.evaluate(() => document.documentElement.scrollWidth),
			).toBe(320);
		}
	});
}
