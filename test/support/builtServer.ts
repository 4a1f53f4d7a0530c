import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { cp, mkdir, mkdtemp, rm, symlink, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { dirname, join, resolve } from "node:path";
import { createInterface } from "node:readline";
import { promisify } from "node:util";

export const run = promisify(execFile);

/** Builds the server into a folder that has its production dependencies and no others. */
export async function deployServer() {
	const folder = await mkdtemp(join(tmpdir(), "coatcheck-server-"));
	await run("npm", ["run", "build:server", "--", join(folder, "dist")]);
	for (const name of ["package.json", "migrations"])
		await cp(join("server", name), join(folder, name), { recursive: true });
	const { stdout } = await run("npm", [
		"query",
		'[name="@coatcheck/server"] > .prod:not(.workspace)',
	]);
	for (const { name, location } of JSON.parse(stdout)) {
		const link = join(folder, "node_modules", name);
		await mkdir(dirname(link), { recursive: true });
		await symlink(resolve(location), link);
	}
	return { folder, remove: () => rm(folder, { recursive: true }) };
}

/** The settings that lead a server to this WeatherKit. */
export async function writeWeatherKitKey(folder, access) {
	await writeFile(join(folder, "weather.p8"), access.key);
	return {
		WEATHERKIT_KEY_FILE: join(folder, "weather.p8"),
		WEATHERKIT_KEY_ID: access.keyId,
		WEATHERKIT_TEAM_ID: access.teamId,
		WEATHERKIT_SERVICE_ID: access.serviceId,
		WEATHERKIT_URL: access.url,
	};
}

/** Runs Node until it logs its port. `stop` gives the exit code. */
export async function startProgram(cwd, args, env) {
	const child = spawn(process.execPath, args, {
		cwd,
		env: { NODE_ENV: "production", HOST: "127.0.0.1", PORT: "0", ...env },
		stdio: ["ignore", "pipe", "inherit"],
	});
	const ended = once(child, "close");
	const logs = [];
	const port = await new Promise((onPort, onFailure) => {
		createInterface(child.stdout).on("line", (line) => {
			logs.push(JSON.parse(line));
			if (logs.at(-1).port) onPort(logs.at(-1).port);
		});
		ended.then(() => onFailure(new Error(`${args.at(-1)} did not start`)));
	});
	return {
		url: `http://127.0.0.1:${port}`,
		logs,
		async stop() {
			child.kill("SIGTERM");
			return (await ended)[0];
		},
	};
}
