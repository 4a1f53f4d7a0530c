import {
	REQUEST_TIMEOUT_MS,
	type WeatherQuery,
} from "@coatcheck/core/api/lookups";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@coatcheck/core/time/durations";
import { toInstant } from "@coatcheck/core/time/instant";
import { mapWeatherKit } from "@coatcheck/core/weather/mapWeatherKit";
import {
	FORECAST_HOURS,
	type Snapshot,
} from "@coatcheck/core/weather/snapshot";
import { importPKCS8, SignJWT } from "jose";
import { LRUCache } from "lru-cache";
import { limitSize } from "./limitSize";

/** Leaves time for our refusal to reach the app before it gives up. */
const WEATHERKIT_TIMEOUT_MS = REQUEST_TIMEOUT_MS - 2 * SECOND_MS;
/** Ten days of hours come to about an eighth of this. */
const MAX_REPLY_MB = 2;

const DATA_SETS = "currentWeather,forecastHourly,forecastDaily";

export interface WeatherKitAccess {
	url: string;
	/** The text of the .p8 file. */
	key: string;
	keyId: string;
	teamId: string;
	serviceId: string;
}

export class WeatherKitRefusal extends Error {
	readonly status: number;

	/** Apple's body repeats the coordinates, so none of it is kept. */
	constructor(status: number, body: string) {
		super(`WeatherKit answered ${status}${explainRefusal(status, body)}`);
		this.status = status;
	}
}

function explainRefusal(status: number, body: string): string {
	if (body.includes("OVER_QUOTA")) return ": the month's quota is spent";
	return status === 401 || status === 403
		? ": check the WEATHERKIT settings and this machine's clock"
		: "";
}

/** One call to Apple's REST API. */
export async function fetchWeatherKit(
	access: WeatherKitAccess,
	query: WeatherQuery,
	now: number,
	signal = AbortSignal.timeout(WEATHERKIT_TIMEOUT_MS),
): Promise<Snapshot> {
	const { lat, lon, timeZone } = query;
	const response = await fetch(
		`${access.url}/api/v1/weather/en/${lat}/${lon}?${listParameters(query, now)}`,
		{
			headers: { Authorization: `Bearer ${await tokens.forceFetch(access)}` },
			signal,
		},
	).then((reply) => limitSize(reply, MAX_REPLY_MB));
	if (!response.ok)
		throw new WeatherKitRefusal(response.status, await response.text());
	return mapWeatherKit(await response.json(), { timeZone, fetchedAt: now });
}

function listParameters(
	{ timeZone, country }: WeatherQuery,
	now: number,
): URLSearchParams {
	const formatHour = (hoursAhead: number): string =>
		toInstant(now - (now % HOUR_MS) + hoursAhead * HOUR_MS).replace(".000", "");
	return new URLSearchParams({
		dataSets: country ? `${DATA_SETS},weatherAlerts` : DATA_SETS,
		timezone: timeZone,
		// The margins cover zones whose hours start at half past, and time in caches.
		hourlyStart: formatHour(-1),
		hourlyEnd: formatHour(FORECAST_HOURS + 2),
		// Apple documents the first name; its users report that only the second works.
		...(country && { countryCode: country, country }),
	});
}

const tokens = new LRUCache<WeatherKitAccess, string>({
	max: 1,
	ttl: MINUTE_MS,
	ignoreFetchAbort: true,
	fetchMethod: signToken,
});

async function signToken(access: WeatherKitAccess): Promise<string> {
	const { key, keyId, teamId, serviceId } = access;
	// Backdated, as Apple refuses a token from a clock that runs ahead of its own.
	return new SignJWT({ iss: teamId, sub: serviceId })
		.setProtectedHeader({
			alg: "ES256",
			kid: keyId,
			id: `${teamId}.${serviceId}`,
		})
		.setIssuedAt("5 minutes ago")
		.setExpirationTime("30 minutes")
		.sign(await importPKCS8(key, "ES256"));
}
