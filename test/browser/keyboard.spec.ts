import { makePlace } from "../support/places";
import { expect, test } from "./support/fixtures";

const TV = { width: 1920, height: 1080 };

/** Walks with arrows from every control reached, and names those never reached. */
function listUnreachable(page) {
	return page.evaluate(() => {
		const press = (key) =>
			document.activeElement.dispatchEvent(
				new KeyboardEvent("keydown", { key, bubbles: true, cancelable: true }),
			);
		document.activeElement.blur();
		press("ArrowDown");
		const reached = new Set([document.activeElement]);
		for (const from of reached) {
			for (const key of ["ArrowUp", "ArrowDown", "ArrowLeft", "ArrowRight"]) {
				from.focus();
				for (let presses = 0; presses < 20; presses++) {
					press(key);
					reached.add(document.activeElement);
				}
			}
		}
		return [...document.querySelectorAll('input, [role][tabindex="0"]')]
			.filter(
				(control) =>
					control.checkVisibility({ visibilityProperty: true }) &&
					!reached.has(control),
			)
			.map((control) => control.ariaLabel ?? control.textContent);
	});
}

for (const viewport of [{ width: 390, height: 844 }, TV]) {
	test(`arrows reach every control of every screen, ${viewport.width} wide`, async ({
		app,
		page,
	}) => {
		await page.setViewportSize(viewport);
		await app.open({
			path: "/paywall",
			stores: {
				places: {
					saved: [makePlace("Tokyo"), makePlace("Rome", { sortOrder: 1 })],
				},
			},
		});
		await expect(app.button("Buy")).toBeVisible();
		expect(await listUnreachable(page)).toEqual([]);
		await app.button("Buy").press("Enter");
		await expect(app.card("Outfit")).toBeVisible();

		for (const [path, text] of [
			["/", "Changes ahead"],
			["/settings", "Theme"],
			["/settings/theme", "Dark"],
			["/search", "Add a place"],
			["/sources", "Towns"],
			["/privacy", "Apple"],
			["/forecast", "Today"],
			["/places", "Rome"],
			["/switch-place", "Rome"],
			["/settings/notifications", "Quiet hours"],
			["/settings/delete", /first opened|first.launch/],
		]) {
			await app.goTo(path);
			await expect(app.text(text)).toBeVisible();
			expect(await listUnreachable(page), path).toEqual([]);
		}
	});
}

test("on a TV, arrows, Enter and Back change a setting, with larger type and visible focus", async ({
	app,
	page,
}) => {
	await page.setViewportSize(TV);
	await app.open();
	await expect(app.text("Wear a light layer")).toHaveCSS("font-size", "35px");
	const press = async (...keys) => {
		for (const key of keys) await page.keyboard.press(key);
	};

	await press("ArrowDown");
	await expect(app.row("Temperature")).toBeFocused();
	await expect(app.row("Temperature")).toHaveCSS("outline-width", "2px");
	await press("ArrowLeft");
	await expect(app.tab("Settings")).toBeFocused();
	await press("Enter");
	await app.row("Temperature").press("Enter");
	await expect(app.heading("Temperature")).toBeVisible();
	await press("ArrowDown", "ArrowDown", "Enter");
	await expect(app.row("Temperature")).toContainText("Fahrenheit");

	await app.row("Wind").press("Enter");
	await expect(app.heading("Wind")).toBeVisible();
	await press("Escape");
	await expect(app.heading("Settings")).toBeVisible();
	await press("Escape");
	await expect(app.card("Outfit")).toContainText("68°");
});

// Its list draws rows only as they come into view, so it needs real key presses.
test("arrows lead through Hourly's tabs, chart and list to its foot", async ({
	app,
	page,
}) => {
	await app.open({ path: "/hourly/rain", plan: "monthly" });
	await expect(page.getByTestId("hour").first()).toBeVisible();
	for (const [key, name] of [
		["Down", "Temperature"],
		["Right", "Air quality"],
		["Right", "Wind"],
		["Down", "UV"],
		["Left", "Rain"],
		["Left", "Humidity"],
	]) {
		await page.keyboard.press(`Arrow${key}`);
		await expect(app.tab(name)).toBeFocused();
	}
	await page.keyboard.press("ArrowDown");
	await expect(page.getByRole("slider")).toBeFocused();
	const pressDown = async () => {
		await page.keyboard.press("ArrowDown");
		return page.evaluate(() => document.activeElement.role);
	};
	await expect
		.poll(pressDown, { intervals: [100], timeout: 60_000 })
		.toBe("link");
});

test("arrows scroll a page that is only text", async ({ app, page }) => {
	await page.setViewportSize({ width: 320, height: 480 });
	await app.open({ path: "/privacy" });
	await expect(app.heading("Deleting it")).toBeAttached();
	for (let presses = 0; presses < 8; presses++)
		await page.keyboard.press("ArrowDown");
	await expect(app.heading("Deleting it")).toBeInViewport();
});

for (const viewport of [
	{ width: 820, height: 1180 },
	{ width: 1180, height: 820 },
]) {
	test(`a tablet ${viewport.width} wide has a rail and two columns`, async ({
		app,
		page,
	}) => {
		await page.setViewportSize(viewport);
		await app.open();
		const card = await app.card("Outfit").boundingBox();
		const rail = await app.tab("Settings").boundingBox();
		expect(rail.x + rail.width).toBeLessThan(card.x);
		expect(
			(await app.heading("Changes ahead").boundingBox()).x,
		).toBeGreaterThan(card.x + card.width);
	});
}
