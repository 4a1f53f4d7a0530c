import { useTheme } from "@/components/ui/theme";
import { useSettings } from "@/stores/settings";
import type { ReactNode } from "react";
import { Path } from "react-native-svg";
import { ChartText } from "./ChartText";
import type { LayerProps } from "./frame";
import { placeDays, placeTimes } from "./timeAxis";

export function TimeLabels({ view, frame }: LayerProps): ReactNode {
	const { colors } = useTheme();
	const clock = useSettings((settings) => settings.clock);
	const { left, width, axisTop, fontSize } = frame;
	const times = placeTimes(frame, view.rows, clock);
	const ticks = times.map(({ at }) => `M${at},${axisTop}v${fontSize / 3}`);
	const labels = [
		...times.map((time) => ({ ...time, y: axisTop + fontSize * 1.2 })),
		...placeDays(frame, view.rows).map((day) => ({
			...day,
			y: axisTop + fontSize * 2.6,
		})),
	];
	return (
		<>
			<Path
				d={`M${left},${axisTop}H${width}${ticks.join("")}`}
				stroke={colors.rule}
			/>
			{labels.map(({ text, x, y }, index) => (
				<ChartText key={index} frame={frame} x={x} y={y} textAnchor="middle">
					{text}
				</ChartText>
			))}
		</>
	);
}
