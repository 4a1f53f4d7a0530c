/** @type {import("@bacons/apple-targets/app.plugin").Config} */
module.exports = {
	type: "widget",
	name: "CoatcheckWidget",
	displayName: "Coatcheck",
	// AppGroup.swift finds the App Group by dropping this suffix.
	bundleIdentifier: ".widget",
	// The first version in which each widget can have its own place.
	deploymentTarget: "17.0",
	// Given an object, the plugin adds the app's App Group to it.
	entitlements: {},
	colors: {
		$accent: { light: "#000000", dark: "#ffffff" },
		$widgetBackground: { light: "#ffffff", dark: "#000000" },
	},
};
