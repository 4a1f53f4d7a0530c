import type { WeatherSource } from "@/services/WeatherSource";

/** Android and the web have no weather service: they ask our server. */
export const deviceWeather: WeatherSource | null = null;
