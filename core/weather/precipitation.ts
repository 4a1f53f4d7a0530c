import { getCondition } from "./conditions";
import { roundTo, whole } from "./measures";
import type { Conditions, Current, PrecipType } from "./snapshot";

const WET_HOUR_MM = 0.1;

export function isWet(
	hour: Pick<Conditions, "precipMm" | "conditionCode">,
): boolean {
	return (
		(hour.precipMm ?? 0) >= WET_HOUR_MM ||
		getCondition(hour.conditionCode).falling !== undefined
	);
}

export function isFalling({
	precipMmPerHour,
	conditionCode,
}: Current): boolean {
	return isWet({ precipMm: precipMmPerHour, conditionCode });
}

/** An observation has no chance or amount of its own: it takes its hour's. */
export function addHourRain(
	current: Current,
	hour: Conditions | undefined,
): Current {
	const precipType =
		getCondition(current.conditionCode).falling ?? hour?.precipType ?? null;
	const precipMm = hour?.precipMm ?? null;
	if (!isFalling(current)) {
		const precipProb = hour?.precipProb ?? null;
		return { ...current, precipType, precipProb, precipMm };
	}
	const rate = current.precipMmPerHour;
	return {
		...current,
		precipType,
		precipProb: 100,
		precipMm: rate === null ? precipMm : Math.max(rate, precipMm ?? 0),
	};
}

export interface RainTally {
	peakChance: number;
	totalMm: number;
	type: PrecipType;
}

export function tallyRain(hours: readonly Conditions[]): RainTally {
	const [wettest] = hours
		.filter((hour) => hour.precipType !== null)
		.sort(
			(a, b) =>
				(b.precipMm ?? 0) - (a.precipMm ?? 0) ||
				(b.precipProb ?? 0) - (a.precipProb ?? 0),
		);
	const total = hours.reduce((sum, hour) => sum + (hour.precipMm ?? 0), 0);
	return {
		peakChance: whole(
			Math.max(0, ...hours.map((hour) => hour.precipProb ?? 0)),
		),
		totalMm: roundTo(total, 1),
		type: wettest?.precipType ?? "rain",
	};
}
