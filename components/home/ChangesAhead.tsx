import { Label, TITLE_LETTER_WIDTH } from "@/components/ui/Label";
import { Section } from "@/components/ui/Section";
import { useTheme } from "@/components/ui/theme";
import type { Briefing } from "@coatcheck/core/wording/briefing";
import {
	describeChanges,
	describeNoChanges,
} from "@coatcheck/core/wording/changes";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

export function ChangesAhead({ briefing }: { briefing: Briefing }): ReactNode {
	const { textScale } = useTheme();
	const changes = describeChanges(briefing);
	const longestTime = Math.max(0, ...changes.map(({ when }) => when.length));
	return (
		<Section title="Changes ahead">
			{changes.length === 0 && (
				<Label size="lead" tone="grey">
					{describeNoChanges(briefing)}
				</Label>
			)}
			{changes.map(({ kind, at, when, title, detail }) => (
				<View key={kind + at} accessible style={styles.change}>
					<Label
						size="title"
						style={{
							minWidth: longestTime * TITLE_LETTER_WIDTH * textScale,
						}}
					>
						{when}
					</Label>
					<View style={[styles.words, { flexBasis: 140 * textScale }]}>
						<Label size="title">{title}</Label>
						<Label tone="grey">{detail}</Label>
					</View>
				</View>
			))}
		</Section>
	);
}

const styles = StyleSheet.create({
	change: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
	words: { flexGrow: 1, flexShrink: 1 },
});
