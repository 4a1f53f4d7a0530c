import type { ReactNode } from "react";
import {
	Pressable,
	StyleSheet,
	type PressableProps,
	type Role,
	type StyleProp,
	type ViewStyle,
} from "react-native";
import { feelPress } from "./haptics";
import { TOUCH_TARGET } from "./theme";

export interface TouchableProps extends Omit<
	PressableProps,
	"style" | "onPress"
> {
	role: Role;
	/** What a screen reader says. */
	label: string;
	onPress(): void;
	style?: StyleProp<ViewStyle>;
}

export function Touchable({
	label,
	onPress,
	style,
	disabled,
	...props
}: TouchableProps): ReactNode {
	function handlePress(): void {
		feelPress();
		onPress();
	}

	return (
		<Pressable
			{...props}
			aria-label={label}
			disabled={disabled}
			onPress={handlePress}
			style={({ pressed }) => [
				styles.target,
				style,
				(pressed || disabled) && styles.dimmed,
			]}
		/>
	);
}

const styles = StyleSheet.create({
	target: {
		minHeight: TOUCH_TARGET,
		minWidth: TOUCH_TARGET,
		justifyContent: "center",
	},
	dimmed: { opacity: 0.5 },
});
