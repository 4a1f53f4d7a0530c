import { makeHourlyCase } from "../support/hourlyCases";
import { expect, test } from "./support/fixtures";
import { Hourly } from "./support/Hourly";

const LIVELY = makeHourlyCase("a lively day");

test("keys step through the hours, saying time, value and meaning", async ({
	app,
}) => {
	const hourly = await Hourly.open(app, "temperature", LIVELY);
	await hourly.slider.press("ArrowLeft");
	await hourly.expectChosen("Now, 9°, Feels like 5°, Wear a coat");
	await hourly.slider.press("ArrowRight");
	await hourly.slider.press("ArrowDown");
	await hourly.expectChosen("Tuesday 09:00, 10°, Feels like 7°, Wear a coat");
	await hourly.slider.press("End");
	await hourly.slider.press("ArrowRight");
	await hourly.expectChosen(/^Thursday 07:00, /);
	await hourly.slider.press("Home");
	await hourly.expectChosen(/^Now, /);
});

test("the list chooses an hour, which stays across tabs and as time passes", async ({
	app,
	page,
}) => {
	const hourly = await Hourly.open(app, "temperature", LIVELY);
	await hourly.rows.nth(2).click();
	await hourly.show("uv");
	await hourly.expectChosen("Tuesday 10:00, 7 High, Hat and sunscreen");
	await expect(hourly.readout).toHaveText(
		"Tuesday 10:007HighHat and sunscreen",
	);
	await expect(page.locator("[aria-current=true]")).toHaveText(/^10:00/);

	await page.clock.fastForward("01:00:00");
	await expect(hourly.slider).toHaveAttribute("aria-valuenow", "1");
	await hourly.expectChosen(/^Tuesday 10:00, /);
});

test.describe("by touch", () => {
	test.use({ hasTouch: true });

	async function swipe(page, from, to) {
		const browser = await page.context().newCDPSession(page);
		const touch = (type, ...touchPoints) =>
			browser.send("Input.dispatchTouchEvent", { type, touchPoints });
		await touch("touchStart", from);
		for (let step = 1; step <= 10; step++) {
			await touch("touchMove", {
				x: from.x + ((to.x - from.x) * step) / 10,
				y: from.y + ((to.y - from.y) * step) / 10,
			});
		}
		await touch("touchEnd");
	}

	test("a tap or a drag chooses an hour, and an upright swipe scrolls", async ({
		app,
		page,
	}) => {
		const hourly = await Hourly.open(app, "rain", LIVELY);
		const wet = await hourly.locate(8);
		await page.touchscreen.tap(wet.x, wet.y);
		await hourly.expectChosen(
			"Tuesday 16:00, 70%, 1 mm of rain, Take an umbrella",
		);

		const later = await hourly.locate(30);
		await swipe(page, wet, { x: later.x, y: later.y - 30 });
		await hourly.expectChosen(/^Wednesday 14:00, /);
		expect(await hourly.locate(8)).toEqual(wet);

		await swipe(page, wet, { x: wet.x + 4, y: wet.y - 200 });
		await expect(app.tab("Wind")).not.toBeInViewport();
		await hourly.expectChosen(/^Wednesday 14:00, /);
	});
});

/** React gives an element new props whenever it draws it, changed or not. */
function listRedrawn() {
	window.drawnWith ??= new Map();
	const redrawn = new Set();
	for (const element of document.querySelectorAll(
		"[data-testid=chart] *, [data-testid=hour] *",
	)) {
		const key = Object.keys(element).find((name) =>
			name.startsWith("__reactProps"),
		);
		if (window.drawnWith.get(element) === element[key]) continue;
		window.drawnWith.set(element, element[key]);
		redrawn.add(
			element.closest("[data-testid=hour]")?.ariaLabel ?? "the chart",
		);
	}
	return [...redrawn];
}

test("a drag recomputes no path, and redraws two rows as it ends", async ({
	app,
	page,
}) => {
	const browser = await page.context().newCDPSession(page);
	await browser.send("Profiler.enable");
	await browser.send("Profiler.startPreciseCoverage", { callCount: true });
	async function countCurveSegments() {
		const { result } = await browser.send("Profiler.takePreciseCoverage");
		return result
			.flatMap((script) => script.functions)
			.filter(({ functionName }) => functionName === "bezierCurveTo")
			.reduce((sum, { ranges }) => sum + ranges[0].count, 0);
	}

	const hourly = await Hourly.open(app, "temperature", LIVELY);
	await hourly.drawAllRows(48);
	// A new minute redraws the screen, so none may begin during the drag.
	await page.clock.pauseAt("2027-03-02T08:20:30Z");
	const labels = await hourly.rows.evaluateAll((rows) =>
		rows.map((row) => row.ariaLabel),
	);
	const [first, second] = [await hourly.locate(0), await hourly.locate(1)];
	await page.mouse.move(first.x, first.y);
	await page.mouse.down();
	expect(await page.evaluate(listRedrawn)).toEqual(["the chart", ...labels]);
	expect(await countCurveSegments()).toBeGreaterThan(0);

	for (let index = 1; index < 48; index++) {
		await page.mouse.move(first.x + index * (second.x - first.x), first.y);
		await expect(hourly.slider).toHaveAttribute("aria-valuenow", `${index}`);
		await expect(hourly.readout).toContainText(labels[index].split(",")[0]);
	}
	expect(await page.evaluate(listRedrawn)).toEqual([]);
	await page.mouse.up();
	await expect(hourly.rows.last()).toHaveAttribute("aria-current", "true");
	expect(await page.evaluate(listRedrawn)).toEqual([labels[0], labels[47]]);
	expect(await countCurveSegments()).toBe(0);
});
