import { Label } from "@/components/ui/Label";
import { TextLink } from "@/components/ui/TextLink";
import { useServices } from "@/hooks/useServices";
import { askForLocation } from "@/location/followInForeground";
import { useLocationStatus } from "@/stores/location";
import type { ReactNode } from "react";
import { Linking, Platform, View } from "react-native";
import { LOCATION_WORDS } from "./locationWords";

/** Says why there is no position, and offers the way back to one. */
export function UseMyLocation(): ReactNode {
	const services = useServices();
	const state = useLocationStatus((status) => status.state);
	const isWorking = state === "following" || state === "locating";
	const needsSettings =
		Platform.OS !== "web" && (state === "blocked" || state === "servicesOff");

	function handleOpenSettings(): Promise<void> {
		return state === "servicesOff" && Platform.OS === "android"
			? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
			: Linking.openSettings();
	}

	const action = needsSettings
		? { label: "Open system settings", onPress: handleOpenSettings }
		: { label: "Use my location", onPress: () => askForLocation(services) };
	return (
		<View>
			{!isWorking && <TextLink role="button" size="title" {...action} />}
			<Label role="status" tone="grey">
				{LOCATION_WORDS[state].explanation}
			</Label>
		</View>
	);
}
