import { expect, test } from "vitest";
import {
	createNotificationFormSchema,
	toNotificationForm,
} from "./notificationForm";
import { DEFAULT_NOTIFICATION_PREFS } from "./notifications";

const QUIET = {
	...DEFAULT_NOTIFICATION_PREFS,
	morningTime: "07:00",
	quietStart: "22:30",
	quietEnd: "07:00",
};
const schema = createNotificationFormSchema("12h");

test.each([DEFAULT_NOTIFICATION_PREFS, QUIET])(
	"an untouched form saves what it was given",
	(prefs) => {
		expect(schema.parse(toNotificationForm(prefs, "12h"))).toEqual(prefs);
	},
);

test.each([
	["morningTime", "3am", /^3\sAM is inside your quiet hours\. Choose 7\sAM/],
	["quietEnd", "22:30", /can't start and end at the same time/],
	["quietStart", "", /^Type a time such as 7:30\sAM/],
])("%s of %j is refused beside that field", (field, text, message) => {
	const { error } = schema.safeParse({
		...toNotificationForm(QUIET, "12h"),
		[field]: text,
	});
	expect(error.issues).toMatchObject([
		{ path: [field], message: expect.stringMatching(message) },
	]);
});
