import { playError, startPlay } from "@/test/support/playServer";
import { NETWORK_FAULTS } from "@/test/support/vendorReplies";
import { DAY_MS } from "@coatcheck/core/time/durations";
import { expect, onTestFinished, test } from "vitest";
import { combineStores } from "./combineStores";

const TOKEN = "abcdefghijklmnop.AO-J1Ow_token";
const REFERENCE = { store: "google", id: TOKEN };
const day = (days) => Date.parse("2027-03-10T12:00:00Z") + days * DAY_MS;

async function start(options?) {
	const google = await startPlay({ now: () => day(0), ...options });
	onTestFinished(google.close);
	return {
		...google,
		check: combineStores({ apple: null, google: google.client }),
		subscribe: (fields?) =>
			google.setSubscription(TOKEN, { expiresAt: day(30), ...fields }),
	};
}

test.each([
	["ACTIVE", 60, 60],
	["IN_GRACE_PERIOD", 3, 3],
	["CANCELED", 12, 12],
	["EXPIRED", -2, -2],
	["EXPIRED", 30, 0],
	["ON_HOLD", -1, -1],
	["PAUSED", 30, 0],
	["PENDING", undefined, 0],
	["PENDING_PURCHASE_CANCELED", undefined, 0],
	["UNSPECIFIED", 30, 0],
])(
	"a token now %s, expiring in %s days, gives %i days of Plus",
	async (state, expiresIn, days) => {
		const { check, subscribe } = await start();
		const proof = subscribe();
		expect(await check.verify(proof)).toMatchObject({ plusUntil: day(30) });

		subscribe({ state, expiresAt: expiresIn && day(expiresIn) });
		const verdict = {
			kind: "verified",
			reference: REFERENCE,
			plusUntil: day(days),
		};
		expect(await check.recheck(REFERENCE)).toEqual(verdict);
		expect(await check.verify(proof)).toEqual(verdict);
	},
);

test("another product is not Plus", async () => {
	const { check, subscribe } = await start();
	const proof = subscribe({ productId: "coatcheck.tip" });
	expect(await check.verify(proof)).toMatchObject({ kind: "invalid" });
});

test.each([
	[400, "invalid", "invalid"],
	[404, "purchaseTokenNotFound", "invalid"],
	[410, "subscriptionPurchaseNoLongerAvailable", "invalid"],
	[404, "applicationNotFound", "unreachable"],
	[403, "accessNotConfigured", "unreachable"],
	[429, "rateLimitExceeded", "unreachable"],
	[503, "backendError", "unreachable"],
])("Google's %i %s is %s", async (status, cause, kind) => {
	const { check, answer } = await start();
	answer(TOKEN, playError(status, cause));
	expect(await check.recheck(REFERENCE)).toEqual({
		kind,
		reason: `Google Play answered ${status} ${cause}`,
	});
});

test("our own refused service account ends nobody's Plus", async () => {
	const { check, subscribe, answerSignIn } = await start();
	answerSignIn({ status: 400, body: { error: "invalid_grant" } });
	expect(await check.verify(subscribe())).toEqual({
		kind: "unreachable",
		reason: "Google Play gave no usable answer (ServiceAccountRefused)",
	});
});

test.each([...NETWORK_FAULTS, { status: 200, body: {} }])(
	"%j is no answer",
	async (fault) => {
		const { check, subscribe, answer } = await start({ timeoutMs: 500 });
		answer(TOKEN, fault);
		expect(await check.verify(subscribe())).toEqual({
			kind: "unreachable",
			reason: expect.not.stringContaining(TOKEN),
		});
	},
);
