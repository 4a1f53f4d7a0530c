import { getTableColumns, sql, type SQL, type Table } from "drizzle-orm";
import type { Database } from "../db/database";
import { withAdvisoryLock } from "../db/lock";
import type { Logger } from "../logger";
import { readGeoNames, type GeoNamesRecord } from "./geoNames";
import { townNames, towns } from "./schema";
import { isLivedIn, toNameRows, toTownRow } from "./toRows";

const BATCH_SIZE = 2000;

/** Fills empty tables, wholly or not at all. Safe when several processes start at once. */
export function loadTowns(
	db: Database,
	logger: Logger,
	records: AsyncIterable<GeoNamesRecord> = readGeoNames(),
): Promise<void> {
	return withAdvisoryLock(db, "towns", async (session) => {
		const [loaded] = await session.select().from(towns).limit(1);
		if (loaded) return;
		logger.info("Loading the towns, which only the first start does");
		await session.transaction(async (tx) => {
			for await (const batch of inBatches(records)) {
				const livedIn = batch.filter(isLivedIn);
				await tx.execute(insertMany(towns, livedIn.map(toTownRow)));
				await tx.execute(insertMany(townNames, livedIn.flatMap(toNameRows)));
			}
		});
		// Until a vacuum, an index can't answer without its table.
		await session.execute(sql`vacuum analyze ${towns}, ${townNames}`);
	});
}

async function* inBatches<Item>(
	items: AsyncIterable<Item>,
): AsyncGenerator<Item[]> {
	const batch: Item[] = [];
	for await (const item of items) {
		if (batch.push(item) === BATCH_SIZE) yield batch.splice(0);
	}
	yield batch;
}

/** One JSON parameter: several times as fast as a parameter for each value. */
function insertMany(table: Table, rows: Record<string, unknown>[]): SQL {
	const columns = Object.entries(getTableColumns(table));
	const records = rows.map((row) =>
		Object.fromEntries(columns.map(([key, { name }]) => [name, row[key]])),
	);
	return sql`insert into ${table} select * from json_populate_recordset(null::${table}, ${JSON.stringify(records)})`;
}
