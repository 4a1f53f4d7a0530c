import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ReactNode } from "react";
import type { Tone } from "./palette";
import { useTheme } from "./theme";

export type IconName = keyof typeof MaterialIcons.glyphMap;

export interface IconProps {
	name: IconName;
	size?: number;
	tone?: Tone;
}

export function Icon({ name, size = 28, tone = "ink" }: IconProps): ReactNode {
	const { colors, scale } = useTheme();
	const side = size * scale;
	return (
		<MaterialIcons
			aria-hidden
			name={name}
			size={side}
			color={colors[tone]}
			// Holds its place in a browser until the font arrives.
			style={{ minWidth: side, lineHeight: side }}
		/>
	);
}
