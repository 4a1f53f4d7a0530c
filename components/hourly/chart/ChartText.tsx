import { TEXT_FONT } from "@/components/ui/fonts";
import { useTheme } from "@/components/ui/theme";
import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native-svg";
import type { Frame } from "./frame";

/** From a line's middle down to its baseline, in font sizes. */
const BASELINE_DROP = 0.35;

interface ChartTextProps extends TextProps {
	frame: Frame;
	x: number;
	/** The middle of the line. */
	y: number;
}

export function ChartText({ frame, y, ...props }: ChartTextProps): ReactNode {
	const { colors } = useTheme();
	return (
		<Text
			y={y + frame.fontSize * BASELINE_DROP}
			fontFamily={TEXT_FONT}
			fontSize={frame.fontSize}
			fill={colors.grey}
			{...props}
		/>
	);
}
