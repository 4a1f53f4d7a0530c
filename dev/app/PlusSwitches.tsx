import { usePlus } from "@/stores/plus";
import type { ReactNode } from "react";
import { DEV_PURCHASE_TOKENS } from "../scenarios";
import { PLAN_LABELS, STORE_LABELS, useStoreSwitches } from "./devBilling";
import { SwitchGroup } from "./SwitchGroup";

export function PlusSwitches(): ReactNode {
	const switches = useStoreSwitches();

	function handlePlan(plan: keyof typeof PLAN_LABELS): void {
		// No real store can undo a purchase, so this rewrites the app's memory too.
		usePlus.setState({ hadPlus: plan !== "none" });
		if (plan === "none") {
			usePlus.setState({
				proof: { store: "google", purchaseToken: DEV_PURCHASE_TOKENS.ended },
			});
		}
		useStoreSwitches.setState({ plan });
	}

	return (
		<>
			<SwitchGroup
				title="Plus"
				labels={PLAN_LABELS}
				chosen={switches.plan}
				onChoose={handlePlan}
			/>
			<SwitchGroup
				title="Store"
				labels={STORE_LABELS}
				chosen={switches.store}
				onChoose={(store) => useStoreSwitches.setState({ store })}
			/>
		</>
	);
}
