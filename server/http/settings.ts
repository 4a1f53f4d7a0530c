import { z } from "zod/v3";
import { wholeNumber } from "../settings";

export const httpSettingsSchema = z.object({
	PORT: wholeNumber(3000, { min: 0, max: 65_535 }),
	HOST: z.string().optional(),
	DATABASE_POOL_SIZE: wholeNumber(10, { max: 1000 }),
	TRUSTED_PROXIES: wholeNumber(0, { min: 0, max: 10 }),
	INSTALL_REQUESTS_PER_MINUTE: wholeNumber(120),
	ADDRESS_REQUESTS_PER_MINUTE: wholeNumber(1200),
	ADDRESS_WEATHER_CALLS_PER_HOUR: wholeNumber(300),
});
export type HttpSettings = z.infer<typeof httpSettingsSchema>;
