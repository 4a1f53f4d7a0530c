import { restoreState } from "@/runtime/restoreState";
import type { Services } from "@/services/Services";
import { followApp, type Widgets } from "@/widgets/followApp";
import { listChoicesInUse, publishFeed } from "@/widgets/ios/appGroup";
import { buildFeed } from "@/widgets/ios/feed";
import { refreshWidgets, WIDGET_REFRESH_MS } from "@/widgets/refreshWidgets";
import { MINUTE_MS } from "@coatcheck/core/time/durations";
import { focusManager } from "@tanstack/react-query";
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
	async function refresh(): Promise<void> {
		await restoreState(services);
		await refreshWidgets(services, listChoicesInUse(services.now()));
	}

	defineTask(TASK, async () => {
		await refresh();
		await widgets.flush();
		return BackgroundTaskResult.Success;
	});
	// iOS may grant no background time for days, and Home fetches only its own place.
	focusManager.subscribe((isFocused) => {
		if (isFocused) void refresh();
	});
	return widgets;
}
