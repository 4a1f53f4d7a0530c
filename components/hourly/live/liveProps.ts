import type { LabelProps } from "@/components/ui/Label";
import type { PropsWithChildren } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import type { Box } from "../chart/paths";

/** An index that may change on every frame. */
export interface LiveIndex {
	get(): number;
	subscribe(onChange: () => void): () => void;
}

export interface LiveLabelProps extends Omit<LabelProps, "children"> {
	index: LiveIndex;
	/** Without words, the label takes no room. */
	say(index: number): string | undefined;
}

export interface LiveBoxProps {
	index: LiveIndex;
	/** Null hides it. */
	place(index: number): Box | null;
	style: StyleProp<ViewStyle>;
}

export interface SliderProps extends PropsWithChildren {
	label: string;
	/** The chosen step, from 0 to `last`. */
	index: LiveIndex;
	last: number;
	/** What a screen reader says for a step. */
	say(index: number): string;
	/** A finger or a mouse is this far from the left edge. */
	onPoint(x: number): void;
	onRelease(): void;
	/** A key or a screen reader asks for this step, which may be out of range. */
	onStep(index: number): void;
}

/** How far a finger moves before we can tell a drag from a scroll. */
export const DRAG_SLOP = 6;
