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
