import { z } from "zod/v3";
import {
	allOrNone,
	appIdSchema,
	appleIdSchema,
	appleKeyFile,
	serviceAccountFile,
} from "../vendors/credentials";

const APNS_ADDRESSES = {
	production: "api.push.apple.com",
	sandbox: "api.sandbox.push.apple.com",
};

const apnsSchema = allOrNone({
	APNS_KEY_FILE: appleKeyFile,
	APNS_KEY_ID: appleIdSchema,
	APNS_TEAM_ID: appleIdSchema,
	APNS_BUNDLE_ID: appIdSchema,
	APNS_ENVIRONMENT: z.enum(["production", "sandbox"]).default("production"),
}).transform((env) => ({
	apns: env && {
		token: {
			key: env.APNS_KEY_FILE,
			keyId: env.APNS_KEY_ID,
			teamId: env.APNS_TEAM_ID,
		},
		bundleId: env.APNS_BUNDLE_ID,
		host: { address: APNS_ADDRESSES[env.APNS_ENVIRONMENT] },
	},
}));

const fcmSchema = allOrNone({
	FCM_SERVICE_ACCOUNT_FILE: serviceAccountFile,
}).transform((env) => ({
	fcm: env && { account: env.FCM_SERVICE_ACCOUNT_FILE },
}));

export const pushSettingsSchema = apnsSchema.and(fcmSchema);
export type PushSettings = z.infer<typeof pushSettingsSchema>;
