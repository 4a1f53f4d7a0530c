import { createHttpClient } from "@/platform/http";
import { identity } from "@/platform/identity";
import Constants from "expo-constants";
import { CLOCK_HEADER, DEV_API_PORT, SCENARIO_HEADER } from "../scenarios";
import { readDevClock } from "./launch";
import { readSwitches } from "./switches";

// The backend runs on the machine that served the app, in Expo Go too.
const host =
	Constants.expoConfig?.hostUri?.split(":")[0] ?? window.location.hostname;

/** The app's real client, which also names the chosen scenario. */
export const devHttp = createHttpClient(
	`http://${host}:${DEV_API_PORT}`,
	identity,
);

devHttp.interceptors.request.use(async (request) => {
	const { apiUrl, scenario } = await readSwitches();
	request.baseURL = apiUrl ?? request.baseURL;
	request.headers.set({
		[SCENARIO_HEADER]: scenario,
		[CLOCK_HEADER]: readDevClock(),
	});
	return request;
});
