import type { AlertServices } from "@coatcheck/server/alerts/AlertServices";
import type { RecurringJob } from "@coatcheck/server/jobs/RecurringJob";
import { startWorker, type Worker } from "@coatcheck/server/jobs/startWorker";
import { hasRealInstalls } from "./realInstalls";

export const SCHEDULER_OFF =
	"Scheduler: off, because this database holds real push tokens or purchases";

/**
 * A worker that never starts, or stops for good, once the database has real users:
 * with the dev stand-ins it would swallow their pushes and end their Plus.
 */
export async function startDevWorker(
	services: Pick<AlertServices, "db" | "logger">,
	jobs: Record<string, RecurringJob>,
): Promise<Worker> {
	let isOff = false;
	async function mayRun(): Promise<boolean> {
		if ((await hasRealInstalls(services.db)) && !isOff) {
			isOff = true;
			console.warn(SCHEDULER_OFF);
		}
		return !isOff;
	}
	if (!(await mayRun())) return { stop: async () => {} };

	const guard = ({ cron, run }: RecurringJob): RecurringJob => ({
		cron,
		// Stopping waits for this job, so the job can't wait for it.
		run: async (given) => ((await mayRun()) ? run(given) : void stop()),
	});
	const worker = await startWorker(
		services,
		Object.fromEntries(
			Object.entries(jobs).map(([name, job]) => [name, guard(job)]),
		),
	);
	let stopping: Promise<void> | undefined;
	const stop = (): Promise<void> => (stopping ??= worker.stop());
	return { stop };
}
