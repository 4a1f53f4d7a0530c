import { nameWeekday, shiftDate } from "../time/dates";
import { readWallClock } from "../time/wallClock";
import type { Run } from "../weather/runs";
import type { Briefing } from "../wording/briefing";

// Over two days a clock time comes twice, so these name the day as well.

const TODAY = "today";

/** "now", "at 15:00", "tomorrow at 02:00" or "on Thursday at 06:00". */
export function sayWhen(briefing: Briefing, start: number): string {
	if (start === briefing.outlook.now.start) return "now";
	if (isComingMidnight(briefing, start)) return "at midnight";
	const day = nameDay(briefing, start);
	const at = `at ${briefing.format.time(start)}`;
	return day === TODAY ? at : `${day} ${at}`;
}

/** "now", "from 15:00" or "from 02:00 tomorrow". */
export function sayFrom(briefing: Briefing, start: number): string {
	if (start === briefing.outlook.now.start) return "now";
	if (isComingMidnight(briefing, start)) return "from midnight";
	return `from ${addDay(briefing.format.time(start), nameDay(briefing, start))}`;
}

/** Claims no end for a run that the forecast does not see out. */
export function sayPeriod(briefing: Briefing, run: Run): string {
	const { outlook, format } = briefing;
	const firstDay = nameDay(briefing, run.start);
	const lastDay = nameDay(briefing, run.end - 1);
	const endsAtMidnight = lastDay !== nameDay(briefing, run.end);
	const start = format.time(run.start);
	const endTime = endsAtMidnight ? "midnight" : format.time(run.end);
	const end = addDay(endTime, lastDay);

	if (run.start === outlook.now.start) {
		if (run.next) return `until ${end}`;
		return run.end === outlook.hours.at(-1)?.end
			? "throughout"
			: `until at least ${end}`;
	}
	if (!run.next) return sayFrom(briefing, run.start);
	if (firstDay !== lastDay) return `from ${start} ${firstDay} to ${end}`;
	// At the end, the day would seem to hold for the second time alone.
	const range = `from ${start} to ${endTime}`;
	return firstDay === TODAY ? range : `${firstDay} ${range}`;
}

/** "12 AM tomorrow" would be taken for the end of tomorrow. */
function isComingMidnight(briefing: Briefing, time: number): boolean {
	return (
		nameDay(briefing, time - 1) === TODAY && nameDay(briefing, time) !== TODAY
	);
}

function addDay(time: string, day: string): string {
	return day === TODAY ? time : `${time} ${day}`;
}

function nameDay({ outlook }: Briefing, time: number): string {
	const { date } = readWallClock(time, outlook.timeZone);
	if (date === outlook.date) return TODAY;
	if (date === shiftDate(outlook.date, 1)) return "tomorrow";
	if (date === shiftDate(outlook.date, -1)) return "yesterday";
	return `on ${nameWeekday(date)}`;
}
