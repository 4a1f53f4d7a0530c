import { Icon } from "@/components/ui/Icon";
import { Label } from "@/components/ui/Label";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

const BENEFITS = [
	"Alerts and widgets that keep going",
	"48 hours of detail, six measures",
	"10-day forecast",
	"Four saved places",
	"Your own times and quiet hours",
];

export function Benefits(): ReactNode {
	return (
		<View style={styles.list}>
			<Label role="heading" size="heading">
				Coatcheck Plus
			</Label>
			{BENEFITS.map((benefit) => (
				<View key={benefit} style={styles.benefit}>
					<Icon name="check" size={22} />
					<Label size="lead">{benefit}</Label>
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	list: { gap: 14, marginBottom: 20 },
	benefit: { flexDirection: "row", gap: 12 },
});
