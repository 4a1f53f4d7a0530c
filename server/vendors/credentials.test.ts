import { APP_STORE_ACCESS, startAppStore } from "@/test/support/appStoreServer";
import { SERVICE_ACCOUNT } from "@/test/support/googleServer";
import { PACKAGE_NAME, startPlay } from "@/test/support/playServer";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { createStoreCheck } from "../billing/createStoreCheck";
import { billingSettingsSchema } from "../billing/settings";
import { createPushSenders } from "../push/createPushSenders";
import { pushSettingsSchema } from "../push/settings";
import { readSettings } from "../settings";

const folder = mkdtempSync(join(tmpdir(), "coatcheck-credentials-"));
afterAll(() => rmSync(folder, { recursive: true }));

function save(name, content) {
	writeFileSync(join(folder, name), content);
	return join(folder, name);
}

const asSavedOnWindows = (text) => `\uFEFF${text.replaceAll("\n", "\r\n")}`;

const KEY_FILE = save("key.p8", asSavedOnWindows(APP_STORE_ACCESS.key));
const ACCOUNT_FILE = save(
	"account.json",
	asSavedOnWindows(
		JSON.stringify({
			project_id: SERVICE_ACCOUNT.projectId,
			client_email: SERVICE_ACCOUNT.email,
			private_key: SERVICE_ACCOUNT.key,
		}),
	),
);

const ENV = {
	APNS_KEY_FILE: KEY_FILE,
	APNS_KEY_ID: "APNSKEY123",
	APNS_TEAM_ID: "TEAM123456",
	APNS_BUNDLE_ID: "test.coatcheck",
	FCM_SERVICE_ACCOUNT_FILE: ACCOUNT_FILE,
	APP_STORE_KEY_FILE: KEY_FILE,
	APP_STORE_KEY_ID: APP_STORE_ACCESS.keyId,
	APP_STORE_ISSUER_ID: APP_STORE_ACCESS.issuerId,
	APP_STORE_BUNDLE_ID: APP_STORE_ACCESS.bundleId,
	APP_STORE_APPLE_ID: String(APP_STORE_ACCESS.appAppleId),
	APP_STORE_ROOT_CERT_FILE: save("root.cer", APP_STORE_ACCESS.rootCertificate),
	PLAY_SERVICE_ACCOUNT_FILE: ACCOUNT_FILE,
	PLAY_PACKAGE_NAME: PACKAGE_NAME,
};

const read = (env) =>
	readSettings(pushSettingsSchema.and(billingSettingsSchema), env);

test("with no credentials there is no sender, and no store says yes or no", async () => {
	const settings = read({ APNS_KEY_FILE: "" });
	expect(createPushSenders(settings)).toEqual({ ios: null, android: null });
	const check = createStoreCheck(settings);
	expect([
		await check.verify({ store: "apple", signedTransaction: "a.b.c" }),
		await check.recheck({ store: "google", id: "token" }),
	]).toMatchObject([{ kind: "unconfigured" }, { kind: "unconfigured" }]);
});

test("push settings make both senders, for Apple's production unless told otherwise", async () => {
	const settings = read(ENV);
	expect(settings).toMatchObject({
		apns: {
			token: {
				key: APP_STORE_ACCESS.key,
				keyId: "APNSKEY123",
				teamId: "TEAM123456",
			},
			bundleId: "test.coatcheck",
			host: { address: "api.push.apple.com" },
		},
		fcm: { account: SERVICE_ACCOUNT },
	});
	expect(read({ ...ENV, APNS_ENVIRONMENT: "sandbox" }).apns.host).toEqual({
		address: "api.sandbox.push.apple.com",
	});
	for (const sender of Object.values(createPushSenders(settings)))
		await expect(sender.close()).resolves.toBeUndefined();
});

test.each([
	["Apple", startAppStore, "expiresDate"],
	["Google", startPlay, "expiresAt"],
])(
	"billing settings make a check that %s accepts",
	async (_, start, endField) => {
		const store = await start({ now: Date.now });
		onTestFinished(store.close);
		const plusUntil = Date.parse("2027-04-10T12:00:00Z");
		const proof = await store.setSubscription("42", { [endField]: plusUntil });
		const check = createStoreCheck(read(ENV), store.network);
		expect(await check.verify(proof)).toMatchObject({ plusUntil });
	},
);

test.each([
	["APNS_TEAM_ID", "", /Required/],
	["APNS_KEY_ID", "AuthKey_APNSKEY123", /ten capitals/],
	["APNS_KEY_FILE", join(folder, "missing.p8"), /\.p8 key.*ENOENT/],
	["APNS_KEY_FILE", save("rsa.pem", SERVICE_ACCOUNT.key), /\.p8 key/],
	["APP_STORE_KEY_FILE", ACCOUNT_FILE, /\.p8 key/],
	["APP_STORE_ROOT_CERT_FILE", KEY_FILE, /a certificate/],
	["APP_STORE_APPLE_ID", "owner@example.com", /number/],
	["FCM_SERVICE_ACCOUNT_FILE", save("app.json", "{}"), /service account/],
	["PLAY_PACKAGE_NAME", "", /Required/],
])("a wrong %s is refused at start, by name", (name, value, cause) => {
	const start = () => read({ ...ENV, [name]: value });
	expect(start).toThrow(`${name}: `);
	expect(start).toThrow(cause);
});

test("a key pasted in place of its path is not repeated in the error", () => {
	expect(() => read({ ...ENV, APNS_KEY_FILE: APP_STORE_ACCESS.key })).toThrow(
		/^APNS_KEY_FILE: Expected the path of a \.p8 key from Apple \(\w+\)$/,
	);
});
