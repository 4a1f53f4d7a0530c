export interface JobRun {
	/** Aborts when the worker is asked to stop. */
	signal: AbortSignal;
	/** Queues another run now, for any worker with a free slot. */
	callForHelp(): Promise<unknown>;
}

/** It carries no payload and is not retried: its next run finds what is left. */
export interface RecurringJob {
	/** A crontab pattern, in UTC. */
	cron: string;
	run(run: JobRun): Promise<unknown>;
}
