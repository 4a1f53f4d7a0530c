import { TEXT_FONT } from "@/components/ui/fonts";
import { Label } from "@/components/ui/Label";
import {
	BROWSER_FONT_SCALE,
	TOUCH_TARGET,
	useTheme,
} from "@/components/ui/theme";
import { formatMinutes, readMinutes } from "@coatcheck/core/prefs/typedTime";
import { useState, type ReactNode } from "react";
import {
	StyleSheet,
	TextInput,
	View,
	type TextInputKeyPressEvent,
} from "react-native";
import type { TimeInputProps } from "./TimeInputProps";

const STEP_MINUTES: Partial<Record<string, number>> = {
	ArrowUp: 15,
	ArrowDown: -15,
};

const HINTS = {
	typing: "Type, or press Enter",
	stepping: "Up or down, then Enter",
};

/** A time to type. A remote has no digits, so Enter hands it to the arrows. */
export function TimeInput({
	label,
	text,
	clock,
	errorId,
	disabled,
	onChange,
	onFinish,
}: TimeInputProps): ReactNode {
	const { colors, scale, textScale } = useTheme();
	const [mode, setMode] = useState<keyof typeof HINTS | null>(null);
	const [hasTyped, setHasTyped] = useState(false);
	const width = 124 * textScale;

	function tidy(typed: string, step = 0): string | null {
		const minutes = readMinutes(typed, clock);
		return minutes === null ? null : formatMinutes(minutes + step, clock);
	}

	function finish(step = 0): void {
		setHasTyped(false);
		onChange(tidy(text, step) ?? text);
		onFinish();
	}

	function handleType(typed: string): void {
		setMode("typing");
		setHasTyped(true);
		onChange(typed);
		// "1" may be on its way to "10:00", so only a whole time is judged early.
		if (errorId || tidy(typed) === typed) onFinish();
	}

	function handleKey(event: TextInputKeyPressEvent): void {
		const { key } = event.nativeEvent;
		const step = mode === "stepping" ? STEP_MINUTES[key] : undefined;
		if (key === "Enter")
			setMode(mode === "typing" && !hasTyped ? "stepping" : "typing");
		else if (step === undefined) return;
		event.preventDefault();
		finish(step);
	}

	function handleBlur(): void {
		setMode(null);
		finish();
	}

	return (
		<View>
			<Label tone="grey">{label}</Label>
			<TextInput
				role={mode === "stepping" ? "spinbutton" : undefined}
				aria-label={label}
				aria-invalid={errorId !== undefined}
				aria-describedby={errorId}
				aria-disabled={disabled}
				value={text}
				maxLength={16}
				autoComplete="off"
				autoCorrect={false}
				selectTextOnFocus
				onChangeText={handleType}
				onKeyPress={handleKey}
				onFocus={() => setMode("typing")}
				onBlur={handleBlur}
				style={[
					styles.field,
					disabled && styles.dimmed,
					{
						color: colors.ink,
						fontSize: 25 * scale * BROWSER_FONT_SCALE,
						width,
					},
				]}
			/>
			{mode && (
				<View style={[styles.focus, { borderColor: colors.ink, width }]}>
					<Label size="caption" tone="grey" style={styles.hint}>
						{!errorId && HINTS[mode]}
					</Label>
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	// As tall as a thumb needs, in the room of one line.
	field: {
		fontFamily: TEXT_FONT,
		minHeight: TOUCH_TARGET,
		paddingVertical: 7,
		marginVertical: -7,
		outlineWidth: 0,
		outlineStyle: "solid",
	},
	// A rule and a hint, out of the flow so that focus moves nothing.
	focus: { position: "absolute", top: "100%", borderTopWidth: 2 },
	hint: { width: "125%" },
	dimmed: { opacity: 0.5 },
});
