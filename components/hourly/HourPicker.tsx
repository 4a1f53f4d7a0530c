import { speakRow } from "@coatcheck/core/hourly/rows";
import { useMemo, type ReactNode } from "react";
import { Cursor } from "./chart/Cursor";
import type { LayerProps } from "./chart/frame";
import type { ChosenHour } from "./chosenHour";
import { createHourControls } from "./hourControls";
import { Slider } from "./live/Slider";

/** Makes the chart under it a slider over its hours. */
export function HourPicker({
	view,
	frame,
	chosen,
}: LayerProps & { chosen: ChosenHour }): ReactNode {
	const { rows } = view;
	const controls = useMemo(
		() => createHourControls(chosen, rows, frame.findIndex),
		[chosen, rows, frame],
	);

	return (
		<Slider
			{...controls}
			label={`${view.name} by hour`}
			last={rows.length - 1}
			say={(at) => (rows[at] ? speakRow(rows[at]) : "")}
		>
			<Cursor view={view} frame={frame} index={controls.index} />
		</Slider>
	);
}
