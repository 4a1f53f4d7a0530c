import { test as base, expect } from "@playwright/test";
import { startDevBackend } from "../../../dev/backend/startDevBackend";
import { serveExport } from "../../support/expo";
import { App } from "./App";

export { expect };

const perWorker = (start) => [
	async ({ browserName: _ }, provide) => {
		const server = await start();
		await provide(server);
		await server.close();
	},
	{ scope: "worker" },
];

export const test = base.extend({
	site: perWorker(() => serveExport("dev/dist")),
	backend: perWorker(() => startDevBackend()),

	/** Any error in the console fails the test, but for a request that failed. */
	app: async ({ page, site, backend }, provide) => {
		const errors = [];
		page.on("pageerror", (error) => errors.push(error.stack));
		page.on("console", (message) => {
			if (
				message.type() === "error" &&
				!message.text().startsWith("Failed to load resource")
			) {
				errors.push(message.text());
			}
		});
		await provide(new App(page, site.url, backend.url));
		expect(errors).toEqual([]);
	},
});
