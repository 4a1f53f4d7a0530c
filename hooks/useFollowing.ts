import { followInForeground } from "@/location/followInForeground";
import { useInstall } from "@/stores/install";
import { useEffect } from "react";
import { useIsInForeground } from "./useDeviceSignals";
import { useServices } from "./useServices";

export function useFollowing(): void {
	const services = useServices();
	const isOnboarded = useInstall((install) => install.isOnboarded);
	const isActive = useIsInForeground() && isOnboarded;
	useEffect(
		() => (isActive ? followInForeground(services) : undefined),
		[isActive, services],
	);
}
