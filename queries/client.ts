import { SNAPSHOT_USABLE_MS } from "@coatcheck/core/weather/snapshot";
import { QueryClient } from "@tanstack/react-query";

export const queryClient = new QueryClient({
	defaultOptions: {
		queries: {
			gcTime: SNAPSHOT_USABLE_MS,
			// planRefresh decides when to try again and what a return to the app costs.
			retry: false,
			refetchOnWindowFocus: false,
			refetchOnReconnect: true,
		},
	},
});
