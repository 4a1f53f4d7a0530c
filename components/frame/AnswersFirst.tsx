import { Home } from "@/components/home/Home";
import { useShownPlace } from "@/hooks/useShownPlace";
import { afterPaint } from "@/runtime/afterPaint";
import { useInstall } from "@/stores/install";
import {
	Component,
	useEffect,
	useState,
	type PropsWithChildren,
	type ReactNode,
} from "react";
import { Platform, StyleSheet, View } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { TabFrame } from "./TabFrame";

/** As in the router's own first frame. */
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/**
 * Starting the router is a third of a browser's launch, so a still Home is
 * painted before it. A phone's native stack might blink at the swap.
 */
export function AnswersFirst({ children }: PropsWithChildren): ReactNode {
	const place = useShownPlace();
	const [isStill, setIsStill] = useState(() => !!place && opensOnHome());
	useEffect(() => {
		if (isStill) return afterPaint(() => setIsStill(false));
	}, [isStill]);

	if (!isStill || !place) return children;
	return (
		<SafeAreaInsetsContext value={NO_INSETS}>
			<View aria-hidden testID="still-home" style={styles.still}>
				<TabFrame
					scenes={[
						{
							route: "index",
							content: (
								<OrNothing>
									<Home place={place} />
								</OrNothing>
							),
						},
					]}
					addressed="index"
					onNavigate={() => {}}
				/>
			</View>
		</SafeAreaInsetsContext>
	);
}

function opensOnHome(): boolean {
	return (
		Platform.OS === "web" &&
		location.pathname === "/" &&
		useInstall.getState().isOnboarded
	);
}

/** The same error comes again inside the router, which has a page for it. */
class OrNothing extends Component<PropsWithChildren> {
	static getDerivedStateFromError = () => ({ hasFailed: true });
	state = { hasFailed: false };

	render(): ReactNode {
		return !this.state.hasFailed && this.props.children;
	}
}

const styles = StyleSheet.create({
	still: { flex: 1, pointerEvents: "none" },
});
