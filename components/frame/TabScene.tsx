import { useTheme } from "@/components/ui/theme";
import { useIsWarm } from "@/stores/warmUp";
import {
	useDeferredValue,
	useState,
	type PropsWithChildren,
	type ReactNode,
} from "react";
import type { Edges } from "react-native-safe-area-context";
import { Hideable } from "./Hideable";
import { PageEdges } from "./Page";

// The tab bar already keeps the page clear of the fourth edge.
const ABOVE_BAR: Edges = ["top", "left", "right"];
const BESIDE_RAIL: Edges = ["top", "bottom", "right"];

interface TabSceneProps extends PropsWithChildren {
	isShown: boolean;
}

/** One tab. It is drawn unseen soon after launch, so its first visit is quick. */
export function TabScene({ isShown, children }: TabSceneProps): ReactNode {
	const { isWide } = useTheme();
	const isWarm = useDeferredValue(useIsWarm(), false);
	const [wasShown, setWasShown] = useState(isShown);
	if (isShown && !wasShown) setWasShown(true);
	if (!wasShown && !isWarm) return null;
	return (
		<Hideable isShown={isShown}>
			<PageEdges value={isWide ? BESIDE_RAIL : ABOVE_BAR}>{children}</PageEdges>
		</Hideable>
	);
}
