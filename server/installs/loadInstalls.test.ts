import { setUpScheduler } from "@/test/support/scheduler";
import { march } from "@/test/support/subscriber";
import { expect, test } from "vitest";
import { loadInstalls } from "./loadInstalls";
import { installs, places } from "./schema";

const world = setUpScheduler();

test("gives what plain selects give, to the millisecond", async () => {
	const { db } = world.services;
	world.time = march(2) + 123;
	await world.install({ plusUntil: march(31) + 999 });
	await (await world.install()).put("places", []);

	const allPlaces = await db.select().from(places);
	const expected = (await db.select().from(installs)).map((install) => ({
		...install,
		places: allPlaces.filter(({ installId }) => installId === install.id),
	}));
	const ids = expected.map(({ id }) => id);
	const loaded = await loadInstalls(db, ids);
	expect(allPlaces).toHaveLength(1);
	expect(ids.map((id) => loaded.get(id))).toEqual(expected);
});
