import { expect, test } from "./support/fixtures";
import {
	findToggle,
	makePlaces,
	readLastSent,
	waitForHandles,
	withPlaces,
} from "./support/places";

const path = "/places";

async function chooseTown(app, name) {
	await app.page.getByLabel("Town or city").fill(name);
	await app.button(new RegExp(`^${name}, `)).click();
}

test("Plus lists the current location, then each saved place with its time and weather", async ({
	app,
}) => {
	await app.open(withPlaces(makePlaces("Tokyo", "Seville"), { path }));
	await waitForHandles(app);
	await expect(app.text("2 of 4 saved")).toBeVisible();
	await expect(app.row("Bristol")).toContainText(
		"Current location · 21° · Light layer",
	);
	await expect(app.row("Tokyo")).toContainText(
		/Japan\s· 17:1\d\s· 21°\s· Light layer/,
	);
	await expect(app.button("Remove Bristol")).toHaveCount(0);
	await app.expectAccessible();

	await app.row("Seville").click();
	await expect(app.heading("Seville")).toBeVisible();
	expect(app.count("/weather")).toBe(3);
});

test("Add saves a place, and refuses one that is already there", async ({
	app,
}) => {
	await app.open(withPlaces([], { path }));
	await expect(app.row("Bristol")).toBeVisible();
	await app.button("Add a place").click();
	await chooseTown(app, "Tokyo");
	await expect(app.text("1 of 4 saved")).toBeVisible();
	await expect(app.button("Sort Tokyo")).toHaveCount(0);

	await app.button("Add").click();
	await chooseTown(app, "Tokyo");
	await expect(app.text("You already have Tokyo")).toBeVisible();
});

test("check 7: a fifth place is refused with Up to four places", async ({
	app,
}) => {
	const saved = makePlaces("Tokyo", "Seville", "Rome", "Paris");
	await app.open(withPlaces(saved, { path }));
	await expect(app.row("Bristol")).toBeVisible();
	await app.button("Add").click();
	await expect(
		app.text("Up to four places. Remove one first."),
	).toBeInViewport();

	await app.goTo("/search");
	await chooseTown(app, "Berlin");
	await expect(app.text(/^Up to four places. Remove one/)).toBeVisible();
	expect((await app.readStore("places")).saved).toEqual(saved);
});

test("removed places can be put back as they were", async ({ app }) => {
	const saved = makePlaces("Tokyo", "Seville", "Rome");
	saved[1].alertsEnabled = false;
	await app.open(withPlaces(saved, { path }));
	await waitForHandles(app);
	await app.button("Remove Seville").dblclick({ delay: 50 });
	await expect
		.poll(() => readLastSent(app, "/places")?.map(({ name }) => name))
		.toEqual(["Bristol", "Tokyo"]);

	await app.button("Undo").click();
	await app.button("Undo").click();
	await expect(app.row("Seville")).toBeVisible();
	expect((await app.readStore("places")).saved).toEqual(saved);
});

test("each place's toggles reach the server", async ({ app }) => {
	await app.open(withPlaces(makePlaces("Tokyo"), { path }));
	await findToggle(app, "Summaries for Bristol").click();
	await findToggle(app, "Alerts for Tokyo").click();
	await expect(findToggle(app, "Alerts for Tokyo")).not.toBeChecked();
	await expect
		.poll(() => readLastSent(app, "/places"))
		.toMatchObject([
			{ name: "Bristol", alertsEnabled: true, summariesEnabled: false },
			{ name: "Tokyo", alertsEnabled: false, summariesEnabled: true },
		]);
});

test("toggles stay off while notifications are refused", async ({ app }) => {
	const devPush = { permission: "refused" };
	await app.open(withPlaces(makePlaces("Tokyo"), { path, devPush }));
	await expect(findToggle(app, "Alerts for Tokyo")).toBeDisabled();
	await expect(findToggle(app, "Alerts for Tokyo")).not.toBeChecked();

	await app.button("Enable in system settings").click();
	await expect(findToggle(app, "Alerts for Tokyo")).toBeChecked();
});

