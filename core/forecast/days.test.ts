import { expect, it } from "vitest";
import {
	makeAir,
	makeBriefing,
	makeSnapshot,
} from "../../test/support/weather";
import { describeDays, nameLockedDays } from "./days";

function listDays({ days = {}, count = 10, ...weather } = {}) {
	const daily = makeSnapshot(weather).daily.map((day, index) => ({
		...day,
		...days[index],
	}));
	return describeDays(
		makeBriefing({ daily, ...weather }),
		weather.air ?? null,
		count,
	);
}

it("starts on the place's own today, and drops a day that has passed", () => {
	const days = listDays({
		timeZone: "Asia/Tokyo",
		now: "2027-03-02T15:30:00Z",
	});
	expect(days.map(({ name }) => name).join(" ")).toBe(
		"Today Thu Fri Sat Sun Mon Tue Wed Thu",
	);
});

it("places every range on one scale", () => {
	const days = listDays({ days: { 1: { low: -8, high: 2 }, 2: { high: 32 } } });
	expect(days.slice(0, 3).map(({ range }) => range)).toEqual([
		[0.5, 0.75],
		[0, 0.25],
		[0.5, 1],
	]);
});

it("lets no later day shape the scale of today alone", () => {
	expect(listDays({ count: 1, days: { 1: { high: 40 } } })).toMatchObject([
		{ name: "Today", range: [0, 1] },
	]);
});

it("widens today to the temperature now, as Home does", () => {
	expect(
		listDays({ current: { temp: 25 }, prefs: { tempUnit: "fahrenheit" } })[0],
	).toMatchObject({ low: "54°", high: "77°" });
});

it("gives today no less rain or UV than Home shows now", () => {
	const [today] = listDays({ current: { conditionCode: "Rain", uvIndex: 5 } });
	expect(today.note).toBe("Rain 100% · UV 5 · Air —");
});

it("shows a dash for what is unknown, and a zero for zero", () => {
	const [, unknown, zero] = listDays({
		days: {
			1: { low: null, precipProb: null, uvMax: null },
			2: { low: -0.2, high: 0, uvMax: 0, precipProb: 80, precipType: "snow" },
		},
	});
	expect(unknown).toMatchObject({
		low: "—",
		range: null,
		note: "Rain — · UV — · Air —",
	});
	expect(zero).toMatchObject({
		low: "0°",
		high: "0°",
		note: "Snow 80% · UV 0 · Air —",
	});
});

it("takes each local day's worst air, as far as it is forecast", () => {
	// 17:12 in Tokyo: seven hours on is tomorrow there.
	const air = makeAir(2, { levels: { "-3": 5, 6: 3, 7: 4, 8: 1, 60: 2 } });
	const levels = listDays({ timeZone: "Asia/Tokyo", air }).map(({ note }) =>
		note.at(-1),
	);
	expect(levels.join("")).toBe("34—2——————");
});

it("names the nine locked days", () => {
	expect(nameLockedDays(makeBriefing().outlook).join(" ")).toBe(
		"Wed Thu Fri Sat Sun Mon Tue Wed Thu",
	);
});
