import { lazyScreen } from "@/components/frame/lazyScreen";
import { Page } from "@/components/frame/Page";
import { EmptyState } from "@/components/ui/EmptyState";
import { useServices } from "@/hooks/useServices";
import type { ReactNode } from "react";

const NotificationsForm = lazyScreen(
	async () =>
		(await import("@/components/notifications/NotificationsForm"))
			.NotificationsForm,
);

export default function NotificationsScreen(): ReactNode {
	if (useServices().push.isSupported) return <NotificationsForm />;
	return (
		<Page title="Notifications" exit="back">
			<EmptyState
				title="Not in a browser"
				text="Alerts and summaries come with the Coatcheck app for iPhone, iPad and Android."
			/>
		</Page>
	);
}
