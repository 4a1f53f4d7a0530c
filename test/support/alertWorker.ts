// A worker process for tests to fork: a fixed clock, fine weather and loopback senders.
import { NO_AIR_READING } from "@coatcheck/core/air/report";
import { toInstant } from "@coatcheck/core/time/instant";
import { createAlertJobs } from "@coatcheck/server/alerts/jobs";
import { connectDatabase } from "@coatcheck/server/db/database";
import { startWorker } from "@coatcheck/server/jobs/startWorker";
import { createLogger } from "@coatcheck/server/logger";
import { createApnsSender } from "@coatcheck/server/push/apnsSender";
import { connectToFcm } from "./fcmServer";
import { makeSnapshot } from "./weather";

process.once("message", async ({ url, time, apns, fcm }) => {
	const now = () => time;
	const logger = createLogger("error");
	const services = {
		now,
		logger,
		db: connectDatabase(url, logger, {
			max: 4,
			connectionTimeoutMillis: 60_000,
		}),
		senders: { ios: createApnsSender(apns), android: connectToFcm(fcm, now) },
		getSnapshot: async () => makeSnapshot({ at: toInstant(time) }),
		findAir: async () => NO_AIR_READING,
	};
	await startWorker(services, createAlertJobs(services));
});
