import { Choice } from "@/components/ui/Choice";
import { Label } from "@/components/ui/Label";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

interface SwitchGroupProps<Value extends string> {
	title: string;
	labels: Record<Value, string>;
	chosen: string | undefined;
	onChoose(value: Value): void;
}

export function SwitchGroup<Value extends string>({
	title,
	labels,
	chosen,
	onChoose,
}: SwitchGroupProps<Value>): ReactNode {
	return (
		<View>
			<Label size="caption" tone="grey">
				{title}
			</Label>
			<View role="radiogroup" aria-label={title} style={styles.options}>
				{(Object.keys(labels) as Value[]).map((value) => (
					<Choice
						key={value}
						size="body"
						label={labels[value]}
						isChosen={value === chosen}
						onPress={() => onChoose(value)}
					/>
				))}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	options: { flexDirection: "row", flexWrap: "wrap", columnGap: 18 },
});
