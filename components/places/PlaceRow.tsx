import { usePlaceCaption } from "@/hooks/usePlaceCaption";
import { selectPlace } from "@/stores/places";
import type { Place } from "@coatcheck/core/places/place";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { PlaceHeading } from "./PlaceHeading";
import { PlaceToggles } from "./PlaceToggles";

interface PlaceRowProps {
	place: Place;
	/** Beside the name. */
	buttons?: ReactNode;
	/** Under the caption. */
	controls?: ReactNode;
}

/** A place that the user may open. */
export function PlaceRow({
	place,
	buttons,
	controls = <PlaceToggles place={place} />,
}: PlaceRowProps): ReactNode {
	const caption = usePlaceCaption(place);

	function handleOpen(): void {
		selectPlace(place.id);
		router.navigate("/");
	}

	return (
		<View>
			<PlaceHeading
				name={place.name}
				caption={caption}
				mark={place.isCurrentLocation ? "near-me" : undefined}
				onPress={handleOpen}
			>
				{buttons}
			</PlaceHeading>
			{controls}
		</View>
	);
}
