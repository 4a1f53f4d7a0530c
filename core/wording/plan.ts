import { getPreviewEnd } from "../plus/gate";
import { DAY_MS } from "../time/durations";

export function describePreviewLeft(
	firstLaunchAt: number,
	now: number,
): string {
	// The clock may have been set back since.
	const from = Math.max(now, firstLaunchAt);
	const days = Math.ceil((getPreviewEnd({ firstLaunchAt }) - from) / DAY_MS);
	return `${days} ${days === 1 ? "day" : "days"} left`;
}
