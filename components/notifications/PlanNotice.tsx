import { openPaywall } from "@/components/plus/paywallLink";
import { Notice } from "@/components/ui/Notice";
import { useAccess } from "@/hooks/useAccess";
import { useNow } from "@/stores/clock";
import { useInstall } from "@/stores/install";
import { describePreviewLeft } from "@coatcheck/core/wording/plan";
import type { ReactNode } from "react";

/** How long pushes go on without Plus, or that they have stopped. */
export function PlanNotice(): ReactNode {
	const { isPlus, isPreview, hasLapsed } = useAccess();
	const firstLaunchAt = useInstall((install) => install.firstLaunchAt);
	const previewLeft = useNow((now) => describePreviewLeft(firstLaunchAt, now));
	if (isPlus) return null;
	return (
		<Notice
			text={
				isPreview
					? `Preview, ${previewLeft}`
					: `${hasLapsed ? "Plus" : "Your preview"} has ended, so alerts and summaries are off.`
			}
			action={{ label: hasLapsed ? "Renew" : "See Plus", onPress: openPaywall }}
		/>
	);
}
