import { SECOND_MS } from "@coatcheck/core/time/durations";
import {
	Logger as QueueLogger,
	makeWorkerUtils,
	parseCronItems,
	run,
	type RunnerOptions,
	type Task,
} from "graphile-worker";
import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import type { Database } from "../db/database";
import { withAdvisoryLock } from "../db/lock";
import type { Logger } from "../logger";
import type { RecurringJob } from "./RecurringJob";

const RESTART_PAUSE_MS = 3 * SECOND_MS;

export const QUEUE_OPTIONS: RunnerOptions = {
	concurrency: 4,
	noHandleSignals: true,
	gracefulShutdownAbortTimeout: 0,
	// Unbatched, a job that can't be marked as done is an unhandled rejection.
	preset: { worker: { completeJobBatchDelay: 0 } },
};

export interface Worker {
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

	const stopping = new AbortController();
	const { signal } = stopping;
	const stopAsked = once(signal, "abort");

	async function runQueue(): Promise<void> {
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
		const isStopAsked = await Promise.race([runner.promise, stopAsked]);
		if (isStopAsked) await runner.stop();
	}

	async function keepRunning(): Promise<void> {
		// The queue gives up when the database is away as a job ends.
		while (!signal.aborted) {
			await runQueue().catch((err: unknown) =>
				logger.error({ err }, "The job queue failed"),
			);
			await sleep(RESTART_PAUSE_MS, null, { signal }).catch(() => {});
		}
	}

	const running = keepRunning();
	return {
		async stop() {
			stopping.abort();
			await running;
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
