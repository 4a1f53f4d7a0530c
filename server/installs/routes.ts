import {
	installBodySchema,
	placesBodySchema,
	prefsBodySchema,
} from "@coatcheck/core/api/installs";
import { purchaseProofSchema } from "@coatcheck/core/plus/entitlement";
import { eq } from "drizzle-orm";
import { Router } from "express";
import { parseInput } from "../http/errors";
import { readOwnInstallId, refuseUnknownInstall } from "../http/installId";
import { changeInstall } from "./changeInstall";
import { acceptPurchase, type PurchaseServices } from "./purchases";
import { registerInstall } from "./registerInstall";
import { replacePlaces } from "./replacePlaces";
import { installs } from "./schema";

/** Expects JSON bodies to be parsed already. */
export function installRoutes(services: PurchaseServices): Router {
	const { db, now } = services;
	return Router()
		.post("/installs", async (request, response) => {
			const body = parseInput(installBodySchema, request.body);
			readOwnInstallId(request, body.installId);
			const { isNew } = await registerInstall(db, body, now());
			response.status(isNew ? 201 : 204).end();
		})
		.put("/installs/:id/prefs", async (request, response) => {
			const id = readOwnInstallId(request, request.params.id);
			const prefs = parseInput(prefsBodySchema, request.body);
			const isSaved = await changeInstall(db, id, now(), (tx) =>
				tx.update(installs).set({ prefs }).where(eq(installs.id, id)),
			);
			if (!isSaved) refuseUnknownInstall();
			response.sendStatus(204);
		})
		.put("/installs/:id/places", async (request, response) => {
			const id = readOwnInstallId(request, request.params.id);
			const places = parseInput(placesBodySchema, request.body);
			const isSaved = await changeInstall(db, id, now(), (tx) =>
				replacePlaces(tx, id, places),
			);
			if (!isSaved) refuseUnknownInstall();
			response.sendStatus(204);
		})
		.put("/installs/:id/purchase", async (request, response) => {
			const id = readOwnInstallId(request, request.params.id);
			const proof = parseInput(purchaseProofSchema, request.body);
			await acceptPurchase(services, id, proof);
			response.sendStatus(204);
		})
		.delete("/installs/:id", async (request, response) => {
			const id = readOwnInstallId(request, request.params.id);
			// Places and their log go with it, and no job ever names an install.
			await db.delete(installs).where(eq(installs.id, id));
			response.sendStatus(204);
		});
}
