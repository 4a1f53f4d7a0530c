// One entry for all that loads on demand. With two, the bundler would move what
// they share, the chart and d3, into a script that every launch waits for.
export { HourlyPage } from "./HourlyPage";
export { TemperatureGlance } from "./TemperatureGlance";
