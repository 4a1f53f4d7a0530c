import { NO_AIR_READING } from "@coatcheck/core/air/report";
import { toInstant } from "@coatcheck/core/time/instant";
import { onTestFinished, vi } from "vitest";
import { findTown } from "./places";
import { makeSnapshot } from "./weather";
import { BRISTOL, FINE_TOKYO, NOW, RAIN_AT_THREE, TOKYO } from "./widgets";

export const RENEWING_PLUS = {
	isPlus: true,
	productId: null,
	period: "monthly",
	expiresAt: null,
	willRenew: true,
	lastCheckedAt: toInstant(NOW),
};

/**
 * A fresh process with no screen, on a phone that last saw Bristol's and Tokyo's
 * weather at NOW. Only native modules are replaced. `stores` seeds saved stores.
 */
export async function launchHeadless(stores = {}) {
	vi.resetModules();
	vi.useFakeTimers({ now: NOW });
	onTestFinished(() => vi.useRealTimers());
	const disk = new Map();
	const storage = {
		getItem: vi.fn(async (key) => disk.get(key) ?? null),
		setItem: vi.fn(async (key, value) => void disk.set(key, value)),
	};
	vi.doMock("@react-native-async-storage/async-storage", () => ({
		default: storage,
	}));
	vi.doMock("expo-crypto", () => import("node:crypto"));
	vi.doMock("expo-localization", () => ({
		getLocales: () => [{ regionCode: "IE" }],
		getCalendars: () => [{ uses24hourClock: true }],
	}));

	const seeds = {
		install: { firstLaunchAt: NOW, isOnboarded: true },
		places: { current: BRISTOL, isCurrentInUse: true, saved: [TOKYO] },
		...stores,
	};
	for (const [name, state] of Object.entries(seeds))
		disk.set(`coatcheck.${name}`, JSON.stringify({ state, version: 1 }));
	const { getWeatherKey } = await import("@/queries/weather");
	const queries = [
		[BRISTOL, RAIN_AT_THREE],
		[TOKYO, FINE_TOKYO],
	].map(([place, data]) => ({
		queryKey: getWeatherKey(place),
		state: { data, dataUpdatedAt: NOW },
	}));
	disk.set("coatcheck.cache", JSON.stringify({ clientState: { queries } }));

	const services = {
		now: () => Date.now(),
		identity: {
			getInstallId: async () => "id",
			renewInstallId: async () => {},
		},
		backend: { getAirQuality: async () => NO_AIR_READING },
		placeSearch: { findNearest: async () => findTown("Rome") },
		billing: { getEntitlement: vi.fn() },
		weather: {
			getSnapshot: vi.fn(async ({ timeZone }) =>
				makeSnapshot({
					at: toInstant(Date.now()),
					timeZone,
					all: { temp: 25 },
				}),
			),
		},
	};
	return {
		services,
		disk,
		storage,
		readStore: (name) => JSON.parse(disk.get(`coatcheck.${name}`)).state,
	};
}
