import { Heading } from "@/components/ui/Heading";
import { Icon } from "@/components/ui/Icon";
import { Label } from "@/components/ui/Label";
import { useTheme } from "@/components/ui/theme";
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
	const { textScale } = useTheme();
	return (
		<View style={styles.list}>
			<Heading>Coatcheck Plus</Heading>
			{BENEFITS.map((benefit) => (
				<View key={benefit} style={styles.benefit}>
					<View style={[styles.firstLine, { height: 22 * textScale }]}>
						<Icon name="check" size={22} />
					</View>
					<Label size="lead">{benefit}</Label>
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	list: { gap: 14, marginBottom: 20 },
	benefit: { flexDirection: "row", gap: 12 },
	firstLine: { justifyContent: "center" },
});
