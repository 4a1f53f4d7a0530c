import { goBack } from "@/components/frame/goBack";
import { Page } from "@/components/frame/Page";
import { Choice } from "@/components/ui/Choice";
import { usePlaceCaption } from "@/hooks/usePlaceCaption";
import { useSelectablePlaces, useShownPlace } from "@/hooks/useShownPlace";
import { selectPlace } from "@/stores/places";
import type { Place } from "@coatcheck/core/places/place";
import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

export default function SwitchPlaceScreen(): ReactNode {
	const places = useSelectablePlaces();
	if (places.length < 2) return <Redirect href="/" />;
	return (
		<Page title="Switch place" exit="back">
			<View role="radiogroup" aria-label="Place" style={styles.choices}>
				{places.map((place) => (
					<PlaceChoice key={place.id} place={place} />
				))}
			</View>
		</Page>
	);
}

function PlaceChoice({ place }: { place: Place }): ReactNode {
	const caption = usePlaceCaption(place);
	const isShown = useShownPlace()?.id === place.id;

	function handleChoose(): void {
		selectPlace(place.id);
		goBack();
	}

	return (
		<Choice
			label={place.name}
			note={caption}
			isChosen={isShown}
			onPress={handleChoose}
		/>
	);
}

const styles = StyleSheet.create({
	choices: { gap: 22 },
});
