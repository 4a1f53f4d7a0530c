import express from "express";
import { jwtVerify } from "jose";
import { listen } from "../../dev/backend/listen";
import { inventReading } from "../../dev/weather/climate";
import { buildReply, listTimes } from "../../dev/weather/sampleReply";
import { makeAppleKey } from "./keys";
import { play } from "./vendorReplies";

const HOUR_MS = 3_600_000;
const WHOLE_SECONDS = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\dZ$/;
const IDS = {
	keyId: "KEY1234567",
	teamId: "TEAM123456",
	serviceId: "com.example.weather",
};

async function isTokenValid(authorization = "", publicKey) {
	const token = authorization.replace(/^Bearer /, "");
	const verified = await jwtVerify(token, publicKey, {
		algorithms: ["ES256"],
		issuer: IDS.teamId,
		subject: IDS.serviceId,
		requiredClaims: ["exp"],
		maxTokenAge: "1 hour",
		// Apple's clock, a minute behind ours.
		currentDate: new Date(Date.now() - 60_000),
	}).catch(() => null);
	const { kid, id } = verified?.protectedHeader ?? {};
	return kid === IDS.keyId && id === `${IDS.teamId}.${IDS.serviceId}`;
}

/** Only the data sets and the hours that were asked for. */
function answer({ params, query }, now) {
	const { dataSets, timezone, hourlyStart, hourlyEnd } = query;
	if (
		!timezone ||
		![hourlyStart, hourlyEnd].every((time) => WHOLE_SECONDS.test(time))
	)
		return { status: 400, body: { status: 400, error: "Bad Request" } };
	const place = {
		lat: Number(params.lat),
		lon: Number(params.lon),
		timeZone: timezone,
	};
	const read = (time) => inventReading(place, time);
	const [start, end] = [hourlyStart, hourlyEnd].map(Date.parse);
	const hours = listTimes(start, HOUR_MS, (end - start) / HOUR_MS).map(
		(time) => ({
			forecastStart: new Date(time),
			...read(time),
		}),
	);
	const sets = {
		...buildReply(read, timezone, now),
		forecastHourly: { hours },
	};
	const asked = dataSets.split(",").map((name) => [name, sets[name]]);
	return { status: 200, body: Object.fromEntries(asked) };
}

/** Checks the token and parameters as Apple does. Set `reply` to play something else. */
export async function startWeatherKitServer(now = Date.now) {
	const { pem, publicKey } = makeAppleKey();
	const server = { calls: [], reply: null };
	const app = express().get(
		"/api/v1/weather/en/:lat/:lon",
		async (request, response) => {
			server.calls.push({ ...request.params, ...request.query });
			const reply = (await isTokenValid(
				request.get("Authorization"),
				publicKey,
			))
				? (server.reply ?? answer(request, now()))
				: { status: 401, body: { reason: "NOT_ENABLED" } };
			play(reply, request, response);
		},
	);
	const { url, close } = await listen(app);
	return Object.assign(server, { access: { ...IDS, url, key: pem }, close });
}
