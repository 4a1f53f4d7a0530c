import { apnsError, startApns } from "@/test/support/apnsServer";
import { startAppStore } from "@/test/support/appStoreServer";
import { damage } from "@/test/support/damage";
import { fcmError, startFcm } from "@/test/support/fcmServer";
import { startPlay } from "@/test/support/playServer";
import { PUSH, SENT_AT } from "@/test/support/pushOutcomes";
import { PRODUCT_IDS } from "@coatcheck/core/plus/entitlement";
import { DAY_MS } from "@coatcheck/core/time/durations";
import { toInstant } from "@coatcheck/core/time/instant";
import * as fc from "fast-check";
import { expect, onTestFinished, test } from "vitest";
import { combineStores } from "../billing/combineStores";

const now = () => SENT_AT;
const PAID_UNTIL = SENT_AT + 30 * DAY_MS;

function forAnyDamage(body, check) {
	return fc.assert(fc.asyncProperty(damage(body), check), {
		seed: 2027,
		numRuns: 200,
	});
}

function expectNoMoreThanPaid({ kind, plusUntil }) {
	expect(["verified", "invalid", "unreachable"]).toContain(kind);
	if (kind === "verified") expect(plusUntil).toBeLessThanOrEqual(PAID_UNTIL);
}

test("no damaged App Store reply throws or lengthens Plus", async () => {
	const apple = await startAppStore({ now });
	onTestFinished(apple.close);
	const check = combineStores({ apple: apple.client, google: null });
	const proof = await apple.setSubscription("1", { expiresDate: PAID_UNTIL });
	const latest = {
		status: 1,
		originalTransactionId: "1",
		signedTransactionInfo: proof.signedTransaction,
	};
	await forAnyDamage(
		{ data: [{ lastTransactions: [latest] }] },
		async (body) => {
			apple.answer("1", { status: 200, body });
			expectNoMoreThanPaid(
				await check.recheck({ store: "apple", id: "Production:1" }),
			);
		},
	);
});

test("no damaged Google Play reply throws or lengthens Plus", async () => {
	const google = await startPlay({ now });
	onTestFinished(google.close);
	const check = combineStores({ apple: null, google: google.client });
	const sound = {
		subscriptionState: "SUBSCRIPTION_STATE_ACTIVE",
		lineItems: [
			{ productId: PRODUCT_IDS.monthly, expiryTime: toInstant(PAID_UNTIL) },
		],
	};
	await forAnyDamage(sound, async (body) => {
		google.answer("1", { status: 200, body });
		expectNoMoreThanPaid(await check.recheck({ store: "google", id: "1" }));
	});
});

test.each([
	["APNs", startApns, apnsError(410, "Unregistered", SENT_AT)],
	["FCM", startFcm, fcmError(404, "UNREGISTERED")],
])(
	"a damaged refusal from %s is no delivery, and can be saved with its batch",
	async (_name, start, refusal) => {
		const { sender, answer, close } = await start({ now });
		onTestFinished(close);
		await forAnyDamage(refusal.body, async (body) => {
			answer(PUSH.token, { ...refusal, body });
			const { kind, deadSince } = await sender.send(PUSH);
			expect(kind).not.toBe("sent");
			expect(toInstant(deadSince ?? 0)).toMatch(/^\d{4}-/);
		});
	},
);
