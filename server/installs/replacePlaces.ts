import type { Place } from "@coatcheck/core/places/place";
import { measureDistanceKm } from "@coatcheck/core/places/position";
import { and, eq, getTableColumns, notInArray, sql } from "drizzle-orm";
import type { Transaction } from "../db/database";
import { places } from "./schema";

const OVERWRITE = Object.fromEntries(
	Object.entries(getTableColumns(places)).map(([key, { name }]) => [
		key,
		sql.raw(`excluded.${name}`),
	]),
);

/** A place that stays keeps its baseline and its log. */
export async function replacePlaces(
	tx: Transaction,
	installId: string,
	wanted: readonly Place[],
): Promise<void> {
	const isOwn = eq(places.installId, installId);
	const wantedIds = wanted.map(({ id }) => id);
	await tx.delete(places).where(and(isOwn, notInArray(places.id, wantedIds)));
	if (wanted.length === 0) return;

	const kept = await tx.select().from(places).where(isOwn).for("no key update");
	const rows = wanted.map((place) => {
		const before = kept.find(({ id }) => id === place.id);
		const movedKm = before
			? before.movedKm + measureDistanceKm(before, place)
			: 0;
		return { ...before, ...place, installId, movedKm };
	});
	await tx
		.insert(places)
		.values(rows)
		.onConflictDoUpdate({
			target: [places.installId, places.id],
			set: OVERWRITE,
		});
}
