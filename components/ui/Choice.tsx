import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Action } from "./Button";
import { Label, type LabelSize } from "./Label";
import { Touchable } from "./Touchable";

interface ChoiceProps extends Action {
	note?: string | null;
	isChosen: boolean;
	size?: LabelSize;
}

/** One option of several; an underline marks the chosen one. */
export function Choice({
	label,
	note,
	isChosen,
	size = "verdict",
	...action
}: ChoiceProps): ReactNode {
	return (
		<Touchable
			role="radio"
			label={note ? `${label}, ${note}` : label}
			aria-checked={isChosen}
			{...action}
			style={styles.choice}
		>
			<Label size={size} isUnderlined={isChosen}>
				{label}
			</Label>
			{note ? <Label tone="grey">{note}</Label> : null}
		</Touchable>
	);
}

const styles = StyleSheet.create({
	choice: { gap: 4 },
});
