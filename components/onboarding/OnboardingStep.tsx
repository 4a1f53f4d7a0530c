import { Page } from "@/components/frame/Page";
import { Button } from "@/components/ui/Button";
import { Label } from "@/components/ui/Label";
import { GuidanceIcon } from "@/components/weather/GuidanceIcon";
import type { GuidanceSymbol } from "@coatcheck/core/wording/cards";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

interface OnboardingStepProps {
	symbol: GuidanceSymbol;
	title: string;
	lead: string;
	points: { icon: ReactNode; text: string }[];
	smallPrint: string;
	onAllow(): void;
	onSkip(): void;
}

export function OnboardingStep({
	symbol,
	title,
	lead,
	points,
	smallPrint,
	onAllow,
	onSkip,
}: OnboardingStepProps): ReactNode {
	return (
		<Page>
			<View style={styles.pitch}>
				<View style={styles.intro}>
					<GuidanceIcon symbol={symbol} size={96} />
					<Label role="heading" size="heading">
						{title}
					</Label>
					<Label size="title">{lead}</Label>
				</View>
				{points.map(({ icon, text }) => (
					<View key={text} style={styles.point}>
						{icon}
						<Label size="title">{text}</Label>
					</View>
				))}
			</View>
			<View style={styles.question}>
				<Label tone="grey" style={styles.smallPrint}>
					{smallPrint}
				</Label>
				<Button isSolid label="Allow" onPress={onAllow} />
				<Button label="Not now" onPress={onSkip} />
			</View>
		</Page>
	);
}

const styles = StyleSheet.create({
	pitch: { flexGrow: 1, justifyContent: "center", gap: 18 },
	intro: { gap: 8, marginBottom: 12 },
	point: { flexDirection: "row", alignItems: "center", gap: 16 },
	question: { flexGrow: 1, justifyContent: "center", gap: 6 },
	smallPrint: { marginBottom: 10 },
});
