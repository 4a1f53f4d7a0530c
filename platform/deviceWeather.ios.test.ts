import { appleWeather } from "@/modules/apple-weather/AppleWeather";
import { HOUR_MS, MINUTE_MS } from "@coatcheck/core/time/durations";
import { buildOutlook } from "@coatcheck/core/weather/outlook";
import {
	APPLE_ATTRIBUTION_URL,
	snapshotSchema,
} from "@coatcheck/core/weather/snapshot";
import { beforeEach, expect, test, vi } from "vitest";
import { deviceWeather } from "./deviceWeather.ios";

vi.mock("expo", () => ({
	requireNativeModule: () => ({ getWeather: vi.fn() }),
}));

const NOW = Date.parse("2027-03-10T20:10:00Z");
const TOKYO = { lat: 35.68, lon: 139.69, timeZone: "Asia/Tokyo" };
const LEGAL_PAGE = "https://weather.example/legal";

const READING = {
	temperature: 8.4,
	temperatureApparent: 6.1,
	humidity: 0.82,
	windSpeed: 14,
	windGust: null,
	windDirection: 225,
	uvIndex: 0,
	conditionCode: "heavyRain",
	daylight: false,
};

const makeReply = ({ alerts = [], attributionURL = LEGAL_PAGE } = {}) => ({
	currentWeather: {
		...READING,
		asOf: "2027-03-10T20:09:41Z",
		precipitationIntensity: 4.2,
		metadata: { attributionURL },
	},
	forecastHourly: {
		hours: [
			{
				...READING,
				forecastStart: "2027-03-10T20:00:00Z",
				precipitationChance: 0.9,
				precipitationAmount: 3.5,
				precipitationType: "rain",
			},
		],
	},
	forecastDaily: {
		days: [
			{
				forecastStart: "2027-03-10T15:00:00Z",
				temperatureMax: 13,
				temperatureMin: 7,
				precipitationChance: 0,
				precipitationType: "none",
				maxUvIndex: 4,
				conditionCode: "mostlyCloudy",
			},
		],
	},
	weatherAlerts: { alerts },
});

beforeEach(() => {
	vi.useFakeTimers({ now: NOW });
	appleWeather.getWeather.mockReset().mockResolvedValue(makeReply());
	return () => vi.useRealTimers();
});

test("Swift's reply goes through the same mapping as the server's", async () => {
	const snapshot = snapshotSchema.parse(await deviceWeather.getSnapshot(TOKYO));
	expect(appleWeather.getWeather.mock.calls).toEqual([
		[35.68, 139.69, NOW - HOUR_MS, NOW + 50 * HOUR_MS],
	]);
	expect(snapshot).toMatchObject({
		fetchedAt: "2027-03-10T20:10:00.000Z",
		current: {
			feelsLike: 6.1,
			humidity: 82,
			windGust: null,
			precipMmPerHour: 4.2,
			conditionCode: "HeavyRain",
		},
		hourly: [
			{ time: "2027-03-10T20:00:00.000Z", precipProb: 90, precipMm: 3.5 },
		],
		daily: [{ date: "2027-03-11", high: 13, precipType: null }],
		attributionUrl: LEGAL_PAGE,
	});
});

test("without Apple's attribution, its usual page is linked", async () => {
	appleWeather.getWeather.mockResolvedValue(
		makeReply({ attributionURL: null }),
	);
	const { attributionUrl } = await deviceWeather.getSnapshot(TOKYO);
	expect(attributionUrl).toBe(APPLE_ATTRIBUTION_URL);
});

test("an alert shows at once, and for three hours if nothing newer comes", async () => {
	const alert = {
		description: "Flood Warning",
		source: "Japan Meteorological Agency",
		severity: "severe",
		detailsUrl: "https://weather.example/alert",
	};
	appleWeather.getWeather.mockResolvedValue(makeReply({ alerts: [alert] }));
	const snapshot = await deviceWeather.getSnapshot(TOKYO);
	const warningsAfter = (minutes) =>
		buildOutlook(snapshot, null, NOW + minutes * MINUTE_MS).warnings;

	// The screen's clock ticks by the minute, so it can be behind the fetch.
	expect(warningsAfter(-1)).toMatchObject([
		{ title: alert.description, source: alert.source, url: alert.detailsUrl },
	]);
	expect(warningsAfter(179)).toHaveLength(1);
	expect(warningsAfter(180)).toEqual([]);
});

test("WeatherKit's failure is passed on", async () => {
	appleWeather.getWeather.mockRejectedValue(new Error("permissionDenied"));
	await expect(deviceWeather.getSnapshot(TOKYO)).rejects.toThrow(
		"permissionDenied",
	);
});

test("a call that hangs is given up after 8 s", async () => {
	appleWeather.getWeather.mockReturnValue(new Promise(() => {}));
	const failedAt = deviceWeather.getSnapshot(TOKYO).catch(() => Date.now());
	await vi.runAllTimersAsync();
	expect(await failedAt).toBe(NOW + 8000);
});
