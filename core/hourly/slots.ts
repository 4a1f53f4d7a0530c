import { formatWallClock } from "../format/time";
import { nameWeekday } from "../time/dates";
import { HOUR_MS, MINUTE_MS } from "../time/durations";
import { readWallClock, type WallClock } from "../time/wallClock";
import type { Briefing } from "../wording/briefing";

/** One hour's place on the chart and in the list, whatever is known about it. */
export interface Slot {
	start: number;
	clock: WallClock;
	/** "15:00", or "Now". */
	time: string;
	/** "Tuesday 15:00", or "Now". */
	when: string;
	/** Stands above the hour where a day begins or the clocks change. */
	heading: string | null;
}

/** Every hour from the one that starts at `first` to the one at `last`. */
export function listSlots(
	{ outlook, prefs }: Briefing,
	first: number,
	last: number,
): Slot[] {
	const slots: Slot[] = [];
	for (let start = first; start <= last; start += HOUR_MS) {
		const clock = readWallClock(start, outlook.timeZone);
		const before = slots.at(-1)?.clock;
		const jump = before ? toMs(clock) - toMs(before) - HOUR_MS : 0;
		const day = nameWeekday(clock.date);
		const time = formatWallClock(clock, prefs.clock);
		const isNow = start === outlook.now.start;
		const headings = [
			clock.date !== (before?.date ?? outlook.date) && !isNow && day,
			jump !== 0 && `Clocks go ${jump < 0 ? "back" : "forward"}`,
		];
		slots.push({
			start,
			clock,
			time: isNow ? "Now" : time,
			when: isNow
				? "Now"
				: `${day} ${time}${jump === -HOUR_MS ? " again" : ""}`,
			heading: headings.filter(Boolean).join(" · ") || null,
		});
	}
	return slots;
}

/** From the current hour to the last that is forecast. */
export function listSlotsAhead(briefing: Briefing): Slot[] {
	const { now, hours } = briefing.outlook;
	return listSlots(briefing, now.start, (hours.at(-1) ?? now).start);
}

/** The slot that holds `time`, or else the nearest one. */
export function findSlotIndex(slots: readonly Slot[], time: number): number {
	const index = Math.floor((time - (slots[0]?.start ?? time)) / HOUR_MS);
	return Math.max(0, Math.min(index, slots.length - 1));
}

function toMs({ date, hour, minute }: WallClock): number {
	return Date.parse(date) + hour * HOUR_MS + minute * MINUTE_MS;
}
