import { lazyScreen } from "@/components/frame/lazyScreen";
import { Attribution } from "@/components/home/Attribution";
import { ChangesAhead } from "@/components/home/ChangesAhead";
import { Home } from "@/components/home/Home";
import { OutfitStages } from "@/components/home/OutfitStages";
import { GlanceSlot } from "@/components/hourly/GlanceSlot";
import { WithShownPlace } from "@/components/location/WithShownPlace";
import { memo, type ReactNode } from "react";

const TemperatureGlance = lazyScreen(() =>
	import("@/components/hourly/charts").then(
		(charts) => charts.TemperatureGlance,
	),
);

export default memo(function HomeScreen(): ReactNode {
	return (
		<WithShownPlace>
			{(place) => (
				<Home place={place}>
					{(data) => (
						<>
							<ChangesAhead briefing={data.briefing} />
							<OutfitStages briefing={data.briefing} />
							<GlanceSlot>
								<TemperatureGlance briefing={data.briefing} />
							</GlanceSlot>
							<Attribution {...data} />
						</>
					)}
				</Home>
			)}
		</WithShownPlace>
	);
});
