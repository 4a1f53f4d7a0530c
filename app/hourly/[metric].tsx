import { LazyHourlyPage } from "@/components/hourly/LazyHourlyPage";
import { WithShownPlace } from "@/components/location/WithShownPlace";
import { RequirePlus } from "@/components/plus/RequirePlus";
import { METRICS } from "@coatcheck/core/wording/tiles";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

export default function HourlyScreen(): ReactNode {
	const asked = String(useLocalSearchParams().metric).toLowerCase();
	const metric = METRICS.find((each) => each === asked) ?? "temperature";
	return (
		<RequirePlus feature="hourly">
			<WithShownPlace>
				{(place) => <LazyHourlyPage place={place} metric={metric} />}
			</WithShownPlace>
		</RequirePlus>
	);
}
