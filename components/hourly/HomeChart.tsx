import { Section } from "@/components/ui/Section";
import { useTheme } from "@/components/ui/theme";
import { useMayUse } from "@/hooks/useAccess";
import { useIsOnline } from "@/hooks/useDeviceSignals";
import type { Briefing } from "@coatcheck/core/wording/briefing";
import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import { useChartHeight } from "./chart/useChartHeight";
import { loadChunk, useChunk } from "./loadChunk";

/** Long enough for Home's answers to be drawn first. */
const SETTLE_MS = 300;

/**
 * Plus's temperature chart, where Home is wide. On any screen it fetches the
 * charts' code, so that Hourly opens at once, and also after the network is gone.
 */
export function HomeChart({ briefing }: { briefing: Briefing }): ReactNode {
	const { isWide } = useTheme();
	const isAllowed = useMayUse("hourly");
	const isOnline = useIsOnline();
	const { chunk, hasFailed } = useChunk();
	const { height } = useChartHeight("glance");

	useEffect(() => {
		if (!isAllowed) return;
		const timer = setTimeout(loadChunk, SETTLE_MS);
		return () => clearTimeout(timer);
	}, [isAllowed, isOnline]);

	if (!isAllowed || !isWide || hasFailed) return null;
	return chunk ? (
		<chunk.TemperatureGlance briefing={briefing} />
	) : (
		<Section title="Temperature">
			<View style={{ height }} />
		</Section>
	);
}
