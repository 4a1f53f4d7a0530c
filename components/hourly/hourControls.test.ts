import { feelTick } from "@/components/ui/haptics";
import { makeView } from "@/test/support/hourlyView";
import { beforeEach, expect, test, vi } from "vitest";
import { createStore } from "zustand";
import { createHourControls } from "./hourControls";

vi.mock("@/components/ui/haptics", () => ({ feelTick: vi.fn() }));
vi.mock("@/stores/clock", () => ({}));

const HOUR_WIDTH = 10;
const { rows } = makeView("temperature");

let chosen, controls;
beforeEach(() => {
	feelTick.mockClear();
	const [{ start }] = rows;
	chosen = createStore(() => ({ inChart: start, inList: start }));
	controls = createHourControls(chosen, rows, (x) =>
		Math.floor(x / HOUR_WIDTH),
	);
});

test("a drag ticks once for each hour that it enters, and the list waits for its end", () => {
	for (let x = 0; x < 4 * HOUR_WIDTH; x++) controls.onPoint(x);
	expect(feelTick).toHaveBeenCalledTimes(3);
	expect(chosen.getState()).toEqual({
		inChart: rows[3].start,
		inList: rows[0].start,
	});
	controls.onRelease();
	expect(chosen.getState().inList).toBe(rows[3].start);
});

test.each([-1, rows.length])(
	"a step off the chart, to %d, neither moves nor ticks",
	(step) => {
		controls.onStep(step);
		expect(controls.index.get()).toBe(0);
		expect(feelTick).not.toHaveBeenCalled();
	},
);
