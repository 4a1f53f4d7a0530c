import type { ReceivedPush } from "@/services/PushChannel";
import { useInstall } from "@/stores/install";
import { onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { devHttp } from "./devHttp";
import { deliverPush } from "./devPush";
import { usePushSwitches } from "./pushSwitches";

const POLL_MS = 3000;

/** Collects what the real scheduler has sent to this device's token. */
export function useSchedulerPushes(): void {
	const token = useInstall((install) => install.pushToken);
	const hasScheduler =
		usePushSwitches((switches) => switches.hasScheduler) ||
		process.env.EXPO_PUBLIC_HAS_SCHEDULER === "true";
	useEffect(() => {
		if (!hasScheduler || !token) return;
		// While the backend restarts, pushes wait for the next look.
		const timer = setInterval(() => collect(token).catch(() => {}), POLL_MS);
		return () => clearInterval(timer);
	}, [hasScheduler, token]);
}

async function collect(token: string): Promise<void> {
	if (!onlineManager.isOnline()) return;
	const { data } = await devHttp.get<ReceivedPush[]>("/dev/pushes", {
		params: { token },
	});
	for (const push of data) await deliverPush(push);
}
