import { availableParallelism } from "node:os";
import { defaultExclude, defineConfig } from "vitest/config";

const SERVER_TESTS = ["{server,test/server,dev/backend}/**/*.test.ts"];

export default defineConfig({
	resolve: { alias: { "@": import.meta.dirname } },
	test: {
		// A zone that no test place is in shows up any use of the device's own.
		env: { TZ: "America/Los_Angeles" },
		testTimeout: 60_000,
		hookTimeout: 180_000,
		// More would pass PostgreSQL's default of 100 connections.
		maxWorkers: Math.min(6, availableParallelism()),
		projects: [
			{
				extends: true,
				test: {
					name: "app",
					include: ["**/*.test.ts"],
					exclude: [...defaultExclude, ...SERVER_TESTS],
				},
			},
			{
				extends: true,
				test: {
					name: "server",
					include: SERVER_TESTS,
					globalSetup: "test/support/requireDatabase.ts",
				},
			},
		],
	},
});
