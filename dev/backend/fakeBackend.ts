import {
	installBodySchema,
	placesBodySchema,
	prefsBodySchema,
	type InstallBody,
	type PrefsBody,
} from "@coatcheck/core/api/installs";
import {
	positionQuerySchema,
	townQuerySchema,
	weatherQuerySchema,
	type WeatherQuery,
} from "@coatcheck/core/api/lookups";
import type { Place } from "@coatcheck/core/places/place";
import {
	purchaseProofSchema,
	type PurchaseProof,
} from "@coatcheck/core/plus/entitlement";
import type { Snapshot } from "@coatcheck/core/weather/snapshot";
import { parseInput } from "@coatcheck/server/http/errors";
import {
	readInstallId,
	readOwnInstallId,
	refuseUnknownInstall,
} from "@coatcheck/server/http/installId";
import { readJsonBody } from "@coatcheck/server/http/jsonBody";
import { Router, type Request } from "express";
import { findNearestCity, searchCities } from "./cities";
import { inventAir } from "./sampleAir";
import { readAppClock } from "./scenarioRoutes";

interface StoredInstall extends InstallBody {
	prefs?: PrefsBody;
	places?: Place[];
	purchase?: PurchaseProof;
}

export type FetchSnapshot = (
	query: WeatherQuery,
	now: number,
) => Promise<Snapshot>;

/** The server's routes with no database: it forgets everything when it stops. */
export function createFakeBackend(fetchSnapshot: FetchSnapshot): Router {
	const installs = new Map<string, StoredInstall>();
	const findOwn = (request: Request<{ id: string }>): StoredInstall =>
		installs.get(readOwnInstallId(request, request.params.id)) ??
		refuseUnknownInstall();

	return Router()
		.get("/health", (_request, response) => response.json({ status: "ok" }))
		.use((request, _response, next) => {
			readInstallId(request);
			next();
		})
		.use(readJsonBody)
		.post("/installs", (request, response) => {
			const body = parseInput(installBodySchema, request.body);
			const id = readOwnInstallId(request, body.installId);
			const known = installs.get(id);
			installs.set(id, { ...known, ...body });
			response.status(known ? 204 : 201).end();
		})
		.put("/installs/:id/prefs", (request, response) => {
			findOwn(request).prefs = parseInput(prefsBodySchema, request.body);
			response.sendStatus(204);
		})
		.put("/installs/:id/places", (request, response) => {
			findOwn(request).places = parseInput(placesBodySchema, request.body);
			response.sendStatus(204);
		})
		.put("/installs/:id/purchase", (request, response) => {
			findOwn(request).purchase = parseInput(purchaseProofSchema, request.body);
			response.sendStatus(204);
		})
		.delete("/installs/:id", (request, response) => {
			installs.delete(readOwnInstallId(request, request.params.id));
			response.sendStatus(204);
		})
		.get("/weather", async (request, response) => {
			const query = parseInput(weatherQuerySchema, request.query);
			response.json(await fetchSnapshot(query, readAppClock(request)));
		})
		.get("/air-quality", (request, response) => {
			const position = parseInput(positionQuerySchema, request.query);
			response.json(inventAir(position, readAppClock(request)));
		})
		.get("/towns", ({ query }, response) => {
			response.json(searchCities(parseInput(townQuerySchema, query).q));
		})
		.get("/towns/nearest", ({ query }, response) => {
			response.json(findNearestCity(parseInput(positionQuerySchema, query)));
		});
}
