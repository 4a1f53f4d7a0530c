import { Page } from "@/components/frame/Page";
import { EmptyState } from "@/components/ui/EmptyState";
import { router } from "expo-router";
import type { ReactNode } from "react";

export default function NotFoundScreen(): ReactNode {
	return (
		<Page title="Coatcheck">
			<EmptyState
				title="There is no such page"
				action={{ label: "Go to Home", onPress: () => router.replace("/") }}
			/>
		</Page>
	);
}
