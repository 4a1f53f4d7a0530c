import { feelTick } from "@/components/ui/haptics";
import { speakRow } from "@coatcheck/core/hourly/rows";
import { useMemo, type ReactNode } from "react";
import { Cursor } from "./chart/Cursor";
import type { LayerProps } from "./chart/frame";
import { followInChart, type ChosenHour } from "./chosenHour";
import { Slider } from "./live/Slider";

/** Makes the chart under it a slider over its hours. */
export function HourPicker({
	view,
	frame,
	chosen,
}: LayerProps & { chosen: ChosenHour }): ReactNode {
	const { rows } = view;
	const controls = useMemo(() => {
		const index = followInChart(chosen, rows);
		function show(wanted: number): void {
			const row = rows[wanted];
			if (!row || wanted === index.get()) return;
			feelTick();
			chosen.setState({ inChart: row.start });
		}
		function settle(): void {
			chosen.setState(({ inChart }) => ({ inList: inChart }));
		}
		return {
			index,
			onPoint: (x: number) => show(frame.findIndex(x)),
			onRelease: settle,
			onStep(wanted: number) {
				show(wanted);
				settle();
			},
		};
	}, [chosen, rows, frame]);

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
