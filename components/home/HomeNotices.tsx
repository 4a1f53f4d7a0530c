import { Notice } from "@/components/ui/Notice";
import { useLocationStatus } from "@/stores/location";
import type { Place } from "@coatcheck/core/places/place";
import type { Warning } from "@coatcheck/core/weather/snapshot";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Linking } from "react-native";

interface HomeNoticesProps {
	place: Place;
	warnings: Warning[];
}

export function HomeNotices({ place, warnings }: HomeNoticesProps): ReactNode {
	const hasNoFix = useLocationStatus(({ state }) => state === "noFix");
	return (
		<>
			{warnings.map(({ title, source, url }, index) => (
				<Notice
					key={index}
					text={`${title} · ${source}`}
					action={
						url
							? { label: "Details", onPress: () => Linking.openURL(url) }
							: undefined
					}
				/>
			))}
			{hasNoFix && place.isCurrentLocation && (
				<Notice
					text="We can't find you now"
					action={{
						label: "Choose another",
						onPress: () => router.push("/search"),
					}}
				/>
			)}
		</>
	);
}
