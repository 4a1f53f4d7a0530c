import { z } from "zod/v3";
import { wholeNumber } from "../settings";
import { isAddress } from "./download";

function isEncoding(name: string): boolean {
	try {
		return Boolean(new TextDecoder(name));
	} catch {
		return false;
	}
}

export const encodingSchema = z
	.string()
	.refine(isEncoding, "Expected an encoding, such as latin1 or utf-16le");

const feedSchema = z.object({
	address: z
		.string()
		.refine(
			(address) => isAddress(address) && URL.canParse(address),
			"Expected an http or https address",
		)
		.refine(
			(address) => !/[{}]/.test(address.replace(/{(YYYY|MM|DD|HH)}/g, "")),
			"Expected only the fields {YYYY}, {MM}, {DD} and {HH}",
		),
	encoding: encodingSchema.optional(),
});
export type Feed = z.infer<typeof feedSchema>;

function splitFeeds(list: string): Partial<Feed>[] {
	return list
		.split(/,?\s+|,(?=https?:)/)
		.filter(Boolean)
		.map((entry) => {
			const [address, encoding] = entry.split("#encoding=");
			return { address, encoding };
		});
}

export const airSettingsSchema = z.object({
	AIR_FEEDS: z
		.string()
		.default("")
		.transform(splitFeeds)
		.pipe(z.array(feedSchema)),
	AIR_KEEP_DAYS: wholeNumber(7, { min: 2, max: 36_500 }),
});
export type AirSettings = z.infer<typeof airSettingsSchema>;
