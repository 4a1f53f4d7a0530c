import { useTheme } from "@/components/ui/theme";
import type { ReactNode } from "react";
import { Path, Rect } from "react-native-svg";
import { ChartText } from "./ChartText";
import type { LayerProps } from "./frame";
import { drawBoxes } from "./paths";
import { findStretches } from "./stretches";

/** Nights, the band and the labelled gridlines. */
export function Backdrop({ view, frame }: LayerProps): ReactNode {
	const { colors } = useTheme();
	const { x, y, left, top, bottom, width, gridlines } = frame;
	const { band } = view.plot;
	const nights = findStretches(view.rows.map((row) => row.isNight))
		.filter(({ value: isNight }) => isNight)
		.map(({ first, last }) => ({
			left: x(first - 0.5),
			width: x(last + 1) - x(first),
			top,
			height: bottom - top,
		}));

	return (
		<>
			<Path testID="nights" d={drawBoxes(nights)} fill={colors.shade} />
			{band && (
				<>
					<Rect
						x={left}
						y={y(band.max)}
						width={width - left}
						height={y(band.min) - y(band.max)}
						fill={colors.ink}
						fillOpacity={0.08}
					/>
					<ChartText
						frame={frame}
						x={0}
						y={y((band.min + band.max) / 2)}
						fill={colors.ink}
					>
						{band.label}
					</ChartText>
				</>
			)}
			<Path
				testID="gridlines"
				d={gridlines.map((line) => `M${left},${line.y}H${width}`).join("")}
				stroke={colors.rule}
			/>
			{gridlines.map((line, index) => (
				<ChartText key={index} frame={frame} x={0} y={line.y}>
					{line.label}
				</ChartText>
			))}
		</>
	);
}
