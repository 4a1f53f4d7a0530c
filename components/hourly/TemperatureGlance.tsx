import { Section } from "@/components/ui/Section";
import { Touchable } from "@/components/ui/Touchable";
import { describeHourly } from "@coatcheck/core/hourly/describeHourly";
import type { Briefing } from "@coatcheck/core/wording/briefing";
import { router } from "expo-router";
import { useMemo, type ReactNode } from "react";
import { Chart } from "./chart/Chart";
import { Cursor } from "./chart/Cursor";
import type { LiveIndex } from "./live/liveProps";

const NOW: LiveIndex = { get: () => 0, subscribe: () => () => {} };

/** The temperature chart as a way into Hourly. */
export function TemperatureGlance({
	briefing,
}: {
	briefing: Briefing;
}): ReactNode {
	const view = useMemo(
		() => describeHourly(briefing, null)("temperature"),
		[briefing],
	);
	if (view.kind !== "chart") return null;
	const title = `${view.name}, ${view.title.toLowerCase()}`;
	return (
		<Section title={title}>
			<Touchable
				role="link"
				label={`${title}. ${view.summary}`}
				onPress={() => router.push("/hourly/temperature")}
			>
				<Chart view={view} form="glance">
					{(frame) => <Cursor view={view} frame={frame} index={NOW} />}
				</Chart>
			</Touchable>
		</Section>
	);
}
