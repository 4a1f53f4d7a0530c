import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Action } from "./Button";
import { Label } from "./Label";
import { TextLink } from "./TextLink";
import { useTheme } from "./theme";

interface NoticeProps {
	text: string;
	action?: Action;
}

/** The framed line of the offline banner. */
export function Notice({ text, action }: NoticeProps): ReactNode {
	const { colors, textScale } = useTheme();
	return (
		<View role="alert" style={[styles.frame, { borderColor: colors.ink }]}>
			<Label style={[styles.text, { flexBasis: 150 * textScale }]}>
				{text}
			</Label>
			{action && <TextLink role="button" isFlush {...action} />}
		</View>
	);
}

const styles = StyleSheet.create({
	frame: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		columnGap: 12,
		rowGap: 6,
		borderWidth: 1,
		padding: 12,
	},
	text: { flexGrow: 1 },
});
