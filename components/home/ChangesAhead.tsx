import { Label } from "@/components/ui/Label";
import { Section } from "@/components/ui/Section";
import { TimedWords } from "@/components/weather/TimedWords";
import type { Briefing } from "@coatcheck/core/wording/briefing";
import {
	describeChanges,
	describeNoChanges,
} from "@coatcheck/core/wording/changes";
import type { ReactNode } from "react";
import { View } from "react-native";

export function ChangesAhead({ briefing }: { briefing: Briefing }): ReactNode {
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
				<View key={kind + at} accessible>
					<TimedWords
						time={when}
						timeLength={longestTime}
						title={title}
						detail={detail}
					/>
				</View>
			))}
		</Section>
	);
}
