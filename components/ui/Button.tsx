import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Label } from "./Label";
import { useTheme } from "./theme";
import { Touchable } from "./Touchable";

export interface Action {
	label: string;
	onPress(): void;
	disabled?: boolean;
}

interface ButtonProps extends Action {
	/** One per screen, for its main action. */
	isSolid?: boolean;
}

export function Button({ isSolid = false, ...action }: ButtonProps): ReactNode {
	const { colors } = useTheme();
	return (
		<Touchable
			role="button"
			{...action}
			style={[styles.button, isSolid && { backgroundColor: colors.ink }]}
		>
			<Label size="title" tone={isSolid ? "paper" : "ink"} isCentered>
				{action.label}
			</Label>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: { padding: 14, alignSelf: "stretch" },
});
