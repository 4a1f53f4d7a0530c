import { BUNDLING } from "@coatcheck/server/bundling";
import { build } from "esbuild";
import { fork } from "node:child_process";
import { once } from "node:events";

/** Where it finds the server's dependencies. */
const BUILT_WORKER = "server/node_modules/.cache/alertWorker.mjs";
let building;

/** A worker built as for release, in its own process. See `alertWorkerProcess` for what `start` takes. */
export async function forkAlertWorker() {
	await (building ??= build({
		...BUNDLING,
		entryPoints: ["test/support/alertWorkerProcess.ts"],
		outfile: BUILT_WORKER,
	}));
	const child = fork(BUILT_WORKER, { execArgv: [] });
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
