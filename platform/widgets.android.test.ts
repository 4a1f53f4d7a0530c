import { launchAndroid } from "@/test/support/androidLauncher";
import { RENEWING_PLUS } from "@/test/support/headlessApp";
import { BRISTOL, NOW, TOKYO } from "@/test/support/widgets";
import { DAY_MS, HOUR_MS } from "@coatcheck/core/time/durations";
import { focusManager } from "@tanstack/react-query";
import { expect, it, vi } from "vitest";

const PLUS = { plus: { entitlement: RENEWING_PLUS } };
const settle = () => vi.advanceTimersByTimeAsync(2000);

it("fills a new widget from storage, with no request", async () => {
	const { send, read, services } = await launchAndroid();
	await send("WIDGET_ADDED", 1);
	expect(read(1)).toEqual({
		words: ["Bristol", "11°", "Coat and umbrella"],
		spoken: "Bristol. 11°. Partly cloudy. Wear a coat. Rain from 15:00",
		link: `coatcheck://place/${BRISTOL.id}`,
		grounds: ["#ffffff", "#000000"],
	});
	expect(services.weather.getSnapshot).not.toHaveBeenCalled();
});

it("says more when it is made wider", async () => {
	const { send, read } = await launchAndroid();
	await send("WIDGET_RESIZED", 1, { width: 340 });
	expect(read(1).words).toEqual([
		"Bristol",
		"08:12",
		"11°",
		"Wear a coat. Rain from 15:00",
	]);
});

it("does not start the preview when added before the first launch", async () => {
	const { send, read, readStore } = await launchAndroid({
		install: {},
		places: {},
	});
	await send("WIDGET_ADDED", 1);
	expect(read(1).words).toEqual(["Open the app to choose a place"]);
	expect(readStore("install").firstLaunchAt ?? 0).toBe(0);
});

it("refreshes hour-old weather with one request for all widgets of a place", async () => {
	const { send, read, services } = await launchAndroid();
	vi.setSystemTime(NOW + HOUR_MS);
	await Promise.all([
		send("WIDGET_UPDATE", 1),
		send("WIDGET_UPDATE", 2, { widgetName: "MediumWidget" }),
	]);
	expect([read(1).words[1], read(2).words[1]]).toEqual(["25°", "25°"]);
	expect(services.weather.getSnapshot).toHaveBeenCalledOnce();
});

it.each([
	["fails", () => Promise.reject(new Error("offline"))],
	["hangs", () => new Promise(() => {})],
])("keeps the stored forecast when the refresh %s", async (_, getSnapshot) => {
	const { send, read, services } = await launchAndroid();
	services.weather.getSnapshot.mockImplementation(getSnapshot);
	vi.setSystemTime(NOW + 11 * HOUR_MS);
	await Promise.all([
		send("WIDGET_UPDATE", 1),
		vi.advanceTimersByTimeAsync(29_000),
	]);
	expect(read(1).words).toEqual(["Bristol", "11°", "Wear a coat"]);
});

it("ends with the preview, stops asking for weather, and returns with a purchase", async () => {
	const { send, read, services } = await launchAndroid({
		install: { firstLaunchAt: NOW - 70 * HOUR_MS },
	});
	vi.setSystemTime(NOW + 2 * HOUR_MS);
	await send("WIDGET_UPDATE", 1);
	expect(read(1).words).toEqual(["Preview ended — open the app"]);
	expect(services.weather.getSnapshot).not.toHaveBeenCalled();

	const { usePlus } = await import("@/stores/plus");
	usePlus.setState(PLUS.plus);
	await settle();
	expect(read(1).words[0]).toBe("Bristol");
});

it("hears from the store within a day that Plus did not renew", async () => {
	const { send, read, services } = await launchAndroid({
		...PLUS,
		install: { firstLaunchAt: NOW - 9 * DAY_MS },
	});
	services.billing.getEntitlement.mockResolvedValue({
		...RENEWING_PLUS,
		isPlus: false,
	});
	await send("WIDGET_UPDATE", 1);
	expect(read(1).words[0]).toBe("Bristol");
	vi.setSystemTime(NOW + DAY_MS);
	await send("WIDGET_UPDATE", 1);
	expect(read(1).words).toEqual(["Preview ended — open the app"]);
});

it("gives each widget its own place, until that place is deleted", async () => {
	const { send, read, configure, native } = await launchAndroid(PLUS);
	await send("WIDGET_ADDED", 1);
	await send("WIDGET_ADDED", 2);
	await configure(2, TOKYO.id);
	expect(native.finishWidgetConfiguration).toHaveBeenCalledWith(2, "ok");
	expect([read(1).words[0], read(2).words[0]]).toEqual(["Bristol", "Tokyo"]);
	expect(read(2).link).toBe(`coatcheck://place/${TOKYO.id}`);

	const { removePlace } = await import("@/stores/places");
	removePlace(TOKYO.id);
	await settle();
	expect(read(2).words[0]).toBe("Bristol");
});

it("remembers a choice across launches, and forgets it with the widget", async () => {
	const { send, read, readStore } = await launchAndroid({
		...PLUS,
		widgets: { byWidgetId: { 1: TOKYO.id, 2: TOKYO.id } },
	});
	await send("WIDGET_UPDATE", 1);
	expect(read(1).words[0]).toBe("Tokyo");
	await send("WIDGET_DELETED", 1);
	expect(readStore("widgets").byWidgetId).toEqual({ 2: TOKYO.id });
});

it("follows units and theme, at once when the user leaves the app", async () => {
	const { send, read } = await launchAndroid();
	const { useSettings } = await import("@/stores/settings");
	await send("WIDGET_ADDED", 1);
	useSettings.setState({ tempUnit: "fahrenheit", theme: "dark" });
	focusManager.setFocused(false);
	focusManager.setFocused(true);
	await vi.advanceTimersByTimeAsync(0);
	expect(read(1).words[1]).toBe("52°");
	expect(read(1).grounds).toEqual(["#000000", "#000000"]);
});

it("shows a move before a headless task ends", async () => {
	const { send, read, services, widgets } = await launchAndroid();
	const { moveCurrentPlace } = await import("@/location/moveCurrentPlace");
	await send("WIDGET_ADDED", 1);
	const bath = { ...BRISTOL, name: "Bath", lat: 51.38, lon: -2.36 };
	const placeSearch = { findNearest: async () => bath };
	await moveCurrentPlace({ ...services, placeSearch }, bath, () => true);
	await widgets.flush();
	expect(read(1).words.slice(0, 2)).toEqual(["Bath", "25°"]);
});

it("loses its weather and its choice with Delete all data", async () => {
	const { send, read, readStore, services } = await launchAndroid({
		...PLUS,
		widgets: { byWidgetId: { 1: TOKYO.id } },
	});
	const { deleteAllData } = await import("@/runtime/deleteAllData");
	await send("WIDGET_UPDATE", 1);
	await deleteAllData(services);
	await settle();
	expect(read(1).words).toEqual(["Open the app to choose a place"]);
	expect(readStore("widgets").byWidgetId).toEqual({});
});
