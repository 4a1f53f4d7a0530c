import type { PrecipType } from "./snapshot";

/** The pictures that we draw; several conditions share one. */
export type Sky =
	| "clear"
	| "partlyCloudy"
	| "cloudy"
	| "fog"
	| "haze"
	| "smoke"
	| "dust"
	| "wind"
	| "drizzle"
	| "showers"
	| "rain"
	| "sleet"
	| "hail"
	| "snow"
	| "blizzard"
	| "storm"
	| "hurricane"
	| "hot"
	| "frigid"
	| "unknown";

export interface Condition {
	name: string | null;
	sky: Sky;
	falling?: PrecipType;
}

const CONDITIONS = new Map<string | null, Condition>(
	Object.entries<Condition>({
		Blizzard: { name: "Blizzard", sky: "blizzard", falling: "snow" },
		BlowingDust: { name: "Blowing dust", sky: "dust" },
		BlowingSnow: { name: "Blowing snow", sky: "blizzard", falling: "snow" },
		Breezy: { name: "Breezy", sky: "wind" },
		Clear: { name: "Clear", sky: "clear" },
		Cloudy: { name: "Cloudy", sky: "cloudy" },
		Drizzle: { name: "Drizzle", sky: "drizzle", falling: "rain" },
		Flurries: { name: "Snow flurries", sky: "snow", falling: "snow" },
		Foggy: { name: "Fog", sky: "fog" },
		FreezingDrizzle: {
			name: "Freezing drizzle",
			sky: "sleet",
			falling: "rain",
		},
		FreezingRain: { name: "Freezing rain", sky: "sleet", falling: "rain" },
		Frigid: { name: "Bitterly cold", sky: "frigid" },
		Hail: { name: "Hail", sky: "hail", falling: "rain" },
		Haze: { name: "Haze", sky: "haze" },
		HeavyRain: { name: "Heavy rain", sky: "rain", falling: "rain" },
		HeavySnow: { name: "Heavy snow", sky: "snow", falling: "snow" },
		Hot: { name: "Hot", sky: "hot" },
		Hurricane: { name: "Hurricane", sky: "hurricane", falling: "rain" },
		IsolatedThunderstorms: {
			name: "Isolated storms",
			sky: "storm",
			falling: "rain",
		},
		MostlyClear: { name: "Mostly clear", sky: "clear" },
		MostlyCloudy: { name: "Mostly cloudy", sky: "cloudy" },
		PartlyCloudy: { name: "Partly cloudy", sky: "partlyCloudy" },
		Rain: { name: "Rain", sky: "rain", falling: "rain" },
		ScatteredThunderstorms: {
			name: "Scattered storms",
			sky: "storm",
			falling: "rain",
		},
		Sleet: { name: "Sleet", sky: "sleet", falling: "sleet" },
		Smoky: { name: "Smoke", sky: "smoke" },
		Snow: { name: "Snow", sky: "snow", falling: "snow" },
		StrongStorms: { name: "Strong storms", sky: "storm", falling: "rain" },
		SunFlurries: { name: "Sun and flurries", sky: "snow", falling: "snow" },
		SunShowers: { name: "Sun and showers", sky: "showers", falling: "rain" },
		Thunderstorms: { name: "Thunderstorms", sky: "storm", falling: "rain" },
		TropicalStorm: {
			name: "Tropical storm",
			sky: "hurricane",
			falling: "rain",
		},
		Windy: { name: "Windy", sky: "wind" },
		WintryMix: { name: "Wintry mix", sky: "sleet", falling: "sleet" },
	}),
);

/** Apple publishes no closed list of codes, so an unknown one is no error. */
export function getCondition(code: string | null): Condition {
	return CONDITIONS.get(code) ?? { name: null, sky: "unknown" };
}
