export const DEV_API_PORT = 8787;

/** The dev app tells the dev backend which scenario to play, and its own time. */
export const SCENARIO_HEADER = "X-Dev-Scenario";
export const CLOCK_HEADER = "X-Dev-Now";

export const SCENARIO_LABELS = {
	sample: "Any weather",
	mild: "Mild",
	coldAndWet: "Cold and wet",
	raining: "Raining",
	snow: "Snow",
	heat: "Heat",
	storm: "Storm warning",
	badAir: "Bad air",
	noAir: "No AQI",
	noAirForecast: "No air forecast",
	slowAir: "Slow air",
	slow: "Slow",
	failing: "Failing",
};
export type Scenario = keyof typeof SCENARIO_LABELS;

/** The dev store's proofs, which only the dev backend believes. */
export const DEV_PURCHASE_TOKENS = { active: "dev.active", ended: "dev.ended" };

/** Tells the dev app's push tokens from a real phone's. */
export const DEV_PUSH_TOKEN_PREFIX = "dev-";
