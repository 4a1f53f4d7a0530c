import {
	positionQuerySchema,
	townQuerySchema,
} from "@coatcheck/core/api/lookups";
import { Router } from "express";
import type { Database } from "../db/database";
import { parseInput } from "../http/errors";
import { createNearestTownFinder } from "./nearest";
import { createTownSearch } from "./search";

export function townRoutes(db: Database): Router {
	const search = createTownSearch(db);
	const findNearest = createNearestTownFinder(db);
	return Router()
		.get("/towns", async ({ query }, response) => {
			response.json(await search(parseInput(townQuerySchema, query).q));
		})
		.get("/towns/nearest", async ({ query }, response) => {
			response.json(await findNearest(parseInput(positionQuerySchema, query)));
		});
}
