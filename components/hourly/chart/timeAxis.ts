import { formatWallClock } from "@coatcheck/core/format/time";
import type { Slot } from "@coatcheck/core/hourly/slots";
import type { DisplayPrefs } from "@coatcheck/core/prefs/display";
import { abbreviateWeekday } from "@coatcheck/core/time/dates";
import { estimateWidth, type Frame } from "./frame";
import { findStretches } from "./stretches";

const HOUR_STEPS = [1, 2, 3, 6, 12];
const NOON = 12;

export interface AxisLabel {
	text: string;
	/** The place that it names. */
	at: number;
	/** Its middle, which gives way at the chart's edges. */
	x: number;
}

/** Round hours on the place's clock, as many as there is room for. */
export function placeTimes(
	frame: Frame,
	slots: Slot[],
	clockStyle: DisplayPrefs["clock"],
): AxisLabel[] {
	const room = estimateWidth("00:00", frame.fontSize) + frame.fontSize;
	const step = HOUR_STEPS.find((hours) => hours * frame.hourWidth >= room);
	const labels = slots.flatMap(({ clock: { hour, minute } }, index) => {
		const isRound = step ? hour % step === 0 : hour === NOON;
		// In India and Nepal the hours start at :30 or :45, so a round one lies between.
		const at = frame.x(index - minute / 60);
		const text = formatWallClock({ hour, minute: 0 }, clockStyle);
		return isRound && at >= frame.left ? { text, at } : [];
	});
	return fitLabels(frame, labels);
}

/** Each day's name under its noon, or else under the part that is on the chart. */
export function placeDays(frame: Frame, slots: Slot[]): AxisLabel[] {
	const days = findStretches(slots.map(({ clock }) => clock.date));
	const labels = days.flatMap(({ value: date, first, last }) => {
		const noon = slots.find(
			({ clock }) => clock.date === date && clock.hour === NOON,
		);
		const index = noon
			? slots.indexOf(noon) - noon.clock.minute / 60
			: (first + last) / 2;
		const text = abbreviateWeekday(date);
		// A sliver's name would stand under midnight, and be read as the other day's.
		const isSliver =
			!noon &&
			days.length > 1 &&
			(last - first) * frame.hourWidth < estimateWidth(text, frame.fontSize);
		return isSliver ? [] : { text, at: frame.x(index) };
	});
	return fitLabels(frame, labels);
}

function fitLabels(
	{ width, fontSize }: Frame,
	labels: Omit<AxisLabel, "x">[],
): AxisLabel[] {
	let free = 0;
	return labels.flatMap((label) => {
		const half = estimateWidth(label.text, fontSize) / 2 + fontSize / 4;
		const x = Math.max(half, Math.min(label.at, width - half));
		if (x - half < free) return [];
		free = x + half;
		return { ...label, x };
	});
}
