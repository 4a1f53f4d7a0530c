import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { Label, type LabelSize } from "./Label";
import { useTheme } from "./theme";

interface SectionProps extends PropsWithChildren {
	title: string;
	size?: LabelSize;
}

export function Section({ title, size, children }: SectionProps): ReactNode {
	const { scale } = useTheme();
	return (
		<View style={{ gap: 8 * scale }}>
			<Label role="heading" aria-level={2} size={size}>
				{title}
			</Label>
			{children}
		</View>
	);
}
