import { expect } from "@playwright/test";
import { makePlace } from "../../support/places";

export const makePlaces = (...names) =>
	names.map((name, sortOrder) => makePlace(name, { sortOrder }));

/** Options for `app.open`: past the preview, with Plus and notifications allowed. */
export const withPlaces = (saved, { devPush, stores, ...options } = {}) => ({
	plan: "monthly",
	ageDays: 4,
	...options,
	stores: {
		places: { saved },
		devPush: { permission: "granted", ...devPush },
		...stores,
	},
});

/** What the server was last sent at a path that ends so. */
export const readLastSent = (app, ending) =>
	app.requests.findLast(({ path, body }) => body && path.endsWith(ending))
		?.body;

export const findToggle = (app, name) =>
	app.page.getByRole("switch", { name, exact: true });

export const findTimeField = (app, name) =>
	app.page.getByRole("textbox", { name, exact: true });

/** The gesture library attaches a moment after the rows are drawn. */
export const waitForHandles = (app) =>
	expect(
		app
			.button(/^Sort /)
			.last()
			.locator(".."),
	).toHaveCSS("touch-action", "none");
