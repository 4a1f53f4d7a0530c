import { describeInvalid } from "@coatcheck/core/api/errors";
import type { Parser } from "@coatcheck/core/api/lenient";
import { existsSync } from "node:fs";
import { z } from "zod/v3";

export function wholeNumber(
	fallback: number,
	{ min = 1, max = 1e9 }: { min?: number; max?: number } = {},
): Parser<number> {
	return z
		.string()
		.default(String(fallback))
		.refine(
			(text) =>
				/^\d+$/.test(text) && Number(text) >= min && Number(text) <= max,
			`Expected a whole number from ${min} to ${max}`,
		)
		.transform(Number);
}

/** What every program needs. An entry point adds its features' own with `.and()`. */
export const baseSettingsSchema = z.object({
	DATABASE_URL: z
		.string()
		.regex(
			/^postgres(ql)?:\/\//,
			"Expected postgres://user@host:port/database",
		),
	LOG_LEVEL: z
		.enum(["debug", "info", "warn", "error", "silent"])
		.default("info"),
});

/** Adds the working directory's `.env`, if any, to the environment, which wins. */
export function loadEnvFile(): void {
	if (existsSync(".env")) process.loadEnvFile(".env");
}

/** Throws an error that names the setting at fault. An empty value counts as unset. */
export function readSettings<Settings>(
	schema: Parser<Settings>,
	env: Record<string, string | undefined> = process.env,
): Settings {
	const given = Object.entries(env)
		.map(([name, value]) => [name, value?.trim()])
		.filter(([, value]) => value);
	const parsed = schema.safeParse(Object.fromEntries(given));
	if (parsed.success) return parsed.data;
	throw new Error(describeInvalid(parsed.error));
}
