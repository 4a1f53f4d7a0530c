import { restoreState } from "@/runtime/restoreState";
import type { Services } from "@/services/Services";
import { followApp, type Widgets } from "@/widgets/followApp";
import { listChoicesInUse, publishFeed } from "@/widgets/ios/appGroup";
import { buildFeed } from "@/widgets/ios/feed";
import {
	refreshInBackground,
	WIDGET_REFRESH_MS,
} from "@/widgets/refreshInBackground";
import { MINUTE_MS } from "@coatcheck/core/time/durations";
import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK = "coatcheck.refreshWidgets";

/** Call it while the entry file loads: a background launch mounts no screen. */
export function startWidgets(services: Services): Widgets {
	const widgets = followApp(services, async () => {
		publishFeed(buildFeed(services.now()));
		await registerTaskAsync(TASK, {
			minimumInterval: WIDGET_REFRESH_MS / MINUTE_MS,
		});
	});
	defineTask(TASK, async () => {
		await restoreState(services);
		await refreshInBackground(services, listChoicesInUse(services.now()));
		await widgets.flush();
		return BackgroundTaskResult.Success;
	});
	return widgets;
}
