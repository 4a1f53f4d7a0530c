import { Grid } from "@/components/ui/Grid";
import { Label } from "@/components/ui/Label";
import { Section } from "@/components/ui/Section";
import { GuidanceIcon } from "@/components/weather/GuidanceIcon";
import type { Briefing } from "@coatcheck/core/wording/briefing";
import { describeOutfitStages } from "@coatcheck/core/wording/outfit";
import type { ReactNode } from "react";
import { View } from "react-native";

export function OutfitStages({ briefing }: { briefing: Briefing }): ReactNode {
	const stages = describeOutfitStages(briefing);
	// One stage would only repeat the Outfit card.
	if (stages.length < 2) return null;
	return (
		<Section title="Through the day">
			<Grid>
				{stages.map(({ when, outfit, label }) => (
					<View key={when} accessible>
						<Label size="caption" tone="grey">
							{when}
						</Label>
						<GuidanceIcon symbol={outfit} size={46} />
						<Label>{label}</Label>
					</View>
				))}
			</Grid>
		</Section>
	);
}
