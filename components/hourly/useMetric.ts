import { METRICS, type Metric } from "@coatcheck/core/wording/tiles";
import { useLocalSearchParams, useNavigation } from "expo-router";
import { useEffect, useState } from "react";

/** After the new chart is drawn, and before a finger can reach it. */
const ADDRESS_DELAY_MS = 150;

/**
 * The metric in the address. A new address redraws every navigator, so a chosen
 * tab shows first and the address follows.
 */
export function useMetric(): [Metric, (metric: Metric) => void] {
	const navigation = useNavigation<{ setParams(params: object): void }>();
	const name = String(useLocalSearchParams().metric).toLowerCase();
	const addressed = METRICS.find((each) => each === name) ?? "temperature";
	const [pending, setPending] = useState<Metric | null>(null);
	if (pending === addressed) setPending(null);

	useEffect(() => {
		if (!pending) return;
		const timer = setTimeout(
			() => navigation.setParams({ metric: pending }),
			ADDRESS_DELAY_MS,
		);
		return () => clearTimeout(timer);
	}, [navigation, pending]);

	return [pending ?? addressed, setPending];
}
