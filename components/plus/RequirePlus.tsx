import { useMayUse } from "@/hooks/useAccess";
import type { Feature } from "@coatcheck/core/plus/gate";
import { Redirect, usePathname } from "expo-router";
import type { PropsWithChildren, ReactNode } from "react";
import { getPaywallLink } from "./paywallLink";

/** Guards a whole route, so that the gate holds on deep links too. */
export function RequirePlus({
	feature,
	children,
}: PropsWithChildren<{ feature: Feature }>): ReactNode {
	return useMayUse(feature) ? children : <ToPaywall />;
}

function ToPaywall(): ReactNode {
	return <Redirect href={getPaywallLink(usePathname())} />;
}
