import {
	displayPrefsSchema,
	getLocalePrefs,
	type DisplayPrefs,
} from "@coatcheck/core/prefs/display";
import {
	DEFAULT_NOTIFICATION_PREFS,
	notificationPrefsSchema,
	type NotificationPrefs,
} from "@coatcheck/core/prefs/notifications";
import { getCalendars, getLocales } from "expo-localization";
import { z } from "zod/v3";
import { createSavedStore } from "./savedStore";

export interface Settings extends DisplayPrefs {
	theme: "system" | "dark" | "light";
}

export const useSettings = createSavedStore<Settings>(
	"settings",
	{ ...displayPrefsSchema.shape, theme: z.enum(["system", "dark", "light"]) },
	{ ...readLocalePrefs(), theme: "system" },
);

export const useNotificationPrefs = createSavedStore<NotificationPrefs>(
	"notifications",
	notificationPrefsSchema.shape,
	DEFAULT_NOTIFICATION_PREFS,
);

function readLocalePrefs(): DisplayPrefs {
	const [locale] = getLocales();
	// Browsers have no clock setting, only the language's habit.
	const uses24hourClock =
		getCalendars()[0].uses24hourClock ??
		!new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions()
			.hour12;
	return getLocalePrefs({ ...locale, uses24hourClock });
}
