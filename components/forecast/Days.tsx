import { Label } from "@/components/ui/Label";
import { useTheme } from "@/components/ui/theme";
import { useMayUse } from "@/hooks/useAccess";
import type { WeatherData } from "@/hooks/useWeather";
import { describeDays, nameLockedDays } from "@coatcheck/core/forecast/days";
import { FORECAST_DAYS } from "@coatcheck/core/weather/snapshot";
import type { ReactNode } from "react";
import { View } from "react-native";
import { DayLine } from "./DayLine";
import { LockedDays } from "./LockedDays";

export function Days({ briefing, air }: WeatherData): ReactNode {
	const { scale } = useTheme();
	const isUnlocked = useMayUse("tenDays");
	const days = describeDays(briefing, air, isUnlocked ? FORECAST_DAYS : 1);
	const tempLength = Math.max(
		...days.flatMap(({ low, high }) => [low.length, high.length]),
	);
	return (
		<>
			{days.length === 0 ? (
				<Label size="lead" tone="grey">
					The daily forecast is missing right now. Refresh to try again.
				</Label>
			) : (
				<View role="list" style={{ gap: 12 * scale }}>
					{days.map((day) => (
						<DayLine key={day.date} day={day} tempLength={tempLength} />
					))}
				</View>
			)}
			{!isUnlocked && <LockedDays names={nameLockedDays(briefing.outlook)} />}
		</>
	);
}
