import { Page } from "@/components/frame/Page";
import { Button } from "@/components/ui/Button";
import { Heading } from "@/components/ui/Heading";
import { Label } from "@/components/ui/Label";
import { useTheme } from "@/components/ui/theme";
import { GuidanceIcon } from "@/components/weather/GuidanceIcon";
import type { GuidanceSymbol } from "@coatcheck/core/wording/cards";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

const ROOMY_HEIGHT = 700;
const USUAL_HEADROOM = 84;
const ROOMY = { symbolSize: 96, textSize: "title", gap: 18 } as const;
const TIGHT = { symbolSize: 64, textSize: "lead", gap: 8 } as const;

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
	const { textScale } = useTheme();
	const spare = useWindowDimensions().height - ROOMY_HEIGHT * textScale;
	const { symbolSize, textSize, gap } = spare >= 0 ? ROOMY : TIGHT;
	const headroom = Math.max(USUAL_HEADROOM, spare / 2);
	const question = (
		<>
			<Label tone="grey" style={styles.smallPrint}>
				{smallPrint}
			</Label>
			<Button isSolid label="Allow" onPress={onAllow} />
			<Button label="Not now" onPress={onSkip} />
		</>
	);
	return (
		<Page gap={gap} foot={question}>
			<View style={{ flexGrow: 1, maxHeight: headroom }} />
			<View style={{ gap: gap / 2, marginBottom: gap / 2 }}>
				<GuidanceIcon symbol={symbol} size={symbolSize} />
				<Heading>{title}</Heading>
				<Label size={textSize}>{lead}</Label>
			</View>
			{points.map(({ icon, text }) => (
				<View key={text} style={styles.point}>
					{icon}
					<Label size={textSize}>{text}</Label>
				</View>
			))}
		</Page>
	);
}

const styles = StyleSheet.create({
	point: { flexDirection: "row", alignItems: "center", gap: 16 },
	smallPrint: { marginBottom: 8 },
});
