const { getDefaultConfig } = require("expo/metro-config");

/** The same build for both entry points. */
function createMetroConfig(projectRoot) {
	const config = getDefaultConfig(projectRoot);
	const { resolver, transformer } = config;

	transformer.babelTransformerPath =
		require.resolve("react-native-svg-transformer/expo");
	resolver.assetExts = resolver.assetExts.filter((ext) => ext !== "svg");
	resolver.sourceExts = [...resolver.sourceExts, "svg"];

	// A module runs when it is first used, so launch pays only for Home.
	transformer.getTransformOptions = async () => ({
		transform: { experimentalImportSupport: true, inlineRequires: true },
	});
	config.watchFolders = [__dirname];
	return config;
}

module.exports = { createMetroConfig };
