import {
	MAX_SEARCH_RESULTS,
	MIN_SEARCH_LENGTH,
} from "@coatcheck/core/api/lookups";
import type { Town } from "@coatcheck/core/places/place";
import { between, desc, eq, getTableColumns, max, sql } from "drizzle-orm";
import type { Database } from "../db/database";
import { townNames, towns } from "./schema";
import { toPlainWords, toSearchKey } from "./spelling";
import { toTown } from "./toTown";

const LAST_CHARACTER = "\u{10FFFF}";
/** With no comma, this many last words may be the area: "sydney new south wales". */
const AREA_LENGTHS = [1, 2, 3];

/** One way to split a query into the words of a name and those of its area. */
interface Reading {
	name: string[];
	area: string[];
}

/** Exact names first, then larger towns. */
export function createTownSearch(
	db: Database,
): (query: string) => Promise<Town[]> {
	const key = sql.placeholder("key");
	const isExact = sql`bool_or(${townNames.key} = ${key})`;
	const weight = max(townNames.weight);
	const selectMatches = () =>
		db
			.select({
				townId: townNames.townId,
				isExact: isExact.as("is_exact"),
				weight: weight.as("weight"),
			})
			.from(townNames)
			.where(between(townNames.key, key, sql.placeholder("lastKey")))
			.groupBy(townNames.townId);

	// Two letters match thousands of towns, so choose the few before joining.
	const best = selectMatches()
		.orderBy(desc(isExact), desc(weight), townNames.townId)
		.limit(MAX_SEARCH_RESULTS)
		.as("best");
	const searchEverywhere = db
		.select(getTableColumns(towns))
		.from(best)
		.innerJoin(towns, eq(towns.id, best.townId))
		.orderBy(desc(best.isExact), desc(best.weight), towns.id)
		.prepare("search_towns");

	const all = selectMatches().as("matches");
	// With a plain join, the planner may match all names again for each town in the area.
	const town = db
		.select()
		.from(towns)
		.where(eq(towns.id, all.townId))
		.limit(1)
		.as("town");
	const hasAll = (patterns: string) =>
		sql`${town.areaWords} like all(${sql.placeholder(patterns)})`;
	const { name, region, country, lat, lon, timeZone } = town;
	const searchArea = db
		.select({ name, region, country, lat, lon, timeZone })
		.from(all)
		.innerJoinLateral(town, hasAll("wordStarts"))
		.orderBy(
			desc(all.isExact),
			desc(hasAll("words")),
			desc(all.weight),
			town.id,
		)
		.limit(MAX_SEARCH_RESULTS)
		.prepare("search_towns_in_area");

	return async (query) => {
		for (const reading of listReadings(query)) {
			const search = reading.area.length > 0 ? searchArea : searchEverywhere;
			const rows = await search.execute(toParameters(reading));
			if (rows.length > 0) return rows.map(toTown);
		}
		return [];
	};
}

/** The likeliest first. */
function listReadings(query: string): Reading[] {
	const [name = [], ...areas] = query.split(/[,，、،]/).map(toPlainWords);
	const area = areas.flat();
	const anywhere = { name, area: [] };
	// We know no counties, but "Bath, Somerset" should still find Bath.
	if (area.length > 0) return [{ name, area }, anywhere];
	return [
		anywhere,
		...AREA_LENGTHS.filter((length) => length < name.length).map((length) => ({
			name: name.slice(0, -length),
			area: name.slice(-length),
		})),
	];
}

function toParameters({ name, area }: Reading): Record<string, unknown> {
	const key = toSearchKey(name);
	const literals = area.map((word) => word.replace(/[\\%_]/g, "\\$&"));
	return {
		key,
		// A single letter is a whole name ("Å, Norway") or nothing.
		lastKey: key.length < MIN_SEARCH_LENGTH ? key : key + LAST_CHARACTER,
		wordStarts: literals.map((word) => `% ${word}%`),
		words: literals.map((word) => `% ${word} %`),
	};
}
