import { Heading } from "@/components/ui/Heading";
import { IconLabel } from "@/components/ui/IconLabel";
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
			<Heading>Coatcheck Plus</Heading>
			{BENEFITS.map((benefit) => (
				<IconLabel key={benefit} icon="check" size="lead" gap={12}>
					{benefit}
				</IconLabel>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	list: { gap: 14, marginBottom: 20 },
});
