import { expect } from "@playwright/test";
import axe from "axe-core";
import { MORNING } from "../../support/weather";

export const BRISTOL = { latitude: 51.4545, longitude: -2.5879 };

const makeEntitlement = (plan, time) =>
	plan === "none" || plan === "lapsed"
		? null
		: {
				isPlus: true,
				period: plan,
				productId: null,
				willRenew: true,
				expiresAt: new Date(time + 30 * 86_400_000).toISOString(),
				lastCheckedAt: new Date(time).toISOString(),
			};

/** The app as a user meets it. */
export class App {
	/** Every call to the backend: `{ method, path, query, body }`. */
	requests = [];
	#unanswered = new Set();

	constructor(page, siteUrl, apiUrl) {
		Object.assign(this, { page, siteUrl, apiUrl });
		for (const end of ["requestfinished", "requestfailed"]) {
			page.on(end, (request) => this.#unanswered.delete(request));
		}
		page.on("request", (request) => {
			const { origin, pathname, searchParams } = new URL(request.url());
			if (origin !== this.apiUrl) return;
			this.#unanswered.add(request);
			this.requests.push({
				method: request.method(),
				path: pathname,
				query: Object.fromEntries(searchParams),
				body: request.postDataJSON(),
			});
		});
	}

	/**
	 * Launches at `at`, by default in Bristol and past onboarding. `scenario`,
	 * `position`, `plan` and `store` are the dev panel's switches; `stores` seeds
	 * any other saved store.
	 */
	async open({
		path = "/",
		at = MORNING,
		geolocation = BRISTOL,
		isOnboarded = true,
		ageDays = 0,
		scenario = "mild",
		position = null,
		plan = "none",
		store = "sells",
		stores = {},
	} = {}) {
		const time = Date.parse(at);
		await this.page.clock.install({ time });
		if (geolocation) await this.allowLocation(geolocation);
		await this.page.addInitScript(
			(seeds) => {
				if (sessionStorage.isSeeded) return;
				sessionStorage.isSeeded = true;
				for (const [name, state] of Object.entries(seeds)) {
					localStorage.setItem(
						`coatcheck.${name}`,
						JSON.stringify({ state, version: 1 }),
					);
				}
			},
			{
				dev: { apiUrl: this.apiUrl, scenario, position },
				...(isOnboarded && {
					install: { isOnboarded, firstLaunchAt: time - ageDays * 86_400_000 },
				}),
				devStore: { plan, store },
				plus: {
					hadPlus: plan !== "none",
					entitlement: makeEntitlement(plan, time),
				},
				...stores,
			},
		);
		await this.goTo(path);
	}

	goTo(path) {
		return this.page.goto(this.siteUrl + path);
	}

	async allowLocation(geolocation) {
		await this.page.context().setGeolocation(geolocation);
		await this.page.context().grantPermissions(["geolocation"]);
	}

	/** Answers one backend route with this JSON. */
	serve(path, json, status = 200) {
		return this.page.route(
			(url) => url.origin === this.apiUrl && url.pathname === path,
			(route) =>
				route.fulfill({
					status,
					json,
					headers: { "access-control-allow-origin": "*" },
				}),
		);
	}

	async setSwitch(group, option) {
		await this.button(/^Dev panel/).click();
		await this.page
			.getByRole("radiogroup", { name: group })
			.getByRole("radio", { name: option, exact: true })
			.click();
		await this.button(/^Dev panel/).click();
	}

	setInForeground(isInForeground) {
		return this.page.evaluate((isVisible) => {
			Object.defineProperty(document, "visibilityState", {
				value: isVisible ? "visible" : "hidden",
				configurable: true,
			});
			document.dispatchEvent(new Event("visibilitychange", { bubbles: true }));
		}, isInForeground);
	}

	async leaveAndReturn() {
		await this.setInForeground(false);
		await this.setInForeground(true);
	}

	/** Waits until the app has stopped talking to the backend. */
	async settle() {
		let seen;
		do {
			seen = this.requests.length;
			await expect
				.poll(() => this.#unanswered.size, { intervals: [20] })
				.toBe(0);
			await this.page.evaluate(
				() => new Promise((resolve) => setTimeout(resolve, 60)),
			);
		} while (seen !== this.requests.length);
	}

	readStore(name) {
		return this.page.evaluate(
			(key) => JSON.parse(localStorage.getItem(key))?.state,
			`coatcheck.${name}`,
		);
	}

	count(path) {
		return this.requests.filter((request) => request.path === path).length;
	}

	button(name) {
		return this.page.getByRole("button", { name, exact: true });
	}

	tab(name) {
		return this.page.getByRole("tab", { name, exact: true });
	}

	heading(name) {
		return this.page.getByRole("heading", { name, exact: true });
	}

	text(text) {
		return this.page.getByText(text, { exact: true }).filter({ visible: true });
	}

	card(caption) {
		return this.page.getByRole("group", { name: new RegExp(`^${caption}:`) });
	}

	/** A Home tile or a Settings row. */
	row(caption) {
		return this.button(new RegExp(`^${caption}:`));
	}

	async expectAccessible() {
		await this.page.evaluate(axe.source);
		const { violations } = await this.page.evaluate(() => window.axe.run());
		const serious = violations
			.filter(({ impact }) => impact === "serious" || impact === "critical")
			.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
		expect(serious).toEqual([]);
	}
}
