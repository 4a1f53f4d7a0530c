import { createApp } from "@coatcheck/server/app";
import { createStoreCheck } from "@coatcheck/server/billing/createStoreCheck";
import { httpSettingsSchema } from "@coatcheck/server/http/settings";
import { readGeoNames } from "@coatcheck/server/towns/geoNames";
import { loadTowns } from "@coatcheck/server/towns/loadTowns";
import { createWeatherProvider } from "@coatcheck/server/weather/createWeatherProvider";
import { randomUUID } from "node:crypto";
import { listen } from "../../dev/backend/listen";
import { silentLogger } from "./database";
import { recordLogs } from "./logs";
import { startWeatherKitServer } from "./weatherKitServer";

export const NO_LIMITS = {
	INSTALL_REQUESTS_PER_MINUTE: "1000000000",
	ADDRESS_REQUESTS_PER_MINUTE: "1000000000",
	ADDRESS_WEATHER_CALLS_PER_HOUR: "1000000000",
};

/** Only the larger towns, which also spares a starting server the full load. */
export function loadFewTowns(db) {
	async function* readLarge() {
		for await (const town of readGeoNames())
			if (town.population > 60_000) yield town;
	}
	return loadTowns(db, silentLogger, readLarge());
}

/** The production routes on `db`, with WeatherKit on loopback and no store. */
export async function startTestServer(db, env = {}) {
	const weatherKit = await startWeatherKitServer();
	const logs = recordLogs();
	const basics = { db, logger: logs.logger, now: Date.now };
	const weatherSettings = {
		weatherKit: weatherKit.access,
		WEATHERKIT_DAILY_BUDGET: 1e6,
	};
	const { url, close } = await listen(
		createApp(httpSettingsSchema.parse({ ...NO_LIMITS, ...env }), {
			...basics,
			weather: createWeatherProvider(weatherSettings, basics),
			storeCheck: createStoreCheck({ appStore: null, playStore: null }),
		}),
	);
	return {
		url,
		logs,
		weatherKit,
		close: () => Promise.all([close(), weatherKit.close()]),
	};
}

/** One install's calls. A string is sent as it is, any other body as JSON. */
export function makeCaller(url, id = randomUUID()) {
	async function send(method, path, body?, headers?) {
		const response = await fetch(url + path, {
			method,
			headers: {
				"X-Install-Id": id,
				"Content-Type": "application/json",
				...headers,
			},
			body: typeof body === "string" ? body : JSON.stringify(body),
		});
		const text = await response.text();
		return {
			status: response.status,
			headers: response.headers,
			body: text && JSON.parse(text),
		};
	}
	const install = {
		installId: id,
		platform: "android",
		firstLaunchAt: "2026-01-01T00:00:00Z",
		pushToken: null,
	};
	return {
		id,
		install,
		send,
		get: (path, headers?) => send("GET", path, undefined, headers),
		put: (resource, body) => send("PUT", `/installs/${id}/${resource}`, body),
		register: (changes?) =>
			send("POST", "/installs", { ...install, ...changes }),
		remove: () => send("DELETE", `/installs/${id}`),
	};
}
