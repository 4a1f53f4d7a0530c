import { Grid } from "@/components/ui/Grid";
import { Label } from "@/components/ui/Label";
import { useTheme } from "@/components/ui/theme";
import { Touchable } from "@/components/ui/Touchable";
import type { Briefing } from "@coatcheck/core/wording/briefing";
import { describeTiles } from "@coatcheck/core/wording/tiles";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

export function DetailTiles({ briefing }: { briefing: Briefing }): ReactNode {
	const { colors } = useTheme();
	return (
		<View style={[styles.tiles, { borderColor: colors.rule }]}>
			<Grid>
				{describeTiles(briefing).map(({ metric, caption, value, note }) => (
					<Touchable
						key={metric}
						role="button"
						label={`${caption}: ${value}, ${note}`}
						onPress={() => router.push(`/hourly/${metric}`)}
					>
						<Label size="caption" tone="grey">
							{caption}
						</Label>
						<Label size="title">{value}</Label>
						<Label size="caption">{note}</Label>
					</Touchable>
				))}
			</Grid>
		</View>
	);
}

const styles = StyleSheet.create({
	tiles: { borderTopWidth: 1, marginTop: 4, paddingTop: 15 },
});
