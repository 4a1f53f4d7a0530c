import { PageFrame, useColumnStyle } from "@/components/frame/Page";
import { ScrollArea } from "@/components/frame/ScrollArea";
import { Attribution } from "@/components/home/Attribution";
import { EmptyState } from "@/components/ui/EmptyState";
import { NoWeather } from "@/components/weather/NoWeather";
import { OfflineBanner } from "@/components/weather/OfflineBanner";
import { useWeather } from "@/hooks/useWeather";
import { describeHourly } from "@coatcheck/core/hourly/describeHourly";
import type { Place } from "@coatcheck/core/places/place";
import type { Metric } from "@coatcheck/core/wording/tiles";
import { FlashList } from "@shopify/flash-list";
import { router } from "expo-router";
import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ChartSection } from "./ChartSection";
import { useChosenHour } from "./chosenHour";
import { HourLine } from "./HourLine";
import { MetricTabs } from "./MetricTabs";

export interface HourlyPageProps {
	place: Place;
	metric: Metric;
}

export function HourlyPage({ place, metric }: HourlyPageProps): ReactNode {
	const weather = useWeather(place);
	const chosen = useChosenHour();
	const column = useColumnStyle();
	const { data } = weather;
	const describe = useMemo(
		() => data && describeHourly(data.briefing, data.air),
		[data],
	);
	const view = useMemo(() => describe?.(metric), [describe, metric]);
	const rows = view?.kind === "chart" ? view.rows : [];

	const header = (
		<View style={[column, styles.header]}>
			<OfflineBanner weather={weather} />
			<MetricTabs
				chosen={metric}
				onChoose={(next) => router.setParams({ metric: next })}
			/>
			{!view && <NoWeather weather={weather} />}
			{view?.kind === "chart" && <ChartSection view={view} chosen={chosen} />}
			{view?.kind === "empty" && (
				<EmptyState
					title={view.summary}
					text={view.explanation}
					action={{
						label: weather.isFetching ? "Checking…" : "Check again",
						onPress: weather.refresh,
					}}
				/>
			)}
		</View>
	);

	return (
		<PageFrame exit="back" title={view?.title ?? "Hourly"} caption={place.name}>
			<FlashList
				data={rows}
				renderItem={({ item }) => (
					<HourLine row={item} rows={rows} chosen={chosen} />
				)}
				// No row is recycled as another, so Tab and screen readers meet them in order.
				getItemType={(_, index) => index}
				maintainVisibleContentPosition={{ disabled: true }}
				renderScrollComponent={ScrollArea}
				ListHeaderComponent={header}
				ListFooterComponent={
					<View style={[column, styles.footer]}>
						{data && <Attribution {...data} />}
					</View>
				}
			/>
		</PageFrame>
	);
}

const styles = StyleSheet.create({
	header: { gap: 8, paddingBottom: 8 },
	footer: { paddingTop: 8, paddingBottom: 20 },
});
