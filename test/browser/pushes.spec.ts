import { randomUUID } from "node:crypto";
import { expect, test } from "./support/fixtures";
import {
	findToggle,
	makePlaces,
	readLastSent,
	withPlaces,
} from "./support/places";

const saved = makePlaces("Tokyo", "Seville");
const seville = saved[1];

const expectToken = (app) =>
	expect.poll(() => readLastSent(app, "/installs")?.pushToken);

async function tapPush(app, type = "Change alert") {
	await app.setSwitch("Show now for Seville", type);
	await app.button(/^Notification: Seville: /).click();
}

test("the server's token follows the permission and the device", async ({
	app,
}) => {
	await app.open({
		isOnboarded: false,
		stores: { devPush: { token: "first" } },
	});
	await app.button("Allow").click();
	await expect(app.heading("Notifications")).toBeVisible();
	await app.button("Allow").click();
	await expectToken(app).toBe("first");

	await app.button(/^Dev panel/).click();
	await app.button("Change the push token").click();
	await app.button(/^Dev panel/).click();
	await expectToken(app).toMatch(/^dev-/);

	await app.setSwitch("Notifications", "Refused");
	await expectToken(app).toBeNull();
});

test("Not now holds even where the system already allows notifications", async ({
	app,
}) => {
	const devPush = { permission: "granted", token: "first" };
	await app.open({ isOnboarded: false, stores: { devPush } });
	await app.button("Allow").click();
	await expect(app.heading("Notifications")).toBeVisible();
	await app.button("Not now").click();
	await app.tab("Settings").click();
	await app.button("Notifications: Off").click();
	await expectToken(app).toBeNull();

	await app.button("Allow").click();
	await expectToken(app).toBe("first");
});

for (const [path, type] of [
	["/", "Morning summary"],
	["/settings", "Afternoon summary"],
	["/privacy", "Change alert"],
]) {
	test(`a tap on the ${type.toLowerCase()} over ${path} opens Home on its place`, async ({
		app,
	}) => {
		await app.open(withPlaces(saved, { path }));
		await tapPush(app, type);
		await expect(app.heading("Seville")).toBeVisible();
		await expect(app.card("Outfit")).toBeVisible();
	});
}

test("a tap closes the pages above Home, asking first about unsaved changes", async ({
	app,
}) => {
	await app.open(withPlaces(saved, { path: "/settings" }));
	await app.row("Notifications").click();
	await findToggle(app, "Change alerts").click();
	await tapPush(app);
	await app.button("Discard").click();
	await expect(app.heading("Seville")).toBeVisible();
});

test("a tap while the app is in the background opens its place", async ({
	app,
}) => {
	await app.open(withPlaces(saved));
	await expect(app.heading("Bristol")).toBeVisible();
	await app.setInForeground(false);
	await tapPush(app);
	await app.setInForeground(true);
	await expect(app.heading("Seville")).toBeVisible();
});

test("the tap that launches the app opens its place", async ({ app }) => {
	const devPush = { launchTap: { placeId: seville.id } };
	await app.open(withPlaces(saved, { devPush }));
	await expect(app.heading("Seville")).toBeVisible();
	await expect(
		app.page.getByRole("tablist", { includeHidden: true }),
	).toHaveCount(1);
});

test("without Plus a tap opens the current place", async ({ app }) => {
	await app.open(
		withPlaces(makePlaces("Seville"), { plan: "lapsed", path: "/places" }),
	);
	await expect(app.row("Bristol")).toBeVisible();
	await app.row("Seville").click();
	await tapPush(app);
	await expect(app.heading("Bristol")).toBeVisible();
});

test("a link opens its place, or the current one if that is gone", async ({
	app,
	page,
}) => {
	await app.open(withPlaces(saved));
	await expect(app.heading("Bristol")).toBeVisible();
	await app.goTo(`/place/${seville.id}`);
	await expect(app.heading("Seville")).toBeVisible();
	await expect(page).toHaveURL(`${app.siteUrl}/`);

	await app.goTo(`/place/${randomUUID()}`);
	await expect(app.heading("Bristol")).toBeVisible();
});
