const { withDangerousMod } = require("expo/config-plugins");
const fs = require("node:fs/promises");
const path = require("node:path");

/** The iOS widget is a bundle of its own, so it gets copies of the app's icons and fonts. */
module.exports = function withWidgetAssets(config, { fonts }) {
	return withDangerousMod(config, [
		"ios",
		async (modConfig) => {
			const { projectRoot } = modConfig.modRequest;
			const target = path.join(projectRoot, "targets/widget");
			const icons = path.join(projectRoot, "assets/icons");
			for (const font of fonts) {
				await fs.copyFile(
					path.join(projectRoot, font),
					path.join(target, path.basename(font)),
				);
			}
			for (const filename of await fs.readdir(icons)) {
				if (filename.endsWith(".svg"))
					await writeImageSet(path.join(icons, filename), target);
			}
			return modConfig;
		},
	]);
};

/** heavy-coat.svg becomes the image "heavyCoat", as entries name it. */
async function writeImageSet(icon, target) {
	const { name, base: filename } = path.parse(icon);
	const symbol = name.replace(/-(\w)/g, (_, letter) => letter.toUpperCase());
	const folder = path.join(target, "Assets.xcassets", `${symbol}.imageset`);
	const svg = await fs.readFile(icon, "utf8");
	await fs.mkdir(folder, { recursive: true });
	await fs.writeFile(
		path.join(folder, filename),
		svg.replaceAll("currentColor", "#000000"),
	);
	await fs.writeFile(
		path.join(folder, "Contents.json"),
		JSON.stringify({
			images: [{ filename, idiom: "universal" }],
			info: { author: "xcode", version: 1 },
			properties: { "preserves-vector-representation": true },
		}),
	);
}
