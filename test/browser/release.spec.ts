import { execFile } from "node:child_process";
import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { launchOptions } from "../support/chromium";
import { runExpo, serveExport } from "../support/expo";
import { test as base, expect } from "./support/fixtures";

/** One address for every run, so that Metro's cache holds. Chromium maps it to the backend. */
const API_HOST = "api.localhost";

const test = base.extend({
	release: [
		async ({ browserName: _ }, provide, { project }) => {
			const folder = join(project.outputDir, "release");
			const flags = ["--source-maps", "--no-bytecode", "--output-dir", folder];
			await runExpo(".", ["export", ...flags], {
				EXPO_PUBLIC_API_URL: `http://${API_HOST}`,
			});
			await promisify(execFile)(process.execPath, [
				"--import",
				"tsx",
				"scripts/writeServiceWorker.ts",
				folder,
			]);
			await provide(folder);
		},
		{ scope: "worker", timeout: 20 * 60_000 },
	],
	site: [
		async ({ release }, provide) => {
			const site = await serveExport(release);
			await provide(site);
			await site.close();
		},
		{ scope: "worker" },
	],
	launchOptions: [
		({ backend }, provide) => {
			const rule = `MAP ${API_HOST} ${new URL(backend.url).host}`;
			return provide({
				...launchOptions,
				args: [...launchOptions.args, `--host-resolver-rules=${rule}`],
			});
		},
		{ scope: "worker" },
	],
});

// One worker, so one export.
test.describe.configure({ mode: "serial" });

/** The source files in a platform's scripts, as paths from the project's root. */
async function listModules(release, platform) {
	const folder = join(release, "_expo/static/js", platform);
	const maps = (await readdir(folder)).filter((name) => name.endsWith(".map"));
	const texts = await Promise.all(
		maps.map((name) => readFile(join(folder, name), "utf8")),
	);
	return texts.flatMap((text) => JSON.parse(text).sources);
}

/** The production entry has no sample clock, so the page keeps the backend's. */
const openNow = (app, options) =>
	app.open({ at: new Date().toISOString(), ...options });

for (const platform of ["ios", "android", "web"]) {
	test(`the ${platform} release holds nothing of dev/, the tests or the server`, async ({
		release,
	}) => {
		const modules = await listModules(release, platform);
		expect(modules).toEqual(
			expect.arrayContaining(["/index.tsx", "/core/guidance/outfit.ts"]),
		);
		expect(
			modules.filter((path) =>
				/^\/(dev|test|server)\/|@coatcheck\/(dev|server)|\.test\./.test(path),
			),
		).toEqual([]);
	});
}

test("each phone gets its own widgets, and the web none", async ({
	release,
}) => {
	const listWidgetFolders = async (platform) => {
		const modules = await listModules(release, platform);
		return ["/core/widgets/", "/widgets/ios/", "/widgets/android/"].filter(
			(folder) => modules.some((path) => path.startsWith(folder)),
		);
	};
	expect(await listWidgetFolders("ios")).toEqual([
		"/core/widgets/",
		"/widgets/ios/",
	]);
	expect(await listWidgetFolders("android")).toEqual([
		"/core/widgets/",
		"/widgets/android/",
	]);
	expect(await listWidgetFolders("web")).toEqual([]);
});

test("the web release has a title and icon, and Chromium offers to install it", async ({
	playwright,
	launchOptions,
	site,
}, info) => {
	// An incognito page, as the other tests have, is never installable.
	const context = await playwright.chromium.launchPersistentContext(
		info.outputPath("profile"),
		launchOptions,
	);
	try {
		const page = await context.newPage();
		await page.goto(site.url);
		await expect(
			page.getByRole("heading", { name: "Coatcheck" }),
		).toBeVisible();
		await expect(page).toHaveTitle("Coatcheck");
		await expect(page.locator("link[rel=icon]")).toHaveAttribute(
			"href",
			"/favicon.ico",
		);
		const devTools = await context.newCDPSession(page);
		expect(await devTools.send("Page.getInstallabilityErrors")).toEqual({
			installabilityErrors: [],
		});
	} finally {
		await context.close();
	}
});

test("the web release opens offline at any address, with its fonts and last forecast", async ({
	app,
	page,
	context,
}) => {
	await openNow(app);
	await expect(app.card("Outfit")).toBeVisible();
	await page.waitForFunction(() => navigator.serviceWorker.controller);

	await context.setOffline(true);
	const files = [];
	page.on("response", (response) => files.push(response));
	page.on("requestfailed", (request) =>
		expect(request.url()).toContain(API_HOST),
	);
	await app.goTo("/settings");
	await app.tab("Home").click();
	await expect(app.card("Outfit")).toBeVisible();
	await expect(app.text(/^Updated .+, offline$/)).toBeVisible();
	const count = (ending) =>
		files.filter((file) => file.url().endsWith(ending)).length;
	// The lazy screens' scripts follow the first.
	await expect.poll(() => count(".js")).toBeGreaterThan(1);
	expect(count(".ttf")).toBe(3);
	expect(files.filter((file) => !file.fromServiceWorker())).toEqual([]);
});

test("the web release says that Plus is sold in the phone app", async ({
	app,
}) => {
	await openNow(app, { ageDays: 4 });
	await app.row("UV index").click();
	await expect(app.text(/^Plus is sold in the phone app/)).toBeVisible();
	await expect(app.button("Buy")).toBeHidden();
	await expect(app.button(/^Dev panel/)).toBeHidden();
});

for (const [colorScheme, theme, ground] of [
	["dark", "system", "rgb(0, 0, 0)"],
	["light", "system", "rgb(255, 255, 255)"],
	["light", "dark", "rgb(0, 0, 0)"],
	["dark", "light", "rgb(255, 255, 255)"],
]) {
	test(`the first paint has the ground of the ${theme} theme on a ${colorScheme} system`, async ({
		app,
		page,
	}) => {
		await page.emulateMedia({ colorScheme });
		await page.route("**/_expo/**", (route) => route.abort());
		await openNow(app, { stores: { settings: { theme } } });
		await expect(page.locator("#root")).toBeEmpty();
		await expect(page.locator("html")).toHaveCSS("background-color", ground);
	});
}

test("the web release offers no notification controls, and says why", async ({
	app,
	page,
}) => {
	await openNow(app, { path: "/places" });
	await expect(app.row("Bristol")).toBeVisible();
	await expect(page.getByRole("switch")).toHaveCount(0);
	await app.tab("Settings").click();
	await expect(app.button("Plan: Free")).toBeVisible();
	await app.button("Notifications: In the phone app").click();
	await expect(app.text("Not in a browser")).toBeVisible();
});
