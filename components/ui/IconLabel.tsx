import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "./Icon";
import { getLineHeight, Label, type LabelSize } from "./Label";
import { useTheme } from "./theme";

interface IconLabelProps {
	icon: IconName;
	size?: LabelSize;
	gap: number;
	children: string;
}

/** Words with an icon beside their first line, at any text size. */
export function IconLabel({
	icon,
	size = "body",
	gap,
	children,
}: IconLabelProps): ReactNode {
	const { textScale } = useTheme();
	const lineHeight = getLineHeight(size);
	return (
		<View style={[styles.row, { gap }]}>
			<View style={[styles.firstLine, { height: lineHeight * textScale }]}>
				<Icon name={icon} size={lineHeight} />
			</View>
			<Label size={size}>{children}</Label>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row" },
	firstLine: { justifyContent: "center" },
});
