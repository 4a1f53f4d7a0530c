import { Label } from "@/components/ui/Label";
import { TextLink } from "@/components/ui/TextLink";
import type { WeatherData } from "@/hooks/useWeather";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Linking, StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";

export function Attribution({ briefing, snapshot }: WeatherData): ReactNode {
	return (
		<View style={styles.line}>
			<Label size="caption" tone="grey">
				Updated {briefing.format.time(Date.parse(snapshot.fetchedAt))}
			</Label>
			<Touchable
				role="link"
				label="Apple Weather"
				onPress={() => Linking.openURL(snapshot.attributionUrl)}
				style={styles.mark}
			>
				<Icon name="apple" size={15} tone="grey" />
				<Label size="caption" tone="grey" isUnderlined>
					Apple Weather
				</Label>
			</Touchable>
			<TextLink
				label="Data sources"
				size="caption"
				tone="grey"
				onPress={() => router.push("/sources")}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	line: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		columnGap: 12,
	},
	mark: { flexDirection: "row", alignItems: "center", gap: 2 },
});
