import { z } from "zod/v3";
import {
	MAX_SAVED_PLACES,
	placeSchema,
	TOO_MANY_PLACES,
} from "../places/place";
import { roundPosition } from "../places/position";
import { displayPrefsSchema } from "../prefs/display";
import {
	findPrefsConflicts,
	notificationPrefsSchema,
} from "../prefs/notifications";
import { instantSchema } from "../time/instant";

/** The id is the install's only secret. */
export const INSTALL_ID_HEADER = "X-Install-Id";

export const installIdSchema = z.string().uuid().toLowerCase();

/** POST /installs */
export const installBodySchema = z.object({
	installId: installIdSchema,
	platform: z.enum(["ios", "android", "web"]),
	firstLaunchAt: instantSchema,
	pushToken: z
		.string()
		.max(1024)
		.regex(/^\w[\w:.-]*$/, "Not a device token")
		.nullable()
		.default(null),
});
export type InstallBody = z.infer<typeof installBodySchema>;

/** PUT /installs/:id/prefs */
export const prefsBodySchema = notificationPrefsSchema
	.merge(displayPrefsSchema)
	.superRefine((prefs, context) => {
		for (const { field, message } of findPrefsConflicts(prefs, prefs.clock)) {
			context.addIssue({ code: "custom", path: [field], message });
		}
	});
export type PrefsBody = z.infer<typeof prefsBodySchema>;

/** PUT /installs/:id/places */
export const placesBodySchema = z
	.array(placeSchema)
	.refine(
		(places) =>
			places.filter((place) => !place.isCurrentLocation).length <=
			MAX_SAVED_PLACES,
		{ path: ["places"], message: TOO_MANY_PLACES },
	)
	.refine(
		(places) => places.filter((place) => place.isCurrentLocation).length <= 1,
		{
			path: ["isCurrentLocation"],
			message: "Only one place can be the current location",
		},
	)
	.refine(
		(places) =>
			new Set(places.map(({ id }) => id.toLowerCase())).size === places.length,
		{
			path: ["id"],
			message: "Each place needs its own id",
		},
	)
	.transform((places) =>
		places.map((place) => ({ ...place, ...roundPosition(place) })),
	);

/** The 404 that tells the app to register again. */
export const UNKNOWN_INSTALL = "unknown_install";
