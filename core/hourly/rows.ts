import { MISSING } from "../format/formatter";
import type { Reading } from "./metricSpec";
import type { Slot } from "./slots";

export interface HourRow extends Slot, Reading {
	/** The height on the chart. Null is a gap. */
	measure: number | null;
	isNight: boolean;
}

export function describeGap(detail: string): Reading {
	return { value: MISSING, detail };
}

export function sayValue({ value, unit }: Reading): string {
	return unit ? `${value} ${unit}` : value;
}

/** The list's line under the value. */
export function sayMeaning({ detail, advice }: Reading): string {
	return [detail, advice].filter(Boolean).join(" · ");
}

/** Time, value and meaning, for a screen reader. */
export function speakRow(row: HourRow): string {
	const value = row.value !== MISSING && sayValue(row);
	return [row.when, value, row.detail, row.advice].filter(Boolean).join(", ");
}
