import { useBackKey } from "@/components/keyboard/useKeys";
import { Icon, type IconName } from "@/components/ui/Icon";
import { IconButton, type IconButtonProps } from "@/components/ui/IconButton";
import { Label } from "@/components/ui/Label";
import { TOUCH_TARGET } from "@/components/ui/theme";
import { Touchable } from "@/components/ui/Touchable";
import type { Action } from "@/components/ui/Button";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { goBack } from "./goBack";

const EXITS = {
	back: { name: "arrow-back-ios-new", label: "Back", size: 22 },
	close: { name: "close", label: "Close" },
} as const;

export interface PageHeaderProps {
	title?: string;
	caption?: string;
	captionIcon?: IconName;
	/** Makes the title a button that opens a choice. */
	titleAction?: Action;
	exit?: keyof typeof EXITS;
	onExit?(): void;
	action?: IconButtonProps;
}

export const PageHeader = memo(function PageHeader({
	title,
	caption,
	captionIcon,
	titleAction,
	exit,
	onExit = goBack,
	action,
}: PageHeaderProps): ReactNode {
	if (title === undefined && !exit && !action) return null;
	const words = title !== undefined && (
		<>
			<View style={styles.line}>
				<Label
					role="heading"
					size="title"
					numberOfLines={2}
					isCentered
					style={styles.words}
				>
					{title}
				</Label>
				{titleAction && <Icon name="keyboard-arrow-down" size={22} />}
			</View>
			{caption !== undefined && (
				<View style={styles.line}>
					{captionIcon && <Icon name={captionIcon} size={13} tone="grey" />}
					<Label
						size="caption"
						tone="grey"
						numberOfLines={3}
						isCentered
						style={styles.words}
					>
						{caption}
					</Label>
				</View>
			)}
		</>
	);

	return (
		<View style={styles.header}>
			<View style={styles.side}>
				{exit && <ExitButton {...EXITS[exit]} onPress={onExit} />}
			</View>
			<View style={styles.middle}>
				{titleAction ? (
					<Touchable role="button" {...titleAction} style={styles.fit}>
						{words}
					</Touchable>
				) : (
					words
				)}
			</View>
			<View style={styles.side}>{action && <IconButton {...action} />}</View>
		</View>
	);
});

function ExitButton(props: IconButtonProps): ReactNode {
	useBackKey(props.onPress);
	return <IconButton {...props} />;
}

const styles = StyleSheet.create({
	header: {
		flexDirection: "row",
		alignItems: "center",
		minHeight: 66,
		paddingHorizontal: 10,
		paddingVertical: 6,
	},
	side: { width: TOUCH_TARGET },
	middle: { flex: 1, alignItems: "center" },
	fit: { maxWidth: "100%" },
	// Or a browser keeps one long word whole, over the buttons.
	words: { minWidth: 0 },
	line: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 4,
		maxWidth: "100%",
	},
});
