import { useNow } from "@/stores/clock";
import { useInstall } from "@/stores/install";
import { getPlusUntil, usePlus } from "@/stores/plus";
import {
	getAccess,
	mayUse,
	type Access,
	type Feature,
} from "@coatcheck/core/plus/gate";
import { useShallow } from "zustand/react/shallow";

export function useAccess(): Access {
	const firstLaunchAt = useInstall((install) => install.firstLaunchAt);
	const plusUntil = usePlus(getPlusUntil);
	return useNow(
		useShallow((now) => getAccess({ firstLaunchAt, plusUntil }, now)),
	);
}

export function useMayUse(feature: Feature): boolean {
	return mayUse(useAccess(), feature);
}
