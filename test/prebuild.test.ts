import { PUSH_CHANNEL_IDS } from "@coatcheck/core/api/push";
import { OUTFITS } from "@coatcheck/core/guidance/outfit";
import { describeWidget } from "@coatcheck/core/widgets/entry";
import { execFileSync } from "node:child_process";
import * as fs from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { parse } from "plist";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { runExpo } from "./support/expo";
import { makeFacts, NOW } from "./support/widgets";

const INPUTS = [
	"app.json",
	"app.config.ts",
	"package.json",
	"assets",
	"modules",
	"plugins",
	"targets",
];
const ANDROID = "android/app/src/main";
const { bundleIdentifier } = JSON.parse(fs.readFileSync("app.json", "utf8"))
	.expo.ios;
const [WIDGET_SCHEME] = describeWidget(makeFacts(), "current", NOW).link.split(
	":",
);

const project = fs.mkdtempSync(join(tmpdir(), "coatcheck-prebuild-"));
const read = (path) => fs.readFileSync(join(project, path), "utf8");
const readPlist = (path) => parse(read(path));
const list = (path) => fs.readdirSync(join(project, path));
const findAll = (text, pattern) =>
	[...text.matchAll(pattern)].map(([, found]) => found);

beforeAll(async () => {
	for (const path of INPUTS)
		fs.cpSync(path, join(project, path), { recursive: true });
	fs.symlinkSync(
		resolve("node_modules"),
		join(project, "node_modules"),
		"junction",
	);
	fs.writeFileSync(join(project, "google-services.json"), "{}");
	fs.writeFileSync(join(project, ".env"), "APPLE_TEAM_ID=ABCDE12345");
	await runExpo(project, ["prebuild", "--no-install"], {
		EXPO_NO_DOTENV: "0",
		APPLE_TEAM_ID: undefined,
	});
});
afterAll(() => fs.rmSync(project, { recursive: true }));

it.each([
	[
		"apple",
		[
			"apple-weather",
			"app-store-billing",
			"@bacons/apple-targets",
			"expo-background-task",
		],
	],
	["android", ["play-billing", "expo-task-manager"]],
])("links our modules for %s", async (platform, names) => {
	const cli = resolve("node_modules/expo/bin/autolinking");
	const args = [cli, "resolve", "--platform", platform, "--json"];
	const stdout = execFileSync(process.execPath, args, { cwd: project });
	const linked = JSON.parse(stdout).modules.map(
		({ packageName }) => packageName,
	);
	expect(linked).toEqual(expect.arrayContaining(names));
});

