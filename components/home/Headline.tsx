import { Label } from "@/components/ui/Label";
import { useIsCramped } from "@/components/ui/useIsCramped";
import { WeatherIcon } from "@/components/weather/WeatherIcon";
import type { Briefing } from "@coatcheck/core/wording/briefing";
import { describeConditions } from "@coatcheck/core/wording/tiles";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

export function Headline({ briefing }: { briefing: Briefing }): ReactNode {
	const { now } = briefing.outlook;
	const size = useIsCramped() ? "figure" : "hero";
	return (
		<View>
			<View style={styles.row}>
				<WeatherIcon
					conditionCode={now.conditionCode}
					isNight={now.isDaylight === false}
					size={62}
				/>
				<Label size={size}>{briefing.format.temp(now.temp)}</Label>
			</View>
			<Label size="lead" isCentered>
				{describeConditions(briefing)}
			</Label>
		</View>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "center",
		columnGap: 16,
	},
});
