import { Notice } from "@/components/ui/Notice";
import { useServices } from "@/hooks/useServices";
import { askForPush, checkPush } from "@/push/registration";
import { usePushChoices, usePushStatus } from "@/stores/push";
import type { ReactNode } from "react";

/** Says why no push can arrive, and offers the way to put that right. */
export function PushNotice(): ReactNode {
	const { push } = useServices();
	const { permission, hasFailed } = usePushStatus();

	function handleOpenSettings(): void {
		usePushChoices.setState({ isDeclined: false });
		void push.openSettings();
	}

	if (permission === "notAsked") {
		return (
			<Notice
				text="Notifications are off."
				action={{ label: "Allow", onPress: () => askForPush(push) }}
			/>
		);
	}
	if (permission === "refused") {
		return (
			<Notice
				text="Notifications are blocked."
				action={{
					label: "Enable in system settings",
					onPress: handleOpenSettings,
				}}
			/>
		);
	}
	return (
		hasFailed && (
			<Notice
				text="Notifications aren't set up yet. Check your connection."
				action={{ label: "Retry", onPress: () => checkPush(push) }}
			/>
		)
	);
}
