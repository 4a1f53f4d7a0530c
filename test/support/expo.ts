import express from "express";
import { execFile } from "node:child_process";
import { resolve } from "node:path";
import { promisify } from "node:util";
import { listen } from "../../dev/backend/listen";

export function runExpo(project, args, env = {}) {
	return promisify(execFile)(
		process.execPath,
		[resolve("node_modules/expo/bin/cli"), ...args],
		{
			cwd: project,
			env: {
				...process.env,
				NODE_ENV: "production",
				CI: "1",
				EXPO_OFFLINE: "1",
				EXPO_NO_TELEMETRY: "1",
				EXPO_NO_DOTENV: "1",
				...env,
			},
			maxBuffer: 2 ** 26,
		},
	);
}

/** Serves a web export as a static host would, with every route leading to the app. */
export function serveExport(folder) {
	const root = resolve(folder);
	return listen(
		express()
			.use(express.static(root))
			.use((_request, response) => response.sendFile("index.html", { root })),
	);
}
