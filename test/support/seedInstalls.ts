import { getNextDueTime, planWatch } from "@coatcheck/core/alerts/watch";
import { installs, places } from "@coatcheck/server/installs/schema";
import { randomUUID } from "node:crypto";
import { makeSubscriber } from "./subscriber";

const ROWS_AT_ONCE = 1000;

/** Stores many installs as the routes would have at `now`, only faster. */
export async function seedInstalls(db, { count, now, vary = () => ({}) }) {
	for (let start = 0; start < count; start += ROWS_AT_ONCE) {
		const length = Math.min(ROWS_AT_ONCE, count - start);
		const rows = Array.from({ length }, (_, offset) =>
			makeSubscriber({
				id: randomUUID(),
				platform: offset % 2 ? "android" : "ios",
				pushToken: String(start + offset).padStart(64, "0"),
				registeredAt: now,
				...vary(start + offset),
			}),
		);
		await db.insert(installs).values(rows);
		await db.insert(places).values(
			rows.flatMap((install) =>
				install.places.map((place) => {
					const watch = planWatch(install, place, now);
					const runAt = getNextDueTime(watch);
					return { ...place, installId: install.id, watch, runAt };
				}),
			),
		);
	}
}
