import { feelTick } from "@/components/ui/haptics";
import type { Slot } from "@coatcheck/core/hourly/slots";
import { followInChart, type ChosenHour } from "./chosenHour";
import type { SliderProps } from "./live/liveProps";

/** What a finger or a key on the chart does to the chosen hour. */
export function createHourControls(
	chosen: ChosenHour,
	slots: Slot[],
	findIndex: (x: number) => number,
): Pick<SliderProps, "index" | "onPoint" | "onRelease" | "onStep"> {
	const index = followInChart(chosen, slots);
	function show(wanted: number): void {
		const slot = slots[wanted];
		if (!slot || wanted === index.get()) return;
		feelTick();
		chosen.setState({ inChart: slot.start });
	}
	function settle(): void {
		chosen.setState(({ inChart }) => ({ inList: inChart }));
	}
	return {
		index,
		onPoint: (x) => show(findIndex(x)),
		onRelease: settle,
		onStep(wanted) {
			show(wanted);
			settle();
		},
	};
}
