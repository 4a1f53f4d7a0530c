import { Notice } from "@/components/ui/Notice";
import { ValueRow } from "@/components/ui/ValueRow";
import { useAccess } from "@/hooks/useAccess";
import { useServices } from "@/hooks/useServices";
import { useNow } from "@/stores/clock";
import { useInstall } from "@/stores/install";
import { usePlus } from "@/stores/plus";
import { describePreviewLeft } from "@coatcheck/core/wording/plan";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { openPaywall } from "./paywallLink";

export function PlanRow(): ReactNode {
	const { billing, push } = useServices();
	const { isPlus, isPreview, hasLapsed } = useAccess();
	const period = usePlus(({ entitlement }) => entitlement?.period);
	const firstLaunchAt = useInstall((install) => install.firstLaunchAt);
	const previewLeft = useNow((now) => describePreviewLeft(firstLaunchAt, now));
	const manage = useMutation({
		mutationFn: async () => billing?.openSubscriptionSettings(),
		networkMode: "always",
	});

	if (!isPlus) {
		// A browser has neither of the things that the preview lends.
		const hasPreview = isPreview && push.isSupported;
		const afterPreview = hasLapsed ? "Free. Plus has ended" : "Free";
		return (
			<ValueRow
				label="Plan"
				value={hasPreview ? `Preview, ${previewLeft}` : afterPreview}
				onPress={openPaywall}
			/>
		);
	}
	return (
		<>
			<ValueRow
				label="Manage plan"
				value={period ? `Plus, ${period}` : "Plus"}
				onPress={manage.mutate}
			/>
			{manage.isError && (
				<Notice text="The store didn't open. Look under Subscriptions in your store account." />
			)}
		</>
	);
}
