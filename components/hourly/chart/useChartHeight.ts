import { useTheme } from "@/components/ui/theme";
import type { ChartSize } from "./frame";

const PLOT_HEIGHTS = { full: 200, glance: 125 };
export type ChartForm = keyof typeof PLOT_HEIGHTS;

const FONT_SIZE = 12;
/** Past this the labels would crowd out the chart. The list grows without limit. */
const LARGEST_TEXT_SCALE = 1.4;
/** The room above and below the plot, in font sizes. */
const MARGINS = 7.5;

/** The same for every metric, and known before any is drawn, so nothing shifts. */
export function useChartHeight(form: ChartForm): Omit<ChartSize, "width"> {
	const { scale, textScale } = useTheme();
	const fontSize = FONT_SIZE * Math.min(textScale, LARGEST_TEXT_SCALE * scale);
	return { fontSize, height: PLOT_HEIGHTS[form] * scale + MARGINS * fontSize };
}
