import { EmptyState } from "@/components/ui/EmptyState";
import type { Weather } from "@/hooks/useWeather";
import type { ReactNode } from "react";

/** What a weather screen shows while it has no usable snapshot. */
export function NoWeather({ weather }: { weather: Weather }): ReactNode {
	if (weather.isFetching) return <EmptyState title="Checking the weather…" />;
	return (
		<EmptyState
			title="No weather yet"
			text={
				weather.isOffline
					? "We couldn't reach the weather service. Check your connection and try again."
					: "The forecast doesn't match this device's date. Check its clock and try again."
			}
			action={{ label: "Retry", onPress: weather.refresh }}
		/>
	);
}
