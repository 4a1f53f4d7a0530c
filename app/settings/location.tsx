import { Page } from "@/components/frame/Page";
import { BackgroundOptIn } from "@/components/location/BackgroundOptIn";
import { UseMyLocation } from "@/components/location/UseMyLocation";
import { ValueRow } from "@/components/ui/ValueRow";
import { useServices } from "@/hooks/useServices";
import { useShownPlace } from "@/hooks/useShownPlace";
import { useLocationStatus } from "@/stores/location";
import { router } from "expo-router";
import type { ReactNode } from "react";

export default function LocationScreen(): ReactNode {
	const { backgroundLocator } = useServices();
	const place = useShownPlace();
	const isFollowing = useLocationStatus(({ state }) => state === "following");
	return (
		<Page title="Location" exit="back">
			<UseMyLocation />
			{!isFollowing && (
				<ValueRow
					label="Choose a place"
					value={place?.name}
					onPress={() => router.push("/search")}
				/>
			)}
			{isFollowing && backgroundLocator && (
				<BackgroundOptIn locator={backgroundLocator} />
			)}
			<ValueRow
				label="What leaves this device"
				onPress={() => router.push("/privacy")}
			/>
		</Page>
	);
}
