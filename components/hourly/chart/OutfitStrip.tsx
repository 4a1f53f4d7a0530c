import { useTheme } from "@/components/ui/theme";
import { GuidanceIcon } from "@/components/weather/GuidanceIcon";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { LayerProps } from "./frame";
import { findStretches } from "./stretches";

/** What to wear, stretch by stretch. Views, because the icons are SVGs of their own. */
export function OutfitStrip({ view, frame }: LayerProps): ReactNode {
	const { colors, scale } = useTheme();
	const { strip } = view.plot;
	if (strip?.kind !== "outfits") return null;

	const { x, bottom, axisTop, fontSize } = frame;
	const top = bottom + fontSize / 2;
	return findStretches(strip.outfits).map(({ value: outfit, first, last }) => {
		const width = x(last + 1) - x(first);
		const size = Math.min(fontSize * 2.1, width - 2);
		return (
			<View
				key={first}
				style={[
					styles.stretch,
					first > 0 && styles.divided,
					{
						left: x(first - 0.5),
						top,
						width,
						height: axisTop - top,
						borderColor: colors.rule,
					},
				]}
			>
				{outfit && size >= fontSize * 1.2 && (
					<GuidanceIcon symbol={outfit} size={size / scale} />
				)}
			</View>
		);
	});
}

const styles = StyleSheet.create({
	stretch: {
		position: "absolute",
		alignItems: "center",
		justifyContent: "center",
	},
	divided: { borderLeftWidth: 1 },
});
