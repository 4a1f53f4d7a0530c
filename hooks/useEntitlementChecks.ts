import { checkEntitlement } from "@/plus/checkEntitlement";
import { useEffect } from "react";
import { useAccess } from "./useAccess";
import { useIsInForeground } from "./useDeviceSignals";
import { useServices } from "./useServices";

/** Asks the store at launch, on return, on its own word, and when Plus runs out. */
export function useEntitlementChecks(): void {
	const { billing } = useServices();
	const isInForeground = useIsInForeground();
	const { hasLapsed } = useAccess();
	useEffect(() => {
		if (!billing || !isInForeground) return;
		const check = (): void => void checkEntitlement(billing).catch(() => {});
		check();
		return billing.onChange(check);
	}, [billing, isInForeground, hasLapsed]);
}
