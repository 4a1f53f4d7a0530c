import type { Outfit } from "../guidance/outfit";
import type { Hour } from "../weather/outlook";
import type { Briefing } from "../wording/briefing";

/** One value for each hour on the chart. Null is a gap. */
export type Series<Value = number> = (Value | null)[];

/** What one hour says. */
export interface Reading {
	value: string;
	/** A unit or a level's name, set smaller than the value. */
	unit?: string;
	detail?: string;
	advice?: string;
	/** For the list, where the advice repeats row after row. */
	shortAdvice?: string;
}

/** A second, low chart under the main one. */
export type Strip =
	| { kind: "outfits"; outfits: Series<Outfit> }
	| { kind: "directions"; degrees: Series }
	| { kind: "amounts"; amounts: Series; max: number; maxLabel: string };

export interface Callout {
	kind: "high" | "low";
	start: number;
	label: string;
}

export interface Plot {
	shape: "line" | "bars";
	domain: [number, number];
	/** Gridlines, where our advice changes. Without them, round numbers serve. */
	marks?: number[];
	nameMark(value: number): string;
	band?: { min: number; max: number; label: string };
	dashed?: Series;
	callouts?: Callout[];
	strip?: Strip;
}

export type Trace = <Value>(
	read: (hour: Hour) => Value | null,
) => Series<Value>;

/** All that sets one metric's view apart from the others. */
export interface MetricSpec {
	name: string;
	/** The height on the chart. Null where the hour has none. */
	measure(hour: Hour, briefing: Briefing): number | null;
	/** Makes the reader of the hours that have a measure. */
	read(briefing: Briefing): (hour: Hour, measure: number) => Reading;
	plot(briefing: Briefing, trace: Trace): Plot;
	/** What the chart means, from the hours that have a measure. */
	summarize(briefing: Briefing, hours: Hour[]): string;
}
