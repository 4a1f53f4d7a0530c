import { feelTick } from "@/components/ui/haptics";
import { speakRow } from "@coatcheck/core/hourly/rows";
import { findSlotIndex } from "@coatcheck/core/hourly/slots";
import { useCallback, type ReactNode } from "react";
import { useStore } from "zustand";
import { Cursor } from "./chart/Cursor";
import type { LayerProps } from "./chart/frame";
import type { ChosenHour } from "./chosenHour";
import { Slider } from "./Slider";

/** Makes the chart under it a slider over its hours. */
export function HourPicker({
	view,
	frame,
	chosen,
}: LayerProps & { chosen: ChosenHour }): ReactNode {
	const { rows } = view;
	const index = useStore(chosen, (time) => findSlotIndex(rows, time));
	const row = rows[index];

	const choose = useCallback(
		(wanted: number) => {
			const start = rows[wanted]?.start;
			if (
				start === undefined ||
				wanted === findSlotIndex(rows, chosen.getState())
			)
				return;
			feelTick();
			chosen.setState(start, true);
		},
		[rows, chosen],
	);
	const handlePoint = useCallback(
		(x: number) => choose(frame.findIndex(x)),
		[choose, frame],
	);

	return (
		<Slider
			label={`${view.name} by hour`}
			value={index}
			last={rows.length - 1}
			text={row ? speakRow(row) : ""}
			onPoint={handlePoint}
			onStep={choose}
		>
			<Cursor view={view} frame={frame} index={index} />
		</Slider>
	);
}
