import { Page } from "@/components/frame/Page";
import { UseMyLocation } from "@/components/location/UseMyLocation";
import { PushNotice } from "@/components/notifications/PushNotice";
import { openPaywall } from "@/components/plus/paywallLink";
import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { TextLink } from "@/components/ui/TextLink";
import { useAccess } from "@/hooks/useAccess";
import { useSelectablePlaces } from "@/hooks/useShownPlace";
import { getReplacedPlace, usePlaces } from "@/stores/places";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { PlaceHeading } from "./PlaceHeading";
import { PlaceRow } from "./PlaceRow";

/** Places without Plus: the one in use, and any that a lapsed plan left behind. */
export function FreePlaces(): ReactNode {
	const access = useAccess();
	const { isPreview, hasLapsed } = access;
	const replaced = usePlaces((places) => getReplacedPlace(places, access));
	const open = useSelectablePlaces();
	const saved = usePlaces((places) => places.saved);
	const locked = saved.filter((place) => !open.includes(place));
	const isReadOnly = hasLapsed && saved.length > 0;
	const [first] = open;

	return (
		<Page
			title="Places"
			gap={16}
			action={{
				name: "add",
				label: "Add",
				onPress: () => openPaywall("/search"),
			}}
		>
			{isReadOnly && (
				<Notice
					text="Plus has ended. Your places are kept."
					action={{ label: "Renew", onPress: openPaywall }}
				/>
			)}
			{isPreview && <PushNotice />}
			{open.map((place) => (
				<PlaceRow key={place.id} place={place} />
			))}
			{locked.map(({ id, name }) => (
				<PlaceHeading
					key={id}
					name={name}
					caption="Opens with Plus"
					mark="lock-outline"
					tone="grey"
					onPress={openPaywall}
				/>
			))}
			{!first?.isCurrentLocation && (
				<>
					<TextLink
						size="title"
						label={replaced ? `Replace ${replaced.name}` : "Choose a place"}
						onPress={() => router.push("/search")}
					/>
					<UseMyLocation />
				</>
			)}
			{!isReadOnly && (
				<EmptyState
					title="More places with Plus"
					text="Keep up to four, each with its own alerts and summaries."
					action={{ label: "See Plus", onPress: openPaywall }}
				/>
			)}
		</Page>
	);
}
