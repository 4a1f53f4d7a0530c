import { pruneInstalls } from "../installs/pruneInstalls";
import { recheckPurchases, type PurchaseServices } from "../installs/purchases";
import type { RecurringJob } from "../jobs/RecurringJob";
import type { AlertServices } from "./AlertServices";
import { pruneAlertLog } from "./pruneAlertLog";
import { sendDue } from "./sendDue";

const EVERY_MINUTE = "* * * * *";

export function createAlertJobs(
	services: AlertServices & PurchaseServices,
): Record<string, RecurringJob> {
	return {
		sendDue: {
			cron: EVERY_MINUTE,
			run: ({ signal, callForHelp }) =>
				sendDue(services, { signal, onBacklog: callForHelp }),
		},
		recheckPurchases: {
			cron: EVERY_MINUTE,
			run: ({ signal }) => recheckPurchases(services, signal),
		},
		pruneInstalls: {
			cron: "45 0 * * *",
			run: () => pruneInstalls(services.db, services.now()),
		},
		pruneAlertLog: {
			cron: "40 * * * *",
			run: () => pruneAlertLog(services.db, services.now()),
		},
	};
}
