import type { PropsWithChildren } from "react";

export interface SliderProps extends PropsWithChildren {
	label: string;
	/** The chosen step, from 0 to `last`. */
	value: number;
	last: number;
	/** What a screen reader says for the value. */
	text: string;
	/** A finger or a mouse is this far from the left edge. */
	onPoint(x: number): void;
	/** A key or a screen reader asks for this value, which may be out of range. */
	onStep(value: number): void;
}

/** How far a finger moves before we can tell a drag from a scroll. */
export const DRAG_SLOP = 6;
