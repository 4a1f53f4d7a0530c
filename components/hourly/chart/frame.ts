import type { ChartView } from "@coatcheck/core/hourly/view";
import { scaleLinear } from "d3-scale";

/** A generous average for our typeface, in font sizes. SVG can't measure text. */
const LETTER_WIDTH = 0.58;
const LABEL_GAP = 6;
/** About how far apart round gridlines lie, in font sizes. */
const GRID_SPACING = 3.25;

export interface ChartSize {
	width: number;
	height: number;
	fontSize: number;
}

/** Where things go. `x` takes an hour's index and gives the middle of its column. */
export interface Frame extends ChartSize {
	left: number;
	top: number;
	bottom: number;
	/** The strip lies between `bottom` and here. */
	axisTop: number;
	hourWidth: number;
	x(index: number): number;
	y(value: number): number;
	/** The hour under a point, or the nearest one. */
	findIndex(x: number): number;
	gridlines: { y: number; label: string }[];
}

/** What each layer of the chart is drawn from. */
export interface LayerProps {
	view: ChartView;
	frame: Frame;
}

export function estimateWidth(text: string, fontSize: number): number {
	return text.length * LETTER_WIDTH * fontSize;
}

export function buildFrame({ rows, plot }: ChartView, size: ChartSize): Frame {
	const { width, height, fontSize } = size;
	const top = fontSize;
	const axisTop = height - fontSize * 3.25;
	const bottom = axisTop - (plot.strip ? fontSize * 3.25 : 0);

	const y = scaleLinear(plot.domain, [bottom, top]);
	const count = (bottom - top) / (fontSize * GRID_SPACING);
	const marks = plot.marks ?? y.ticks(count).filter(Number.isInteger);
	const gridlines = marks.map((mark) => ({
		y: y(mark),
		label: plot.nameMark(mark),
	}));

	const labels = gridlines.map(({ label }) => label);
	if (plot.strip?.kind === "amounts") labels.push(plot.strip.maxLabel);
	if (plot.band) labels.push(plot.band.label);
	const left =
		Math.max(...labels.map((label) => estimateWidth(label, fontSize))) +
		LABEL_GAP;
	const last = rows.length - 1;
	const x = scaleLinear([-0.5, last + 0.5], [left, width]);

	return {
		...size,
		left,
		top,
		bottom,
		axisTop,
		hourWidth: x(1) - x(0),
		x,
		y,
		findIndex: (at) => Math.max(0, Math.min(Math.round(x.invert(at)), last)),
		gridlines,
	};
}
