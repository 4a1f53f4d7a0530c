import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Action } from "./Button";
import { Label, type LabelProps } from "./Label";
import { Touchable } from "./Touchable";

interface TextLinkProps extends Action, Pick<LabelProps, "size" | "tone"> {
	role?: "link" | "button";
	/** Takes only the room of its words; its target overhangs them. */
	isFlush?: boolean;
}

export function TextLink({
	role = "link",
	isFlush = false,
	size,
	tone,
	...action
}: TextLinkProps): ReactNode {
	return (
		<Touchable
			role={role}
			{...action}
			style={[styles.link, isFlush && styles.flush]}
		>
			<Label size={size} tone={tone} isUnderlined>
				{action.label}
			</Label>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	link: { maxWidth: "100%" },
	flush: { paddingVertical: 12, marginVertical: -12 },
});
