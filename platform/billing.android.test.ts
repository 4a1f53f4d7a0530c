import { playBilling as store } from "@/modules/play-billing/PlayBilling";
import { PRODUCT_IDS } from "@coatcheck/core/plus/entitlement";
import { beforeEach, expect, test, vi } from "vitest";
import { billing } from "./billing.android";

vi.mock("expo-linking", () => ({ openURL: vi.fn() }));
vi.mock("expo", () => ({
	requireNativeModule: () => ({
		getProducts: vi.fn(),
		purchase: vi.fn(async () => ({ response: "cancelled", purchases: [] })),
		getPurchases: vi.fn(async () => []),
		acknowledge: vi.fn(async () => {}),
	}),
}));

const { monthly, yearly } = PRODUCT_IDS;

const phase = (pounds, billingPeriod, billingCycleCount = 1) => ({
	formattedPrice: `£${pounds}`,
	priceAmountMicros: pounds * 1e6,
	billingPeriod,
	billingCycleCount,
	isRegular: false,
});
const regular = (pounds, period) => ({
	...phase(pounds, period, 0),
	isRegular: true,
});

const MONTH = regular(1.49, "P1M");
const OFFERS = {
	base: [MONTH],
	prepaid: [phase(0.99, "P1M", 0)],
	weekly: [phase(0, "P1M"), regular(0.49, "P1W")],
	threeDays: [phase(0, "P3D", 0), MONTH],
	week: [phase(0, "P1W"), MONTH],
	discount: [phase(0.49, "P1M", 3), MONTH],
	both: [phase(0, "P1W"), phase(0.49, "P1M", 3), MONTH],
};

function sell(...tokens) {
	const offers = tokens.map((offerToken) => ({
		offerToken,
		phases: OFFERS[offerToken],
	}));
	store.getProducts.mockResolvedValue([{ productId: monthly, offers }]);
}

const purchase = (fields?) => ({
	productIds: [monthly],
	purchaseToken: "token",
	purchaseTime: 1000,
	state: "purchased",
	isAcknowledged: false,
	isAutoRenewing: true,
	...fields,
});

function checkWith(...purchases) {
	store.getPurchases.mockResolvedValue(purchases);
	return billing.getEntitlement();
}

beforeEach(() => {
	vi.resetAllMocks();
	sell("base");
});

test.each([
	[["prepaid", "weekly", "base"], "base", null],
	[["base", "threeDays"], "threeDays", "First 3 days free"],
	[["threeDays", "week", "base"], "week", "First week free"],
	[["week", "discount"], "discount", "First 3 months at £0.49 every month"],
	[
		["discount", "both"],
		"both",
		"First week free, next 3 months at £0.49 every month",
	],
])("of %j, %s is both shown and bought", async (tokens, chosen, offer) => {
	sell(...tokens);
	expect(await billing.getProducts()).toEqual([
		{ id: monthly, period: "monthly", priceString: "£1.49", offer },
	]);
	await billing.buy(monthly);
	expect(store.getProducts.mock.calls).toEqual([
		[[monthly, yearly]],
		[[monthly]],
	]);
	expect(store.purchase.mock.calls).toEqual([[chosen]]);
});

test("a monthly product that would not renew monthly is not sold", async () => {
	sell("weekly", "prepaid");
	expect(await billing.getProducts()).toEqual([]);
	await expect(billing.buy(monthly)).rejects.toThrow("does not sell");
});

test.each([
	["ok", "purchased", "purchased", [["token"]]],
	["ok", "pending", "pending", []],
	["cancelled", null, "cancelled", []],
	["alreadyOwned", null, "purchased", []],
])(
	"the response %s with the state %s is %s",
	async (response, state, outcome, acknowledged) => {
		store.purchase.mockResolvedValue({
			response,
			purchases: state ? [purchase({ state })] : [],
		});
		expect(await billing.buy(monthly)).toBe(outcome);
		expect(store.acknowledge.mock.calls).toEqual(acknowledged);
	},
);

test.each(["purchased", "pending"])(
	"with one plan %s, the other is not sold on top",
	async (state) => {
		store.getPurchases.mockResolvedValue([
			purchase({ productIds: [yearly], state }),
		]);
		expect(await billing.buy(monthly)).toBe(state);
		expect(store.purchase).not.toHaveBeenCalled();
	},
);

test("a pending purchase is Plus, and acknowledged, only once it is paid", async () => {
	expect(await checkWith(purchase({ state: "pending" }))).toMatchObject({
		isPlus: false,
		proof: null,
	});
	expect(store.acknowledge).not.toHaveBeenCalled();

	expect(await checkWith(purchase())).toMatchObject({
		isPlus: true,
		productId: monthly,
		period: "monthly",
		expiresAt: null,
		willRenew: true,
		proof: { store: "google", purchaseToken: "token" },
	});
	expect(store.acknowledge).toHaveBeenCalledOnce();
});

test("a failed acknowledgement costs no Plus, and is tried until it holds", async () => {
	store.acknowledge.mockRejectedValueOnce(new Error("Offline"));
	expect(await checkWith(purchase())).toMatchObject({ isPlus: true });
	await checkWith(purchase());
	await checkWith(purchase({ isAcknowledged: true }));
	expect(store.acknowledge).toHaveBeenCalledTimes(2);
});

test("a cancelled subscription is Plus while listed, but one that renews comes first", async () => {
	const cancelled = purchase({ isAutoRenewing: false, purchaseTime: 2000 });
	expect(await checkWith(cancelled)).toMatchObject({
		isPlus: true,
		willRenew: false,
	});
	expect(
		await checkWith(cancelled, purchase({ productIds: [yearly] })),
	).toMatchObject({
		period: "yearly",
		willRenew: true,
	});
});

test("another product is not Plus", async () => {
	const tip = purchase({ productIds: ["coatcheck.tip"] });
	expect(await checkWith(tip)).toMatchObject({ isPlus: false });
});

test("a store that can't be reached is a failure, never the end of Plus", async () => {
	store.getPurchases.mockRejectedValue(new Error("Disconnected"));
	await expect(billing.getEntitlement()).rejects.toThrow("Disconnected");
});
