import {
	readDeclaredModule,
	readNativeModule,
} from "@/test/support/nativeSource";
import { weatherKitReplySchema } from "@coatcheck/core/weather/weatherKitReply";
import { execFileSync } from "node:child_process";
import { expect, test } from "vitest";

// No compiler sees both sides of a native module, so these tests do.

const STORES = [
	["modules/app-store-billing", "AppStoreBilling"],
	["modules/play-billing", "PlayBilling"],
];

test.each([...STORES, ["modules/apple-weather", "AppleWeather"]])(
	"%s has the name, functions, arguments and events that TypeScript uses",
	(folder, name) => {
		const native = readNativeModule(folder);
		const declared = readDeclaredModule(folder, name);
		expect([native.names, declared.names]).toEqual([[name], [name]]);
		expect(native.parameters).toEqual(declared.parameters);
		expect(native.events).toEqual(declared.events);
		expect(native.sentEvents).toEqual(declared.events);
	},
);

test.each(STORES)(
	"%s writes the keys and values that TypeScript reads",
	(folder, name) => {
		expect(readNativeModule(folder).shapes).toEqual(
			readDeclaredModule(folder, name).shapes,
		);
	},
);

test("modules/apple-weather writes the keys that the REST mapping reads", () => {
	const time = "2027-03-10T12:00:00Z";
	// Parsing fills in every key that the schema knows.
	const reply = weatherKitReplySchema.parse({
		currentWeather: { asOf: time, temperature: 0, metadata: {} },
		forecastHourly: { hours: [{ forecastStart: time, temperature: 0 }] },
		forecastDaily: { days: [{ forecastStart: time }] },
		weatherAlerts: {
			alerts: [
				{ description: "", source: "", effectiveTime: time, expireTime: time },
			],
		},
	});
	const keysOf = (part, ...notInSwift) =>
		Object.keys(part)
			.filter((key) => !notInSwift.includes(key))
			.sort();

	expect(readNativeModule("modules/apple-weather").shapes).toEqual({
		Reply: [...keysOf(reply), "hours", "days", "alerts"].sort(),
		Current: keysOf(reply.currentWeather),
		Metadata: keysOf(reply.currentWeather.metadata, "temporarilyUnavailable"),
		Hour: keysOf(reply.forecastHourly.hours[0]),
		Day: keysOf(reply.forecastDaily.days[0]),
		Alert: keysOf(
			reply.weatherAlerts.alerts[0],
			"effectiveTime",
			"expireTime",
			"eventEndTime",
		),
	});
});

function autolink(platform) {
	const cli = "node_modules/expo/bin/autolinking";
	const json = execFileSync(process.execPath, [
		cli,
		"resolve",
		"--platform",
		platform,
		"--json",
	]);
	return Object.fromEntries(
		JSON.parse(json).modules.map((module) => [module.packageName, module]),
	);
}

test("autolinking finds the Swift classes for Apple", () => {
	const linked = autolink("apple");
	for (const name of ["apple-weather", "app-store-billing"]) {
		expect(readNativeModule(linked[name].pods[0].podspecDir).source).toContain(
			`public final class ${linked[name].modules[0].class}: Module`,
		);
	}
	expect(linked).not.toHaveProperty("play-billing");
});

test("autolinking finds the Kotlin class for Android", () => {
	const [{ sourceDir, modules }] = autolink("android")["play-billing"].projects;
	const [, packageName, className] = modules[0].classifier.match(/(.+)\.(\w+)/);
	const { source } = readNativeModule(sourceDir);
	expect(new Set(source.match(/^package .+/gm))).toEqual(
		new Set([`package ${packageName}`]),
	);
	expect(source).toContain(`\nclass ${className} : Module()`);
});
