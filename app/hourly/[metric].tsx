import { lazyScreen } from "@/components/frame/lazyScreen";
import { WithShownPlace } from "@/components/location/WithShownPlace";
import { RequirePlus } from "@/components/plus/RequirePlus";
import { METRICS } from "@coatcheck/core/wording/tiles";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

const HourlyPage = lazyScreen(() =>
	import("@/components/hourly/charts").then((charts) => charts.HourlyPage),
);

export default function HourlyScreen(): ReactNode {
	const asked = String(useLocalSearchParams().metric).toLowerCase();
	const metric = METRICS.find((each) => each === asked) ?? "temperature";
	return (
		<RequirePlus feature="hourly">
			<WithShownPlace>
				{(place) => <HourlyPage place={place} metric={metric} />}
			</WithShownPlace>
		</RequirePlus>
	);
}
