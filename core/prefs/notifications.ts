import { z } from "zod/v3";
import { formatTimeOfDay } from "../format/time";
import type { DisplayPrefs } from "./display";

/** "HH:mm" on the place's own clock. Such times compare as text. */
const timeOfDaySchema = z
	.string()
	.regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Expected a time as HH:mm");

export const notificationPrefsSchema = z.object({
	morningTime: timeOfDaySchema,
	afternoonTime: timeOfDaySchema,
	quietStart: timeOfDaySchema.nullable(),
	quietEnd: timeOfDaySchema.nullable(),
	skipRoutine: z.boolean(),
	changeAlertsEnabled: z.boolean(),
});
export type NotificationPrefs = z.infer<typeof notificationPrefsSchema>;

export const DEFAULT_NOTIFICATION_PREFS: NotificationPrefs = {
	morningTime: "03:00",
	afternoonTime: "16:00",
	quietStart: null,
	quietEnd: null,
	skipRoutine: false,
	changeAlertsEnabled: true,
};

/** Includes the start, excludes the end and may cross midnight. */
export function isBetween(time: string, start: string, end: string): boolean {
	return start <= end
		? start <= time && time < end
		: start <= time || time < end;
}

export function isQuietTime(
	{ quietStart, quietEnd }: NotificationPrefs,
	time: string,
): boolean {
	return (
		quietStart !== null &&
		quietEnd !== null &&
		isBetween(time, quietStart, quietEnd)
	);
}

export interface PrefsConflict {
	field: keyof NotificationPrefs;
	message: string;
}

/** The rules that span several fields, for the form and the server alike. */
export function findPrefsConflicts(
	prefs: NotificationPrefs,
	clock: DisplayPrefs["clock"],
): PrefsConflict[] {
	const { quietStart, quietEnd } = prefs;
	if (quietStart === null && quietEnd === null) return [];
	if (quietStart === null || quietEnd === null) {
		const field = quietStart === null ? "quietStart" : "quietEnd";
		return [{ field, message: "Quiet hours need a start and an end." }];
	}
	if (quietStart === quietEnd) {
		const message = "Quiet hours can't start and end at the same time.";
		return [{ field: "quietEnd", message }];
	}
	return (["morningTime", "afternoonTime"] as const)
		.filter((field) => isQuietTime(prefs, prefs[field]))
		.map((field) => {
			const wayOut =
				field === "morningTime"
					? `${formatTimeOfDay(quietEnd, clock)} or later`
					: `a time before ${formatTimeOfDay(quietStart, clock)}`;
			const time = formatTimeOfDay(prefs[field], clock);
			return {
				field,
				message: `${time} is inside your quiet hours. Choose ${wayOut}.`,
			};
		});
}
