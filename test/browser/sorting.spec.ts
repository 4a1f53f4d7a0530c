import { expect, test } from "./support/fixtures";
import {
	makePlaces,
	readLastSent,
	waitForHandles,
	withPlaces,
} from "./support/places";

test.beforeEach(async ({ app }) => {
	const saved = makePlaces("Tokyo", "Seville", "Rome");
	await app.open(withPlaces(saved, { path: "/places" }));
	await expect(app.row("Bristol")).toBeVisible();
	await waitForHandles(app);
});

async function findCentre(locator) {
	const { x, y, width, height } = await locator.boundingBox();
	return { x: x + width / 2, y: y + height / 2 };
}

/** As drawn, and as the server has it. */
async function expectOrder(app, names) {
	await expect
		.poll(() => readLastSent(app, "/places")?.slice(1))
		.toMatchObject(names.map((name, sortOrder) => ({ name, sortOrder })));
	await expect(async () => {
		const rows = ["Bristol", ...names].map((name) => findCentre(app.row(name)));
		const tops = (await Promise.all(rows)).map(({ y }) => y);
		const step = tops[1] - tops[0];
		expect(tops).toEqual(tops.map((_, index) => tops[0] + index * step));
	}).toPass({ timeout: 20_000 });
}

test("a mouse drags a place to the end", async ({ app, page }) => {
	const from = await findCentre(app.button("Sort Tokyo"));
	const to = await findCentre(app.button("Sort Rome"));
	await page.mouse.move(from.x, from.y);
	await page.mouse.down();
	await page.mouse.move(to.x, to.y, { steps: 40 });
	await page.mouse.up();

	await expectOrder(app, ["Seville", "Rome", "Tokyo"]);
	await expect(app.button(/^Move /)).toHaveCount(0);
});

test.describe("on a touch screen", () => {
	test.use({ hasTouch: true });

	test("a finger drags a place to the top, but not above the current location", async ({
		app,
		page,
	}) => {
		const { x, y } = await findCentre(app.button("Sort Rome"));
		const screen = await page.context().newCDPSession(page);
		const touch = (type, ...touchPoints) =>
			screen.send("Input.dispatchTouchEvent", { type, touchPoints });
		await touch("touchStart", { x, y });
		for (let at = y; at > 20; at -= 20) await touch("touchMove", { x, y: at });
		await touch("touchEnd");

		await expectOrder(app, ["Rome", "Tokyo", "Seville"]);
	});
});

test("Enter moves a place step by step, and the focus goes with it", async ({
	app,
	page,
}) => {
	await app.button("Sort Tokyo").press("Enter");
	await app.expectAccessible();
	await app.button("Move Tokyo down").press("Enter");
	await expect(app.text("2 of 3")).toBeVisible();
	await page.keyboard.press("Enter");
	await expectOrder(app, ["Seville", "Rome", "Tokyo"]);
	await expect(app.button("Move Tokyo first")).toBeFocused();

	await app.button("Move Tokyo up").click();
	await expectOrder(app, ["Seville", "Tokyo", "Rome"]);
});
