import { useTheme } from "@/components/ui/theme";
import { useMayUse } from "@/hooks/useAccess";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { useChartHeight } from "./chart/useChartHeight";

const TITLE_HEIGHT = 28;

/** The place of Plus's chart on a wide Home, kept open while its code loads. */
export function GlanceSlot({ children }: PropsWithChildren): ReactNode {
	const { isWide, textScale } = useTheme();
	const minHeight = useChartHeight("glance").height + TITLE_HEIGHT * textScale;
	return (
		useMayUse("hourly") &&
		isWide && <View style={{ minHeight }}>{children}</View>
	);
}
