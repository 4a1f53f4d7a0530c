import { followInBackground } from "@/location/followInBackground";
import { createBackgroundLocator } from "@/platform/backgroundLocator";
import { billing } from "@/platform/billing";
import { deviceWeather } from "@/platform/deviceWeather";
import { createHttpClient } from "@/platform/http";
import { identity } from "@/platform/identity";
import { locator } from "@/platform/locator";
import { push } from "@/platform/push";
import { connectToServer } from "@/platform/server";
import { startWidgets } from "@/platform/widgets";
import { startApp } from "@/runtime/startApp";
import type { Services } from "@/services/Services";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("This build was made without EXPO_PUBLIC_API_URL");

const server = connectToServer(() => createHttpClient(apiUrl, identity));

const services: Services = {
	...server,
	now: () => Date.now(),
	weather: deviceWeather ?? server.weather,
	identity,
	locator,
	backgroundLocator: createBackgroundLocator(async (fix) => {
		await followInBackground(services, fix);
		await widgets?.flush();
	}),
	push,
	billing,
};

const widgets = startWidgets(services);
startApp(services);
