import { useTheme } from "@/components/ui/theme";
import type { Series } from "@coatcheck/core/hourly/metricSpec";
import { scaleLinear } from "d3-scale";
import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";
import { ChartText } from "./ChartText";
import type { Frame, LayerProps } from "./frame";
import { drawBoxes, placeBar } from "./paths";

/** A north wind blows down the page. 12 points long, around its middle. */
const ARROW = "M0,-6V6M-3.5,2.5L0,6L3.5,2.5";
const ARROW_LENGTH = 12;

/** The wind's arrows or the rain's amounts, under the main chart. */
export function Strip({ view, frame }: LayerProps): ReactNode {
	const { strip } = view.plot;
	if (strip?.kind === "directions") return <Arrows frame={frame} {...strip} />;
	return strip?.kind === "amounts" && <Amounts frame={frame} {...strip} />;
}

function Arrows({
	frame,
	degrees,
}: {
	frame: Frame;
	degrees: Series;
}): ReactNode {
	const { colors } = useTheme();
	const { x, width, bottom, axisTop, fontSize, hourWidth } = frame;
	const every = Math.ceil((fontSize * 1.6) / hourWidth);
	const middle = (bottom + axisTop) / 2;
	return (
		<G
			testID="arrows"
			fill="none"
			stroke={colors.ink}
			strokeWidth={1.25}
			strokeLinecap="round"
		>
			{degrees.map(
				(from, index) =>
					from !== null &&
					index % every === Math.floor(every / 2) &&
					x(index) + fontSize / 2 <= width && (
						<Path
							key={index}
							d={ARROW}
							transform={`translate(${x(index)} ${middle}) rotate(${from}) scale(${fontSize / ARROW_LENGTH})`}
						/>
					),
			)}
		</G>
	);
}

interface AmountsProps {
	frame: Frame;
	amounts: Series;
	max: number;
	maxLabel: string;
}

function Amounts({ frame, amounts, max, maxLabel }: AmountsProps): ReactNode {
	const { colors } = useTheme();
	const { left, width, bottom, axisTop, fontSize } = frame;
	const y = scaleLinear([0, max], [axisTop, bottom + fontSize * 1.5]);
	const bars = amounts.flatMap((amount, index) =>
		amount ? placeBar(frame, index, y(amount), axisTop) : [],
	);
	return (
		<>
			<Path
				d={`M${left},${y(max)}H${width}`}
				stroke={colors.rule}
				strokeDasharray={[1, 3]}
			/>
			<ChartText frame={frame} x={0} y={y(max)}>
				{maxLabel}
			</ChartText>
			<ChartText frame={frame} x={0} y={y(0)}>
				0
			</ChartText>
			<Path testID="amounts" d={drawBoxes(bars)} fill={colors.ink} />
		</>
	);
}
