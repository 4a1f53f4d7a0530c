import {
	useRef,
	type CSSProperties,
	type KeyboardEvent,
	type PointerEvent,
	type ReactNode,
} from "react";
import { DRAG_SLOP, type SliderProps } from "./sliderProps";

const STYLE: CSSProperties = {
	position: "absolute",
	inset: 0,
	// The browser keeps upright swipes for the page, and cancels our pointer.
	touchAction: "pan-y pinch-zoom",
	userSelect: "none",
	WebkitUserSelect: "none",
	cursor: "ew-resize",
};

/** Browsers tell a drag from a scroll themselves, which spares the gesture library. */
export function Slider({
	label,
	value,
	last,
	text,
	onPoint,
	onStep,
	children,
}: SliderProps): ReactNode {
	const press = useRef<{ x: number; isDrag: boolean } | null>(null);

	function point({ clientX, currentTarget }: PointerEvent): void {
		onPoint(clientX - currentTarget.getBoundingClientRect().left);
	}

	function handleDown(event: PointerEvent): void {
		if (event.button !== 0) return;
		event.currentTarget.setPointerCapture(event.pointerId);
		press.current = { x: event.clientX, isDrag: event.pointerType === "mouse" };
		handleMove(event);
	}

	function handleMove(event: PointerEvent): void {
		if (!press.current) return;
		press.current.isDrag ||=
			Math.abs(event.clientX - press.current.x) > DRAG_SLOP;
		if (press.current.isDrag) point(event);
	}

	function handleKeyDown(event: KeyboardEvent): void {
		const targets: Record<string, number> = {
			ArrowLeft: value - 1,
			ArrowRight: value + 1,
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
			role="slider"
			tabIndex={0}
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={last}
			aria-valuenow={value}
			aria-valuetext={text}
			onPointerDown={handleDown}
			onPointerMove={handleMove}
			onPointerUp={(event) => press.current && point(event)}
			onLostPointerCapture={() => (press.current = null)}
			onKeyDown={handleKeyDown}
			style={STYLE}
		>
			{children}
		</div>
	);
}
