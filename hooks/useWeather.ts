import { retryMove } from "@/location/refresher";
import { airQuery, toAirReport, weatherQuery } from "@/queries/weather";
import { useNow } from "@/stores/clock";
import { useLocationStatus } from "@/stores/location";
import { useSettings } from "@/stores/settings";
import type { AirReport } from "@coatcheck/core/air/report";
import type { Place } from "@coatcheck/core/places/place";
import { buildOutlook } from "@coatcheck/core/weather/outlook";
import { isUsable, type Snapshot } from "@coatcheck/core/weather/snapshot";
import {
	createBriefing,
	type Briefing,
} from "@coatcheck/core/wording/briefing";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useIsOnline } from "./useDeviceSignals";
import { useServices } from "./useServices";

/** After a failure, planRefresh or the user tries again, not each new screen. */
const NO_RETRY_ON_MOUNT = {
	retryOnMount: false,
	refetchOnMount: (query: { state: { status: string } }) =>
		query.state.status !== "error",
};

export interface WeatherData {
	briefing: Briefing;
	snapshot: Snapshot;
	air: AirReport | null;
}

export interface Weather {
	/** Null until there is a snapshot under 24 hours old. */
	data: WeatherData | null;
	isFetching: boolean;
	/** The device is offline, or the last fetch failed. */
	isOffline: boolean;
	refresh(): Promise<unknown>;
}

export function useWeather(place: Place): Weather {
	const services = useServices();
	const now = useNow();
	const prefs = useSettings();
	const isOnline = useIsOnline();
	const hasMoveFailed =
		useLocationStatus((status) => status.hasMoveFailed) &&
		place.isCurrentLocation;

	const weatherResult = useQuery({
		...weatherQuery(services, place),
		...NO_RETRY_ON_MOUNT,
	});
	const airResult = useQuery({
		...airQuery(services, place),
		...NO_RETRY_ON_MOUNT,
	});

	const snapshot = weatherResult.data;
	const air = toAirReport(airResult);
	const data = useMemo(() => {
		if (!snapshot || !isUsable(snapshot, now)) return null;
		const outlook = buildOutlook(snapshot, air, now);
		return (
			outlook && { briefing: createBriefing(outlook, prefs), snapshot, air }
		);
	}, [snapshot, air, now, prefs]);

	return {
		data,
		isFetching: weatherResult.isFetching,
		isOffline: !isOnline || weatherResult.isError || hasMoveFailed,
		refresh() {
			const move = retryMove(services);
			if (hasMoveFailed) return move;
			void airResult.refetch({ cancelRefetch: false });
			return weatherResult.refetch({ cancelRefetch: false });
		},
	};
}
