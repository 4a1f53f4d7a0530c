import { timeZoneSchema } from "@coatcheck/core/time/wallClock";
import { reportFailure } from "@coatcheck/server/reportFailure";
import {
	baseSettingsSchema,
	loadEnvFile,
	readSettings,
} from "@coatcheck/server/settings";
import { weatherSettingsSchema } from "@coatcheck/server/weather/settings";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { parseArgs } from "node:util";
import { z } from "zod/v3";
import { startDevBackend } from "./backend/startDevBackend";
import { DEV_API_PORT } from "./scenarios";
import { readRecording } from "./weather/recording";

const EXPO_PORT = "8081";

const settingsSchema = baseSettingsSchema.partial().and(weatherSettingsSchema);

async function main(): Promise<void> {
	loadEnvFile();
	const settings = readSettings(settingsSchema);
	const { values } = parseArgs({
		options: { recording: { type: "string" }, zone: { type: "string" } },
	});
	const recording =
		values.recording === undefined
			? undefined
			: await readRecording(
					values.recording,
					z.object({ zone: timeZoneSchema }).parse(values).zone,
				);

	const hasDatabase = settings.DATABASE_URL !== undefined;
	const hasRealWeather = settings.weatherKit !== null;
	console.log(
		hasDatabase
			? "Backend: the real server (its first start loads the towns)"
			: "Backend: in memory",
	);
	console.log(`Weather: ${hasRealWeather ? "Apple WeatherKit" : "samples"}`);

	// On every interface, like Expo itself, so that a phone can reach it.
	const backend = await startDevBackend({
		port: DEV_API_PORT,
		host: "0.0.0.0",
		recording,
		databaseUrl: settings.DATABASE_URL,
		weatherSettings: settings,
	});
	console.log(`\nCoatcheck: open http://localhost:${EXPO_PORT}\n`);

	const expo = spawn(
		process.execPath,
		[
			require.resolve("expo/bin/cli"),
			"start",
			__dirname,
			"--go",
			"--port",
			EXPO_PORT,
		],
		{
			stdio: "inherit",
			env: {
				...process.env,
				EXPO_OFFLINE: "1",
				EXPO_NO_TELEMETRY: "1",
				EXPO_PUBLIC_HAS_SCHEDULER: String(hasDatabase),
				EXPO_PUBLIC_REAL_WEATHER: String(hasRealWeather),
				EXPO_PUBLIC_RECORDING:
					recording &&
					JSON.stringify({
						position: recording.position,
						asOf: recording.snapshot.fetchedAt,
					}),
			},
		},
	);
	for (const signal of ["SIGINT", "SIGTERM"] as const) {
		process.on(signal, () => expo.kill(signal));
	}
	await once(expo, "exit");
	await backend.close();
	process.exitCode = expo.exitCode ?? 0;
}

main()
	.catch((error: unknown) => reportFailure("Coatcheck could not start", error))
	.finally(() => process.exit());
