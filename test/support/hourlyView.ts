import { describeHourly } from "@coatcheck/core/hourly/describeHourly";
import { makeBriefing } from "./weather";

export const makeView = (metric, weather = {}) =>
	describeHourly(makeBriefing(weather), weather.air ?? null)(metric);
