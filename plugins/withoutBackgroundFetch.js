const { withInfoPlist } = require("expo/config-plugins");

/** expo-task-manager declares this background mode, which none of our tasks uses. */
module.exports = function withoutBackgroundFetch(config) {
	return withInfoPlist(config, (modConfig) => {
		const plist = modConfig.modResults;
		plist.UIBackgroundModes = plist.UIBackgroundModes?.filter(
			(mode) => mode !== "fetch",
		);
		return modConfig;
	});
};
