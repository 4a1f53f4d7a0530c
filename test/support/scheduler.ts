import { NO_AIR_READING } from "@coatcheck/core/air/report";
import { INSTALL_ID_HEADER } from "@coatcheck/core/api/installs";
import { toInstant } from "@coatcheck/core/time/instant";
import { alertLog } from "@coatcheck/server/alerts/schema";
import { sendDue } from "@coatcheck/server/alerts/sendDue";
import { combineStores } from "@coatcheck/server/billing/combineStores";
import { answerErrors } from "@coatcheck/server/http/errors";
import { loadInstalls } from "@coatcheck/server/installs/loadInstalls";
import { recheckPurchases } from "@coatcheck/server/installs/purchases";
import { installRoutes } from "@coatcheck/server/installs/routes";
import express from "express";
import { randomUUID } from "node:crypto";
import { afterAll, afterEach, beforeAll, beforeEach, expect } from "vitest";
import { listen } from "../../dev/backend/listen";
import { startApns } from "./apnsServer";
import { createTestDatabase } from "./database";
import { startFcm } from "./fcmServer";
import { recordLogs } from "./logs";
import { makePlace } from "./places";
import { startPlay } from "./playServer";
import { makePrefs, march } from "./subscriber";
import { makeSnapshot } from "./weather";

/**
 * The real install routes and scheduler on PostgreSQL, with the real senders and
 * Play client on loopback. Each test starts empty, at midnight on 2 March, and
 * may set `time`, `weather` (options for `makeSnapshot`) and `air`.
 */
export function setUpScheduler() {
	const world = {
		/** One round of the worker's jobs at that time. Returns what was delivered. */
		async runAt(time) {
			world.time = time;
			await recheckPurchases(world.services);
			await sendDue(world.services);
			return [world.apns, world.fcm].flatMap((each) =>
				each.delivered.splice(0),
			);
		},
		readLog: () => world.db.select().from(alertLog).orderBy(alertLog.id),
		connect: (id = randomUUID()) => connectInstall(world, id),
		install: (options) => addInstall(world, options),
	};
	const now = () => world.time;

	beforeAll(async () => void Object.assign(world, await createTestDatabase()));
	afterAll(() => world.drop());

	beforeEach(async () => {
		await world.db.execute("delete from installs");
		const [apns, fcm, play] = await Promise.all([
			startApns(),
			startFcm({ now }),
			startPlay({ now }),
		]);
		const { logger, lines: logLines } = recordLogs();
		const weatherCalls = [];
		const services = {
			now,
			db: world.db,
			logger,
			senders: { ios: apns.sender, android: fcm.sender },
			storeCheck: combineStores({ apple: null, google: play.client }),
			findAir: async () => world.air(),
			async getSnapshot(query) {
				weatherCalls.push(query);
				const weather = await world.weather(query);
				const { timeZone } = query;
				return makeSnapshot({ at: toInstant(now()), timeZone, ...weather });
			},
		};
		const api = await listen(
			express()
				.use(express.json(), installRoutes(services))
				.use(answerErrors(console.error)),
		);
		Object.assign(world, {
			...{ api, apns, fcm, play, services, logLines, weatherCalls },
			time: march(2),
			weather: () => ({}),
			air: () => NO_AIR_READING,
		});
	});
	afterEach(async () => {
		const { api, apns, fcm, play } = world;
		await Promise.all([api, apns, fcm, play].map((each) => each.close()));
	});
	return world;
}

function connectInstall(world, id) {
	const token = `token-${randomUUID()}`;
	async function send(method, path, body?) {
		const response = await fetch(world.api.url + path, {
			method,
			headers: { [INSTALL_ID_HEADER]: id, "content-type": "application/json" },
			body: JSON.stringify(body),
		});
		const refusal = response.ok ? {} : (await response.json()).error;
		return { status: response.status, ...refusal };
	}
	return {
		id,
		token,
		send,
		register: (overrides?) =>
			send("POST", "/installs", {
				installId: id,
				platform: "ios",
				firstLaunchAt: toInstant(world.time),
				pushToken: token,
				...overrides,
			}),
		put: (name, body) => send("PUT", `/installs/${id}/${name}`, body),
		remove: () => send("DELETE", `/installs/${id}`),
		read: async () => (await loadInstalls(world.db, [id])).get(id),
	};
}

/** Makes the app's writes, in the app's order. The subscription is named by the token. */
async function addInstall(
	world,
	{ places = [makePlace("Bristol")], prefs, plusUntil, ...device } = {},
) {
	const install = world.connect();
	const replies = [
		await install.register(device),
		await install.put("prefs", makePrefs(prefs)),
		await install.put("places", places),
	];
	if (plusUntil) {
		const subscription = { expiresAt: plusUntil };
		const proof = world.play.setSubscription(install.token, subscription);
		replies.push(await install.put("purchase", proof));
	}
	expect(replies.filter(({ status }) => status >= 300)).toEqual([]);
	return { ...install, places };
}
