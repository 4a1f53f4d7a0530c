import { appStoreBilling as store } from "@/modules/app-store-billing/AppStoreBilling";
import { PRODUCT_IDS } from "@coatcheck/core/plus/entitlement";
import { DAY_MS } from "@coatcheck/core/time/durations";
import { toInstant } from "@coatcheck/core/time/instant";
import { beforeEach, expect, test, vi } from "vitest";
import { billing } from "./billing.ios";

vi.mock("expo", () => ({
	requireNativeModule: () => ({
		getProducts: vi.fn(),
		purchase: vi.fn(),
		getCurrentEntitlements: vi.fn(async () => []),
		sync: vi.fn(),
		addListener: vi.fn(),
	}),
}));

const { monthly, yearly } = PRODUCT_IDS;
const day = (days) => Date.parse("2027-03-10T12:00:00Z") + days * DAY_MS;
const TRIAL = {
	isFreeTrial: true,
	displayPrice: "£0.00",
	period: "P1W",
	periodCount: 1,
};

const renewal = (willAutoRenew, graceEndsIn?) => ({
	willAutoRenew,
	gracePeriodExpirationDate: graceEndsIn ? day(graceEndsIn) : null,
});

const transaction = (fields?) => ({
	productId: monthly,
	jws: "a.b.c",
	expirationDate: day(30),
	renewal: renewal(true),
	...fields,
});

function checkWith(...transactions) {
	store.getCurrentEntitlements.mockResolvedValue(transactions);
	return billing.getEntitlement();
}

beforeEach(() => {
	vi.resetAllMocks();
	vi.useFakeTimers({ now: day(0) });
	return () => vi.useRealTimers();
});

test.each([
	["a trial", TRIAL, true, "First week free"],
	[
		"a low price",
		{ ...TRIAL, isFreeTrial: false, displayPrice: "£4.99", period: "P1Y" },
		true,
		"First year for £4.99",
	],
	["a trial already used", TRIAL, false, null],
	["no offer", null, true, null],
])(
	"a product with %s",
	async (_, introductoryOffer, isEligibleForIntroOffer, offer) => {
		store.getProducts.mockResolvedValue([
			{
				id: yearly,
				displayPrice: "£9.99",
				introductoryOffer,
				isEligibleForIntroOffer,
			},
		]);
		expect(await billing.getProducts()).toEqual([
			{ id: yearly, period: "yearly", priceString: "£9.99", offer },
		]);
		expect(store.getProducts).toHaveBeenCalledWith([monthly, yearly]);
	},
);

test.each(["purchased", "cancelled", "pending"])(
	"a purchase can end as %s",
	async (outcome) => {
		store.purchase.mockResolvedValue(outcome);
		expect(await billing.buy(yearly)).toBe(outcome);
		expect(store.purchase).toHaveBeenCalledWith(yearly);
	},
);

test("an unverified purchase is not called a failure, and unlocks nothing", async () => {
	store.purchase.mockResolvedValue("unverified");
	expect(await billing.buy(yearly)).toBe("purchased");
	expect(await billing.getEntitlement()).toMatchObject({ isPlus: false });
});

test("a subscription is Plus, with its signed transaction as proof", async () => {
	expect(await checkWith(transaction())).toEqual({
		isPlus: true,
		productId: monthly,
		period: "monthly",
		expiresAt: toInstant(day(30)),
		willRenew: true,
		lastCheckedAt: toInstant(day(0)),
		proof: { store: "apple", signedTransaction: "a.b.c" },
	});
});

test("another product is not Plus", async () => {
	expect(await checkWith(transaction({ productId: "coatcheck.tip" }))).toEqual({
		isPlus: false,
		productId: null,
		period: null,
		expiresAt: null,
		willRenew: false,
		lastCheckedAt: toInstant(day(0)),
		proof: null,
	});
});

test.each([
	["cancelled", 12, renewal(false), 12, false],
	["in grace", -1, renewal(true, 15), 15, true],
	["in grace, with no renewal info", -1, null, 1, true],
	["renewing this moment", 0, renewal(true), 1, true],
	["cancelled and just ended", 0, renewal(false), null, false],
])(
	"a subscription that is %s",
	async (_, expiresIn, info, daysLeft, willRenew) => {
		const listed = transaction({
			expirationDate: day(expiresIn),
			renewal: info,
		});
		expect(await checkWith(listed)).toMatchObject({
			isPlus: daysLeft !== null,
			expiresAt: daysLeft && toInstant(day(daysLeft)),
			willRenew,
		});
	},
);

test("of two subscriptions, the longer counts", async () => {
	const shared = transaction({
		productId: yearly,
		jws: "d.e.f",
		expirationDate: day(200),
	});
	expect(await checkWith(transaction(), shared)).toMatchObject({
		period: "yearly",
		proof: { signedTransaction: "d.e.f" },
	});
});

test("only Restore may prompt for sign-in, and its failure shows", async () => {
	await billing.getEntitlement();
	expect(store.sync).not.toHaveBeenCalled();
	store.sync.mockRejectedValue(new Error("Offline"));
	await expect(billing.restore()).rejects.toThrow("Offline");
});

test("a silent store is given 8 s, and a buyer all the time they need", async () => {
	for (const call of Object.values(store))
		call.mockReturnValue(new Promise(() => {}));
	const failures = {};
	for (const name of ["getProducts", "getEntitlement", "buy", "restore"])
		billing[name](yearly).catch(() => (failures[name] = Date.now() - day(0)));
	await vi.runAllTimersAsync();
	expect(failures).toEqual({ getProducts: 8000, getEntitlement: 8000 });
});

test("changes are heard until the listener leaves", () => {
	const [handler, remove] = [vi.fn(), vi.fn()];
	store.addListener.mockReturnValue({ remove });
	billing.onChange(handler)();
	expect(store.addListener).toHaveBeenCalledWith("onChange", handler);
	expect(remove).toHaveBeenCalledOnce();
});
