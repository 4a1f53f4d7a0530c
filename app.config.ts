import type { ConfigContext, ExpoConfig } from "expo/config";

const WIDGET_FONTS = [
	"./node_modules/@expo-google-fonts/public-sans/400Regular/PublicSans_400Regular.ttf",
	"./node_modules/weathericons/font/weathericons-regular-webfont.ttf",
];

const SMALL_WIDGET = {
	name: "SmallWidget",
	label: "Coatcheck",
	description: "What to wear, and whether to take an umbrella",
	previewImage: "./assets/images/widget-small.png",
	minWidth: "110dp",
	minHeight: "110dp",
	targetCellWidth: 2,
	targetCellHeight: 2,
	resizeMode: "horizontal|vertical",
	widgetFeatures: "reconfigurable|configuration_optional",
	// The shortest period that Android allows.
	updatePeriodMillis: 30 * 60 * 1000,
};

const MEDIUM_WIDGET = {
	...SMALL_WIDGET,
	name: "MediumWidget",
	description: "What to wear, and when the rain comes",
	previewImage: "./assets/images/widget-medium.png",
	minWidth: "250dp",
	targetCellWidth: 4,
};

/** Adds to app.json what is derived, shared or taken from the environment. */
export default function completeConfig({
	config,
}: ConfigContext): Partial<ExpoConfig> {
	return {
		...config,
		ios: {
			...config.ios,
			appleTeamId: process.env.APPLE_TEAM_ID,
			entitlements: {
				...config.ios?.entitlements,
				"com.apple.security.application-groups": [
					`group.${config.ios?.bundleIdentifier}`,
				],
			},
		},
		plugins: [
			...(config.plugins ?? []),
			["./plugins/withWidgetAssets", { fonts: WIDGET_FONTS }],
			[
				"react-native-android-widget",
				{ fonts: WIDGET_FONTS, widgets: [SMALL_WIDGET, MEDIUM_WIDGET] },
			],
		],
	};
}
