import { Page, type PageProps } from "@/components/frame/Page";
import { feelPress } from "@/components/ui/haptics";
import { useTheme } from "@/components/ui/theme";
import { useWeather, type WeatherData } from "@/hooks/useWeather";
import type { Place } from "@coatcheck/core/places/place";
import { useState, type ReactNode } from "react";
import { Platform, RefreshControl } from "react-native";
import { NoWeather } from "./NoWeather";
import { OfflineBanner } from "./OfflineBanner";

interface WeatherPageProps extends PageProps {
	place: Place;
	children(data: WeatherData): ReactNode;
}

/** A page about one place's weather, with its refresh, banner and empty states. */
export function WeatherPage({
	place,
	children,
	...page
}: WeatherPageProps): ReactNode {
	const { colors } = useTheme();
	const weather = useWeather(place);
	const [isRefreshing, setIsRefreshing] = useState(false);

	async function handleRefresh(): Promise<void> {
		setIsRefreshing(true);
		await weather.refresh();
		setIsRefreshing(false);
	}

	function handlePull(): void {
		feelPress();
		void handleRefresh();
	}

	const refresh: PageProps =
		Platform.OS === "web"
			? {
					action: {
						name: "refresh",
						label: "Refresh",
						size: 24,
						tone: isRefreshing ? "grey" : "ink",
						onPress: handleRefresh,
					},
				}
			: {
					refreshControl: (
						<RefreshControl
							refreshing={isRefreshing}
							onRefresh={handlePull}
							tintColor={colors.ink}
						/>
					),
				};

	return (
		<Page {...refresh} {...page}>
			<OfflineBanner weather={weather} />
			{weather.data ? children(weather.data) : <NoWeather weather={weather} />}
		</Page>
	);
}
