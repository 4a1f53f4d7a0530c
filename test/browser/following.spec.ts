import { BRISTOL } from "./support/App";
import { expect, test } from "./support/fixtures";

const TOKYO = { latitude: 35.6762, longitude: 139.6503 };
const northOfBristol = (km) => ({
	...BRISTOL,
	latitude: BRISTOL.latitude + km / 111.195,
});

async function moveBrowser(app, geolocation) {
	await app.page.context().setGeolocation(geolocation);
	await app.page.evaluate(
		() =>
			new Promise((resolve) =>
				navigator.geolocation.getCurrentPosition(resolve, resolve, {
					maximumAge: 1e9,
				}),
			),
	);
}

/** Moves the browser, lets time pass, and waits for what that sets off. */
async function travel(app, geolocation, time = "01:01") {
	await moveBrowser(app, geolocation);
	await app.settle();
	await app.page.clock.fastForward(time);
	await app.settle();
}

async function arrive(app, options) {
	await app.open(options);
	await expect(app.card("Outfit")).toBeVisible();
	// The other tabs are drawn soon after launch, which a jump in time would delay.
	await expect(app.page.getByText("10 days", { exact: true })).toBeAttached();
}

test.afterEach(({ app }) => {
	const sent = JSON.stringify(app.requests).replaceAll(/\.\d{3}Z/g, "");
	expect(sent, "no request carries a third decimal").not.toMatch(/\d\.\d{3}/);
});

test("900 m costs no request, and 1.1 km one weather request", async ({
	app,
}) => {
	await arrive(app);
	await app.settle();
	const before = app.requests.length;
	await travel(app, northOfBristol(0.9));
	expect(app.requests).toHaveLength(before);
	await travel(app, northOfBristol(1.1));
	await expect.poll(() => app.count("/weather")).toBe(2);
});

test("three steps of 400 m cost one weather request", async ({ app }) => {
	await arrive(app);
	for (const km of [0.4, 0.8, 1.2]) await travel(app, northOfBristol(km));
	await expect.poll(() => app.count("/weather")).toBe(2);
});

test("a very inaccurate fix changes nothing", async ({ app }) => {
	await arrive(app);
	await travel(app, { ...northOfBristol(40), accuracy: 30_000 });
	expect(app.count("/weather")).toBe(1);
});

test("30 minutes at 120 km/h cost at most 31 weather requests and end on the right town", async ({
	app,
}) => {
	test.slow();
	await arrive(app);
	const eastOfBristol = (km) => ({
		...BRISTOL,
		longitude: BRISTOL.longitude + km / 69.29,
	});
	for (let step = 1; step <= 90; step++) {
		// The page's clock also runs by itself, so each step aims at its own time.
		const left =
			Date.parse("2027-03-02T08:12:00Z") +
			step * 20_000 -
			(await app.page.evaluate(() => Date.now()));
		await travel(app, eastOfBristol((step * 2) / 3), Math.max(1, left));
	}
	await travel(app, eastOfBristol(60));

	await expect(app.heading("Swindon")).toBeVisible();
	expect(app.count("/weather")).toBeLessThanOrEqual(31);
	const { current } = await app.readStore("places");
	expect(
		Math.abs(current.lon - eastOfBristol(60).longitude) * 69.29,
	).toBeLessThanOrEqual(1);
});

test("30 minutes at a desk cost at most 3 weather and 3 air requests", async ({
	app,
}) => {
	await arrive(app);
	for (let minute = 2; minute <= 30; minute += 2) {
		await app.tab("Settings").click();
		await app.tab("Home").click();
		await travel(app, northOfBristol((minute % 3) / 20), "02:00");
		await app.leaveAndReturn();
	}
	await app.settle();
	expect([2, 3]).toContain(app.count("/weather"));
	expect([2, 3]).toContain(app.count("/air-quality"));
});

test("left open, it refreshes after 30 minutes and not before", async ({
	app,
}) => {
	await arrive(app);
	await travel(app, BRISTOL, "28:00");
	expect(app.count("/weather")).toBe(1);
	await travel(app, BRISTOL, "02:30");
	await expect.poll(() => app.count("/weather")).toBe(2);
});

