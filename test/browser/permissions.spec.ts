import { makePlace } from "../support/places";
import { BRISTOL } from "./support/App";
import { expect, test } from "./support/fixtures";

for (const [position, words] of [
	["notAsked", /With your location/],
	["denied", /wasn't allowed/],
	["blocked", /Location is blocked/],
	["servicesOff", /switched off/],
]) {
	test(`location ${position} leads to Place search and says why`, async ({
		app,
	}) => {
		await app.open({ position });
		await expect(app.heading("Choose a place")).toBeVisible();
		await expect(app.text(words)).toBeVisible();
	});

	test(`location ${position} falls back to the manual place`, async ({
		app,
	}) => {
		await app.open({
			position,
			stores: { places: { saved: [makePlace("Rome")] } },
		});
		await expect(app.heading("Rome")).toBeVisible();
		await expect(app.card("Outfit")).toBeVisible();
	});
}

test("refusing the browser's own prompt leads to Place search", async ({
	app,
	context,
}) => {
	await context.grantPermissions([]);
	await app.open({ isOnboarded: false, geolocation: null });
	await app.button("Allow").click();
	await expect(app.heading("Notifications")).toBeVisible();
	await app.button("Not now").click();
	await expect(
		app.text(/Allow it in your browser's site settings/),
	).toBeVisible();
});

test("a fix that never comes leads to Place search", async ({ app, page }) => {
	await app.open({ position: "noFix" });
	await expect(app.button("Choose a place instead")).toBeVisible();
	await page.clock.fastForward(11_000);
	await expect(app.text("We couldn't find where you are.")).toBeVisible();
	await page.getByLabel("Town or city").fill("rome");
	await app.button(/^Rome/).click();
	await expect(app.card("Outfit")).toBeVisible();
});

test("with no fix, the stored place stays and another can be chosen", async ({
	app,
	page,
}) => {
	const current = makePlace("Berlin", { isCurrentLocation: true });
	await app.open({
		position: "noFix",
		stores: { places: { current, isCurrentInUse: true } },
	});
	await expect(app.card("Outfit")).toBeVisible();
	await page.clock.fastForward(11_000);
	await expect(app.text(/^Last known place · /)).toBeVisible();
	await app.button("Choose another").click();
	await page.getByLabel("Town or city").fill("rome");
	await app.button(/^Rome/).click();
	await expect(app.heading("Rome")).toBeVisible();
});

test("an approximate position is good enough", async ({ app }) => {
	await app.open({ geolocation: { ...BRISTOL, accuracy: 12_000 } });
	await expect(app.heading("Bristol")).toBeVisible();
});

test("revoked later, or allowed only once, then granted again", async ({
	app,
	context,
}) => {
	await app.open();
	await expect(app.heading("Bristol")).toBeVisible();

	await context.clearPermissions();
	await app.leaveAndReturn();
	await expect(app.heading("Choose a place")).toBeVisible();
	await expect
		.poll(
			() => app.requests.findLast(({ path }) => path.endsWith("/places")).body,
		)
		.toEqual([]);

	await app.allowLocation(BRISTOL);
	await app.leaveAndReturn();
	await expect(app.heading("Bristol")).toBeVisible();
});

test("a watch that dies is restarted", async ({ app, page, context }) => {
	await page.addInitScript(() => {
		const { geolocation } = navigator;
		const watch = geolocation.watchPosition.bind(geolocation);
		geolocation.watchPosition = (onFix, onError, options) => {
			const id = watch(onFix, onError, options);
			window.killWatch = () => {
				geolocation.clearWatch(id);
				onError({ code: 2 });
			};
			return id;
		};
	});
	await app.open();
	await expect(app.heading("Bristol")).toBeVisible();
	await page.evaluate(() => window.killWatch());
	await context.setGeolocation({ latitude: 41.9, longitude: 12.5 });
	await app.settle();
	await page.clock.fastForward(16_000);
	await expect(app.heading("Rome")).toBeVisible();
});
