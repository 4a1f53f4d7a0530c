import { positionQuerySchema } from "@coatcheck/core/api/lookups";
import { Router } from "express";
import type { Database } from "../db/database";
import { parseInput } from "../http/errors";
import { prepareAirLookup } from "./lookup";

export function airRoutes({
	db,
	now,
}: {
	db: Database;
	now: () => number;
}): Router {
	const lookUpAir = prepareAirLookup(db);
	return Router().get("/air-quality", async (request, response) => {
		const position = parseInput(positionQuerySchema, request.query);
		response.json(await lookUpAir(position, now()));
	});
}
