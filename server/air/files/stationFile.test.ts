import {
	hourlyFile,
	NOON,
	OWN_HEADER,
	ownFile,
	ownRow,
	readStationFile,
} from "@/test/support/air";
import {
	array,
	assert,
	asyncProperty,
	constantFrom,
	nat,
	oneof,
	string,
	tuple,
	uint8Array,
} from "fast-check";
import { gzipSync } from "node:zlib";
import { describe, expect, test } from "vitest";

const CLEAN = ownFile(
	{ name: "Kraków", lat: 50.06, lon: 19.93, pm25: 41.5 },
	{ name: "São Paulo", lat: -23.55, lon: -46.63, pm25: 8 },
);
const ROWS = [
	{
		station: { name: "Kraków", lat: 50.06, lon: 19.93 },
		time: NOON,
		pm25: 41.5,
	},
	{
		station: { name: "São Paulo", lat: -23.55, lon: -46.63 },
		time: NOON,
		pm25: 8,
	},
];
const SEMICOLONS = CLEAN.replaceAll(",", ";");

describe("as people save it", () => {
	test.each(
		Object.entries({
			semicolons: SEMICOLONS,
			tabs: CLEAN.replaceAll(",", "\t"),
			"tabs and an empty column": CLEAN.replaceAll(",", "\t\t"),
			pipes: CLEAN.replaceAll(",", "|"),
			"decimal commas": SEMICOLONS.replaceAll(".", ","),
			"spaces and quotes": CLEAN.replace(/[^,\n]+/g, ' "$&" '),
			"a BOM": `\ufeff${CLEAN}`,
			"mixed line ends": CLEAN.replace("\nK", "\r\nK").replace("\nS", "\rS"),
			"blank rows": `\n${CLEAN.replaceAll("\n", "\n\n  \n,,,,\n")}\n\n`,
			"a sheet's worth of blank rows": [
				CLEAN,
				...Array(9).fill("\n,,,,".repeat(5000)),
				...Array(9).fill("\n".repeat(25_000)),
			].map((text) => Buffer.from(text)),
			"a title": `sep=,\r\n"Air; March, 2026\r\n\r\n${CLEAN}`,
			"a code fence": `\`\`\`csv\n${CLEAN}\n\`\`\``,
			"other header spellings": CLEAN.replace(
				OWN_HEADER,
				"STATION,Lat,Lon,Time ,PM2.5 (µg/m³)",
			),
			"columns in reverse": CLEAN.replace(/.+/g, (line) =>
				line.split(",").reverse().join(),
			),
			"a separator after each line": CLEAN.replace(/$/gm, ","),
			"a separator after each row": `${CLEAN.replace("\nS", ",\nS")},`,
			gzip: [gzipSync(CLEAN)],
			"a byte at a time": [...Buffer.from(CLEAN)].map((byte) =>
				Buffer.of(byte),
			),
		}),
	)("%s", async (_, content) => {
		expect(await readStationFile(content)).toMatchObject({
			rows: ROWS,
			skipped: [],
		});
	});

	test.each(["latin1", "utf-16le"])("%s, when named", async (encoding) => {
		const bytes = [Buffer.from(CLEAN, encoding)];
		expect((await readStationFile(bytes, encoding)).rows).toMatchObject(ROWS);
		await expect(readStationFile(bytes)).rejects.toThrow("--encoding");
	});

	test("UTF-8 named as Latin-1 gives no garbled name", async () => {
		await expect(readStationFile(CLEAN, "latin1")).rejects.toThrow(
			'check the encoding (first on line 2: "KrakÃ³w")',
		);
	});
});

