import { PageFrame, useColumnStyle } from "@/components/frame/Page";
import { Attribution } from "@/components/home/Attribution";
import { EmptyState } from "@/components/ui/EmptyState";
import { NoWeather } from "@/components/weather/NoWeather";
import { OfflineBanner } from "@/components/weather/OfflineBanner";
import { useWeather, type Weather } from "@/hooks/useWeather";
import type { Place } from "@coatcheck/core/places/place";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ChartSection } from "./ChartSection";
import { useChosenHour } from "./chosenHour";
import { HourList } from "./HourList";
import { MetricTabs } from "./MetricTabs";
import { useHourlyView } from "./useHourlyView";
import { useMetric } from "./useMetric";

export function HourlyPage({ place }: { place: Place }): ReactNode {
	const [metric, setMetric] = useMetric();
	const weather = useWeather(place);
	const chosen = useChosenHour();
	const column = useColumnStyle();
	const { data } = weather;
	const view = useHourlyView(data, metric);

	const header = (
		<View style={[column, styles.header]}>
			<OfflineBanner weather={weather} />
			<MetricTabs chosen={metric} onChoose={setMetric} />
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
			<HourList
				rows={view?.kind === "chart" ? view.rows : null}
				chosen={chosen}
				header={header}
				footer={<Footer data={data} />}
			/>
		</PageFrame>
	);
}

const Footer = memo(function Footer({
	data,
}: Pick<Weather, "data">): ReactNode {
	return (
		<View style={[useColumnStyle(), styles.footer]}>
			{data && <Attribution {...data} />}
		</View>
	);
});

const styles = StyleSheet.create({
	header: { gap: 8, paddingBottom: 8 },
	footer: { paddingTop: 8, paddingBottom: 20 },
});
