import { locator } from "@/platform/locator";
import type {
	BackgroundLocator,
	LocationAccess,
	Locator,
} from "@/services/Locator";
import { recording } from "./launch";
import { readSwitches, useSwitches, type Switches } from "./switches";

type Override = NonNullable<Switches["position"]>;

function getOverride({ position }: Switches): Override | null {
	return recording?.position ?? position;
}

function toAccess(override: Override): LocationAccess {
	return typeof override === "object" || override === "noFix"
		? "granted"
		: override;
}

/** The device's own position, unless the dev panel overrides it. */
export const devLocator: Locator = {
	async getAccess() {
		const override = getOverride(await readSwitches());
		return override ? toAccess(override) : locator.getAccess();
	},
	async requestAccess() {
		const override = getOverride(await readSwitches());
		return override ? toAccess(override) : locator.requestAccess();
	},
	async getLastKnownFix() {
		return getOverride(await readSwitches()) ? null : locator.getLastKnownFix();
	},
	watch(onFix, onEnd) {
		const override = getOverride(useSwitches.getState());
		if (!override) return locator.watch(onFix, onEnd);
		if (typeof override === "object")
			onFix({ ...override, accuracyKm: 0, ageMs: 0 });
		return () => {};
	},
};

/** Lets the opt-in be tried where no task can run: in browsers and Expo Go. */
export const devBackgroundLocator: BackgroundLocator = {
	hasAccess: async () => true,
	requestAccess: async () => true,
	setRunning: async () => {},
};
