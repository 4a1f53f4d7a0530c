import { mkdir, writeFile } from "node:fs/promises";
import { run } from "../support/builtServer";
import { createEmptyDatabase } from "../support/database";
import { forkRealBackend } from "../support/realBackend";
import { expect, test } from "./support/fixtures";

// One after the other, so that they share one load of the towns.
test.describe.configure({ mode: "default" });

let database, server;

test.beforeAll(async () => {
	test.setTimeout(240_000);
	database = await createEmptyDatabase();
	server = await forkRealBackend(database.url);
});

test.afterAll(async () => {
	await server?.close();
	await database?.drop();
});

/** The real server goes by the real clock, so the app must too. */
function openOnRealServer(app, options = {}) {
	app.apiUrl = server.url;
	return app.open({
		at: new Date().toISOString(),
		scenario: "sample",
		...options,
	});
}

test("a bad-air reading imported near a searched town keeps its windows closed", async ({
	app,
	page,
}, { outputDir }) => {
	const file = `${outputDir}/readings.csv`;
	const time = new Date(Date.now() - 600_000).toISOString();
	await mkdir(outputDir, { recursive: true });
	await writeFile(
		file,
		`station,latitude,longitude,time,pm25\nWidzew,51.76,19.53,${time},80\n`,
	);
	await run("npm", ["run", "air:import", "--", file], {
		env: { ...process.env, DATABASE_URL: database.url },
	});

	await openOnRealServer(app, { isOnboarded: false, geolocation: null });
	await app.button("Not now").click();
	await expect(app.heading("Notifications")).toBeVisible();
	await app.button("Not now").click();
	await page.getByLabel("Town or city").fill("lodz");
	await app.button(/^Łódź, .*Poland$/).click();

	await expect(app.heading("Łódź")).toBeVisible();
	await expect(app.card("Ventilation")).toContainText("Keep closed");
	await expect(app.card("Ventilation")).toContainText("Poor air quality");
});

test("a setting changed while the server is down arrives after both restart", async ({
	app,
	page,
}) => {
	async function readUnits() {
		const { rows } = await database.db.execute(
			"select prefs->>'tempUnit' as unit from installs join places on install_id = installs.id where name = 'Bristol'",
		);
		return rows.map(({ unit }) => unit);
	}
	await openOnRealServer(app);
	await expect(app.heading("Bristol")).toBeVisible();
	await expect.poll(readUnits).toEqual(["celsius"]);

	await server.close();
	await app.tab("Settings").click();
	await app.row("Temperature").click();
	await page.getByRole("radio", { name: "Fahrenheit, °F" }).click();
	await expect(app.row("Temperature")).toContainText("Fahrenheit");
	await page.reload();
	await expect(app.row("Temperature")).toContainText("Fahrenheit");
	expect(await readUnits()).toEqual(["celsius"]);

	server = await forkRealBackend(database.url, new URL(server.url).port);
	// Past the queue's longest pause between tries.
	await page.clock.fastForward("05:00");
	await expect.poll(readUnits).toEqual(["fahrenheit"]);
});
