import { useTheme } from "@/components/ui/theme";
import type { ReactNode } from "react";
import { G, Path } from "react-native-svg";
import type { LayerProps } from "./frame";
import { drawBars, drawCurve } from "./paths";

/** The bars, or the line and its dashed companion. */
export function Values({ view, frame }: LayerProps): ReactNode {
	const { colors, scale } = useTheme();
	const { shape, dashed } = view.plot;
	const values = view.rows.map((row) => row.measure);
	if (shape === "bars") {
		return (
			<Path
				testID="bars"
				d={drawBars(frame, values)}
				fill={colors.grey}
				fillOpacity={0.85}
			/>
		);
	}
	return (
		<G fill="none" stroke={colors.ink} strokeLinecap="round">
			{dashed && (
				<Path
					testID="dashed"
					d={drawCurve(frame, dashed)}
					strokeWidth={1.25 * scale}
					strokeDasharray={[2.5 * scale, 4.5 * scale]}
				/>
			)}
			<Path
				testID="line"
				d={drawCurve(frame, values)}
				strokeWidth={2.5 * scale}
			/>
		</G>
	);
}
