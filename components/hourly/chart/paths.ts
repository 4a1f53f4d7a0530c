import type { Series } from "@coatcheck/core/hourly/metricSpec";
import { curveMonotoneX, line } from "d3-shape";
import type { Frame } from "./frame";

const BAR_SHARE = 0.62;
const WIDEST_BAR = 28;
/** A zero keeps a stub, which tells it from a gap. */
const LEAST_BAR_HEIGHT = 2;

export interface Box {
	left: number;
	top: number;
	width: number;
	height: number;
}

/** A monotone curve never swings past its points, so it invents no high or low. */
export function drawCurve({ x, y }: Frame, values: Series): string {
	const draw = line<number | null>()
		.defined((value) => value !== null)
		.x((_, index) => x(index))
		.y((value) => y(value ?? 0))
		.curve(curveMonotoneX);
	return draw(values) ?? "";
}

export function placeBar(
	{ x, hourWidth }: Frame,
	index: number,
	top: number,
	bottom: number,
): Box {
	const width = Math.min(hourWidth * BAR_SHARE, WIDEST_BAR);
	const height = Math.max(bottom - top, LEAST_BAR_HEIGHT);
	return { left: x(index) - width / 2, top: bottom - height, width, height };
}

export function drawBars(frame: Frame, values: Series): string {
	return drawBoxes(
		values.flatMap((value, index) =>
			value === null
				? []
				: placeBar(frame, index, frame.y(value), frame.bottom),
		),
	);
}

/** One path for many boxes: on a phone each SVG element is a native view. */
export function drawBoxes(boxes: Box[]): string {
	return boxes
		.map(
			({ left, top, width, height }) =>
				`M${left},${top}h${width}v${height}h${-width}Z`,
		)
		.join("");
}
