import { build } from "esbuild";
import { fileURLToPath } from "node:url";
import manifest from "./package.json" with { type: "json" };

// core ships as TypeScript, so it is bundled. The other dependencies are installed.
await build({
	absWorkingDir: fileURLToPath(new URL(".", import.meta.url)),
	entryPoints: {
		main: "main.ts",
		worker: "worker.ts",
		"air-import": "air/importCommand.ts",
		"air-lookup": "air/lookupCommand.ts",
	},
	outdir: process.argv[2] ?? "dist",
	bundle: true,
	external: Object.keys(manifest.dependencies).filter(
		(name) => name !== "@coatcheck/core",
	),
	platform: "node",
	format: "esm",
	target: "node20.19",
	sourcemap: true,
});
