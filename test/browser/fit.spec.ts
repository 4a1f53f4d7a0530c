import { makePlace } from "../support/places";
import { expect, test } from "./support/fixtures";
import { findTimeField, withPlaces } from "./support/places";

/** How many lines the part of a text that matches `pattern` takes. */
const countLines = (text, pattern) =>
	text.evaluate(async ({ firstChild }, wanted) => {
		await document.fonts.ready;
		const { 0: found, index } = firstChild.data.match(wanted);
		const range = new Range();
		range.setStart(firstChild, index);
		range.setEnd(firstChild, index + found.length);
		return new Set([...range.getClientRects()].map(({ top }) => top)).size;
	}, pattern);

test("a small phone keeps main actions in sight and time ranges whole", async ({
	app,
	page,
}) => {
	await page.setViewportSize({ width: 320, height: 568 });
	await app.open({
		isOnboarded: false,
		plan: "monthly",
		scenario: "storm",
		stores: { settings: { clock: "12h" } },
	});
	for (const step of ["Coatcheck", "Notifications"]) {
		await expect(app.heading(step)).toBeVisible();
		await expect(app.button("Not now")).toBeInViewport({ ratio: 1 });
		await app.button("Allow").click();
	}
	const reason = app.card("Umbrella").getByText("–");
	expect(await countLines(reason, /\d+\sAM–.*PM/)).toBe(1);

	await app.tab("Settings").click();
	await app.row("Notifications").click();
	await expect(app.button("Save")).toBeInViewport({ ratio: 1 });
	await findTimeField(app, "Morning summary").fill("late");
	await app.button("Save").click();
	await expect(app.text(/^Not saved/)).toBeInViewport({ ratio: 1 });
});

test("a small phone shows the way to the locked days, and on its side every tab", async ({
	app,
	page,
}) => {
	await page.setViewportSize({ width: 320, height: 568 });
	await app.open({ path: "/forecast" });
	await expect(app.button("See 10 days with Plus")).toBeInViewport({
		ratio: 1,
	});
	await page.setViewportSize({ width: 800, height: 340 });
	await expect(page.getByRole("tablist")).toHaveCSS("flex-direction", "column");
	await expect(app.tab("Settings")).toBeInViewport({ ratio: 1 });
});

test("text at twice its size breaks no word and covers no button", async ({
	app,
	page,
	context,
}) => {
	const devTools = await context.newCDPSession(page);
	await devTools.send("Page.setFontSizes", { fontSizes: { standard: 32 } });
	await page.setViewportSize({ width: 360, height: 740 });
	const name = "Llanfairpwllgwyngyllgogerychwyrndrobwll";
	await app.open(
		withPlaces([makePlace("Cardiff", { name })], {
			path: "/forecast",
			plan: "none",
			position: "denied",
		}),
	);
	await expect(app.heading("10 days")).toHaveCSS("font-size", "40px");
	const caption = await app.text(name).boundingBox();
	const refresh = await app.button("Refresh").boundingBox();
	expect(caption.x + caption.width).toBeLessThanOrEqual(refresh.x);

	await app.button("See 10 days with Plus").click();
	expect(await countLines(app.heading("Coatcheck Plus"), /Coatcheck/)).toBe(1);

	await app.button("Close").click();
	await app.tab("Home").click();
	expect(await countLines(app.text("Temperature"), /.+/)).toBe(1);
});
