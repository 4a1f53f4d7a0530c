import { useEffect, useEffectEvent, useRef, type DOMAttributes } from "react";
import { DRAG_SLOP, type SliderProps } from "./liveProps";

const MOVES = ["pointermove", "mousemove", "touchmove"];

interface Press {
	pointerId: number;
	startX: number;
	/** Of the element, read once because reading it forces a layout. */
	left: number;
	isDrag: boolean;
}

/** The handlers of a page's element that is tapped, or dragged on sideways. */
export function usePointerDrag({
	onPoint,
	onRelease,
}: Pick<SliderProps, "onPoint" | "onRelease">): DOMAttributes<HTMLElement> {
	const pressed = useRef<Press | null>(null);

	const handleMove = useEffectEvent((event: Event) => {
		const press = pressed.current;
		if (!press) return;
		// React would search the whole tree for other handlers of each move.
		event.stopPropagation();
		if (!(event instanceof PointerEvent)) return;
		if (event.pointerId !== press.pointerId) return;
		press.isDrag ||= Math.abs(event.clientX - press.startX) > DRAG_SLOP;
		if (press.isDrag) onPoint(event.clientX - press.left);
	});
	useEffect(() => {
		const listener = (event: Event): void => handleMove(event);
		for (const type of MOVES) addEventListener(type, listener, true);
		return () => {
			for (const type of MOVES) removeEventListener(type, listener, true);
		};
	}, []);

	return {
		onPointerDown({ button, clientX, currentTarget, pointerId, pointerType }) {
			if (button !== 0) return;
			currentTarget.setPointerCapture(pointerId);
			const { left } = currentTarget.getBoundingClientRect();
			const isDrag = pointerType === "mouse";
			pressed.current = { pointerId, startX: clientX, left, isDrag };
			if (isDrag) onPoint(clientX - left);
		},
		onPointerUp({ clientX }) {
			if (pressed.current) onPoint(clientX - pressed.current.left);
		},
		onLostPointerCapture() {
			pressed.current = null;
			onRelease();
		},
	};
}
