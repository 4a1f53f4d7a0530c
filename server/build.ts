import { build } from "esbuild";
import { fileURLToPath } from "node:url";
import { BUNDLING } from "./bundling";

await build({
	...BUNDLING,
	absWorkingDir: fileURLToPath(new URL(".", import.meta.url)),
	entryPoints: {
		main: "main.ts",
		worker: "worker.ts",
		"air-import": "air/importCommand.ts",
		"air-lookup": "air/lookupCommand.ts",
	},
	outdir: process.argv[2] ?? "dist",
});