test("a relaunch within 15 minutes costs no request", async ({ app, page }) => {
	await arrive(app);
	await travel(app, BRISTOL, "13:00");
	const before = app.requests.length;
	await page.reload();
	await expect(app.row("Air quality")).toContainText("Good");
	await app.settle();
	expect(app.requests).toHaveLength(before);
});

test("nothing is watched in the background, and the return catches up", async ({
	app,
}) => {
	await arrive(app);
	await app.setInForeground(false);
	await travel(app, TOKYO, "40:00");
	expect(app.count("/weather")).toBe(1);
	await app.setInForeground(true);
	await expect(app.heading("Tokyo")).toBeVisible();
});

test("Berlin to Tokyo changes name, clock, today and the server's zone together", async ({
	app,
	page,
	context,
}) => {
	await arrive(app, {
		at: "2027-03-02T20:10:00Z",
		geolocation: { latitude: 52.5163, longitude: 13.3777 },
	});
	const held = new Promise((resolve) =>
		page.route("**/weather?*", resolve, { times: 1 }),
	);
	await context.setGeolocation(TOKYO);
	const route = await held;
	await expect(app.heading("Berlin")).toBeVisible();
	await expect(app.text(/^Current location · 21:1\d$/)).toBeVisible();

	const snapshot = await (await route.fetch()).json();
	expect(snapshot.daily[0].date).toBe("2027-03-03");
	snapshot.daily[0].high = 33;
	await route.fulfill({ json: snapshot });
	await expect(app.heading("Tokyo")).toBeVisible();
	await expect(app.text(/^Current location · 05:1\d$/)).toBeVisible();
	await expect(app.row("Temperature")).toContainText("H 33°");
	await expect
		.poll(
			() => app.requests.findLast(({ path }) => path.endsWith("/places")).body,
		)
		.toMatchObject([
			{ name: "Tokyo", timeZone: "Asia/Tokyo", lat: 35.68, lon: 139.65 },
		]);
});

for (const [where, latitude, longitude, name, clock] of [
	["Greenwich", 51.4779, 0, "London", /08:1\d$/],
	["0,0", 0, 0, "Current location", /^08:1\d$/],
	["the date line", -16.8, -179.999, "Current location", /^20:1\d$/],
]) {
	test(`${where} is a place like any other`, async ({ app }) => {
		await arrive(app, { geolocation: { latitude, longitude } });
		await expect(app.heading(name)).toBeVisible();
		await expect(app.text(clock).first()).toBeVisible();
	});
}

test("after a move while offline the old place stays whole, until the network is back", async ({
	app,
	context,
}) => {
	await arrive(app);
	await context.setOffline(true);
	await travel(app, TOKYO);
	await expect(app.heading("Bristol")).toBeVisible();
	await expect(app.text(/^Updated 08:1\d, offline$/)).toBeVisible();
	await context.setOffline(false);
	await expect(app.heading("Tokyo")).toBeVisible();
	await expect(app.text(/offline/)).toBeHidden();
});

test("a place that the server can't name shows in the device's zone, and is named later", async ({
	app,
	page,
}) => {
	await page.route("**/towns/nearest*", (route) => route.abort());
	await arrive(app);
	await expect(app.heading("Current location")).toBeVisible();
	await expect(app.text(/^00:1\d$/)).toBeVisible();
	await page.unrouteAll();
	await travel(app, BRISTOL);
	await expect(app.heading("Bristol")).toBeVisible();
});

test("a fix that takes a move back stops it on its way", async ({
	app,
	page,
	context,
}) => {
	await arrive(app);
	const held = new Promise((resolve) =>
		page.route("**/towns/nearest*", resolve, { times: 1 }),
	);
	await context.setGeolocation(TOKYO);
	const route = await held;
	await moveBrowser(app, BRISTOL);
	await route.continue();
	await app.settle();
	await expect(app.heading("Bristol")).toBeVisible();
	expect(app.count("/weather")).toBe(1);
});
