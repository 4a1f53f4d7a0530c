import { Page } from "@/components/frame/Page";
import { UseMyLocation } from "@/components/location/UseMyLocation";
import { PushNotice } from "@/components/notifications/PushNotice";
import { EmptyState } from "@/components/ui/EmptyState";
import {
	addPlace,
	getCurrentLocation,
	movePlace,
	removePlace,
	usePlaces,
} from "@/stores/places";
import {
	MAX_SAVED_PLACES,
	TOO_MANY_PLACES,
	type Place,
} from "@coatcheck/core/places/place";
import { router, useFocusEffect } from "expo-router";
import { useCallback, useState, type ReactNode } from "react";
import { PlaceRow } from "./PlaceRow";
import { Remark, type RemarkProps } from "./Remark";
import { SavedPlaces } from "./SavedPlaces";

export function PlusPlaces(): ReactNode {
	const current = usePlaces(getCurrentLocation);
	const saved = usePlaces((places) => places.saved);
	const [remark, setRemark] = useState<RemarkProps | null>(null);
	useFocusEffect(useCallback(() => () => setRemark(null), []));

	function handleAdd(): void {
		if (saved.length < MAX_SAVED_PLACES) router.push("/search");
		else setRemark({ text: `${TOO_MANY_PLACES}. Remove one first.` });
	}

	function handleRemove(place: Place): void {
		const handleUndo = (): void => {
			addPlace(place);
			movePlace(place.id, saved.indexOf(place));
			setRemark(null);
		};
		removePlace(place.id);
		setRemark({
			text: `Removed ${place.name}`,
			action: { label: "Undo", onPress: handleUndo },
		});
	}

	return (
		<>
			<Page
				title="Places"
				gap={16}
				caption={`${saved.length} of ${MAX_SAVED_PLACES} saved`}
				action={{ name: "add", label: "Add", onPress: handleAdd }}
			>
				<PushNotice />
				{current ? <PlaceRow place={current} /> : <UseMyLocation />}
				{saved.length > 0 ? (
					<SavedPlaces places={saved} onRemove={handleRemove} />
				) : (
					<EmptyState
						title="No saved places yet"
						text="Keep up to four: work, family, your next trip."
						action={{ label: "Add a place", onPress: handleAdd }}
					/>
				)}
			</Page>
			{remark && <Remark {...remark} />}
		</>
	);
}
