import type { BuildOptions } from "esbuild";
import manifest from "./package.json" with { type: "json" };

/** core ships as TypeScript, so it is bundled. The other dependencies are installed. */
export const BUNDLING: BuildOptions = {
	bundle: true,
	external: Object.keys(manifest.dependencies).filter(
		(name) => name !== "@coatcheck/core",
	),
	platform: "node",
	format: "esm",
	target: "node20.19",
	sourcemap: true,
};
