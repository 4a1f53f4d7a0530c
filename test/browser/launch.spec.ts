import { expect, test } from "./support/fixtures";

/** Notes where the last answer stands, each time it is drawn anew. */
function watchAnswers() {
	const seen = new Set();
	window.answers = [];
	new MutationObserver(() => {
		const card = document.querySelector('[aria-label^="Comfort:"]');
		if (!card || seen.has(card)) return;
		seen.add(card);
		window.answers.push({
			isStill: card.closest("[data-testid=still-home]") !== null,
			words: card.ariaLabel,
			left: card.getBoundingClientRect().left,
			width: card.offsetWidth,
		});
	}).observe(document, { childList: true, subtree: true });
}

test("stored answers show before the router starts, then stay in place with no request", async ({
	app,
	page,
}) => {
	await page.setViewportSize({ width: 1280, height: 800 });
	await app.open();
	await expect(app.card("Comfort")).toBeVisible();
	await app.settle();
	const requestCount = app.requests.length;

	await page.addInitScript(watchAnswers);
	await page.reload();
	await expect(app.card("Comfort")).toBeVisible();
	await app.settle();
	const [first, ...rest] = await page.evaluate(() => window.answers);
	expect(first.isStill).toBe(true);
	expect(rest).toEqual([{ ...first, isStill: false }]);
	expect(app.requests).toHaveLength(requestCount);

	await app.goTo("/privacy");
	await expect(app.heading("Privacy")).toBeVisible();
	expect(await page.evaluate(() => window.answers)).toEqual([]);
});

/** Playwright's own screenshot would wait for the fonts. */
async function photograph(locator) {
	const page = locator.page();
	const devtools = await page.context().newCDPSession(page);
	const { data } = await devtools.send("Page.captureScreenshot", {
		clip: { ...(await locator.boundingBox()), scale: 1 },
	});
	return data;
}

for (const width of [390, 1280]) {
	test(`at ${width} wide, answers can be read before the fonts arrive, and stay in place when they do`, async ({
		app,
		page,
	}) => {
		await page.setViewportSize({ width, height: 800 });
		let sendFonts;
		const held = new Promise((resolve) => (sendFonts = resolve));
		await page.route("**/*.ttf", (route) => held.then(() => route.continue()));
		const opened = app.open();
		const verdict = app.text("Good outside");
		await expect(app.card("Comfort")).toBeVisible();

		const written = await photograph(verdict);
		await verdict.evaluate(({ style }) => (style.color = "transparent"));
		expect(await photograph(verdict)).not.toBe(written);

		const measure = () =>
			Promise.all(
				[app.card("Comfort"), app.tab("Places"), app.button("Refresh")].map(
					(part) => part.boundingBox(),
				),
			);
		const before = await measure();
		sendFonts();
		await opened;
		await page.evaluate(() => document.fonts.ready);
		expect(await measure()).toEqual(before);
	});
}
