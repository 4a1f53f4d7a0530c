import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, expect, test } from "vitest";
import { buildFixedReply } from "../weather/fixedWeather";

const folder = mkdtempSync(join(tmpdir(), "replay-"));
afterAll(() => rmSync(folder, { recursive: true }));

function save(name, reply) {
	writeFileSync(join(folder, name), JSON.stringify(reply));
	return join(folder, name);
}

const replay = (...args) =>
	spawnSync("npm", ["run", "--silent", "replay", "--", ...args], {
		encoding: "utf8",
	});
const stormy = save(
	"storm.json",
	buildFixedReply("storm", "Europe/Rome", Date.parse("2027-05-04T09:20:00Z")),
);

test("it prints a line for each reply, and names those that it can't use", () => {
	const { stdout, stderr, status } = replay(
		"--zone",
		"Europe/Rome",
		save("empty.json", {}),
		stormy,
	);
	expect(JSON.parse(stdout)).toMatchObject({
		outfit: "lightLayer",
		umbrella: "yes",
		ventilation: { state: "open", bestWindowStart: "2027-05-04T09:00:00.000Z" },
		comfort: "good",
		reasons: expect.arrayContaining(["90% chance of rain, 13:00–17:00"]),
		changes: expect.arrayContaining([
			expect.objectContaining({
				time: "2027-05-04T11:00:00.000Z",
				title: "Rain starts",
			}),
		]),
	});
	expect(stderr).toMatch(/empty.json: The reply has no current weather\n$/);
	expect(status).toBe(1);
});

test("--at moves the clock and --aqi adds a reading", () => {
	const { stdout } = replay(
		"--zone",
		"Europe/Rome",
		"--at",
		"2027-05-05T09:00:00+02:00",
		"--aqi",
		"4",
		stormy,
	);
	expect(JSON.parse(stdout)).toMatchObject({
		umbrella: "none",
		ventilation: { state: "keepClosed", bestWindowStart: null },
		comfort: "poor",
	});
});

test("a bad option is named", () => {
	expect(replay("--zone", "Rome", stormy).stderr).toMatch(
		/^replay: --zone: Expected an IANA time zone/,
	);
});
