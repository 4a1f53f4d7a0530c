import { Icon, type IconName } from "@/components/ui/Icon";
import { getLineHeight, Label } from "@/components/ui/Label";
import type { Tone } from "@/components/ui/palette";
import { TOUCH_TARGET, useTheme } from "@/components/ui/theme";
import { Touchable } from "@/components/ui/Touchable";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

interface PlaceHeadingProps extends PropsWithChildren {
	name: string;
	caption: string;
	mark?: IconName;
	tone?: Tone;
	onPress(): void;
}

/** A place's name over its caption, with a mark or buttons at the right. */
export function PlaceHeading({
	name,
	caption,
	mark,
	tone,
	onPress,
	children,
}: PlaceHeadingProps): ReactNode {
	const top =
		(getLineHeight("verdict") * useTheme().textScale - TOUCH_TARGET) / 2;
	return (
		<View style={styles.heading}>
			<Touchable
				role="button"
				label={`${name}: ${caption}`}
				onPress={onPress}
				style={styles.opener}
			>
				<Label size="verdict" tone={tone} style={styles.name}>
					{name}
				</Label>
				<Label size="caption" tone="grey" style={styles.caption}>
					{caption}
				</Label>
			</Touchable>
			<View style={[styles.corner, { top }]}>
				{mark && (
					<View style={styles.mark}>
						<Icon name={mark} size={22} tone={tone} />
					</View>
				)}
				{children}
			</View>
		</View>
	);
}

// The buttons overhang, so that their icons line up with the name and the margin
// and the caption has the whole width.
const OVERHANG = 10;
const CORNER_WIDTH = 2 * TOUCH_TARGET - OVERHANG;

const styles = StyleSheet.create({
	heading: { marginTop: 12 },
	// It ends before the buttons, so that the right arrow key finds them.
	opener: { marginRight: CORNER_WIDTH },
	name: { marginBottom: 2 },
	caption: { marginRight: -CORNER_WIDTH },
	corner: {
		position: "absolute",
		right: -OVERHANG,
		flexDirection: "row",
		pointerEvents: "box-none",
	},
	mark: { padding: 11, pointerEvents: "none" },
});
