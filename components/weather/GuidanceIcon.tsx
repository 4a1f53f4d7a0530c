import Coat from "@/assets/icons/coat.svg";
import ComfortFair from "@/assets/icons/comfort-fair.svg";
import ComfortGood from "@/assets/icons/comfort-good.svg";
import ComfortPoor from "@/assets/icons/comfort-poor.svg";
import HeavyCoat from "@/assets/icons/heavy-coat.svg";
import Jacket from "@/assets/icons/jacket.svg";
import LightLayer from "@/assets/icons/light-layer.svg";
import TShirt from "@/assets/icons/t-shirt.svg";
import UmbrellaClosed from "@/assets/icons/umbrella-closed.svg";
import UmbrellaOpen from "@/assets/icons/umbrella-open.svg";
import WindowClosed from "@/assets/icons/window-closed.svg";
import WindowOpen from "@/assets/icons/window-open.svg";
import { useTheme } from "@/components/ui/theme";
import type { GuidanceSymbol } from "@coatcheck/core/wording/cards";
import type { ComponentType, ReactNode } from "react";
import { View } from "react-native";
import type { SvgProps } from "react-native-svg";

const DRAWINGS: Record<GuidanceSymbol, ComponentType<SvgProps>> = {
	heavyCoat: HeavyCoat,
	coat: Coat,
	jacket: Jacket,
	lightLayer: LightLayer,
	tShirt: TShirt,
	umbrellaOpen: UmbrellaOpen,
	umbrellaClosed: UmbrellaClosed,
	windowOpen: WindowOpen,
	windowClosed: WindowClosed,
	good: ComfortGood,
	fair: ComfortFair,
	poor: ComfortPoor,
};

interface GuidanceIconProps {
	symbol: GuidanceSymbol;
	size?: number;
}

export function GuidanceIcon({
	symbol,
	size = 48,
}: GuidanceIconProps): ReactNode {
	const { colors, scale } = useTheme();
	const Drawing = DRAWINGS[symbol];
	return (
		<View aria-hidden>
			<Drawing width={size * scale} height={size * scale} color={colors.ink} />
		</View>
	);
}
