import type { Plot } from "./metricSpec";
import type { HourRow } from "./rows";

export interface ChartView {
	kind: "chart";
	title: string;
	/** The metric's name. */
	name: string;
	/** One for every hour of the span, gaps too. */
	rows: HourRow[];
	plot: Plot;
	summary: string;
	/** Says where the values come from, when they are not a forecast. */
	source?: string;
}

export interface EmptyView {
	kind: "empty";
	title: string;
	summary: string;
	explanation: string;
}

/** One metric, hour by hour, in the words and numbers that the screen shows. */
export type HourlyView = ChartView | EmptyView;