describe("the iOS project", () => {
	const appGroup = {
		"com.apple.security.application-groups": [`group.${bundleIdentifier}`],
	};

	it("is entitled to WeatherKit, pushes and the App Group that the widget shares", () => {
		expect(readPlist("ios/Coatcheck/Coatcheck.entitlements")).toEqual({
			...appGroup,
			"com.apple.developer.weatherkit": true,
			"aps-environment": "development",
		});
		expect(
			readPlist("ios/.targets/CoatcheckWidget/generated.entitlements"),
		).toEqual(appGroup);
	});

	it("builds the app and its widget for iPhone and iPad", () => {
		const xcode = read("ios/Coatcheck.xcodeproj/project.pbxproj");
		const readSetting = (name) => [
			...new Set(findAll(xcode, new RegExp(`\\t${name} = (.+);`, "g"))),
		];
		expect(readSetting("PRODUCT_BUNDLE_IDENTIFIER")).toEqual([
			bundleIdentifier,
			`${bundleIdentifier}.widget`,
		]);
		expect(readSetting("TARGETED_DEVICE_FAMILY")).toEqual(['"1,2"']);
		expect(readSetting("DEVELOPMENT_TEAM")).toEqual(["ABCDE12345"]);
		expect(
			readPlist("ios/Coatcheck/Info.plist")[
				"UISupportedInterfaceOrientations~ipad"
			],
		).toHaveLength(4);
	});

	it("asks for rough location in our own words, and only for background modes in use", () => {
		const info = readPlist("ios/Coatcheck/Info.plist");
		const purposes = Object.entries(info).filter(([key]) =>
			key.endsWith("UsageDescription"),
		);
		expect(Object.fromEntries(purposes)).toEqual({
			NSLocationWhenInUseUsageDescription:
				expect.stringContaining("rough location"),
			NSLocationAlwaysAndWhenInUseUsageDescription:
				expect.stringContaining("while it is closed"),
			// expo-location links Core Motion, so the App Store refuses a build without it.
			NSMotionUsageDescription: expect.stringContaining("never reads"),
		});
		expect(info.NSLocationDefaultAccuracyReduced).toBe(true);
		expect(info.UIBackgroundModes.sort()).toEqual(["location", "processing"]);
		expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(
			WIDGET_SCHEME,
		);
	});

	it("declares what the server keeps, and no tracking", () => {
		const privacy = readPlist("ios/Coatcheck/PrivacyInfo.xcprivacy");
		expect(privacy.NSPrivacyTracking).toBe(false);
		expect(privacy.NSPrivacyCollectedDataTypes).toMatchObject(
			["CoarseLocation", "DeviceID", "PurchaseHistory"].map((type) => ({
				NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
				NSPrivacyCollectedDataTypeTracking: false,
			})),
		);
	});

	it("gives the widget every font and picture that an entry needs", () => {
		const { UIAppFonts } = readPlist("targets/widget/Info.plist");
		expect(
			list("targets/widget").filter((name) => name.endsWith(".ttf")),
		).toEqual(UIAppFonts);
		for (const symbol of [...OUTFITS, "umbrellaOpen", "umbrellaClosed"]) {
			const folder = `targets/widget/Assets.xcassets/${symbol}.imageset`;
			const { images } = JSON.parse(read(`${folder}/Contents.json`));
			expect(read(`${folder}/${images[0].filename}`)).toContain(
				'stroke="#000000"',
			);
		}
	});
});

describe("the Android project", () => {
	const readManifest = () => read(`${ANDROID}/AndroidManifest.xml`);

	it("asks only for permissions in use", () => {
		const permission =
			/<uses-permission android:name="android\.permission\.(\w+)"/.source;
		expect(findAll(readManifest(), new RegExp(`${permission}/>`, "g"))).toEqual(
			[
				"ACCESS_BACKGROUND_LOCATION",
				"ACCESS_COARSE_LOCATION",
				"INTERNET",
				"VIBRATE",
			],
		);
		// Libraries' own manifests would bring these back.
		expect(
			findAll(
				readManifest(),
				new RegExp(`${permission} tools:node="remove"`, "g"),
			),
		).toEqual(
			expect.arrayContaining([
				"ACCESS_FINE_LOCATION",
				"READ_EXTERNAL_STORAGE",
				"WRITE_EXTERNAL_STORAGE",
			]),
		);
	});

	it("is set up for pushes and widget links", () => {
		expect(readManifest()).toContain(
			`default_notification_channel_id" android:value="${PUSH_CHANNEL_IDS.audible}"`,
		);
		expect(list(`${ANDROID}/res/drawable-xxxhdpi`)).toContain(
			"notification_icon.png",
		);
		expect(list("android/app")).toContain("google-services.json");
		expect(readManifest()).toContain(`android:scheme="${WIDGET_SCHEME}"`);
	});

	it("has the widgets and fonts that the code names", () => {
		const names = findAll(
			readManifest(),
			/<receiver android:name="\.widget\.(\w+)"/g,
		);
		const fonts = list(`${ANDROID}/assets/fonts`).map((file) =>
			file.replace(".ttf", ""),
		);
		const findInSource = (file, pattern) =>
			findAll(fs.readFileSync(`widgets/android/${file}`, "utf8"), pattern);
		expect(names).toEqual(["SmallWidget", "MediumWidget"]);
		expect(findInSource("handleWidgets.ts", /"(\w+Widget)"/g)).toEqual(names);
		expect(findInSource("WeatherWidget.tsx", /_FONT = "(.+)"/g)).toEqual(fonts);
		for (const name of names) {
			const provider = read(
				`${ANDROID}/res/xml/widgetprovider_${name.toLowerCase()}.xml`,
			);
			expect(provider).toContain('updatePeriodMillis="1800000"');
			expect(provider).toContain(
				'widgetFeatures="reconfigurable|configuration_optional"',
			);
		}
	});
});
