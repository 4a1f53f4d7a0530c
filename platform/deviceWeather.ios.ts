import { appleWeather, type Reply } from "@/modules/apple-weather/AppleWeather";
import type { WeatherSource } from "@/services/WeatherSource";
import { HOUR_MS } from "@coatcheck/core/time/durations";
import { toInstant } from "@coatcheck/core/time/instant";
import { mapWeatherKit } from "@coatcheck/core/weather/mapWeatherKit";
import { FORECAST_HOURS } from "@coatcheck/core/weather/snapshot";
import { withinTimeLimit } from "./withinTimeLimit";

// The margin keeps the chart full while the snapshot ages.
const HOURS_AHEAD_MS = (FORECAST_HOURS + 2) * HOUR_MS;
const ALERT_REACH_MS = 3 * HOUR_MS;

export const deviceWeather: WeatherSource = {
	async getSnapshot({ lat, lon, timeZone }) {
		const now = Date.now();
		const reply = await withinTimeLimit(
			appleWeather.getWeather(lat, lon, now - HOUR_MS, now + HOURS_AHEAD_MS),
		);
		return mapWeatherKit(addAlertTimes(reply, now), {
			timeZone,
			fetchedAt: now,
		});
	},
};

/** Swift lists active alerts with no times: each counts for the hours around now. */
function addAlertTimes(reply: Reply, now: number): Reply {
	const alerts = reply.weatherAlerts.alerts.map((alert) => ({
		...alert,
		effectiveTime: toInstant(now - ALERT_REACH_MS),
		expireTime: toInstant(now + ALERT_REACH_MS),
	}));
	return { ...reply, weatherAlerts: { alerts } };
}
