import { makeSubscriber, march } from "@/test/support/subscriber";
import { makeBriefing } from "@/test/support/weather";
import { describe, expect, test } from "vitest";
import { toInstant } from "../time/instant";
import { createBulletin } from "./bulletin";
import { decide } from "./decide";

const RAIN = { all: { precipProb: 80, precipMm: 1 } };
const STORM = { all: { ...RAIN.all, windGust: 70 } };
const NIGHT = { morningTime: "07:00", quietStart: "22:00", quietEnd: "07:00" };

/** One place through time, with every alert taken as sent. */
function follow(overrides = {}) {
	const subscriber = makeSubscriber(overrides);
	let [place] = subscriber.places;
	const at =
		(type) =>
		(time, weather = {}) => {
			const { outlook } = makeBriefing({ at: toInstant(time), ...weather });
			const decision = decide(type, subscriber, place, createBulletin(outlook));
			place = decision.place;
			return decision.alert;
		};
	return {
		look: at("change"),
		morning: at("summaryMorning"),
		afternoon: at("summaryAfternoon"),
		move: (km) => (place = { ...place, movedKm: place.movedKm + km }),
	};
}

describe("change alerts", () => {
	test("the first look sets the baseline without an alert", () => {
		const { look } = follow();
		expect(look(march(2, "09:00"), RAIN)).toBeUndefined();
		expect(look(march(2, "10:00"), STORM).title).toBe("Bristol: strong gusts");
	});

	test("so does the look after a move of over 25 km", () => {
		const { look, move } = follow();
		look(march(2, "09:00"));
		move(25.1);
		expect(look(march(2, "10:00"), RAIN)).toBeUndefined();
		move(25);
		expect(look(march(2, "11:00"), STORM).title).toBe("Bristol: strong gusts");
	});

	test("one held by the 3-hour limit goes out afterwards, if it still holds", () => {
		const afterTheLimit = (weather) => {
			const { look } = follow();
			look(march(2, "08:00"));
			expect(look(march(2, "09:00"), RAIN)).toBeDefined();
			expect(look(march(2, "11:59"), STORM)).toBeUndefined();
			return look(march(2, "12:00"), weather);
		};
		expect(afterTheLimit(STORM).title).toBe("Bristol: strong gusts");
		expect(afterTheLimit(RAIN)).toBeUndefined();
	});

	test("one dropped by quiet hours never arrives, and holds up no other", () => {
		const { look } = follow({ prefs: NIGHT });
		look(march(2, "21:00"));
		expect(look(march(2, "22:00"), STORM)).toBeUndefined();
		look(march(3, "01:00"));
		expect(look(march(3, "06:59"), RAIN)).toBeUndefined();
		expect(look(march(3, "07:00"), STORM).title).toBe("Bristol: strong gusts");
	});

	test("quiet hours go by the place's clock, and only with Plus", () => {
		const alertAt = (time, timeZone, plusUntil) => {
			const { look } = follow({ prefs: NIGHT, plusUntil });
			look(march(2, "12:00"), { timeZone });
			return look(march(2, time), { ...RAIN, timeZone });
		};
		expect(alertAt("14:00", "Asia/Tokyo", march(31))).toBeUndefined();
		expect(alertAt("23:00", "Asia/Tokyo", march(31))).toBeDefined();
		expect(alertAt("14:00", "Asia/Tokyo", null)).toBeDefined();
	});

	test("what a summary has just told is no news", () => {
		const { look, afternoon } = follow();
		look(march(2, "15:20"));
		expect(afternoon(march(2, "16:00"), STORM).body).toContain("70 km/h");
		expect(look(march(2, "16:20"), STORM)).toBeUndefined();
	});
});

describe("a hazard that has been told", () => {
	const SUN = { hours: { 12: { uvIndex: 9 }, 36: { uvIndex: 9 } } };

	test("in the morning summary is no news until its run has ended", () => {
		const { morning, look } = follow();
		expect(morning(march(2, "03:00"), SUN).body).toContain("UV from 12:00");
		for (const time of ["03:36", "06:36", "12:36", "13:36"])
			expect(look(march(2, time), SUN)).toBeUndefined();
		expect(look(march(3, "06:36"), SUN).title).toBe("Bristol: strong sun");
	});

	test("is remembered through another alert, but not through a move", () => {
		const afterMoving = (km) => {
			const { morning, look, move } = follow();
			morning(march(2, "01:00"), SUN);
			move(km);
			look(march(2, "02:00"), { ...SUN, ...RAIN });
			return look(march(2, "07:00"), { ...SUN, ...RAIN });
		};
		expect(afterMoving(0)).toBeUndefined();
		expect(afterMoving(30).title).toBe("Bristol: strong sun");
	});

	test("for the evening does not hide a new one in the morning", () => {
		const { morning, look } = follow();
		const gust = { windGust: 70 };
		morning(march(2, "03:00"), { hours: { 20: gust } });
		const alert = look(march(2, "07:00"), { hours: { 9: gust, 20: gust } });
		expect(alert.body).toContain("from 09:00");
	});

	test("is not repeated when its station is silent during a summary", () => {
		const { look, afternoon } = follow();
		look(march(2, "09:00"), { aqi: 1 });
		expect(look(march(2, "10:00"), { aqi: 4 })).toBeDefined();
		afternoon(march(2, "16:00"));
		expect(look(march(2, "16:36"), { aqi: 4 })).toBeUndefined();
	});
});

describe("summaries", () => {
	test("skip-routine compares with the last one sent of the same type", () => {
		const { morning, afternoon } = follow({ prefs: { skipRoutine: true } });
		expect(morning(march(2, "03:00"))).toBeDefined();
		expect(afternoon(march(2, "16:00"), RAIN)).toBeDefined();
		expect(morning(march(3, "03:00"))).toBeUndefined();
		expect(morning(march(4, "03:00"), RAIN)).toBeDefined();
		expect(morning(march(5, "03:00"))).toBeDefined();
	});

	test("skip-routine is not applied without Plus", () => {
		const { morning } = follow({
			prefs: { skipRoutine: true },
			plusUntil: null,
		});
		morning(march(2, "03:00"));
		expect(morning(march(3, "03:00"))).toBeDefined();
	});

	test("one delayed into quiet hours is dropped", () => {
		const prefs = { ...NIGHT, afternoonTime: "21:50" };
		expect(follow({ prefs }).afternoon(march(2, "22:05"))).toBeUndefined();
	});
});

test.each([
	["21:59", false],
	["22:00", true],
	["06:59", true],
	["07:00", false],
])("a push at %s is silent: %s", (time, isSilent) => {
	expect(follow().morning(march(2, time)).isSilent).toBe(isSilent);
});

test("every push expires, and a summary replaces only its place's last one", () => {
	const { morning, look, afternoon } = follow();
	const first = morning(march(2, "03:00"));
	const change = look(march(2, "09:00"), RAIN);
	const second = afternoon(march(2, "16:00"));
	const elsewhere = follow().morning(march(2, "03:00"));

	expect(first.expiresAt).toBe(march(2, "12:00"));
	expect(change.expiresAt).toBe(march(2, "12:00"));
	expect(second.expiresAt).toBe(march(2, "22:00"));
	expect(second.collapseId).toBe(first.collapseId);
	expect(change.collapseId).not.toBe(first.collapseId);
	expect(elsewhere.collapseId).not.toBe(first.collapseId);
});
