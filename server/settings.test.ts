import { readFileSync } from "node:fs";
import { parseEnv } from "node:util";
import { expect, test } from "vitest";
import { airSettingsSchema } from "./air/settings";
import { billingSettingsSchema } from "./billing/settings";
import { httpSettingsSchema } from "./http/settings";
import { pushSettingsSchema } from "./push/settings";
import { baseSettingsSchema, readSettings } from "./settings";
import { weatherSettingsSchema } from "./weather/settings";

const schema = baseSettingsSchema
	.and(httpSettingsSchema)
	.and(weatherSettingsSchema)
	.and(airSettingsSchema)
	.and(pushSettingsSchema)
	.and(billingSettingsSchema);

const DATABASE_URL = "postgres://coatcheck@127.0.0.1/coatcheck";

test("a copy of .env.example needs only the database, and gives the defaults", () => {
	const example = parseEnv(readFileSync(".env.example", "utf8"));
	const settings = readSettings(schema, { ...example, DATABASE_URL });
	expect(settings).toEqual(readSettings(schema, { DATABASE_URL }));
	expect(settings).toMatchObject({ PORT: 3000, weatherKit: null });
});

test.each([
	[{ DATABASE_URL: " " }, "DATABASE_URL: Required"],
	[{ DATABASE_URL: "localhost" }, "DATABASE_URL: Expected postgres://"],
	[{ PORT: "eighty" }, "PORT: Expected a whole number from 0 to 65535"],
	[{ PORT: "70000" }, "PORT: Expected a whole number from 0 to 65535"],
	[{ TRUSTED_PROXIES: "true" }, "TRUSTED_PROXIES: Expected a whole number"],
	[
		{ WEATHERKIT_DAILY_BUDGET: "0" },
		"WEATHERKIT_DAILY_BUDGET: Expected a whole number from 1",
	],
	[
		{ WEATHERKIT_DAILY_BUDGET: "16.000" },
		"WEATHERKIT_DAILY_BUDGET: Expected a whole number from 1",
	],
	[{ WEATHERKIT_KEY_ID: "KEY1234567" }, "WEATHERKIT_KEY_FILE: Required"],
	[
		{ WEATHERKIT_KEY_FILE: "package.json" },
		"WEATHERKIT_KEY_FILE: Expected the path of a .p8 key",
	],
])("%j is refused by name", (env, message) => {
	expect(() => readSettings(schema, { DATABASE_URL, ...env })).toThrow(message);
});
