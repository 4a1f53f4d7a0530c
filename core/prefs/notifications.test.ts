import { expect, test } from "vitest";
import {
	DEFAULT_NOTIFICATION_PREFS,
	findPrefsConflicts,
} from "./notifications";

const NIGHT = { quietStart: "22:00", quietEnd: "07:00" };

test.each([
	[{}, []],
	[NIGHT, ["morningTime"]],
	[{ ...NIGHT, morningTime: "06:59" }, ["morningTime"]],
	[{ ...NIGHT, morningTime: "07:00", afternoonTime: "21:59" }, []],
	[
		{ ...NIGHT, morningTime: "07:00", afternoonTime: "22:00" },
		["afternoonTime"],
	],
	[{ quietStart: "13:00", quietEnd: "17:00" }, ["afternoonTime"]],
	[{ quietStart: "09:00", quietEnd: "09:00" }, ["quietEnd"]],
	[{ quietEnd: "09:00" }, ["quietStart"]],
])("%o is at fault in %j", (prefs, fields) => {
	const conflicts = findPrefsConflicts(
		{ ...DEFAULT_NOTIFICATION_PREFS, ...prefs },
		"24h",
	);
	expect(conflicts.map(({ field }) => field)).toEqual(fields);
});
