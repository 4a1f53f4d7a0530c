import { expect, test } from "./support/fixtures";
import { makePlaces, readLastSent, withPlaces } from "./support/places";

test.beforeEach(async ({ app }) => {
	const stores = {
		settings: { tempUnit: "fahrenheit" },
		notifications: { morningTime: "06:45" },
	};
	await app.open(withPlaces(makePlaces("Tokyo"), { stores }));
	await expect(app.heading("Bristol")).toBeVisible();
	await expect.poll(() => readLastSent(app, "/purchase")).toBeDefined();
	await app.tab("Settings").click();
	await app.button("Delete all data").click();
});

test("Keep my data changes nothing", async ({ app }) => {
	await app.expectAccessible();
	await app.button("Keep my data").click();
	await app.tab("Places").click();
	await expect(app.row("Tokyo")).toBeVisible();
	expect(app.requests.map(({ method }) => method)).not.toContain("DELETE");
});

test("a double tap on the row deletes nothing", async ({ app, page }) => {
	await app.button("Back").click();
	const row = app.button("Delete all data");
	await row.evaluate((element) => element.scrollIntoView({ block: "end" }));
	const { x, y, width, height } = await row.boundingBox();
	const tap = () => page.mouse.click(x + width / 2, y + height / 2);
	await page.clock.pauseAt("2027-03-02T08:20:30Z");
	await tap();
	await expect(app.button("Delete")).toBeDisabled();
	await page.clock.resume();
	await tap();
	await expect(app.heading("Settings")).toBeVisible();
});

test("Delete leaves only the first launch and the purchase, and starts over under a new id", async ({
	app,
	page,
}) => {
	const before = readLastSent(app, "/installs");
	await app.button("Delete").click();
	await expect(app.heading("Coatcheck")).toBeVisible();
	await expect
		.poll(() => page.evaluate(() => JSON.stringify(localStorage)))
		.not.toMatch(
			new RegExp(
				`Tokyo|Bristol|Europe/London|06:45|fahrenheit|${before.installId}`,
			),
		);
	expect(app.count(`/installs/${before.installId}`)).toBe(1);

	await app.button("Allow").click();
	await expect(app.heading("Notifications")).toBeVisible();
	await expect(app.text(/^Included in your Plus plan/)).toBeVisible();
	await app.button("Not now").click();
	await expect(app.heading("Bristol")).toBeVisible();
	await expect
		.poll(() => readLastSent(app, "/installs"))
		.toEqual({
			...before,
			installId: expect.not.stringMatching(before.installId),
			pushToken: null,
		});
	await app.tab("Places").click();
	await expect(app.text("0 of 4 saved")).toBeVisible();
});
