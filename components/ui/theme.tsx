import { useSettings } from "@/stores/settings";
import {
	createContext,
	use,
	useMemo,
	type PropsWithChildren,
	type ReactNode,
} from "react";
import { Platform, useColorScheme, useWindowDimensions } from "react-native";
import { PALETTES, type Palette } from "./palette";

export const TOUCH_TARGET = 44;

const NARROW_WIDTH = 360;
const WIDE_WIDTH = 768;
const TV_WIDTH = 1800;

/** Phones apply the user's text size themselves; in a browser we have to. */
export const BROWSER_FONT_SCALE =
	Platform.OS === "web"
		? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16
		: 1;

export interface Theme {
	colors: Palette;
	isDark: boolean;
	isWide: boolean;
	/** The page's side margin. */
	gutter: number;
	/** How much type, icons and columns grow on a screen seen from a sofa. */
	scale: number;
	/** `scale` times the user's text size: for boxes that must fit their text. */
	textScale: number;
}

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
	const choice = useSettings((settings) => settings.theme);
	const system = useColorScheme();
	const { width, fontScale } = useWindowDimensions();

	const isDark = (choice === "system" ? system : choice) === "dark";
	const isWide = width >= WIDE_WIDTH;
	const gutter = width < NARROW_WIDTH ? 20 : 28;
	const scale = width >= TV_WIDTH ? 1.4 : 1;
	const theme = useMemo(
		() => ({
			colors: isDark ? PALETTES.dark : PALETTES.light,
			isDark,
			isWide,
			gutter,
			scale,
			textScale: scale * fontScale * BROWSER_FONT_SCALE,
		}),
		[isDark, isWide, gutter, scale, fontScale],
	);
	return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
	const theme = use(ThemeContext);
	if (!theme) throw new Error("Components need a ThemeProvider");
	return theme;
}
