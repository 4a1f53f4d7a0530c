import { AIR_LEVEL_NAMES } from "../air/levels";
import type { AirReport } from "../air/report";
import { MISSING } from "../format/formatter";
import { abbreviateWeekday, nameWeekday, shiftDate } from "../time/dates";
import { getCondition } from "../weather/conditions";
import { getToday, type Outlook } from "../weather/outlook";
import { FORECAST_DAYS, type Day } from "../weather/snapshot";
import type { Briefing } from "../wording/briefing";
import { PRECIP_NAMES } from "../wording/phrases";
import { findWorstAirByDate } from "./worstAir";

export interface DayRow {
	date: string;
	name: string;
	conditionCode: string | null;
	low: string;
	high: string;
	/** The low's and the high's places, from 0 to 1, on the bar that all rows share. */
	range: [number, number] | null;
	note: string;
	spoken: string;
}

/** The rows of `count` days from today. The days after leave no trace in them. */
export function describeDays(
	{ outlook, format }: Briefing,
	air: AirReport | null,
	count: number,
): DayRow[] {
	const days = listDays(outlook, count);
	const worstAir = findWorstAirByDate(outlook, air);
	const temps = days.flatMap(({ low, high }) => [low ?? [], high ?? []].flat());
	const [min, max] = [Math.min(...temps), Math.max(...temps)];
	const place = (temp: number): number =>
		max === min ? 0.5 : (temp - min) / (max - min);

	return days.map((day) => {
		const isToday = day.date === outlook.date;
		const [low, high] = [format.temp(day.low), format.temp(day.high)];
		const isFreezing = day.high !== null && day.high <= 0;
		const rain = `${PRECIP_NAMES[day.precipType ?? (isFreezing ? "snow" : "rain")]} ${format.percent(day.precipProb)}`;
		const uv = `UV ${format.number(day.uvMax)}`;
		const aqi = day.aqiMax ?? worstAir.get(day.date);
		const spoken = [
			getCondition(day.conditionCode).name,
			`Low ${low}`,
			`High ${high}`,
			rain,
			uv,
			`Air ${aqi ? `${aqi} ${AIR_LEVEL_NAMES[aqi]}` : MISSING}`,
		];
		return {
			date: day.date,
			name: isToday ? "Today" : abbreviateWeekday(day.date),
			conditionCode: day.conditionCode,
			low,
			high,
			range:
				day.low === null || day.high === null
					? null
					: [place(day.low), place(day.high)],
			note: `${rain} · ${uv} · Air ${format.number(aqi)}`,
			spoken: `${isToday ? "Today" : nameWeekday(day.date)}: ${spoken.filter(Boolean).join(", ").replaceAll(MISSING, "unknown")}`,
		};
	});
}

/** The days that Plus would add, by name alone. */
export function nameLockedDays({ date }: Outlook): string[] {
	return Array.from({ length: FORECAST_DAYS - 1 }, (_, index) =>
		abbreviateWeekday(shiftDate(date, index + 1)),
	);
}

function listDays(outlook: Outlook, count: number): Day[] {
	const today = getToday(outlook);
	const end = shiftDate(outlook.date, count);
	return outlook.days
		.filter(({ date }) => date < end)
		.map((day) => (day.date === today?.date ? today : day));
}
