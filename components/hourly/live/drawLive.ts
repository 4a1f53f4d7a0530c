import type { RefCallback } from "react";
import type { LiveIndex } from "./liveProps";

/**
 * A ref that keeps a page's element in step with an index. It goes around React,
 * where even the smallest update nearly doubles the work of a dragged frame.
 */
export function drawLive(
	index: LiveIndex,
	draw: (element: HTMLElement, index: number) => void,
): RefCallback<unknown> {
	let stop: (() => void) | undefined;
	// React Native Web drops a ref's clean-up function, and calls it with null instead.
	return (element) => {
		stop?.();
		if (!(element instanceof HTMLElement)) return;
		const redraw = (): void => draw(element, index.get());
		redraw();
		stop = index.subscribe(redraw);
	};
}
