import { expect, test } from "./support/fixtures";

test("the Paywall shows the store's prices and terms, and a purchase returns to its caller", async ({
	app,
	page,
}) => {
	await app.open({ path: "/settings", ageDays: 1.5 });
	await app.button("Plan: Preview, 2 days left").click();
	await expect(
		page.getByRole("radio", { name: "Yearly, £9.99, First week free" }),
	).toBeChecked();
	await expect(
		app.text(/^First week free, then £9.99 a year. Renews automatically/),
	).toBeVisible();
	await page.getByRole("radio", { name: "Monthly, £1.49" }).click();
	await app
		.button("Buy")
		.evaluate((button) => [button.click(), button.click()]);

	await expect(app.row("Manage plan")).toContainText("Plus, monthly");
	expect(await app.readStore("devStore")).toMatchObject({ purchaseCount: 1 });
	await expect
		.poll(
			() => app.requests.find(({ path }) => path.endsWith("/purchase"))?.body,
		)
		.toHaveProperty("purchaseToken");
});

for (const [store, button, message] of [
	["cancelled", "Buy", /Purchase cancelled/],
	["declines", "Buy", /didn't go through/],
	["pending", "Buy", /waiting for approval/],
	["sells", "Restore", /no subscription to restore/],
	["down", "Restore", /couldn't reach the store/],
]) {
	test(`${button} in a store that is set to "${store}" leaves the Paywall open with its own message`, async ({
		app,
	}) => {
		await app.open({ path: "/paywall", store });
		await app.button(button).click();
		await expect(app.text(message)).toBeVisible();
		expect((await app.readStore("plus")).hadPlus).toBe(false);
	});
}

test("a pending purchase unlocks when it completes", async ({ app }) => {
	await app.open({ path: "/paywall?next=/settings", store: "pending" });
	await app.button("Buy").click();
	await expect(app.text(/waiting for approval/)).toBeVisible();
	await app.setSwitch("Plus", "Yearly");
	await expect(app.row("Manage plan")).toContainText("Plus, yearly");
});

test("Restore unlocks, and a link can't lead out of the app", async ({
	app,
}) => {
	await app.open({ path: "/paywall?next=//127.0.0.1", store: "restores" });
	await app.button("Restore").click();
	await expect(app.heading("Bristol")).toBeVisible();
});

test("prices that fail to load offer Retry", async ({ app }) => {
	await app.open({ path: "/paywall", store: "down" });
	await expect(
		app.text("We couldn't get prices from the store."),
	).toBeVisible();
	await app.setSwitch("Store", "Sells");
	await app.button("Retry").click();
	await expect(app.button("Buy")).toBeVisible();
});

test("while the store can't be reached, Plus holds until it expires", async ({
	app,
	page,
}) => {
	await app.open({
		path: "/settings",
		plan: "monthly",
		store: "down",
		ageDays: 4,
	});
	await expect(app.row("Manage plan")).toBeVisible();
	await page.clock.setSystemTime("2027-04-01T08:00:00Z");
	await app.leaveAndReturn();
	await expect(app.row("Manage plan")).toBeVisible();
	await page.clock.fastForward("13:00");
	await expect(app.row("Plan")).toContainText("Free. Plus has ended");
});

test("the preview ends while the app is open", async ({ app, page }) => {
	await app.open({ path: "/settings", ageDays: 2.99 });
	await expect(app.row("Plan")).toContainText("Preview, 1 day left");
	await page.clock.fastForward("15:00");
	await expect(app.row("Plan")).toHaveText("PlanFree");
});
