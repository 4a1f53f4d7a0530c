import type { WeatherData } from "@/hooks/useWeather";
import { afterPaint } from "@/runtime/afterPaint";
import { describeHourly } from "@coatcheck/core/hourly/describeHourly";
import type { HourlyView } from "@coatcheck/core/hourly/view";
import { METRICS, type Metric } from "@coatcheck/core/wording/tiles";
import { useEffect, useMemo } from "react";

/** One metric's view. The others are worked out before their tabs are pressed. */
export function useHourlyView(
	data: WeatherData | null,
	metric: Metric,
): HourlyView | undefined {
	const describe = useMemo(
		() => data && describeHourly(data.briefing, data.air),
		[data],
	);
	useEffect(
		() => (describe ? afterPaint(() => METRICS.forEach(describe)) : undefined),
		[describe],
	);
	return describe?.(metric);
}
