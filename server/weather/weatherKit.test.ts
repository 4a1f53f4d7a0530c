import { makeAppleKey } from "@/test/support/keys";
import { MORNING } from "@/test/support/weather";
import { startWeatherKitServer } from "@/test/support/weatherKitServer";
import { buildOutlook } from "@coatcheck/core/weather/outlook";
import {
	SNAPSHOT_FRESH_MS,
	snapshotSchema,
} from "@coatcheck/core/weather/snapshot";
import { beforeEach, expect, test } from "vitest";
import { fetchWeatherKit } from "./weatherKit";

const NOW = Date.parse(MORNING);
const BRISTOL = { lat: 51.45, lon: -2.59, timeZone: "Europe/London" };

let apple;
beforeEach(async () => {
	apple = await startWeatherKitServer(() => NOW);
	return apple.close;
});

test("signs its token and asks for just what the app shows", async () => {
	const snapshot = await fetchWeatherKit(
		apple.access,
		{ ...BRISTOL, country: "GB" },
		NOW,
	);

	expect(apple.calls).toEqual([
		{
			lat: "51.45",
			lon: "-2.59",
			dataSets: "currentWeather,forecastHourly,forecastDaily,weatherAlerts",
			timezone: "Europe/London",
			hourlyStart: "2027-03-02T07:00:00Z",
			hourlyEnd: "2027-03-04T10:00:00Z",
			countryCode: "GB",
			country: "GB",
		},
	]);
	expect(Date.parse(snapshotSchema.parse(snapshot).fetchedAt)).toBe(NOW);
	expect(snapshot.daily).toHaveLength(10);
});

test("at sea it asks for no warnings, and the zone's plus sign survives", async () => {
	await fetchWeatherKit(
		apple.access,
		{ lat: 0, lon: -40, timeZone: "Etc/GMT+3" },
		NOW,
	);
	expect(apple.calls[0]).toMatchObject({
		lat: "0",
		timezone: "Etc/GMT+3",
		dataSets: "currentWeather,forecastHourly,forecastDaily",
	});
	expect(apple.calls[0]).not.toHaveProperty("country");
});

test("a snapshot from an hour's last second has 48 hours for as long as it is fresh", async () => {
	const fetchedAt = Date.parse("2027-03-02T08:59:59Z");
	const snapshot = await fetchWeatherKit(apple.access, BRISTOL, fetchedAt);
	const outlook = buildOutlook(snapshot, null, fetchedAt + SNAPSHOT_FRESH_MS);
	expect(outlook.hours).toHaveLength(48);
});

test.each([
	{ key: makeAppleKey().pem },
	{ keyId: "OTHER12345" },
	{ teamId: "OTHER12345" },
	{ serviceId: "com.other" },
])("wrong credentials are refused, with advice (%#)", async (wrong) => {
	await expect(
		fetchWeatherKit({ ...apple.access, ...wrong }, BRISTOL, NOW),
	).rejects.toThrow("WeatherKit answered 401: check the WEATHERKIT settings");
});

test.each([200, 500])(
	"an oversized reply with status %d is refused",
	async (status) => {
		apple.reply = { status, body: "x".repeat(2e6) };
		await expect(fetchWeatherKit(apple.access, BRISTOL, NOW)).rejects.toThrow(
			"The reply is over 2 MB",
		);
	},
);
