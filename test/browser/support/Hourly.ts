import { expect } from "@playwright/test";

export const METRIC_TABS = {
	temperature: "Temperature",
	air: "Air quality",
	wind: "Wind",
	humidity: "Humidity",
	rain: "Rain",
	uv: "UV",
};

/** The Hourly screen of a Plus user. */
export class Hourly {
	constructor(app) {
		const { page } = app;
		Object.assign(this, {
			app,
			page,
			slider: page.getByRole("slider"),
			chart: page.getByTestId("chart"),
			readout: page.getByTestId("readout"),
			summary: page.getByTestId("summary"),
			rows: page.getByTestId("hour"),
		});
	}

	static async open(app, metric, { snapshot, air, at, prefs = {} }) {
		await app.serve("/weather", snapshot);
		if (air) await app.serve("/air-quality", air);
		await app.open({
			path: `/hourly/${metric}`,
			plan: "monthly",
			at,
			stores: { settings: prefs },
		});
		return new Hourly(app);
	}

	async show(metric) {
		await this.app.tab(METRIC_TABS[metric]).click();
		await expect(this.slider).toHaveAccessibleName(
			`${METRIC_TABS[metric]} by hour`,
		);
	}

	/** The middle of an hour's column, on the page. */
	async locate(index) {
		const last = Number(await this.slider.getAttribute("aria-valuemax"));
		const { x, y, width, height } = await this.page
			.getByTestId("gridlines")
			.evaluate((lines) => lines.getBoundingClientRect().toJSON());
		return { x: x + ((index + 0.5) / (last + 1)) * width, y: y + height / 2 };
	}

	expectChosen(text) {
		return expect(this.slider).toHaveAttribute("aria-valuetext", text);
	}

	async readRows() {
		const rows = await this.rows.allInnerTexts();
		return rows.map((row) => row.replace(/\s+/g, " "));
	}

	/** Scrolls down the list, which draws its rows as they come near, and back up. */
	async drawAllRows(count) {
		await expect
			.poll(
				() =>
					this.rows.evaluateAll((rows) => {
						rows.at(-1)?.scrollIntoView();
						return rows.length;
					}),
				{ intervals: [50] },
			)
			.toBe(count);
		await this.app.tab("Temperature").scrollIntoViewIfNeeded();
	}
}
