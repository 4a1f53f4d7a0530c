import type { WeatherData } from "@/hooks/useWeather";
import type { Place } from "@coatcheck/core/places/place";
import type { ReactNode } from "react";
import { Columns } from "./Columns";
import { DetailTiles } from "./DetailTiles";
import { GuidanceCards } from "./GuidanceCards";
import { Headline } from "./Headline";
import { HomeNotices } from "./HomeNotices";
import { HomePage } from "./HomePage";

interface HomeProps {
	place: Place;
	/** The sections about the hours to come. */
	children?(data: WeatherData): ReactNode;
}

/** A place's four answers, with the weather behind them. */
export function Home({ place, children }: HomeProps): ReactNode {
	return (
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
						later={children?.(data)}
					/>
				</>
			)}
		</HomePage>
	);
}
