import { launchHeadless, RENEWING_PLUS } from "@/test/support/headlessApp";
import { NOW, TOKYO } from "@/test/support/widgets";
import { DAY_MS, HOUR_MS } from "@coatcheck/core/time/durations";
import { focusManager } from "@tanstack/react-query";
import { readFileSync } from "node:fs";
import { expect, it, vi } from "vitest";

const readSwift = (name) =>
	readFileSync(`targets/widget/${name}.swift`, "utf8");

async function launchIos() {
	const app = await launchHeadless({ plus: { entitlement: RENEWING_PLUS } });
	const group = new Map();
	const system = {
		groupName: "",
		reloadWidget: vi.fn(),
		registerTaskAsync: vi.fn(),
		defineTask: vi.fn(),
	};
	class ExtensionStorage {
		static reloadWidget = system.reloadWidget;
		constructor(name) {
			system.groupName = name;
		}
		get = (key) => group.get(key) ?? null;
		set = (key, value) => group.set(key, value);
		remove = (key) => group.delete(key);
	}
	vi.doMock("@bacons/apple-targets", () => ({ ExtensionStorage }));
	vi.doMock("expo-application", () => ({ applicationId: "com.example.app" }));
	vi.doMock("expo-task-manager", () => system);
	vi.doMock("expo-background-task", () => ({
		...system,
		BackgroundTaskResult: { Success: 1 },
	}));
	const { startWidgets } = await import("./widgets.ios");
	startWidgets(app.services);
	await vi.advanceTimersByTimeAsync(2000);
	const [taskName, runTask] = system.defineTask.mock.lastCall;
	return {
		...app,
		...system,
		group,
		taskName,
		runTask,
		readFeed: () => JSON.parse(group.get("feed")),
	};
}

const listTemps = ({ choices }) =>
	choices.map(({ name, steps }) => `${name} ${steps[0].entry.weather?.temp}`);

it("publishes a timeline for each choice after launch, and asks for background time", async () => {
	const ios = await launchIos();
	expect(ios.groupName).toBe("group.com.example.app");
	expect(listTemps(ios.readFeed())).toEqual(["Current place 11°", "Tokyo 20°"]);
	expect(ios.reloadWidget).toHaveBeenCalledOnce();
	expect(ios.registerTaskAsync).toHaveBeenCalledWith(ios.taskName, {
		minimumInterval: 60,
	});
});

it("spends no reload on a change that widgets don't show", async () => {
	const { reloadWidget, runTask } = await launchIos();
	const { selectPlace } = await import("@/stores/places");
	selectPlace(TOKYO.id);
	await runTask();
	expect(reloadWidget).toHaveBeenCalledOnce();
});

it("refreshes only the places that a widget has lately asked for", async () => {
	const { group, runTask, readFeed, services } = await launchIos();
	group.set(`askedAt.${TOKYO.id}`, String(NOW));
	group.set("askedAt.current", String(NOW - 2 * DAY_MS));
	vi.setSystemTime(NOW + HOUR_MS);
	await runTask();
	expect(listTemps(readFeed())).toEqual(["Current place 11°", "Tokyo 25°"]);
	expect(services.weather.getSnapshot).toHaveBeenCalledOnce();
});

it("refreshes another place's widget when the app is opened", async () => {
	const { group, readFeed } = await launchIos();
	group.set(`askedAt.${TOKYO.id}`, String(NOW));
	vi.setSystemTime(NOW + HOUR_MS);
	focusManager.onFocus();
	await vi.advanceTimersByTimeAsync(2000);
	expect(listTemps(readFeed())).toContain("Tokyo 25°");
});

it("leaves nothing of the user in the App Group after Delete all data", async () => {
	const { group, readFeed, services } = await launchIos();
	const { deleteAllData } = await import("@/runtime/deleteAllData");
	group.set(`askedAt.${TOKYO.id}`, String(NOW));
	await deleteAllData(services);
	await vi.advanceTimersByTimeAsync(2000);
	expect(JSON.stringify([...group])).not.toMatch(
		new RegExp(`Bristol|Tokyo|${TOKYO.id}`),
	);

	// Swift says the same while there is no feed at all.
	const { shortLine, link } = readFeed().choices[0].steps[0].entry;
	expect(readSwift("Feed")).toContain(`"${shortLine}"`);
	expect(readSwift("Feed")).toContain(`"${link}"`);
});

it("writes exactly the keys and types that Swift decodes", async () => {
	const structs = Object.fromEntries(
		[...readSwift("Feed").matchAll(/struct (\w+): Decodable \{([^}]*)\}/g)].map(
			([, name, body]) => [
				name,
				[...body.matchAll(/let (\w+): (\S+)/g)].map((field) => field.slice(1)),
			],
		),
	);
	function decode(value, type) {
		if (type.endsWith("?"))
			return value === null || decode(value, type.slice(0, -1));
		if (type.startsWith("["))
			return value.forEach((item) => decode(item, type.slice(1, -1)));
		const fields = structs[type];
		if (!fields)
			return expect(value).toBeTypeOf(
				{ String: "string", Double: "number" }[type],
			);
		expect(Object.keys(value).sort()).toEqual(
			fields.map(([key]) => key).sort(),
		);
		for (const [key, fieldType] of fields) decode(value[key], fieldType);
	}

	const { readFeed } = await launchIos();
	decode(readFeed(), "Feed");
	expect(readSwift("AppGroup")).toContain('forKey: "feed"');
	expect(readSwift("AppGroup")).toContain('forKey: "askedAt.\\(choice.id)"');
});
