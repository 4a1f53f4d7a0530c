import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Action } from "./Button";
import { Icon, type IconProps } from "./Icon";
import { Touchable } from "./Touchable";

export type IconButtonProps = Action & IconProps;

export function IconButton({
	label,
	onPress,
	disabled,
	...icon
}: IconButtonProps): ReactNode {
	return (
		<Touchable
			role="button"
			label={label}
			onPress={onPress}
			disabled={disabled}
			style={styles.button}
		>
			<Icon {...icon} />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: { alignItems: "center" },
});