test.each([
	["The file is empty", " \n"],
	["No rows follow the header", OWN_HEADER],
	["This is HTML", "<!doctype html><title>Sign in</title>"],
	["This is JSON", '{"error":"No key"}'],
	["index values", "03/14/26|03/14/26|9:00|CDT|0|O|Y|Town|SD|45|-98|PM2.5|63"],
	['no column "pm25". An index value', CLEAN.replace("pm25", "aqi")],
	['no column "longitude"', CLEAN.replace("longitude", "east")],
	['"pm25" and "PM2.5" mean the same', `${OWN_HEADER},PM2.5`],
	["No known header", "name,price\ntea,3"],
	[/^Line 3: "São Paulo.*fewer cells/, CLEAN.slice(0, -10)],
	[/^Line 4: "Park.*more cells/, `Title\n\n${ownFile({ pm25: "12,5" })}`],
	[/^Line 2: .*more cells/, `${OWN_HEADER},note\n${ownRow({ pm25: "12,5" })},`],
	["after line 2 has a quote", ownFile({}, { name: '"Park' }, {})],
	["quote that is not closed", ownFile({ name: '"A' }, { name: '"B"' })],
	["over 64 KB", ownFile({ name: "x".repeat(70_000) })],
	[/^Line 2: .* names no time zone/, CLEAN.replaceAll("Z", "")],
	["gzip data is damaged", [gzipSync(CLEAN).subarray(0, -12)]],
	["over 2 GB", [Buffer.from(CLEAN), Buffer.alloc(2e9)]],
])("refuses with %s", async (message, content) => {
	await expect(readStationFile(content)).rejects.toThrow(message);
});

test("generated damage gives sound readings or a plain refusal", async () => {
	const insertion = oneof(
		constantFrom(...',;"\n\r\0.-', "e999", "NaN", "\ufeff", "9".repeat(400)),
		string({ unit: "binary" }),
		uint8Array(),
	).map((piece) => Buffer.from(piece));
	const edits = array(tuple(nat(), nat(6), insertion), { maxLength: 4 });
	const sample = constantFrom(
		CLEAN,
		SEMICOLONS,
		hourlyFile({}, {}),
		gzipSync(CLEAN),
	);

	await assert(
		asyncProperty(sample, edits, async (content, changes) => {
			const damaged = changes.reduce((bytes, [place, removed, inserted]) => {
				const at = place % (bytes.length + 1);
				const [before, after] = [
					bytes.subarray(0, at),
					bytes.subarray(at + removed),
				];
				return Buffer.concat([before, inserted, after]);
			}, Buffer.from(content));
			const outcome = await readStationFile([damaged]).catch((error) => error);

			if (outcome instanceof Error) {
				expect(outcome.constructor).toBe(Error);
				expect(outcome.message).toMatch(
					/^(Line \d+:|The|This|No) \P{C}{9,300}\.$/u,
				);
				return;
			}
			for (const { station, time, pm25 } of outcome.rows) {
				expect(station.name).toMatch(/^[^\p{Cc}\p{Cs}\ufffd]+$/u);
				expect(station.credit).toMatch(/^[^\p{Cc}\p{Cs}\ufffd]+$/u);
				expect(Math.abs(station.lat)).toBeLessThanOrEqual(90);
				expect(Math.abs(station.lon)).toBeLessThanOrEqual(180);
				expect(time).toBeGreaterThan(0);
				expect(pm25).toSatisfy((value) => value >= 0 && value < 900);
			}
		}),
		{ seed: 25, numRuns: 800 },
	);
});

function* endlessly(opening, filling) {
	yield Buffer.from(opening);
	for (const chunk = Buffer.alloc(20_000, filling); ;) yield chunk;
}

test.each([
	["No known header", "", "x\n"],
	["over 64 KB", `${OWN_HEADER}\n`, "x"],
	["over 64 KB", `${OWN_HEADER}\n`, ","],
	["over 64 KB", `${OWN_HEADER}\n"`, "x\n"],
])("endless input is refused with %s", async (message, opening, filling) => {
	await expect(readStationFile(endlessly(opening, filling))).rejects.toThrow(
		message,
	);
});
