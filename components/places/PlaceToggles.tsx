import { Toggle } from "@/components/ui/Toggle";
import { useAccess } from "@/hooks/useAccess";
import { useServices } from "@/hooks/useServices";
import { listPlaces, setPlaceToggles, usePlaces } from "@/stores/places";
import { useIsPushAllowed } from "@/stores/push";
import type { Place } from "@coatcheck/core/places/place";
import { getAlertablePlaces } from "@coatcheck/core/plus/gate";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

const TOGGLES = [
	{ field: "alertsEnabled", label: "Alerts" },
	{ field: "summariesEnabled", label: "Summaries" },
] as const;

/** Only a place that can get pushes has them. */
export function PlaceToggles({ place }: { place: Place }): ReactNode {
	const { push } = useServices();
	const access = useAccess();
	const isAllowed = useIsPushAllowed();
	const isAlertable = usePlaces((places) =>
		getAlertablePlaces(access, listPlaces(places)).some(
			({ id }) => id === place.id,
		),
	);
	if (!push.isSupported || !isAlertable) return null;
	return (
		<View style={styles.toggles}>
			{TOGGLES.map(({ field, label }) => (
				<Toggle
					key={field}
					size="title"
					label={label}
					spokenLabel={`${label} for ${place.name}`}
					isOn={isAllowed && place[field]}
					disabled={!isAllowed}
					onChange={(isOn) => setPlaceToggles(place.id, { [field]: isOn })}
				/>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	toggles: { flexDirection: "row", flexWrap: "wrap", columnGap: 30 },
});
