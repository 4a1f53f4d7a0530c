import { WEATHER_FONT } from "@/components/ui/fonts";
import { useTheme } from "@/components/ui/theme";
import { getCondition } from "@coatcheck/core/weather/conditions";
import type { ReactNode } from "react";
import { StyleSheet, Text } from "react-native";
import { getSkyGlyph } from "@coatcheck/core/weather/skyGlyphs";

interface WeatherIconProps {
	conditionCode: string | null;
	isNight?: boolean;
	size: number;
}

export function WeatherIcon({
	conditionCode,
	isNight = false,
	size,
}: WeatherIconProps): ReactNode {
	const { colors, scale } = useTheme();
	const fontSize = size * scale;
	return (
		<Text
			aria-hidden
			allowFontScaling={false}
			style={[
				styles.glyph,
				{ color: colors.ink, fontSize, lineHeight: fontSize * 1.45 },
			]}
		>
			{getSkyGlyph(getCondition(conditionCode).sky, isNight)}
		</Text>
	);
}

const styles = StyleSheet.create({
	glyph: { fontFamily: WEATHER_FONT, textAlign: "center" },
});
