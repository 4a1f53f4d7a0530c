import { retryFailedSaves } from "@/stores/storageHealth";
import { focusManager, onlineManager } from "@tanstack/react-query";
import {
	addNetworkStateListener,
	getNetworkStateAsync,
	type NetworkState,
} from "expo-network";
import { AppState, type AppStateStatus } from "react-native";

/** Feeds TanStack's two managers, which the whole app reads for these facts. */
export function watchDeviceSignals(): void {
	const handleNetwork = ({ isConnected }: NetworkState): void =>
		onlineManager.setOnline(isConnected !== false);
	addNetworkStateListener(handleNetwork);
	getNetworkStateAsync().then(handleNetwork, () => {});

	// iOS is "inactive" under a system prompt, which is not leaving the app.
	const handleAppState = (state: AppStateStatus): void =>
		focusManager.setFocused(state !== "background");
	AppState.addEventListener("change", handleAppState);
	handleAppState(AppState.currentState);

	// Whoever frees some storage leaves the app to do it.
	focusManager.subscribe(retryFailedSaves);
}
