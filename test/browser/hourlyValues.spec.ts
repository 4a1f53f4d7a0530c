import { HOURLY_CASES, makeHourlyCase } from "../support/hourlyCases";
import { expect, test } from "./support/fixtures";
import { Hourly, METRIC_TABS } from "./support/Hourly";

const show = (value) => String(Math.round(value) + 0).replace("-", "−");

/** What each tab must say of one hour, worked out without the app's formatter. */
function listFacts(hour, air, prefs) {
	const isImperial = prefs.tempUnit === "fahrenheit";
	const temp = (celsius) =>
		`${show(isImperial ? celsius * 1.8 + 32 : celsius)}°`;
	const speed = (kmh) => show(isImperial ? kmh / 1.609344 : kmh);
	const amount = isImperial
		? `${(hour.precipMm / 25.4).toFixed(2)} in`
		: `${hour.precipMm} mm`;
	return {
		temperature: `${temp(hour.temp)} Feels like ${temp(hour.feelsLike)} `,
		air: `${air.index} [A-Za-z ]+ PM2.5 ${air.pm25} `,
		wind: `${speed(hour.windSpeed)} ${isImperial ? "mph" : "km/h"} ${hour.windGust ? `[NESW]+, gusts ${speed(hour.windGust)} ` : "Calm"}`,
		humidity: `${show(hour.humidity)}% `,
		rain: `${hour.precipProb}% ${hour.precipMm ? `(Snow, )?${amount} ` : ""}`,
		uv: `${hour.uvIndex} `,
	};
}

function nameTime(time, timeZone, clock) {
	return new Date(time)
		.toLocaleTimeString(clock === "12h" ? "en-US" : "en-GB", {
			timeZone,
			timeStyle: "short",
		})
		.replace(/(:00)?\s/, " ");
}

/** The chart's labels that leave it or run into one another. */
function findClashes(chart) {
	const bounds = chart.getBoundingClientRect();
	const labels = [...chart.querySelectorAll("text:not([stroke])")].map(
		(text) => ({
			text: text.textContent,
			...text.getBoundingClientRect().toJSON(),
		}),
	);
	const overlap = (a, b) =>
		a !== b &&
		a.left < b.right &&
		b.left < a.right &&
		a.top < b.bottom &&
		b.top < a.bottom;
	return labels
		.filter(
			(label) =>
				label.left < bounds.left - 1 ||
				label.right > bounds.right + 1 ||
				labels.some((other) => overlap(label, other)),
		)
		.map(({ text }) => text);
}

for (const name of HOURLY_CASES) {
	test(`all six tabs show the input: ${name}`, async ({ app }) => {
		const given = makeHourlyCase(name);
		const { snapshot, air, prefs } = given;
		const hours = snapshot.hourly.slice(0, 48);
		const hourly = await Hourly.open(app, "temperature", given);
		await expect(app.heading(`Next ${hours.length} hours`)).toBeVisible();
		await hourly.drawAllRows(hours.length);

		for (const metric of Object.keys(METRIC_TABS)) {
			await hourly.show(metric);
			await expect
				.poll(() => hourly.readRows())
				.toEqual(
					hours.map((hour, index) => {
						const time = index
							? nameTime(hour.time, snapshot.timeZone, prefs.clock)
							: "Now";
						return expect.stringMatching(
							`^${time} ${listFacts(hour, air.hourly[index], prefs)[metric]}`,
						);
					}),
				);
			expect(await hourly.chart.innerHTML()).not.toMatch(/NaN|Infinity|−0°/);
			expect(await hourly.chart.evaluate(findClashes)).toEqual([]);
		}
	});
}

for (const fontSize of [16, 32]) {
	test(`nothing is cut off at 320 wide with ${(fontSize / 16) * 100}% text`, async ({
		app,
		page,
	}) => {
		await page.setViewportSize({ width: 320, height: 1600 });
		const browser = await page.context().newCDPSession(page);
		await browser.send("Page.setFontSizes", {
			fontSizes: { standard: fontSize },
		});
		const hourly = await Hourly.open(
			app,
			"temperature",
			makeHourlyCase("Kathmandu"),
		);

		for (const metric of Object.keys(METRIC_TABS)) {
			await hourly.show(metric);
			await expect(hourly.rows.first()).toBeVisible();
			expect(await hourly.chart.evaluate(findClashes)).toEqual([]);
			const spilled = await page
				.locator(
					":is([role=tab], [data-testid=readout], [data-testid=hour]) div",
				)
				.evaluateAll((boxes) =>
					boxes
						.filter(
							(box) => box.getBoundingClientRect().left + box.scrollWidth > 301,
						)
						.map((box) => box.textContent),
				);
			expect(spilled).toEqual([]);
		}
	});
}
