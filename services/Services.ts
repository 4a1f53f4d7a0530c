import type { Backend } from "./Backend";
import type { Billing } from "./Billing";
import type { Identity } from "./Identity";
import type { BackgroundLocator, Locator } from "./Locator";
import type { PlaceSearch } from "./PlaceSearch";
import type { PushChannel } from "./PushChannel";
import type { WeatherSource } from "./WeatherSource";

/** The outside world, as an entry point hands it to the app. */
export interface Services {
	now(): number;
	identity: Identity;
	backend: Backend;
	weather: WeatherSource;
	placeSearch: PlaceSearch;
	locator: Locator;
	/** Null where the app can't run in the background. */
	backgroundLocator: BackgroundLocator | null;
	push: PushChannel;
	/** Null where there is no store. */
	billing: Billing | null;
}
