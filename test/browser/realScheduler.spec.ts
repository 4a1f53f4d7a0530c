import { createEmptyDatabase } from "../support/database";
import { forkRealBackend } from "../support/realBackend";
import { MORNING } from "../support/weather";
import { test as base, expect } from "./support/fixtures";
import { makePlaces, readLastSent, withPlaces } from "./support/places";

const test = base.extend({
	backend: [
		async ({ browserName: _ }, provide) => {
			const database = await createEmptyDatabase();
			const server = await forkRealBackend(database.url);
			await provide({ url: server.url, pool: database.db.$client });
			await server.close();
			await database.drop();
		},
		{ scope: "worker", timeout: 300_000 },
	],
});

// One server for both, since its first start loads every town.
test.describe.configure({ mode: "default" });

async function runScheduler(backend, hoursLater, scenario) {
	const now = new Date(Date.parse(MORNING) + hoursLater * 3_600_000);
	const { status } = await fetch(`${backend.url}/dev/scheduler`, {
		method: "POST",
		headers: { "Content-Type": "application/json" },
		body: JSON.stringify({ now, scenario }),
	});
	expect(status).toBe(204);
}

/** The push token and the purchase reach the server in either order. */
async function canBeAlerted({ pool }, app) {
	const { rowCount } = await pool.query(
		"select from installs where id = $1 and push_token is not null and purchase is not null",
		[readLastSent(app, "/installs")?.installId],
	);
	return rowCount > 0;
}

/** A subscriber whose places have had a first look, and then rain. */
async function openInRain(app, backend, saved, options) {
	await runScheduler(backend, 0);
	await app.open(withPlaces(saved, { position: "denied", ...options }));
	await expect.poll(() => canBeAlerted(backend, app)).toBe(true);
	await runScheduler(backend, 1, "mild");
	await runScheduler(backend, 2, "raining");
}

/** The tables, the job queue's too, in which any of the texts occurs. */
async function findTables({ pool }, texts) {
	const { rows } = await pool.query(
		`select format('%I.%I', schemaname, tablename) as name from pg_tables
		where schemaname not in ('pg_catalog', 'information_schema') and tablename not like 'town%'`,
	);
	const found = [];
	for (const { name } of rows) {
		const { rowCount } = await pool.query(
			`select from ${name} t where t::text ~ $1`,
			[texts.join("|")],
		);
		if (rowCount > 0) found.push(name);
	}
	return found;
}

test("check 10: a tap on the scheduler's change alert for the second place opens Home on it", async ({
	app,
	backend,
}) => {
	const saved = makePlaces("Rome", "Seville");
	saved[0].alertsEnabled = false;
	await openInRain(app, backend, saved, { devPush: { hasScheduler: true } });
	await expect(app.heading("Rome")).toBeVisible();

	await app.button(/^Notification: Seville: rain/).click();
	await expect(app.heading("Seville")).toBeVisible();
	await expect(app.card("Umbrella")).toBeVisible();
});

test("after Delete all data, offline and across a restart, the database holds nothing of the install", async ({
	app,
	page,
	context,
	backend,
}) => {
	const saved = makePlaces("Rome", "Seville");
	await openInRain(app, backend, saved, { path: "/settings" });
	const { installId, pushToken } = readLastSent(app, "/installs");
	const traces = [installId, pushToken, ...saved.map(({ id }) => id)];

	await context.setOffline(true);
	await app.button("Delete all data").click();
	await app.button("Delete").click();
	await expect(app.heading("Coatcheck")).toBeVisible();
	await page.route(`${backend.url}/**`, (route) => route.abort());
	await context.setOffline(false);
	await page.reload();
	await expect(app.heading("Coatcheck")).toBeVisible();
	expect(await findTables(backend, traces)).toEqual(
		expect.arrayContaining([
			"public.installs",
			"public.places",
			"public.alert_log",
		]),
	);

	await page.unrouteAll();
	await expect.poll(() => findTables(backend, traces)).toEqual([]);
});
