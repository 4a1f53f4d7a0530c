import { z } from "zod/v3";
import {
	allOrNone,
	appIdSchema,
	appleIdSchema,
	appleKeyFile,
	certificateFile,
	serviceAccountFile,
} from "../vendors/credentials";

const appStoreSchema = allOrNone({
	APP_STORE_KEY_FILE: appleKeyFile,
	APP_STORE_KEY_ID: appleIdSchema,
	APP_STORE_ISSUER_ID: z.string(),
	APP_STORE_BUNDLE_ID: appIdSchema,
	APP_STORE_APPLE_ID: z.string().regex(/^\d+$/, "Expected the app's number"),
	APP_STORE_ROOT_CERT_FILE: certificateFile,
}).transform((env) => ({
	appStore: env && {
		key: env.APP_STORE_KEY_FILE,
		keyId: env.APP_STORE_KEY_ID,
		issuerId: env.APP_STORE_ISSUER_ID,
		bundleId: env.APP_STORE_BUNDLE_ID,
		appAppleId: Number(env.APP_STORE_APPLE_ID),
		rootCertificate: env.APP_STORE_ROOT_CERT_FILE,
	},
}));

const playStoreSchema = allOrNone({
	PLAY_SERVICE_ACCOUNT_FILE: serviceAccountFile,
	PLAY_PACKAGE_NAME: appIdSchema,
}).transform((env) => ({
	playStore: env && {
		account: env.PLAY_SERVICE_ACCOUNT_FILE,
		packageName: env.PLAY_PACKAGE_NAME,
	},
}));

export const billingSettingsSchema = appStoreSchema.and(playStoreSchema);
export type BillingSettings = z.infer<typeof billingSettingsSchema>;
