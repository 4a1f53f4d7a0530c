import { Page } from "@/components/frame/Page";
import { EmptyState } from "@/components/ui/EmptyState";
import { useIsOnline } from "@/hooks/useDeviceSignals";
import { useEffect, type ReactNode } from "react";
import type { HourlyPageProps } from "./HourlyPage";
import { loadChunk, useChunk } from "./loadChunk";

export function LazyHourlyPage(props: HourlyPageProps): ReactNode {
	const { chunk, hasFailed } = useChunk();
	const isOnline = useIsOnline();
	useEffect(() => void loadChunk(), [isOnline]);

	if (chunk) return <chunk.HourlyPage {...props} />;
	return (
		<Page exit="back" title="Hourly" caption={props.place.name}>
			{hasFailed ? (
				<EmptyState
					title="The charts didn't load"
					text="Check your connection and try again."
					action={{ label: "Retry", onPress: loadChunk }}
				/>
			) : (
				<EmptyState title="Loading the charts…" />
			)}
		</Page>
	);
}
