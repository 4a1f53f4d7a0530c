import { once } from "node:events";
import { writeFile } from "node:fs/promises";
import { request } from "node:http";
import { join } from "node:path";
import { beforeAll, expect, onTestFinished, test } from "vitest";
import {
	deployServer,
	run,
	startProgram,
	writeWeatherKitKey,
} from "../support/builtServer";
import { createEmptyDatabase } from "../support/database";
import { makeCaller } from "../support/server";
import { startWeatherKitServer } from "../support/weatherKitServer";

const WEATHER = "/weather?lat=51.45&lon=-2.59&timeZone=Europe/London";

let folder, env, servers;
const startServer = (more?) =>
	startProgram(folder, ["dist/main.js"], { ...env, ...more });
const runProgram = (args, more?) =>
	run(process.execPath, args, { cwd: folder, env: { ...env, ...more } });

beforeAll(async () => {
	const [database, deployment] = await Promise.all([
		createEmptyDatabase(),
		deployServer(),
	]);
	folder = deployment.folder;
	env = { DATABASE_URL: database.url };
	servers = await Promise.all([startServer(), startServer()]);
	return async () => {
		await Promise.all(servers.map((server) => server.stop()));
		await Promise.all([database.drop(), deployment.remove()]);
	};
});

test("of two servers started at once on an empty database, one loads the towns for both", async () => {
	const logs = servers.flatMap((server) => server.logs);
	expect(logs.filter(({ msg }) => msg.startsWith("Loading"))).toHaveLength(1);
	for (const { url } of servers)
		expect((await makeCaller(url).get("/towns?q=東京")).body).toMatchObject([
			{ name: "Tokyo" },
		]);
});

test("a service without credentials is reported once and answers 503", async () => {
	const [{ url, logs }] = servers;
	const caller = makeCaller(url);
	await caller.register();
	expect((await caller.get(WEATHER)).status).toBe(503);
	expect(
		(
			await caller.put("purchase", {
				store: "google",
				purchaseToken: "dev.active",
			})
		).status,
	).toBe(503);
	expect(logs.filter(({ msg }) => msg.includes("no credentials"))).toHaveLength(
		3,
	);
});

test("with a key it serves WeatherKit's weather", async () => {
	const apple = await startWeatherKitServer();
	onTestFinished(apple.close);
	const server = await startServer(
		await writeWeatherKitKey(folder, apple.access),
	);
	onTestFinished(server.stop);
	expect((await makeCaller(server.url).get(WEATHER)).body.daily).toHaveLength(
		10,
	);
});

test("told to stop, it finishes the request under way and exits cleanly", async () => {
	const { url, stop } = await startServer();
	const { id, install, get } = makeCaller(url);
	const upload = request(`${url}/installs`, {
		method: "POST",
		headers: {
			"X-Install-Id": id,
			"Content-Type": "application/json",
			Expect: "100-continue",
		},
	});
	await once(upload, "continue");

	const exitCode = stop();
	await expect
		.poll(() => get("/health").catch(() => "closed"), { timeout: 30_000 })
		.toBe("closed");
	const [response] = await once(
		upload.end(JSON.stringify(install)),
		"response",
	);

	expect(response.resume().statusCode).toBe(201);
	expect(await exitCode).toBe(0);
});

test("a bad setting or database stops it with one line", async () => {
	await expect(
		runProgram(["dist/main.js"], { DATABASE_URL: "" }),
	).rejects.toMatchObject({
		code: 1,
		stderr: "The server could not start: DATABASE_URL: Required\n",
	});
	await expect(
		runProgram(["dist/main.js"], {
			DATABASE_URL: env.DATABASE_URL.replace("_test_", "_none_"),
		}),
	).rejects.toMatchObject({
		code: 1,
		stderr: expect.stringMatching(
			/^The server could not start: .*coatcheck_none.*\n$/,
		),
	});
});

test("the air commands run from the build", async () => {
	const time = new Date(Date.now() - 600_000).toISOString();
	await writeFile(
		join(folder, "air.csv"),
		`station,latitude,longitude,time,pm25\nQuay,51.45,-2.59,${time},80\n`,
	);
	await runProgram(["dist/air-import.js", "air.csv"]);
	const { stdout } = await runProgram([
		"dist/air-lookup.js",
		"--lat=51.45",
		"--lon=-2.59",
	]);
	expect(JSON.parse(stdout)).toMatchObject({ index: 4, station: "Quay" });
});

test("the worker runs from the build, and stops cleanly", async () => {
	const worker = runProgram(["dist/worker.js"]);
	let output = "";
	worker.child.stdout.on("data", (text) => (output += text));
	await expect.poll(() => output, { timeout: 50_000 }).toContain("Working");
	worker.child.kill("SIGTERM");
	expect((await worker).stderr).toBe("");
});
