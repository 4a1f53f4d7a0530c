import { lazyScreen } from "@/components/frame/lazyScreen";
import { Attribution } from "@/components/home/Attribution";
import { ChangesAhead } from "@/components/home/ChangesAhead";
import { Columns } from "@/components/home/Columns";
import { DetailTiles } from "@/components/home/DetailTiles";
import { GuidanceCards } from "@/components/home/GuidanceCards";
import { Headline } from "@/components/home/Headline";
import { HomeNotices } from "@/components/home/HomeNotices";
import { HomePage } from "@/components/home/HomePage";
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
				<HomePage place={place}>
					{(data) => (
						<>
							<HomeNotices
								place={place}
								warnings={data.briefing.outlook.warnings}
							/>
							<Columns
								now={
									<>
										<Headline briefing={data.briefing} />
										<GuidanceCards briefing={data.briefing} />
										<DetailTiles briefing={data.briefing} />
									</>
								}
								later={
									<>
										<ChangesAhead briefing={data.briefing} />
										<OutfitStages briefing={data.briefing} />
										<GlanceSlot>
											<TemperatureGlance briefing={data.briefing} />
										</GlanceSlot>
										<Attribution {...data} />
									</>
								}
							/>
						</>
					)}
				</HomePage>
			)}
		</WithShownPlace>
	);
});
