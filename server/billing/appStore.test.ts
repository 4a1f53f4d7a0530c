import { makeAppleSigner } from "@/test/support/appleSigning";
import {
	APP_STORE_ACCESS,
	appStoreError,
	startAppStore,
} from "@/test/support/appStoreServer";
import { makeAppleKey } from "@/test/support/keys";
import { NETWORK_FAULTS } from "@/test/support/vendorReplies";
import { purchaseProofSchema } from "@coatcheck/core/plus/entitlement";
import { DAY_MS, MINUTE_MS } from "@coatcheck/core/time/durations";
import { decodeJwt } from "jose";
import { expect, onTestFinished, test } from "vitest";
import { createAppStore } from "./appStore";
import { combineStores } from "./combineStores";

const ID = "2000000123456789";
const REFERENCE = { store: "apple", id: `Production:${ID}` };
const day = (days) => Date.parse("2027-03-10T12:00:00Z") + days * DAY_MS;
const now = () => day(0);

async function start(options?) {
	const apple = await startAppStore({ now, ...options });
	onTestFinished(apple.close);
	return {
		...apple,
		check: combineStores({ apple: apple.client, google: null }),
		subscribe: (fields?) =>
			apple.setSubscription(ID, { expiresDate: day(30), ...fields }),
	};
}

test("a purchase gives Plus until it expires, and a recheck finds its renewal", async () => {
	const { check, subscribe } = await start();
	const proof = purchaseProofSchema.parse(await subscribe());
	expect(await check.verify(proof)).toEqual({
		kind: "verified",
		reference: REFERENCE,
		plusUntil: day(30),
	});
	await subscribe({ expiresDate: day(60) });
	expect(await check.recheck(REFERENCE)).toMatchObject({ plusUntil: day(60) });
});

test("a subscription that is active past its end keeps Plus while it renews", async () => {
	const { check, subscribe } = await start();
	await subscribe({ expiresDate: now() - MINUTE_MS });
	expect(await check.recheck(REFERENCE)).toMatchObject({
		plusUntil: now() + 15 * MINUTE_MS,
	});
});

test("a reviewer's purchase is asked about in the sandbox, every time", async () => {
	const { check, subscribe, requests } = await start();
	const { reference } = await check.verify(
		await subscribe({ environment: "Sandbox" }),
	);
	expect(await check.recheck(reference)).toMatchObject({ plusUntil: day(30) });
	const asked = { host: "api.storekit-sandbox.apple.com", id: ID };
	expect(requests).toEqual([asked, asked]);
});

test.each([
	["expired", { status: 2, expiresDate: day(-2) }, -2],
	["in billing retry", { status: 3, expiresDate: day(-1) }, -1],
	[
		"in grace",
		{ status: 4, expiresDate: day(-1), gracePeriodExpiresDate: day(15) },
		15,
	],
	["refunded", { status: 5, revocationDate: day(-3) }, -3],
	["revoked with no date", { status: 5 }, 0],
])(
	"an old proof sent again counts as what it is now: %s",
	async (_, since, days) => {
		const { check, subscribe } = await start();
		const oldProof = await subscribe();
		await subscribe(since);
		const verdict = {
			kind: "verified",
			reference: REFERENCE,
			plusUntil: day(days),
		};
		expect(await check.verify(oldProof)).toEqual(verdict);
		expect(await check.recheck(REFERENCE)).toEqual(verdict);
	},
);

test.each([
	{ bundleId: "test.other" },
	{ productId: "coatcheck.tip" },
	{ environment: "Xcode" },
	{ environment: "LocalTesting" },
])("a proof with %j is invalid, and costs no call", async (fields) => {
	const { check, subscribe, requests } = await start();
	expect(await check.verify(await subscribe(fields))).toMatchObject({
		kind: "invalid",
	});
	expect(requests).toEqual([]);
});

test("a proof that Apple did not sign is invalid, though it names a real subscription", async () => {
	const { check, subscribe, requests } = await start();
	const { signedTransaction: real } = await subscribe();
	const selfSigned = await makeAppleSigner().sign({
		...decodeJwt(real),
		expiresDate: day(999),
	});
	const edited = real.split(".").with(1, selfSigned.split(".")[1]).join(".");
	const unsigned = real.replace(/[^.]+$/, "");

	for (const signedTransaction of [
		selfSigned,
		edited,
		unsigned,
		"a.b.c",
		"x",
	]) {
		expect(await check.verify({ store: "apple", signedTransaction })).toEqual({
			kind: "invalid",
			reason: "Not signed by Apple for this app",
		});
	}
	expect(requests).toEqual([]);
});

test.each([
	[404, 4040010, "invalid"],
	[404, 4040001, "invalid"],
	[404, 4040006, "unreachable"],
	[404, 4040003, "unreachable"],
	[429, 4290000, "unreachable"],
	[500, 5000001, "unreachable"],
])("Apple's %i with code %i is %s", async (status, code, kind) => {
	const { check, answer } = await start();
	answer(ID, appStoreError(status, code));
	expect(await check.recheck(REFERENCE)).toEqual({
		kind,
		reason: `The App Store answered ${code}`,
	});
});

test("our own wrong key ends nobody's Plus", async () => {
	const { network, subscribe } = await start();
	const key = makeAppleKey().pem;
	const client = createAppStore({ ...APP_STORE_ACCESS, key, network, now });
	expect(await client.verify((await subscribe()).signedTransaction)).toEqual({
		kind: "unreachable",
		reason: "The App Store answered 401",
	});
});

const unsignedStatus = { status: 1, originalTransactionId: ID };

test.each([
	...NETWORK_FAULTS,
	{ status: 200, body: {} },
	{ status: 200, body: { data: [{ lastTransactions: [unsignedStatus] }] } },
])("after %j, a good proof alone gives no Plus", async (fault) => {
	const { check, subscribe, answer } = await start({ timeoutMs: 500 });
	answer(ID, fault);
	expect(await check.verify(await subscribe())).toEqual({
		kind: "unreachable",
		reason: expect.not.stringContaining(ID),
	});
});
