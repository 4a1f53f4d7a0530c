import { Page } from "@/components/frame/Page";
import { useArrowKeys } from "@/components/keyboard/useKeys";
import { EmptyState } from "@/components/ui/EmptyState";
import { useTheme } from "@/components/ui/theme";
import { Onboarding } from "@/components/onboarding/Onboarding";
import { useEntitlementChecks } from "@/hooks/useEntitlementChecks";
import { useFollowing } from "@/hooks/useFollowing";
import { usePushChannel } from "@/hooks/usePushChannel";
import { useInstall } from "@/stores/install";
import { Stack, type ErrorBoundaryProps } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type PropsWithChildren, type ReactNode } from "react";

export default function RootLayout(): ReactNode {
	const { colors, isDark } = useTheme();
	useArrowKeys();
	useFollowing();
	useEntitlementChecks();
	usePushChannel();
	useEffect(() => void setBackgroundColorAsync(colors.paper), [colors]);

	return (
		<>
			<StatusBar style={isDark ? "light" : "dark"} />
			<Stack
				screenOptions={{
					headerShown: false,
					animation: "none",
					contentStyle: { backgroundColor: colors.paper },
				}}
				screenLayout={({ children }) => (
					<AfterOnboarding>{children}</AfterOnboarding>
				)}
			/>
		</>
	);
}

/** Onboarding stands in for any route, so a link still arrives where it pointed. */
function AfterOnboarding({ children }: PropsWithChildren): ReactNode {
	return useInstall((install) => install.isOnboarded) ? (
		children
	) : (
		<Onboarding />
	);
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
	return (
		<Page title="Coatcheck">
			<EmptyState
				title="Something went wrong"
				text="Your places and settings are safe."
				action={{ label: "Try again", onPress: retry }}
			/>
		</Page>
	);
}
