import { useIsCramped } from "@/components/ui/useIsCramped";
import { WeatherPage } from "@/components/weather/WeatherPage";
import { useSelectablePlaces } from "@/hooks/useShownPlace";
import { useNow } from "@/stores/clock";
import { useLocationStatus } from "@/stores/location";
import { useSettings } from "@/stores/settings";
import { formatWallClock } from "@coatcheck/core/format/time";
import { UNNAMED_PLACE } from "@coatcheck/core/places/place";
import { readWallClock } from "@coatcheck/core/time/wallClock";
import { router } from "expo-router";
import type { ComponentProps, ReactNode } from "react";

/** The weather page under the place's name, clock and switcher. */
export function HomePage(props: ComponentProps<typeof WeatherPage>): ReactNode {
	const { name, timeZone, isCurrentLocation } = props.place;
	const clock = useSettings((settings) => settings.clock);
	const time = formatWallClock(readWallClock(useNow(), timeZone), clock);
	const canSwitch = useSelectablePlaces().length > 1;
	const badge = useLocationStatus(({ state }) =>
		state === "noFix" ? "Last known place" : "Current location",
	);
	const isCramped = useIsCramped();
	return (
		<WeatherPage
			{...props}
			title={name}
			caption={
				isCurrentLocation && name !== UNNAMED_PLACE
					? `${badge} · ${time}`
					: time
			}
			captionIcon={isCurrentLocation && !isCramped ? "near-me" : undefined}
			titleAction={
				canSwitch
					? {
							label: `${name}, switch place`,
							onPress: () => router.push("/switch-place"),
						}
					: undefined
			}
			columns={2}
			gap={10}
		/>
	);
}
