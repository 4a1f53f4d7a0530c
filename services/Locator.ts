import type { Fix } from "@coatcheck/core/location/planRefresh";

/** "blocked" can be undone only in the system's settings. */
export type LocationAccess =
	"notAsked" | "granted" | "denied" | "blocked" | "servicesOff";

/** The device's coarse position, in the foreground. Nothing here rejects. */
export interface Locator {
	getAccess(): Promise<LocationAccess>;
	requestAccess(): Promise<LocationAccess>;
	getLastKnownFix(): Promise<Fix | null>;
	/** Reports a new fix, then each move. After `onEnd` the watch may be dead. */
	watch(onFix: (fix: Fix) => void, onEnd: () => void): () => void;
}

/** Fixes while the app is closed. The entry point says what to do with them. */
export interface BackgroundLocator {
	hasAccess(): Promise<boolean>;
	requestAccess(): Promise<boolean>;
	setRunning(isRunning: boolean): Promise<void>;
}