test("the switcher turns Home to another place, which lasts", async ({
	app,
	page,
}) => {
	await app.open(withPlaces(makePlaces("Tokyo", "Seville")));
	await app.button("Bristol, switch place").click();
	await expect(page.getByRole("radio", { name: /^Bristol/ })).toBeChecked();
	await app.expectAccessible();
	await page.getByRole("radio", { name: /^Seville/ }).click();
	await expect(app.heading("Seville")).toBeVisible();

	await page.reload();
	await expect(app.heading("Seville")).toBeVisible();
});

test("without Plus, Add leads through the Paywall to Place search", async ({
	app,
	page,
}) => {
	await app.open(withPlaces([], { path, plan: "none" }));
	await expect(app.row("Bristol")).toBeVisible();
	await expect(page.getByRole("switch")).toHaveCount(0);
	await app.expectAccessible();

	await app.button("Add").click();
	await app.button("Buy").click();
	await chooseTown(app, "Tokyo");
	await expect(app.text("1 of 4 saved")).toBeVisible();
});

test("a manual place has its toggles in the preview, and is the first of four with Plus", async ({
	app,
}) => {
	const options = { path, plan: "none", ageDays: 1, position: "denied" };
	await app.open(withPlaces(makePlaces("Seville"), options));
	await app.page.getByRole("link", { name: "Replace Seville" }).click();
	await chooseTown(app, "Rome");
	await expect(findToggle(app, "Summaries for Rome")).toBeChecked();
	await expect(app.row("Seville")).toHaveCount(0);

	await app.button("See Plus").click();
	await app.button("Buy").click();
	await expect(app.text("1 of 4 saved")).toBeVisible();
	await expect(app.button("Remove Rome")).toBeVisible();
});

test("after Plus lapses, places are read-only and only the first opens", async ({
	app,
	page,
}) => {
	await app.open(
		withPlaces(makePlaces("Tokyo", "Seville"), { path, plan: "lapsed" }),
	);
	await expect(app.text("Plus has ended. Your places are kept.")).toBeVisible();
	await expect(app.row("Bristol")).toBeVisible();
	await expect(app.button(/^(Remove|Sort) /)).toHaveCount(0);
	await expect(page.getByRole("switch")).toHaveCount(0);
	await app.expectAccessible();

	await app.row("Seville").click();
	await app.button("Close").click();
	await app.row("Tokyo").click();
	await app.button("Tokyo, switch place").click();
	await expect(page.getByRole("radio")).toHaveText([/^Bristol/, /^Tokyo/]);
});

test("a long name fits a small light screen", async ({ app, page }) => {
	await page.setViewportSize({ width: 320, height: 568 });
	await page.emulateMedia({ colorScheme: "light" });
	const saved = makePlaces("Cardiff", "Tokyo");
	const name = (saved[0].name = "Llanfairpwllgwyngyllgogerychwyrndrobwll");
	await app.open(withPlaces(saved, { path }));
	await waitForHandles(app);
	for (const control of [
		app.row(name),
		app.button(`Sort ${name}`),
		findToggle(app, `Summaries for ${name}`),
	]) {
		await expect(control).toBeInViewport({ ratio: 1 });
	}
	await app.expectAccessible();
});

test("Places and Notifications open offline, and changes wait for the network", async ({
	app,
	page,
	context,
}) => {
	const preloads = ["PlusPlaces", "NotificationsForm"].map((name) =>
		page.waitForEvent("requestfinished", (request) =>
			request.url().includes(name),
		),
	);
	await app.open(withPlaces(makePlaces("Tokyo", "Rome")));
	await expect(app.card("Outfit")).toBeVisible();
	await Promise.all(preloads);
	await context.setOffline(true);

	await app.tab("Places").click();
	await expect(app.row("Rome")).toContainText(/Italy\s· 09:1\d$/);
	await waitForHandles(app);
	await app.button("Remove Tokyo").click();
	await app.tab("Settings").click();
	await app.row("Notifications").click();
	await expect(findToggle(app, "Change alerts")).toBeChecked();

	const sent = page.waitForResponse((response) =>
		response.url().endsWith("/places"),
	);
	await context.setOffline(false);
	expect((await sent).request().postDataJSON()).toMatchObject([
		{ name: "Bristol" },
		{ name: "Rome" },
	]);
});
