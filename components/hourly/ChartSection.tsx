import { Label } from "@/components/ui/Label";
import type { ChartView } from "@coatcheck/core/hourly/view";
import type { ReactNode } from "react";
import { Chart } from "./chart/Chart";
import type { ChosenHour } from "./chosenHour";
import { HourPicker } from "./HourPicker";
import { Readout } from "./Readout";

interface ChartSectionProps {
	view: ChartView;
	chosen: ChosenHour;
}

/** The chosen hour, the chart and what it means. */
export function ChartSection({ view, chosen }: ChartSectionProps): ReactNode {
	return (
		<>
			<Readout view={view} chosen={chosen} />
			<Chart view={view} form="full">
				{(frame) => <HourPicker view={view} frame={frame} chosen={chosen} />}
			</Chart>
			<Label testID="summary" size="title">
				{view.summary}
			</Label>
			{view.source && <Label tone="grey">{view.source}</Label>}
		</>
	);
}
