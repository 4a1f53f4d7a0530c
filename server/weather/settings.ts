import { z } from "zod/v3";
import { wholeNumber } from "../settings";
import {
	allOrNone,
	appIdSchema,
	appleIdSchema,
	appleKeyFile,
} from "../vendors/credentials";
import type { WeatherKitAccess } from "./weatherKit";

/** Apple's 500,000 free calls, spread over the longest month. */
const FREE_DAILY_CALLS = 16_000;

const accessSchema = allOrNone({
	WEATHERKIT_KEY_FILE: appleKeyFile,
	WEATHERKIT_KEY_ID: appleIdSchema,
	WEATHERKIT_TEAM_ID: appleIdSchema,
	WEATHERKIT_SERVICE_ID: appIdSchema,
	WEATHERKIT_URL: z
		.string()
		.url()
		.regex(/^https?:\/\//, "Expected an http or https address")
		.default("https://weatherkit.apple.com"),
}).transform((env): { weatherKit: WeatherKitAccess | null } => ({
	weatherKit: env && {
		url: env.WEATHERKIT_URL.replace(/\/$/, ""),
		key: env.WEATHERKIT_KEY_FILE,
		keyId: env.WEATHERKIT_KEY_ID,
		teamId: env.WEATHERKIT_TEAM_ID,
		serviceId: env.WEATHERKIT_SERVICE_ID,
	},
}));

export const weatherSettingsSchema = accessSchema.and(
	z.object({ WEATHERKIT_DAILY_BUDGET: wholeNumber(FREE_DAILY_CALLS) }),
);
export type WeatherSettings = z.infer<typeof weatherSettingsSchema>;
