import type { DisplayPrefs } from "../prefs/display";
import type { WallClock } from "../time/wallClock";

export function formatWallClock(
	{ hour, minute }: Pick<WallClock, "hour" | "minute">,
	clock: DisplayPrefs["clock"],
): string {
	const minutes = `:${String(minute).padStart(2, "0")}`;
	if (clock === "24h") return String(hour).padStart(2, "0") + minutes;
	const half = hour < 12 ? "AM" : "PM";
	return `${hour % 12 || 12}${minute === 0 ? "" : minutes}\u00a0${half}`;
}

/** Shows a stored "HH:mm" on the user's clock. */
export function formatTimeOfDay(
	time: string,
	clock: DisplayPrefs["clock"],
): string {
	const [hour = 0, minute = 0] = time.split(":").map(Number);
	return formatWallClock({ hour, minute }, clock);
}
