import { expect, test } from "./support/fixtures";
import {
	findTimeField,
	findToggle,
	readLastSent,
	withPlaces,
} from "./support/places";

async function openForm(app, options) {
	await app.open(withPlaces([], { path: "/settings", ...options }));
	await app.row("Notifications").click();
	await expect(app.button("Save")).toBeVisible();
}

const findControls = (page) =>
	page.getByRole("switch").or(page.getByRole("textbox"));

test("check 6: after the preview the controls are disabled under the Paywall banner", async ({
	app,
	page,
}) => {
	await openForm(app, { plan: "none" });
	await expect(app.text(/^Your preview has ended/)).toBeVisible();
	await expect(findControls(page)).toHaveCount(5);
	for (const control of await findControls(page).all())
		await expect(control).toBeDisabled();
	await expect(app.button("Save")).toBeDisabled();
	await app.expectAccessible();

	await app.button("See Plus").click();
	await app.button("Buy").click();
	await expect(findTimeField(app, "Morning summary")).toBeEditable();
	await expect(findToggle(app, "Change alerts")).toBeChecked();
});

test("check 9: a morning time inside quiet hours is refused", async ({
	app,
}) => {
	const notifications = {
		morningTime: "08:00",
		quietStart: "22:00",
		quietEnd: "07:00",
	};
	await openForm(app, { stores: { notifications } });
	await findTimeField(app, "Morning summary").fill("03:00");
	await app.button("Save").click();

	await expect(
		findTimeField(app, "Morning summary"),
	).toHaveAccessibleDescription(
		"03:00 is inside your quiet hours. Choose 07:00 or later.",
	);
	await expect(app.text(/^Not saved/)).toBeInViewport();
	await app.expectAccessible();
	expect(await app.readStore("notifications")).toMatchObject(notifications);
});

test("quiet hours that cover a summary are refused until it moves, and then all is saved", async ({
	app,
}) => {
	await openForm(app);
	await findToggle(app, "Quiet hours").click();
	await expect(app.text(/^03:00 is inside your quiet hours/)).toBeVisible();
	await findTimeField(app, "Morning summary").fill("730");
	await expect(app.text(/inside your quiet hours/)).toHaveCount(0);
	await findToggle(app, "Skip routine summaries").click();
	await expect(findTimeField(app, "Morning summary")).toHaveValue("07:30");
	await app.button("Save").click();

	await expect(app.heading("Settings")).toBeVisible();
	await expect
		.poll(() => readLastSent(app, "/prefs"))
		.toMatchObject({
			morningTime: "07:30",
			afternoonTime: "16:00",
			quietStart: "22:00",
			quietEnd: "07:00",
			skipRoutine: true,
		});

	await app.row("Notifications").click();
	await findTimeField(app, "From").fill("late");
	await findToggle(app, "Quiet hours").click();
	await app.button("Save").click();
	await expect
		.poll(() => readLastSent(app, "/prefs"))
		.toMatchObject({ quietStart: null, quietEnd: null });
});

test("a 12-hour clock asks for AM or PM, on a small light screen", async ({
	app,
	page,
}) => {
	await page.setViewportSize({ width: 320, height: 568 });
	await page.emulateMedia({ colorScheme: "light" });
	await openForm(app, { stores: { settings: { clock: "12h" } } });
	const afternoon = findTimeField(app, "Afternoon summary");
	await expect(afternoon).toHaveValue(/^4\sPM$/);
	await afternoon.fill("5:30");
	await afternoon.press("Enter");
	await expect(app.text("Add AM or PM.")).toBeVisible();
	await app.expectAccessible();

	await afternoon.fill("5:30 pm");
	await app.button("Save").click();
	await expect
		.poll(() => readLastSent(app, "/prefs")?.afternoonTime)
		.toBe("17:30");
});

test("Enter and the arrows set a time without digits", async ({ app }) => {
	await openForm(app);
	const morning = findTimeField(app, "Morning summary");
	await morning.focus();
	for (const key of [
		"Enter",
		"ArrowUp",
		"ArrowUp",
		"ArrowUp",
		"ArrowDown",
		"Enter",
		"ArrowDown",
	]) {
		await app.page.keyboard.press(key);
	}
	await expect(morning).toHaveValue("03:30");
	await expect(findTimeField(app, "Afternoon summary")).toBeFocused();
});

test("the preview shows its days and the fixed times, and ends while the page is open", async ({
	app,
	page,
}) => {
	await openForm(app, { plan: "none", ageDays: 2 });
	await expect(app.text("Preview, 1 day left")).toBeVisible();
	await app.expectAccessible();
	await findToggle(app, "Change alerts").click();
	await app.button("Morning summary: 03:00. Plus can change this").click();
	await app.button("Close").click();
	await app.button("Save").click();
	await expect
		.poll(() => readLastSent(app, "/prefs")?.changeAlertsEnabled)
		.toBe(false);

	await app.row("Notifications").click();
	await page.clock.fastForward("24:00:00");
	await expect(app.text(/^Your preview has ended/)).toBeVisible();
});

test("a lapsed plan keeps its times", async ({ app }) => {
	const stores = { notifications: { morningTime: "06:45" } };
	await openForm(app, { plan: "lapsed", stores });
	await expect(app.text(/^Plus has ended/)).toBeVisible();
	await expect(findTimeField(app, "Morning summary")).toHaveValue("06:45");
	await expect(findTimeField(app, "Morning summary")).toBeDisabled();
});

test("refused permission keeps alerts off until a return from system settings", async ({
	app,
}) => {
	await openForm(app, { devPush: { permission: "refused" } });
	await expect(findToggle(app, "Change alerts")).not.toBeChecked();
	await expect(findToggle(app, "Change alerts")).toBeDisabled();

	await app.button("Enable in system settings").click();
	await expect(findToggle(app, "Change alerts")).toBeChecked();
	await expect(app.button("Enable in system settings")).toHaveCount(0);
});

for (const [way, goBack] of [
	["Back", (app) => app.button("Back").click()],
	["the browser's Back", (app) => app.page.evaluate(() => history.back())],
]) {
	test(`${way} asks before it drops typed changes`, async ({ app, page }) => {
		await openForm(app);
		await findTimeField(app, "Morning summary").fill("06:15");
		await goBack(app);
		await app.button("Keep editing").click();
		await expect(findTimeField(app, "Morning summary")).toHaveValue("06:15");
		await expect(page).toHaveURL(/\/settings\/notifications$/);

		await goBack(app);
		await app.button("Discard").click();
		await expect(page).toHaveURL(/\/settings$/);
		await app.row("Notifications").click();
		await expect(findTimeField(app, "Morning summary")).toHaveValue("03:00");
		await goBack(app);
		await expect(app.heading("Settings")).toBeVisible();
	});
}

test("closing the browser's tab asks too", async ({ app, page }) => {
	await openForm(app);
	await findToggle(app, "Change alerts").click();
	await expect(findToggle(app, "Change alerts")).not.toBeChecked();
	const asking = page.waitForEvent("dialog");
	await page.close({ runBeforeUnload: true });
	const dialog = await asking;
	expect(dialog.type()).toBe("beforeunload");
	await dialog.dismiss();
});
