import { TEXT_FONT } from "@/components/ui/fonts";
import { BROWSER_FONT_SCALE, useTheme } from "@/components/ui/theme";
import { MAX_SEARCH_LENGTH } from "@coatcheck/core/api/lookups";
import type { ReactNode } from "react";
import { StyleSheet, TextInput } from "react-native";

interface SearchFieldProps {
	text: string;
	onChange(text: string): void;
}

export function SearchField({ text, onChange }: SearchFieldProps): ReactNode {
	const { colors, isDark, scale } = useTheme();
	return (
		<TextInput
			aria-label="Town or city"
			placeholder="Town or city"
			placeholderTextColor={colors.grey}
			value={text}
			onChangeText={onChange}
			maxLength={MAX_SEARCH_LENGTH}
			autoFocus
			autoCorrect={false}
			autoCapitalize="words"
			enterKeyHint="search"
			keyboardAppearance={isDark ? "dark" : "light"}
			cursorColor={colors.ink}
			style={[
				styles.field,
				{
					color: colors.ink,
					borderColor: colors.ink,
					fontSize: 25 * scale * BROWSER_FONT_SCALE,
				},
			]}
		/>
	);
}

const styles = StyleSheet.create({
	// The caret shows the focus.
	field: {
		fontFamily: TEXT_FONT,
		borderBottomWidth: 1,
		paddingVertical: 10,
		outlineWidth: 0,
		outlineStyle: "solid",
	},
});
