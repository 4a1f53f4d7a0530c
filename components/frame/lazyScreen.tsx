import { EmptyState } from "@/components/ui/EmptyState";
import { useEffect, useState, type ComponentType, type ReactNode } from "react";

type Loader<Props> = () => Promise<ComponentType<Props>>;

const preloads: (() => Promise<unknown>)[] = [];

/** Fetches every lazy screen, so that it opens at once, and offline too. */
export async function preloadScreens(): Promise<void> {
	await Promise.allSettled(preloads.map((preload) => preload()));
}

/**
 * Keeps a component's libraries out of the launch. Unlike React.lazy, it draws a
 * preloaded one without suspending, and can try again after a failed download.
 */
export function lazyScreen<Props extends object>(
	load: Loader<Props>,
): ComponentType<Props> {
	let Loaded: ComponentType<Props> | undefined;
	const preload = async (): Promise<void> => {
		Loaded ??= await load();
	};
	preloads.push(preload);

	return function LazyScreen(props: Props): ReactNode {
		const [status, setStatus] = useState<"loading" | "ready" | "failed">(
			Loaded ? "ready" : "loading",
		);
		useEffect(() => {
			if (status !== "loading") return;
			preload().then(
				() => setStatus("ready"),
				() => setStatus("failed"),
			);
		}, [status]);

		if (Loaded) return <Loaded {...props} />;
		return (
			status === "failed" && (
				<EmptyState
					title="This didn't load"
					text="Check your connection and try again."
					action={{ label: "Retry", onPress: () => setStatus("loading") }}
				/>
			)
		);
	};
}
