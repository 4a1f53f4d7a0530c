import { toInstant } from "@coatcheck/core/time/instant";
import { prepareAirLookup } from "@coatcheck/server/air/lookup";
import { createAlertJobs } from "@coatcheck/server/alerts/jobs";
import { createWorkerWeather } from "@coatcheck/server/alerts/workerWeather";
import { connectDatabase } from "@coatcheck/server/db/database";
import { startWorker } from "@coatcheck/server/jobs/startWorker";
import { createLogger } from "@coatcheck/server/logger";
import { createApnsSender } from "@coatcheck/server/push/apnsSender";
import { connectToFcm } from "./fcmServer";
import { makeSnapshot } from "./weather";

const NO_OP_SENDER = { send: async () => ({ kind: "sent" }) };

// The clock stands at `time`. A loopback service left out is replaced by fine weather or a no-op.
process.once(
	"message",
	async ({ url, poolSize, time, weatherKit, apns, fcm }) => {
		const now = () => time;
		const logger = createLogger("info", {
			write: (line) => process.send({ line: JSON.parse(line) }),
		});
		const db = connectDatabase(url, logger, {
			max: poolSize,
			connectionTimeoutMillis: 60_000,
		});
		const basics = { db, logger, now };
		const settings = { weatherKit, WEATHERKIT_DAILY_BUDGET: 1e9 };
		const jobs = createAlertJobs({
			...basics,
			senders: {
				ios: apns ? createApnsSender(apns) : NO_OP_SENDER,
				android: fcm ? connectToFcm(fcm, now) : NO_OP_SENDER,
			},
			findAir: prepareAirLookup(db),
			getSnapshot: weatherKit
				? createWorkerWeather(settings, basics)
				: async () => makeSnapshot({ at: toInstant(time) }),
		});
		await startWorker(basics, jobs);
	},
);

process.on("disconnect", () => process.exit());
setInterval(() => process.send({ bytes: process.memoryUsage.rss() }), 50);
