import { Label } from "@/components/ui/Label";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { Toggle } from "@/components/ui/Toggle";
import { useMayUse } from "@/hooks/useAccess";
import type { BackgroundLocator } from "@/services/Locator";
import { useInstall } from "@/stores/install";
import { useLocationChoices } from "@/stores/location";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Linking } from "react-native";

/** Explains background location before the system is ever asked for it. */
export function BackgroundOptIn({
	locator,
}: {
	locator: BackgroundLocator;
}): ReactNode {
	const isChosen = useLocationChoices((choices) => choices.followsInBackground);
	const hasToken = useInstall((install) => install.pushToken !== null);
	const hasAlerts = useMayUse("alerts") && hasToken;
	const access = useQuery({
		queryKey: ["backgroundAccess"],
		queryFn: () => locator.hasAccess(),
		networkMode: "always",
		refetchOnWindowFocus: true,
	});

	async function handleChange(followsInBackground: boolean): Promise<void> {
		if (followsInBackground) {
			await Promise.allSettled([locator.requestAccess()]);
			await access.refetch();
		}
		useLocationChoices.setState({ followsInBackground });
	}

	return (
		<Section title="When you travel" size="title">
			<Label tone="grey">
				Coatcheck can use your rough location even when the app is closed or not
				in use, so that alerts and widgets are about where you are now. Only
				your latest position is kept, to about a kilometre. Your phone will ask
				you to allow location all the time.
			</Label>
			<Toggle
				label="Follow me when closed"
				isOn={isChosen}
				disabled={!hasAlerts && !isChosen}
				onChange={handleChange}
			/>
			{!hasAlerts && (
				<Notice
					text="This runs only while alerts are on."
					action={{
						label: "Notifications",
						onPress: () => router.push("/settings/notifications"),
					}}
				/>
			)}
			{isChosen && access.data === false && (
				<Notice
					text="Not following yet: allow location all the time."
					action={{
						label: "Open system settings",
						onPress: () => Linking.openSettings(),
					}}
				/>
			)}
		</Section>
	);
}
