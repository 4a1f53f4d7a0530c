import { Page } from "@/components/frame/Page";
import { EmptyState } from "@/components/ui/EmptyState";
import { useShownPlace } from "@/hooks/useShownPlace";
import { useLocationStatus } from "@/stores/location";
import type { Place } from "@coatcheck/core/places/place";
import { Redirect, router } from "expo-router";
import type { ReactNode } from "react";

/** Draws a screen once there is a place, and leads to one until then. */
export function WithShownPlace({
	children,
}: {
	children(place: Place): ReactNode;
}): ReactNode {
	const place = useShownPlace();
	const isComing = useLocationStatus(
		({ state }) => state === "locating" || state === "following",
	);
	if (place) return children(place);
	if (!isComing) return <Redirect href="/search" />;
	return (
		<Page title="Coatcheck">
			<EmptyState
				title="Finding where you are…"
				action={{
					label: "Choose a place instead",
					onPress: () => router.push("/search"),
				}}
			/>
		</Page>
	);
}
