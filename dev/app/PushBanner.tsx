import { IconButton } from "@/components/ui/IconButton";
import { Label } from "@/components/ui/Label";
import { useTheme } from "@/components/ui/theme";
import { Touchable } from "@/components/ui/Touchable";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTray } from "./browserPush";

/** A phone's notification banner, for browsers. It stays until tapped or dismissed. */
export function PushBanner(): ReactNode {
	const { colors } = useTheme();
	const push = useTray((tray) => tray.shown);
	if (!push) return null;
	return (
		<View role="alert" style={[styles.banner, { backgroundColor: colors.ink }]}>
			<Touchable
				role="button"
				label={`Notification: ${push.title}. ${push.body}`}
				onPress={() => useTray.setState({ shown: null, tapped: push })}
				style={styles.words}
			>
				<Label size="lead" tone="paper">
					{push.title}
				</Label>
				<Label tone="paper">{push.body}</Label>
			</Touchable>
			<IconButton
				name="close"
				size={20}
				tone="paper"
				label="Dismiss notification"
				onPress={() => useTray.setState({ shown: null })}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	banner: {
		position: "absolute",
		top: 8,
		alignSelf: "center",
		width: "96%",
		maxWidth: 420,
		flexDirection: "row",
	},
	words: { flex: 1, padding: 14 },
});
