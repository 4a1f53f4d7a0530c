/** Android's notification channels: the app creates them and the server names one. */
export const PUSH_CHANNEL_IDS = {
	audible: "weather",
	silent: "weather-silent",
};
