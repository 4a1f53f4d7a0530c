import { fork } from "node:child_process";
import { once } from "node:events";

/** The dev backend on the real server, in a process of its own, for browser tests. */
export async function forkRealBackend(databaseUrl, port = 0, env = {}) {
	const child = fork(
		"test/support/realBackendProcess.ts",
		[databaseUrl, port],
		{
			execArgv: ["--import", "tsx"],
			env: { ...process.env, ...env },
		},
	);
	const exited = once(child, "exit");
	const [url] = await Promise.race([once(child, "message"), exited]);
	if (!child.connected) throw new Error("The real backend did not start");
	return {
		url,
		async close() {
			child.kill("SIGKILL");
			await exited;
		},
	};
}
