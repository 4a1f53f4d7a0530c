import { useColumnStyle } from "@/components/frame/Page";
import { Button } from "@/components/ui/Button";
import { Label } from "@/components/ui/Label";
import { useTheme } from "@/components/ui/theme";
import type { PropsWithChildren, ReactNode } from "react";
import { Modal, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

interface PickerSheetProps extends PropsWithChildren {
	title: string;
	onClose(): void;
}

/** Holds iOS's picker wheels at the foot of the screen. */
export function PickerSheet({
	title,
	onClose,
	children,
}: PickerSheetProps): ReactNode {
	const { colors } = useTheme();
	const column = useColumnStyle();
	const { bottom } = useSafeAreaInsets();
	const ground = { backgroundColor: colors.shade, paddingBottom: bottom };
	return (
		<Modal
			transparent
			supportedOrientations={["portrait", "landscape"]}
			onRequestClose={onClose}
		>
			<Pressable accessible={false} onPress={onClose} style={styles.outside} />
			<View onAccessibilityEscape={onClose} style={ground}>
				<View style={[column, styles.sheet]}>
					<Label role="heading" size="title">
						{title}
					</Label>
					{children}
					<Button isSolid label="Done" onPress={onClose} />
				</View>
			</View>
		</Modal>
	);
}

const styles = StyleSheet.create({
	outside: { flex: 1 },
	sheet: { alignItems: "center", paddingVertical: 16 },
});
