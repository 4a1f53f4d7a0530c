import { Label } from "@/components/ui/Label";
import { useTheme } from "@/components/ui/theme";
import { GuidanceIcon } from "@/components/weather/GuidanceIcon";
import type { Briefing } from "@coatcheck/core/wording/briefing";
import { describeCards } from "@coatcheck/core/wording/cards";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

export function GuidanceCards({ briefing }: { briefing: Briefing }): ReactNode {
	const { scale } = useTheme();
	return describeCards(briefing).map(({ caption, symbol, verdict, reason }) => (
		<View
			key={caption}
			accessible
			role="group"
			aria-label={`${caption}: ${verdict}. ${reason}`}
			style={[styles.card, { gap: 18 * scale }]}
		>
			<GuidanceIcon symbol={symbol} />
			<View style={styles.words}>
				<Label size="caption" tone="grey">
					{caption}
				</Label>
				<Label size="verdict">{verdict}</Label>
				<Label>{keepRangesWhole(reason)}</Label>
			</View>
		</View>
	));
}

/** A word joiner after the dash keeps "15:00–18:00" on one line. */
function keepRangesWhole(text: string): string {
	return text.replaceAll("–", "–\u2060");
}

const styles = StyleSheet.create({
	card: { flexDirection: "row", alignItems: "center" },
	words: { flex: 1 },
});
