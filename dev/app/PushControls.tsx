import { TextLink } from "@/components/ui/TextLink";
import { useServices } from "@/hooks/useServices";
import { push } from "@/platform/push";
import { listPlaces, usePlaces } from "@/stores/places";
import type { ReactNode } from "react";
import { visitSettings } from "./browserPush";
import { deliverPush } from "./devPush";
import {
	makeDevToken,
	PERMISSION_LABELS,
	usePushSwitches,
} from "./pushSwitches";
import { composePush, PUSH_LABELS } from "./samplePushes";
import { SwitchGroup } from "./SwitchGroup";

/** The permission, the token, and any place's pushes on demand. */
export function PushControls(): ReactNode {
	const services = useServices();
	const permission = usePushSwitches((switches) => switches.permission);
	const places = listPlaces(usePlaces());
	return (
		<>
			{!push.isSupported && (
				<SwitchGroup
					title="Notifications"
					labels={PERMISSION_LABELS}
					chosen={permission}
					onChoose={visitSettings}
				/>
			)}
			{places.map((place) => (
				<SwitchGroup
					key={place.id}
					title={`Show now for ${place.name}`}
					labels={PUSH_LABELS}
					chosen={undefined}
					onChoose={(type) =>
						composePush(services, place, type).then(deliverPush)
					}
				/>
			))}
			<TextLink
				role="button"
				label="Change the push token"
				onPress={() => usePushSwitches.setState({ token: makeDevToken() })}
			/>
		</>
	);
}
