import { getPreviewEnd } from "@coatcheck/core/plus/gate";
import { MINUTE_MS } from "@coatcheck/core/time/durations";
import { focusManager } from "@tanstack/react-query";
import { create } from "zustand";
import { useInstall } from "./install";
import { readStanding, usePlus } from "./plus";

/** The time that screens draw with, so that they all move on together. */
export const useNow = create<number>(() => 0);

/** Ticks on each minute, and at the very moment when the preview or Plus ends. */
export function startClock(readTime: () => number): void {
	let timer: ReturnType<typeof setTimeout> | undefined;

	function tick(): void {
		const now = readTime();
		useNow.setState(now, true);
		const standing = readStanding();
		const waits = [
			getPreviewEnd(standing) - now,
			(standing.plusUntil ?? 0) - now,
		];
		clearTimeout(timer);
		timer = setTimeout(
			tick,
			Math.min(
				MINUTE_MS - (now % MINUTE_MS),
				...waits.filter((wait) => wait > 0),
			),
		);
	}

	focusManager.subscribe(tick);
	useInstall.subscribe(tick);
	usePlus.subscribe(tick);
	tick();
}
