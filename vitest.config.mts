import { defineConfig } from "vitest/config";

export default defineConfig({
	resolve: { alias: { "@": import.meta.dirname } },
	test: {
		include: ["**/*.test.ts"],
		// A zone that no test place is in shows up any use of the device's own.
		env: { TZ: "America/Los_Angeles" },
		testTimeout: 60_000,
		hookTimeout: 180_000,
	},
});
