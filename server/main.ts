import { createApp } from "./app";
import { createStoreCheck } from "./billing/createStoreCheck";
import { billingSettingsSchema } from "./billing/settings";
import { serve } from "./http/serve";
import { httpSettingsSchema } from "./http/settings";
import { createLogger } from "./logger";
import { openDatabase } from "./openDatabase";
import { reportFailure } from "./reportFailure";
import { baseSettingsSchema, loadEnvFile, readSettings } from "./settings";
import { createWeatherProvider } from "./weather/createWeatherProvider";
import { weatherSettingsSchema } from "./weather/settings";

const settingsSchema = baseSettingsSchema
	.and(httpSettingsSchema)
	.and(weatherSettingsSchema)
	.and(billingSettingsSchema);

async function main(): Promise<void> {
	loadEnvFile();
	const settings = readSettings(settingsSchema);
	const logger = createLogger(settings.LOG_LEVEL);
	const db = await openDatabase(
		settings.DATABASE_URL,
		logger,
		settings.DATABASE_POOL_SIZE,
	);
	const basics = { db, logger, now: Date.now };
	const app = createApp(settings, {
		...basics,
		weather: createWeatherProvider(settings, basics),
		storeCheck: createStoreCheck(settings),
	});
	if (!settings.appStore)
		logger.warn(
			"The App Store has no credentials, so its purchases can't be checked",
		);
	if (!settings.playStore)
		logger.warn(
			"Google Play has no credentials, so its purchases can't be checked",
		);

	const server = await serve(app, { port: settings.PORT, host: settings.HOST });
	const stopAsked = new Promise((resolve) =>
		process.on("SIGTERM", resolve).on("SIGINT", resolve),
	);
	logger.info({ port: server.port }, "Listening");
	await stopAsked;
	await server.close();
	await db.$client.end();
	logger.info("Stopped");
}

main().catch((error: unknown) => {
	reportFailure("The server could not start", error);
	process.exit();
});
