import { MINUTE_MS } from "@coatcheck/core/time/durations";
import { createAirJobs } from "./air/jobs";
import { prepareAirLookup } from "./air/lookup";
import { airSettingsSchema } from "./air/settings";
import { createAlertJobs } from "./alerts/jobs";
import { createWorkerWeather } from "./alerts/workerWeather";
import { createStoreCheck } from "./billing/createStoreCheck";
import { billingSettingsSchema } from "./billing/settings";
import { connectDatabase } from "./db/database";
import { migrateDatabase } from "./db/migrate";
import { startWorker } from "./jobs/startWorker";
import { createLogger } from "./logger";
import { createPushSenders } from "./push/createPushSenders";
import { pushSettingsSchema } from "./push/settings";
import { reportFailure } from "./reportFailure";
import { baseSettingsSchema, loadEnvFile, readSettings } from "./settings";
import { weatherSettingsSchema } from "./weather/settings";

const settingsSchema = baseSettingsSchema
	.and(weatherSettingsSchema)
	.and(pushSettingsSchema)
	.and(billingSettingsSchema)
	.and(airSettingsSchema);

async function main(): Promise<void> {
	loadEnvFile();
	const settings = readSettings(settingsSchema);
	const logger = createLogger(settings.LOG_LEVEL);
	const db = connectDatabase(settings.DATABASE_URL, logger, {
		// Long enough for an air import. The second frees a vanished worker's locks.
		query_timeout: 10 * MINUTE_MS,
		idle_in_transaction_session_timeout: 2 * MINUTE_MS,
	});
	await migrateDatabase(db);

	const basics = { db, logger, now: Date.now };
	const senders = createPushSenders(settings);
	for (const service of ["apns", "fcm", "appStore", "playStore"] as const) {
		if (!settings[service])
			logger.warn(
				{ service },
				"A service has no credentials, so it is not used",
			);
	}

	const stopAsked = new Promise((resolve) =>
		process.on("SIGTERM", resolve).on("SIGINT", resolve),
	);
	const worker = await startWorker(basics, {
		...createAirJobs(basics, settings),
		...createAlertJobs({
			...basics,
			senders,
			getSnapshot: createWorkerWeather(settings, basics),
			findAir: prepareAirLookup(db),
			storeCheck: createStoreCheck(settings),
		}),
	});
	logger.info("Working");
	await stopAsked;
	await worker.stop();
	await Promise.all(Object.values(senders).map((sender) => sender?.close()));
	await db.$client.end();
	logger.info("Stopped");
}

main().catch((error: unknown) => {
	reportFailure("The worker could not run", error);
	process.exit();
});
