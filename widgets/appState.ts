import { queryClient } from "@/queries/client";
import { readSnapshot } from "@/queries/weather";
import { useInstall } from "@/stores/install";
import { listPlaces, usePlaces } from "@/stores/places";
import { readStanding, readWillRenew, usePlus } from "@/stores/plus";
import { useSettings } from "@/stores/settings";
import type { WidgetFacts } from "@coatcheck/core/widgets/facts";
import { shallow } from "zustand/shallow";

export function readWidgetFacts(): WidgetFacts {
	const places = listPlaces(usePlaces.getState());
	return {
		...readStanding(),
		willRenew: readWillRenew(),
		prefs: useSettings.getState(),
		places,
		snapshots: Object.fromEntries(
			places.map((place) => [place.id, readSnapshot(place)]),
		),
	};
}

export function onWidgetFactsChange(listener: () => void): void {
	let seen = listFacts();
	function compare(): void {
		const latest = listFacts();
		if (shallow(seen, latest)) return;
		seen = latest;
		listener();
	}

	for (const store of [useInstall, usePlaces, usePlus, useSettings])
		store.subscribe(compare);
	queryClient.getQueryCache().subscribe(compare);
}

function listFacts(): unknown[] {
	const { places, snapshots, ...rest } = readWidgetFacts();
	return [...places, ...Object.values(snapshots), ...Object.values(rest)];
}
