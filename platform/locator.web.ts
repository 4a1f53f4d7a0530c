import type { LocationAccess, Locator } from "@/services/Locator";
import { MINUTE_MS } from "@coatcheck/core/time/durations";
import { toFix } from "./toFix";

// expo-location's web watch drops fixes and ignores errors, so this asks the
// browser directly.

const OPTIONS: PositionOptions = {
	enableHighAccuracy: false,
	maximumAge: MINUTE_MS,
};

/** Safari keeps saying "prompt" after an answer that holds for this visit. */
let answer: LocationAccess = "notAsked";

async function queryPermission(): Promise<PermissionStatus | undefined> {
	return navigator.permissions
		?.query({ name: "geolocation" })
		.catch(() => undefined);
}

export const locator: Locator = {
	async getAccess() {
		const state = (await queryPermission())?.state;
		if (state === undefined || state === "prompt") return answer;
		answer = "notAsked";
		return state === "granted" ? "granted" : "blocked";
	},
	async requestAccess() {
		// Only asking for a position prompts. Its time limit starts at the answer.
		if ((await locator.getAccess()) !== "granted") {
			answer = await new Promise<LocationAccess>((resolve) => {
				navigator.geolocation.getCurrentPosition(
					() => resolve("granted"),
					(error) =>
						resolve(
							error.code === error.PERMISSION_DENIED ? "denied" : "granted",
						),
					{ ...OPTIONS, timeout: 1000 },
				);
			});
		}
		return locator.getAccess();
	},
	// A watch starts with the browser's cached fix anyway.
	getLastKnownFix: async () => null,
	watch(onFix, onEnd) {
		const id = navigator.geolocation.watchPosition(
			// maximumAge already keeps old fixes out.
			({ coords }) => onFix(toFix({ coords, timestamp: Date.now() })),
			(error) => {
				if (error.code === error.PERMISSION_DENIED) answer = "denied";
				onEnd();
			},
			OPTIONS,
		);
		const permission = queryPermission();
		void permission.then((status) => status?.addEventListener("change", onEnd));
		return () => {
			navigator.geolocation.clearWatch(id);
			void permission.then((status) =>
				status?.removeEventListener("change", onEnd),
			);
		};
	},
};
