import { openPaywall } from "@/components/plus/paywallLink";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Label } from "@/components/ui/Label";
import { useTheme } from "@/components/ui/theme";
import { FORECAST_DAYS } from "@coatcheck/core/weather/snapshot";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

/** Under this, at the usual text size, all the rows would hide the button. */
const LEAST_FULL_HEIGHT = 720;
const FEW_DAYS = 4;

/** The teaser. It is given names alone, so no value can hide in the page. */
export function LockedDays({ names }: { names: string[] }): ReactNode {
	const { colors, scale, textScale } = useTheme();
	const isShort = useWindowDimensions().height < LEAST_FULL_HEIGHT * textScale;
	const shown = isShort ? names.slice(0, FEW_DAYS) : names;
	return (
		<>
			<View aria-hidden style={{ gap: 22 * scale }}>
				{shown.map((name, index) => (
					<View key={index} style={styles.day}>
						<Label
							size="title"
							tone="grey"
							style={{ minWidth: 60 * textScale }}
						>
							{name}
						</Label>
						<View style={[styles.track, { backgroundColor: colors.rule }]} />
						<Icon name="lock-outline" size={18} tone="grey" />
					</View>
				))}
			</View>
			<Button
				isSolid
				label={`See ${FORECAST_DAYS} days with Plus`}
				onPress={() => openPaywall()}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	day: { flexDirection: "row", alignItems: "center", gap: 8 },
	track: { flex: 1, height: 1 },
});
