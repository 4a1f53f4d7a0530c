import { goBack } from "@/components/frame/goBack";
import { Page } from "@/components/frame/Page";
import { UseMyLocation } from "@/components/location/UseMyLocation";
import { getPaywallLink } from "@/components/plus/paywallLink";
import { SearchField } from "@/components/search/SearchField";
import { SearchResults } from "@/components/search/SearchResults";
import { Notice } from "@/components/ui/Notice";
import { useAccess } from "@/hooks/useAccess";
import { useServices } from "@/hooks/useServices";
import { useShownPlace } from "@/hooks/useShownPlace";
import { useLocationStatus } from "@/stores/location";
import {
	addPlace,
	createPlace,
	getReplacedPlace,
	selectPlace,
	setManualPlace,
	usePlaces,
} from "@/stores/places";
import type { Town } from "@coatcheck/core/places/place";
import { mayUse } from "@coatcheck/core/plus/gate";
import { Redirect, useNavigation } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";

export default function PlaceSearchScreen(): ReactNode {
	const { now } = useServices();
	const access = useAccess();
	const maySave = mayUse(access, "savedPlaces");
	const replaced = usePlaces((places) => getReplacedPlace(places, access));
	const hasPlace = useShownPlace() !== undefined;
	const isLocated = useIsLocated();
	const [wasLocated] = useState(isLocated);
	const isFollowing = useLocationStatus(({ state }) => state === "following");
	const navigation = useNavigation();
	const [text, setText] = useState("");
	const [refusal, setRefusal] = useState<string | null>(null);

	// The user came here for want of a position, and now there is one.
	const isFound = isLocated && isFollowing && !wasLocated;
	useEffect(() => {
		if (isFound) goBack();
	}, [isFound]);

	function handleType(typed: string): void {
		setText(typed);
		setRefusal(null);
	}

	function handleChoose(town: Town): void {
		const place = createPlace(town, now());
		if (maySave) {
			const refused = addPlace(place);
			if (refused) return setRefusal(refused);
			if (!isLocated) selectPlace(place.id);
		} else {
			setManualPlace(place, replaced);
		}
		goBack();
	}

	if (wasLocated && !maySave)
		return <Redirect href={getPaywallLink("/search")} />;
	return (
		<Page
			title={maySave ? "Add a place" : "Choose a place"}
			caption={
				replaced && !maySave ? `In place of ${replaced.name}` : undefined
			}
			exit={hasPlace || navigation.canGoBack() ? "back" : undefined}
		>
			<SearchField text={text} onChange={handleType} />
			{refusal && <Notice text={refusal} />}
			<SearchResults text={text} onChoose={handleChoose} />
			{!wasLocated && <UseMyLocation />}
		</Page>
	);
}

function useIsLocated(): boolean {
	const hasNoFix = useLocationStatus(({ state }) => state === "noFix");
	return usePlaces((places) => places.isCurrentInUse) && !hasNoFix;
}
