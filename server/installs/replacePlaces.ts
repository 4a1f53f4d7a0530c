import type { Place } from "@coatcheck/core/places/place";
import { measureDistanceKm } from "@coatcheck/core/places/position";
import { and, eq, notInArray } from "drizzle-orm";
import type { Transaction } from "../db/database";
import { places } from "./schema";

/** A place that stays keeps its baseline and its log. */
export async function replacePlaces(
	tx: Transaction,
	installId: string,
	wanted: readonly Place[],
): Promise<void> {
	const isOwn = eq(places.installId, installId);
	const wantedIds = wanted.map(({ id }) => id);
	await tx.delete(places).where(and(isOwn, notInArray(places.id, wantedIds)));
	const kept = await tx.select().from(places).where(isOwn);

	for (const place of wanted) {
		const before = kept.find(({ id }) => id === place.id);
		const movedKm = before
			? before.movedKm + measureDistanceKm(before, place)
			: 0;
		const row = { ...place, installId, movedKm };
		await tx
			.insert(places)
			.values(row)
			.onConflictDoUpdate({ target: [places.installId, places.id], set: row });
	}
}
