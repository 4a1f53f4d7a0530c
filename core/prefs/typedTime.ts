import { z } from "zod/v3";
import { formatTimeOfDay, formatWallClock } from "../format/time";
import type { DisplayPrefs } from "./display";

type Clock = DisplayPrefs["clock"];

/** 7, 730, 7:30, 7.30, 19h30, 7 30, and each with am, p.m. or the like. */
const TYPED_TIME =
	/^(\d{1,2}?)\s*[:.,h]?\s*([0-5]\d)?\s*(?:([ap])\.?\s*m?\.?)?$/;

/** Reads a time as people type it, and gives "HH:mm". */
export function createTypedTimeSchema(clock: Clock): z.ZodType<string> {
	return z.string().transform((text, context) => {
		const refuse = (message: string): never => {
			context.addIssue({ code: "custom", message });
			return z.NEVER;
		};
		const [, digits = "", minutes = "0", half] =
			TYPED_TIME.exec(text.normalize("NFKC").trim().toLowerCase()) ?? [];
		const hour = Number(digits);
		const isOnDial = hour >= 1 && hour <= 12;

		if (!digits || hour > 24 || (half && !isOnDial))
			return refuse(`Type a time such as ${formatTimeOfDay("07:30", clock)}.`);
		if (clock === "12h" && isOnDial && !half && !digits.startsWith("0"))
			return refuse("Add AM or PM.");
		return formatWallClock(
			{
				hour: half ? (hour % 12) + (half === "p" ? 12 : 0) : hour % 24,
				minute: Number(minutes),
			},
			"24h",
		);
	});
}

/** The typed time in minutes after midnight, or null if it is none. */
export function readMinutes(text: string, clock: Clock): number | null {
	const time = createTypedTimeSchema(clock).safeParse(text).data;
	if (time === undefined) return null;
	return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Goes round the clock, either way. */
export function formatMinutes(minutes: number, clock: Clock): string {
	const time = new Date(Date.UTC(2000, 0, 1, 0, minutes));
	return formatWallClock(
		{ hour: time.getUTCHours(), minute: time.getUTCMinutes() },
		clock,
	);
}
