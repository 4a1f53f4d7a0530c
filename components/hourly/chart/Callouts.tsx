import { useTheme } from "@/components/ui/theme";
import type { Callout } from "@coatcheck/core/hourly/metricSpec";
import { findSlotIndex } from "@coatcheck/core/hourly/slots";
import type { ReactNode } from "react";
import { Circle } from "react-native-svg";
import { ChartText } from "./ChartText";
import { estimateWidth, type LayerProps } from "./frame";

/** The high and the low, each named beside its point on the line. */
export function Callouts({ view, frame }: LayerProps): ReactNode {
	return view.plot.callouts?.map((callout) => (
		<CalloutMark key={callout.kind} view={view} frame={frame} {...callout} />
	));
}

function CalloutMark({
	view,
	frame,
	kind,
	start,
	label,
}: LayerProps & Callout): ReactNode {
	const { colors, scale } = useTheme();
	const { fontSize } = frame;
	const index = findSlotIndex(view.rows, start);
	const row = view.rows[index];
	if (!row || row.measure === null) return null;

	const point = { x: frame.x(index), y: frame.y(row.measure) };
	const half = estimateWidth(label, fontSize) / 2 + fontSize / 2;
	const ground = row.isNight ? colors.shade : colors.paper;
	const text = {
		frame,
		x: Math.max(frame.left + half, Math.min(point.x, frame.width - half)),
		y: point.y + (kind === "high" ? -1.1 : 1.1) * fontSize,
		textAnchor: "middle",
	} as const;
	return (
		<>
			{/* A halo keeps the label readable where the dashed line passes behind it. */}
			<ChartText
				{...text}
				stroke={ground}
				strokeWidth={fontSize * 0.6}
				strokeLinejoin="round"
			>
				{label}
			</ChartText>
			<ChartText {...text} fill={colors.ink}>
				{label}
			</ChartText>
			<Circle
				cx={point.x}
				cy={point.y}
				r={3 * scale}
				fill={ground}
				stroke={colors.ink}
				strokeWidth={1.5 * scale}
			/>
		</>
	);
}
