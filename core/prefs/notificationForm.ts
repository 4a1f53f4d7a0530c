import type { z } from "zod/v3";
import { prefsBodySchema } from "../api/installs";
import { formatTimeOfDay } from "../format/time";
import type { DisplayPrefs } from "./display";
import {
	notificationPrefsSchema,
	type NotificationPrefs,
} from "./notifications";
import { createTypedTimeSchema } from "./typedTime";

/** The prefs with each time as text on the user's clock, perhaps half typed. */
export type NotificationForm = NotificationPrefs;

export function toNotificationForm(
	prefs: NotificationPrefs,
	clock: DisplayPrefs["clock"],
): NotificationForm {
	const show = (time: string): string => formatTimeOfDay(time, clock);
	return {
		...prefs,
		morningTime: show(prefs.morningTime),
		afternoonTime: show(prefs.afternoonTime),
		quietStart: prefs.quietStart && show(prefs.quietStart),
		quietEnd: prefs.quietEnd && show(prefs.quietEnd),
	};
}

/** Reads the times, then holds the whole form to the server's own schema. */
export function createNotificationFormSchema(
	clock: DisplayPrefs["clock"],
): z.ZodType<NotificationPrefs, z.ZodTypeDef, NotificationForm> {
	const time = createTypedTimeSchema(clock);
	return notificationPrefsSchema
		.extend({
			morningTime: time,
			afternoonTime: time,
			quietStart: time.nullable(),
			quietEnd: time.nullable(),
		})
		.transform((prefs) => ({ ...prefs, clock }))
		.pipe(prefsBodySchema)
		.pipe(notificationPrefsSchema);
}
