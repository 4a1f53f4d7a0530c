import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button, type Action } from "./Button";
import { Label } from "./Label";
import { useTheme } from "./theme";

interface EmptyStateProps {
	title: string;
	text?: string;
	action?: Action;
}

/** Says what happened and offers the next step. */
export function EmptyState({
	title,
	text,
	action,
}: EmptyStateProps): ReactNode {
	const { scale } = useTheme();
	return (
		<View style={[styles.state, { maxWidth: 420 * scale }]}>
			<View role="status" style={styles.words}>
				<Label size="verdict" isCentered>
					{title}
				</Label>
				{text ? (
					<Label tone="grey" isCentered>
						{text}
					</Label>
				) : null}
			</View>
			{action && <Button isSolid {...action} />}
		</View>
	);
}

const styles = StyleSheet.create({
	state: {
		flexGrow: 1,
		width: "100%",
		alignSelf: "center",
		justifyContent: "center",
		gap: 28,
		paddingVertical: 40,
	},
	words: { gap: 8 },
});
