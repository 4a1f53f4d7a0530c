import { fork } from "node:child_process";
import { once } from "node:events";

/** A worker in a process of its own. See `alertWorkerProcess` for what `start` takes. */
export async function forkAlertWorker() {
	const child = fork("test/support/alertWorkerProcess.ts", {
		execArgv: ["--import", "tsx"],
	});
	const exited = once(child, "exit");
	await once(child, "message");

	const worker = {
		sentCount: 0,
		peakBytes: 0,
		errors: [],
		start: (options) => child.send(options),
		async kill() {
			child.kill("SIGKILL");
			await exited;
		},
	};
	child.on("message", ({ line, bytes = 0 }) => {
		worker.peakBytes = Math.max(worker.peakBytes, bytes);
		worker.sentCount += line?.pushes?.sent ?? 0;
		if (line?.level === "error") worker.errors.push(line);
	});
	return worker;
}
