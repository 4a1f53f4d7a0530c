import { Notice } from "@/components/ui/Notice";
import type { Weather } from "@/hooks/useWeather";
import type { ReactNode } from "react";

export function OfflineBanner({ weather }: { weather: Weather }): ReactNode {
	const { data, isOffline, isFetching, refresh } = weather;
	if (!data || !isOffline) return null;
	const updated = data.briefing.format.time(
		Date.parse(data.snapshot.fetchedAt),
	);
	return (
		<Notice
			text={`Updated ${updated}, offline`}
			action={{ label: isFetching ? "Trying…" : "Retry", onPress: refresh }}
		/>
	);
}
