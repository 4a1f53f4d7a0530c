import { Label, TITLE_LETTER_WIDTH } from "@/components/ui/Label";
import { useTheme } from "@/components/ui/theme";
import { WeatherIcon } from "@/components/weather/WeatherIcon";
import type { DayRow } from "@coatcheck/core/forecast/days";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { RangeBar } from "./RangeBar";

/** Under this, at the usual text size, the figures would leave the bar no room. */
const LEAST_INLINE_WIDTH = 240;

interface DayLineProps {
	day: DayRow;
	/** The longest temperature in the list, so that all bars line up. */
	tempLength: number;
}

export function DayLine({ day, tempLength }: DayLineProps): ReactNode {
	const { scale, textScale } = useTheme();
	const isStacked =
		useWindowDimensions().width < LEAST_INLINE_WIDTH * textScale;
	const bar = <RangeBar range={day.range} />;
	const temp = [
		styles.temp,
		{ minWidth: tempLength * TITLE_LETTER_WIDTH * textScale },
	];
	return (
		<View accessible role="listitem" aria-label={day.spoken} style={styles.day}>
			<Label size="title" style={[styles.name, { minWidth: 68 * textScale }]}>
				{day.name}
			</Label>
			<View style={[styles.weather, { flexBasis: 200 * textScale }]}>
				<View style={styles.range}>
					<View style={{ width: 36 * scale }}>
						<WeatherIcon conditionCode={day.conditionCode} size={22} />
					</View>
					<Label size="title" tone="grey" style={temp}>
						{day.low}
					</Label>
					<View style={styles.middle}>{!isStacked && bar}</View>
					<Label size="title" style={temp}>
						{day.high}
					</Label>
				</View>
				{isStacked && bar}
				<Label size="caption" tone="grey">
					{day.note}
				</Label>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	day: { flexDirection: "row", flexWrap: "wrap" },
	name: { paddingTop: 3 },
	weather: { flexGrow: 1, flexShrink: 1 },
	range: { flexDirection: "row", alignItems: "center", gap: 8 },
	middle: { flex: 1 },
	temp: { textAlign: "right" },
});
