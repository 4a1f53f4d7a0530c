export const PALETTES = {
	dark: {
		paper: "#000000",
		ink: "#ffffff",
		grey: "#a0a0a0",
		rule: "#404040",
		shade: "#191919",
	},
	light: {
		paper: "#ffffff",
		ink: "#000000",
		grey: "#666666",
		rule: "#c4c4c4",
		shade: "#ebebeb",
	},
} as const;

export type Palette = (typeof PALETTES)[keyof typeof PALETTES];
export type Tone = "ink" | "grey" | "paper";
