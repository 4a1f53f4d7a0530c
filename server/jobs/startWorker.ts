import {
	Logger as QueueLogger,
	makeWorkerUtils,
	parseCronItems,
	run,
	type RunnerOptions,
	type Task,
} from "graphile-worker";
import type { Database } from "../db/database";
import { withAdvisoryLock } from "../db/lock";
import type { Logger } from "../logger";
import type { RecurringJob } from "./RecurringJob";

export const QUEUE_OPTIONS: RunnerOptions = {
	concurrency: 4,
	noHandleSignals: true,
	gracefulShutdownAbortTimeout: 0,
	// Only in batches is a job's completion retried while the database is away.
	preset: { worker: { completeJobBatchDelay: 0 } },
};

export interface Worker {
	/** Resolves when the worker has ended, asked to or not. */
	ended: Promise<void>;
	/** Waits for the jobs in hand. */
	stop(): Promise<void>;
}

/** Runs each job now and then on its schedule, shared with any other workers. */
export async function startWorker(
	{ db, logger }: { db: Database; logger: Logger },
	featureJobs: Record<string, RecurringJob>,
): Promise<Worker> {
	const connection = { pgPool: db.$client, logger: toQueueLogger(logger) };
	// This creates the queue's own tables, which two first starts would race for.
	const queue = await withAdvisoryLock(db, "queue", () =>
		makeWorkerUtils({ ...connection }),
	);
	const jobs = Object.entries<RecurringJob>({
		...featureJobs,
		forgetKilledJobs: {
			cron: "50 0 * * *",
			run: () => queue.cleanup({ tasks: ["DELETE_PERMAFAILED_JOBS"] }),
		},
	});
	// The key keeps at most one run of each job waiting.
	const toSpec = (name: string) => ({ jobKey: name, maxAttempts: 1 });
	const enqueue = (name: string) => queue.addJob(name, {}, toSpec(name));

	const toTask =
		(name: string, job: RecurringJob): Task =>
		async (_payload, { abortSignal }) => {
			// The queue would store and log the message, query parameters and all.
			await job
				.run({ signal: abortSignal, callForHelp: () => enqueue(name) })
				.catch((err: unknown) =>
					logger.error({ err, job: name }, "A job failed"),
				);
		};

	for (const [name] of jobs) await enqueue(name);
	const runner = await run({
		...connection,
		...QUEUE_OPTIONS,
		taskList: Object.fromEntries(
			jobs.map(([name, job]) => [name, toTask(name, job)]),
		),
		parsedCronItems: parseCronItems(
			jobs.map(([name, { cron }]) => ({
				task: name,
				match: cron,
				options: toSpec(name),
			})),
		),
	});
	return {
		ended: runner.promise,
		async stop() {
			await runner.stop();
			await queue.release();
		},
	};
}

function toQueueLogger(logger: Logger): QueueLogger {
	return new QueueLogger(() => (level: string, message) => {
		if (level === "error") logger.error(message);
		else if (level === "warning") logger.warn(message);
		else logger.debug(message);
	});
}
