import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Circle, Line, Svg } from "react-native-svg";
import { Label, type LabelSize } from "./Label";
import { useTheme } from "./theme";
import { Touchable } from "./Touchable";

/** The mark grows with the text, but leaves the words their room. */
const MAX_MARK_SCALE = 1.5;

interface ToggleProps {
	label: string;
	/** For when the visible label repeats down a list. */
	spokenLabel?: string;
	isOn: boolean;
	onChange(isOn: boolean): void;
	size?: LabelSize;
	disabled?: boolean;
}

export function Toggle({
	label,
	spokenLabel = label,
	isOn,
	onChange,
	size = "verdict",
	disabled,
}: ToggleProps): ReactNode {
	const { colors, textScale } = useTheme();
	const scale = Math.min(textScale, MAX_MARK_SCALE);
	return (
		<Touchable
			role="switch"
			label={spokenLabel}
			aria-checked={isOn}
			disabled={disabled}
			onPress={() => onChange(!isOn)}
			style={styles.toggle}
		>
			<Svg
				width={28 * scale}
				height={12 * scale}
				viewBox="0 0 28 12"
				stroke={colors.ink}
				strokeWidth={2}
				style={styles.mark}
			>
				<Line x1={1} x2={27} y1={6} y2={6} />
				<Circle
					cx={isOn ? 22 : 6}
					cy={6}
					r={4.5}
					fill={isOn ? colors.ink : colors.paper}
				/>
			</Svg>
			<Label size={size}>{label}</Label>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	toggle: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "flex-start",
		gap: 14,
		paddingVertical: 6,
	},
	mark: { flexShrink: 0 },
});
