import { errorReplySchema } from "@coatcheck/core/api/errors";
import { METRIC_PREFS } from "@coatcheck/core/prefs/display";
import { DEFAULT_NOTIFICATION_PREFS } from "@coatcheck/core/prefs/notifications";
import * as fc from "fast-check";
import { beforeAll, expect, test } from "vitest";
import { createTestDatabase } from "../support/database";
import { makePlace } from "../support/places";
import { makeCaller, startTestServer } from "../support/server";

const RUNS = { seed: 20270302, numRuns: 200 };

const text = fc.oneof(
	fc.string({ unit: "binary" }),
	fc.string({ unit: "binary-ascii" }),
	fc.double().map(String),
	fc.double({ min: -181, max: 181 }).map((degrees) => degrees.toFixed(3)),
	fc.constantFrom(
		"",
		"a\0b",
		"a\ud800",
		"__proto__",
		"constructor",
		"%",
		"'\"\\",
		"-0",
		"90",
		"-180",
		"ﷺ".repeat(99),
		"9".repeat(400),
		"+01:00",
		"Etc/GMT-14",
		"23:59",
	),
	fc.constantFrom(
		"0000-01-01T00:00:00Z",
		"9999-12-31T23:59:59-23:59",
		"2027-02-30T00:00:00Z",
		"2027-01-01T00:00:00+99:99",
	),
);
const value = fc.oneof(
	text,
	fc.double(),
	fc.integer(),
	fc.jsonValue(),
	fc.constant(undefined),
);

/** Sound input but for one field, so that the bad value gets as far as it can. */
const spoil = (sound, bad) =>
	fc
		.tuple(fc.constantFrom(...Object.keys(sound)), bad)
		.map(([field, content]) => ({ ...sound, [field]: content }));

let server, caller;
beforeAll(async () => {
	const database = await createTestDatabase();
	server = await startTestServer(database.db);
	caller = makeCaller(server.url);
	return () => server.close().then(database.drop);
});

function expectNoFault(inputs, send) {
	const property = fc.asyncProperty(inputs, async (input) => {
		const { status, body } = await send(input);
		expect(
			server.logs.lines
				.splice(0)
				.filter((line) => line.includes('"level":"error"')),
		).toEqual([]);
		if (status < 300) return;
		const { message } = errorReplySchema.parse(body).error;
		// This server has no store, so that is as far as a sound proof gets.
		if (status === 503) expect(message).toContain("store");
		else expect(status).toBeLessThan(500);
		if (status === 400) expect(message).toMatch(/^[\w. ]+: /);
	});
	return fc.assert(property, RUNS);
}

test.each([
	[
		"/weather",
		{ lat: "51.45", lon: "-2.59", timeZone: "Europe/London", country: "GB" },
	],
	["/air-quality", { lat: "51.45", lon: "-2.59" }],
	["/towns/nearest", { lat: "51.45", lon: "-2.59" }],
	["/towns", { q: "Bristol" }],
])("no query breaks GET %s", (path, sound) =>
	expectNoFault(
		spoil(sound, fc.array(text, { minLength: 1, maxLength: 2 })),
		(query) => caller.get(`${path}?${new URLSearchParams(query)}`),
	),
);

test("no body breaks POST /installs", () =>
	expectNoFault(fc.oneof(spoil(caller.install, value), value), (body) =>
		caller.send("POST", "/installs", body),
	));

test.each([
	["prefs", spoil({ ...DEFAULT_NOTIFICATION_PREFS, ...METRIC_PREFS }, value)],
	["places", spoil(makePlace("Bristol"), value).map((place) => [place])],
	["purchase", spoil({ store: "google", purchaseToken: "token" }, value)],
	["purchase", spoil({ store: "apple", signedTransaction: "a.b.c" }, value)],
])("no body breaks PUT %s", async (resource, spoilt) => {
	await caller.register({
		firstLaunchAt: new Date().toISOString(),
		pushToken: "token",
	});
	const bodies = fc.oneof(
		{ arbitrary: spoilt, weight: 4 },
		{ arbitrary: value, weight: 1 },
	);
	await expectNoFault(bodies, (body) => caller.put(resource, body));
});

test("no path breaks the router", () =>
	expectNoFault(
		fc.tuple(
			fc.constantFrom("GET", "POST", "PUT", "PATCH", "DELETE"),
			text,
			fc.constantFrom("", "/prefs"),
		),
		([method, id, rest]) => caller.send(method, `/installs/${id}${rest}`),
	));

test("no header breaks a request", () =>
	expectNoFault(
		fc.tuple(
			fc.constantFrom(
				"X-Install-Id",
				"Content-Type",
				"Content-Encoding",
				"Accept-Encoding",
				"X-Forwarded-For",
			),
			fc.oneof(
				fc.string(),
				fc.constantFrom(
					"gzip",
					"application/json; charset=utf-99",
					"application/json; charset=latin1",
					"application/json;;",
				),
			),
		),
		([name, content]) =>
			caller.send("POST", "/installs", caller.install, { [name]: content }),
	));
