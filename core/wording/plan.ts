import { getPreviewEnd } from "../plus/gate";
import { DAY_MS } from "../time/durations";

export function describePreviewLeft(
	firstLaunchAt: number,
	now: number,
): string {
	const days = Math.ceil((getPreviewEnd({ firstLaunchAt }) - now) / DAY_MS);
	return `${days} ${days === 1 ? "day" : "days"} left`;
}
