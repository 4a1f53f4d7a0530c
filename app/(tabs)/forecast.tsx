import { Days } from "@/components/forecast/Days";
import { Attribution } from "@/components/home/Attribution";
import { WithShownPlace } from "@/components/location/WithShownPlace";
import { WeatherPage } from "@/components/weather/WeatherPage";
import { FORECAST_DAYS } from "@coatcheck/core/weather/snapshot";
import { memo, type ReactNode } from "react";

export default memo(function ForecastScreen(): ReactNode {
	return (
		<WithShownPlace>
			{(place) => (
				<WeatherPage
					place={place}
					title={`${FORECAST_DAYS} days`}
					caption={place.name}
				>
					{(data) => (
						<>
							<Days {...data} />
							<Attribution {...data} />
						</>
					)}
				</WeatherPage>
			)}
		</WithShownPlace>
	);
});
