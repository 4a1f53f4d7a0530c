import { defineConfig } from "@playwright/test";
import { launchOptions } from "./test/support/chromium";

export default defineConfig({
	testDir: "test/browser",
	testMatch: "*.spec.ts",
	globalSetup: "./test/browser/support/buildDevApp.ts",
	fullyParallel: true,
	forbidOnly: true,
	workers: 2,
	timeout: 120_000,
	expect: { timeout: 20_000 },
	reporter: "list",
	use: {
		launchOptions,
		viewport: { width: 390, height: 844 },
		colorScheme: "dark",
		locale: "en-IE",
		// A zone that no test place is in shows up any use of the device's own.
		timezoneId: "America/Los_Angeles",
		screenshot: "only-on-failure",
	},
});
