import { AnswersFirst } from "@/components/frame/AnswersFirst";
import { preloadScreens } from "@/components/frame/lazyScreen";
import "@/components/ui/browser.css";
import { loadFonts } from "@/components/ui/fonts";
import { ThemeProvider } from "@/components/ui/theme";
import { ServicesContext } from "@/hooks/useServices";
import { superviseBackgroundTask } from "@/location/followInBackground";
import { queryClient } from "@/queries/client";
import type { Services } from "@/services/Services";
import { startClock } from "@/stores/clock";
import { useInstall } from "@/stores/install";
import { useIsWarm } from "@/stores/warmUp";
import { startWriteQueue } from "@/sync/writeQueue";
import { QueryClientProvider } from "@tanstack/react-query";
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import {
	Fragment,
	useEffect,
	useState,
	type ComponentType,
	type PropsWithChildren,
	type ReactNode,
} from "react";
import { watchDeviceSignals } from "./deviceSignals";
import { restoreState } from "./restoreState";

const WARM_UP_DELAY_MS = 2000;

const routes = require.context("../app", true, /\.tsx$/);

/** Both entry points end here. `Frame` lets one of them draw around the app. */
export function startApp(
	services: Services,
	Frame: ComponentType<PropsWithChildren> = Fragment,
): void {
	void SplashScreen.preventAutoHideAsync();
	// Not yet: a headless launch runs this file too, and mounts nothing.
	let preparing: Promise<void> | undefined;

	function App(): ReactNode {
		const [isReady, setIsReady] = useState(false);
		useEffect(() => {
			preparing ??= prepare(services);
			void preparing.then(() => setIsReady(true));
		}, []);
		useEffect(() => {
			if (isReady) SplashScreen.hide();
		}, [isReady]);

		return (
			isReady && (
				<ServicesContext value={services}>
					<QueryClientProvider client={queryClient}>
						<ThemeProvider>
							<Frame>
								<AnswersFirst>
									<Router />
								</AnswersFirst>
							</Frame>
						</ThemeProvider>
					</QueryClientProvider>
				</ServicesContext>
			)
		);
	}

	registerRootComponent(App);
}

/** A component of its own, so that the router's code first runs when it is drawn. */
function Router(): ReactNode {
	return <ExpoRoot context={routes} />;
}

async function prepare(services: Services): Promise<void> {
	watchDeviceSignals();
	await Promise.all([restoreState(services), loadFonts()]);
	// The preview starts here, and not when a widget runs us headlessly.
	if (useInstall.getState().firstLaunchAt === 0) {
		const now = services.now();
		useInstall.setState({
			firstLaunchAt: await services.identity
				.getFirstLaunch(now)
				.catch(() => now),
		});
	}
	startClock(services.now);
	startWriteQueue(services);
	superviseBackgroundTask(services);
	setTimeout(warmUp, WARM_UP_DELAY_MS);
}

/** With Home on screen, gets the other screens ready. */
async function warmUp(): Promise<void> {
	for (const route of routes.keys()) routes(route);
	await preloadScreens();
	useIsWarm.setState(true, true);
}
