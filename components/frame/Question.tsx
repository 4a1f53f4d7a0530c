import { Button, type Action } from "@/components/ui/Button";
import { Label } from "@/components/ui/Label";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Page } from "./Page";

interface QuestionProps extends PropsWithChildren {
	question: string;
	yes: Action;
	/** Also what Back does. */
	no: Action;
}

/** A page that asks before something is lost. */
export function Question({
	question,
	yes,
	no,
	children,
}: QuestionProps): ReactNode {
	return (
		<Page exit="back" onExit={no.onPress}>
			<Label role="heading" size="heading">
				{question}
			</Label>
			{children}
			<View style={styles.answers}>
				<Button isSolid {...yes} />
				<Button {...no} />
			</View>
		</Page>
	);
}

const styles = StyleSheet.create({
	answers: { marginTop: "auto", gap: 8 },
});
