import { Icon } from "@/components/ui/Icon";
import { GuidanceIcon } from "@/components/weather/GuidanceIcon";
import { useAccess } from "@/hooks/useAccess";
import { useServices } from "@/hooks/useServices";
import { askForLocation } from "@/location/followInForeground";
import { askForPush } from "@/push/registration";
import { useInstall } from "@/stores/install";
import { useLocationChoices, useLocationStatus } from "@/stores/location";
import { usePushChoices } from "@/stores/push";
import type { Access } from "@coatcheck/core/plus/gate";
import { useState, type ReactNode } from "react";
import { OnboardingStep } from "./OnboardingStep";

const ICON_SIZE = 34;

const ANSWERS = [
	{
		icon: <GuidanceIcon symbol="jacket" size={ICON_SIZE} />,
		text: "What to wear",
	},
	{
		icon: <GuidanceIcon symbol="umbrellaOpen" size={ICON_SIZE} />,
		text: "Umbrella or not",
	},
	{
		icon: <GuidanceIcon symbol="windowOpen" size={ICON_SIZE} />,
		text: "When to open a window",
	},
	{
		icon: <GuidanceIcon symbol="good" size={ICON_SIZE} />,
		text: "How it feels outside",
	},
];

const PUSHES = [
	{
		icon: <Icon name="wb-twilight" size={ICON_SIZE} />,
		text: "Your day, before you wake",
	},
	{
		icon: <Icon name="schedule" size={ICON_SIZE} />,
		text: "An afternoon update",
	},
	{
		icon: <Icon name="notifications-none" size={ICON_SIZE} />,
		text: "An alert when it turns",
	},
];

/** Delete all data leads back here, with any plan. */
function describePushTerms({ isPlus, isPreview }: Access): string {
	if (isPlus) return "Included in your Plus plan.";
	return isPreview
		? "Free for your first 3 days, then part of Plus."
		: "Part of Plus, and off without it.";
}

export function Onboarding(): ReactNode {
	const services = useServices();
	const access = useAccess();
	const [step, setStep] = useState<"location" | "notifications">("location");

	function finish(): void {
		useInstall.setState({ isOnboarded: true });
	}

	function leaveLocationStep(): void {
		if (services.push.isSupported) setStep("notifications");
		else finish();
	}

	function handleSkipLocation(): void {
		useLocationChoices.setState({ isDeclined: true });
		useLocationStatus.setState({ state: "notAsked" });
		leaveLocationStep();
	}

	function handleSkipPush(): void {
		usePushChoices.setState({ isDeclined: true });
		finish();
	}

	return step === "location" ? (
		<OnboardingStep
			key={step}
			symbol="coat"
			title="Coatcheck"
			lead="Four answers before you step out."
			points={ANSWERS}
			smallPrint="Your location is used for the forecast and the alerts you choose. No account, no tracking."
			onAllow={() => askForLocation(services).then(leaveLocationStep)}
			onSkip={handleSkipLocation}
		/>
	) : (
		<OnboardingStep
			key={step}
			symbol="umbrellaOpen"
			title="Notifications"
			lead="Know without opening the app."
			points={PUSHES}
			smallPrint={`${describePushTerms(access)} They make no sound at night.`}
			onAllow={() => askForPush(services.push).then(finish)}
			onSkip={handleSkipPush}
		/>
	);
}
