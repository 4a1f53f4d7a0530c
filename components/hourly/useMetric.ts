import { useAheadOfAddress } from "@/hooks/useAheadOfAddress";
import { METRICS, type Metric } from "@coatcheck/core/wording/tiles";
import { useLocalSearchParams, useNavigation } from "expo-router";

/** The metric in the address. */
export function useMetric(): [Metric, (metric: Metric) => void] {
	const navigation = useNavigation<{ setParams(params: object): void }>();
	const name = String(useLocalSearchParams().metric).toLowerCase();
	return useAheadOfAddress(
		METRICS.find((each) => each === name) ?? "temperature",
		(metric) => navigation.setParams({ metric }),
	);
}
