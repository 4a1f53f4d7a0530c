import { Article } from "@/components/frame/Article";
import { useShownPlace } from "@/hooks/useShownPlace";
import { readAirReport, readSnapshot } from "@/queries/weather";
import { useSettings } from "@/stores/settings";
import { MAX_STATION_DISTANCE_KM } from "@coatcheck/core/air/report";
import { formatDistance } from "@coatcheck/core/format/units";
import { APPLE_ATTRIBUTION_URL } from "@coatcheck/core/weather/snapshot";
import type { ReactNode } from "react";

export default function DataSourcesScreen(): ReactNode {
	const place = useShownPlace();
	const prefs = useSettings();
	const snapshot = place && readSnapshot(place);
	const air = place && readAirReport(place);

	const passages = [
		{
			title: "Weather",
			text: "Forecasts and official warnings come from Apple Weather. Coatcheck modifies that data to make its advice, which is ours and not Apple's.",
			link: {
				label: "Apple Weather's data sources",
				url: snapshot?.attributionUrl ?? APPLE_ATTRIBUTION_URL,
			},
		},
		{
			title: "Air quality",
			text: air?.index
				? `Fine particles (PM2.5) measured at ${air.station}, ${formatDistance(air.distanceKm, prefs)} away. Source: ${air.credit}.`
				: `There is no reading for this place now. We use the nearest station within ${formatDistance(MAX_STATION_DISTANCE_KM, prefs)} that has reported in the last four hours.`,
		},
		{
			title: "Towns",
			text: "Names and time zones come from GeoNames, under the Creative Commons Attribution 4.0 licence.",
			link: { label: "geonames.org", url: "https://www.geonames.org" },
		},
		{
			title: "Type and icons",
			text: "Public Sans and Erik Flowers's Weather Icons, under the SIL Open Font License. Material Icons, under the Apache License 2.0.",
		},
	];
	return <Article title="Data sources" passages={passages} />;
}
