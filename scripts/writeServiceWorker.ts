import { join } from "node:path";
import { generateSW } from "workbox-build";

/** Lets the web export in `folder` open offline. Weather is the app's own to cache. */
async function writeServiceWorker(folder: string): Promise<void> {
	const { warnings } = await generateSW({
		globDirectory: folder,
		globPatterns: ["**/*.{html,js,css,ttf,png,ico,webmanifest}"],
		// The default leaves out assets/node_modules/, where the fonts are.
		globIgnores: [],
		dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
		maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
		navigateFallback: "/index.html",
		// No skipWaiting: an open page may yet need its own release's lazy screens.
		clientsClaim: true,
		inlineWorkboxRuntime: true,
		sourcemap: false,
		swDest: join(folder, "sw.js"),
	});
	// Each warning is a file that would be missing offline.
	if (warnings.length > 0) throw new Error(warnings.join("\n"));
}

void writeServiceWorker(process.argv[2] ?? "dist");
