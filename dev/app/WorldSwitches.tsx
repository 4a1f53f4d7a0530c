import { useServices } from "@/hooks/useServices";
import { askForLocation } from "@/location/followInForeground";
import { queryClient } from "@/queries/client";
import { useNow } from "@/stores/clock";
import { useInstall } from "@/stores/install";
import { DAY_MS } from "@coatcheck/core/time/durations";
import type { ReactNode } from "react";
import { SCENARIO_LABELS, type Scenario } from "../scenarios";
import { ACCESS_LABELS, useSwitches, type Switches } from "./switches";
import { SwitchGroup } from "./SwitchGroup";

const POSITIONS = {
	"This device": null,
	Bristol: { lat: 51.4545, lon: -2.5879 },
	Tokyo: { lat: 35.6762, lon: 139.6503 },
	Tromsø: { lat: 69.6492, lon: 18.9553 },
	Sydney: { lat: -33.8688, lon: 151.2093 },
	"Open sea": { lat: 0, lon: 0 },
	...Object.fromEntries(
		Object.entries(ACCESS_LABELS).map(([access, label]) => [label, access]),
	),
} as Record<string, Switches["position"]>;

const POSITION_LABELS = Object.fromEntries(
	Object.keys(POSITIONS).map((name) => [name, name]),
);
const AGE_LABELS = { "0": "New", "2": "2 days", "4": "4 days" };

/** The weather, the position and the install's age. */
export function WorldSwitches(): ReactNode {
	const services = useServices();
	const { scenario, position } = useSwitches();
	const age = useNow() - useInstall((install) => install.firstLaunchAt);

	function handleScenario(chosen: Scenario): void {
		useSwitches.setState({ scenario: chosen });
		void queryClient.invalidateQueries();
	}

	function handlePosition(name: string): void {
		useSwitches.setState({ position: POSITIONS[name] });
		void askForLocation(services);
	}

	return (
		<>
			<SwitchGroup
				title="Weather"
				labels={SCENARIO_LABELS}
				chosen={scenario}
				onChoose={handleScenario}
			/>
			<SwitchGroup
				title="Position"
				labels={POSITION_LABELS}
				chosen={Object.keys(POSITIONS).find(
					(name) =>
						JSON.stringify(POSITIONS[name]) === JSON.stringify(position),
				)}
				onChoose={handlePosition}
			/>
			<SwitchGroup
				title="Install age"
				labels={AGE_LABELS}
				chosen={String(Math.floor(age / DAY_MS))}
				onChoose={(days) =>
					useInstall.setState({
						firstLaunchAt: services.now() - Number(days) * DAY_MS,
					})
				}
			/>
		</>
	);
}
