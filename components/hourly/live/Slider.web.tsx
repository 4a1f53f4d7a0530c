import type { CSSProperties, KeyboardEvent, ReactNode } from "react";
import { drawLive } from "./drawLive";
import type { SliderProps } from "./liveProps";
import { usePointerDrag } from "./usePointerDrag";

const STYLE: CSSProperties = {
	position: "absolute",
	inset: 0,
	contain: "layout size",
	// The browser keeps upright swipes for the page, and cancels our pointer.
	touchAction: "pan-y pinch-zoom",
	userSelect: "none",
	WebkitUserSelect: "none",
	cursor: "ew-resize",
};

/** Browsers tell a drag from a scroll themselves, which spares the gesture library. */
export function Slider({
	label,
	index,
	last,
	say,
	onPoint,
	onRelease,
	onStep,
	children,
}: SliderProps): ReactNode {
	const drag = usePointerDrag({ onPoint, onRelease });
	const ref = drawLive(index, (element, at) => {
		element.setAttribute("aria-valuenow", String(at));
		element.setAttribute("aria-valuetext", say(at));
	});

	function handleKeyDown(event: KeyboardEvent): void {
		const targets: Record<string, number> = {
			ArrowLeft: index.get() - 1,
			ArrowRight: index.get() + 1,
			Home: 0,
			End: last,
		};
		const target = targets[event.key];
		// With these held, the arrows are the browser's Back and Forward.
		if (target === undefined || event.altKey || event.metaKey) return;
		event.preventDefault();
		onStep(target);
	}

	return (
		<div
			ref={ref}
			role="slider"
			tabIndex={0}
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={last}
			{...drag}
			onKeyDown={handleKeyDown}
			style={STYLE}
		>
			{children}
		</div>
	);
}
