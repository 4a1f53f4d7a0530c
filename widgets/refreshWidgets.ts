import { recheckPlusIfDue } from "@/plus/checkEntitlement";
import { queryClient } from "@/queries/client";
import { readSnapshotAge, weatherQuery } from "@/queries/weather";
import type { Services } from "@/services/Services";
import { HOUR_MS, SECOND_MS } from "@coatcheck/core/time/durations";
import { getWidgetPlace } from "@coatcheck/core/widgets/facts";
import pTimeout from "p-timeout";
import { readWidgetFacts } from "./appState";

/** Entries are hourly, and every WeatherKit call counts against the quota. */
export const WIDGET_REFRESH_MS = HOUR_MS;

/** Android ends a widget's task after 30 seconds. */
const PATIENCE_MS = 20 * SECOND_MS;

/** Renews what widgets with these choices show. What fails stays as it was. */
export async function refreshWidgets(
	services: Services,
	choiceIds: string[],
): Promise<void> {
	if (choiceIds.length === 0) return;
	const work = Promise.allSettled([
		recheckPlusIfDue(services),
		...choiceIds.map((choiceId) => refreshWeather(services, choiceId)),
	]);
	await pTimeout(work, { milliseconds: PATIENCE_MS, message: false });
}

async function refreshWeather(
	services: Services,
	choiceId: string,
): Promise<void> {
	const place = getWidgetPlace(readWidgetFacts(), choiceId, services.now());
	if (place && readSnapshotAge(place) >= WIDGET_REFRESH_MS)
		await queryClient.fetchQuery(weatherQuery(services, place));
}
