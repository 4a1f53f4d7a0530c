import { lazyScreen } from "@/components/frame/lazyScreen";
import { WithShownPlace } from "@/components/location/WithShownPlace";
import { RequirePlus } from "@/components/plus/RequirePlus";
import type { ReactNode } from "react";

const HourlyPage = lazyScreen(() =>
	import("@/components/hourly/charts").then((charts) => charts.HourlyPage),
);

export default function HourlyScreen(): ReactNode {
	return (
		<RequirePlus feature="hourly">
			<WithShownPlace>{(place) => <HourlyPage place={place} />}</WithShownPlace>
		</RequirePlus>
	);
}
