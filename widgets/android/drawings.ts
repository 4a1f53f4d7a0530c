import type { WidgetSymbol } from "@coatcheck/core/widgets/entry";

/**
 * A widget takes SVG as text, while importing a file of assets/icons/ gives a
 * component. A test keeps these equal to the files.
 */
const PATHS: Record<WidgetSymbol, string> = {
	heavyCoat:
		"M16 13 9 16 4 37l7 1 3-12v19h20V26l3 12 7-1-5-21-7-3M16 13c-1-7 3-10 8-10s9 3 8 10l-8 5-8-5ZM24 18v27M14 27h20M14 33h20M14 39h20",
	coat: "M19 4 10 8 5 32l6 1 4-15-2 27h22l-2-27 4 15 6-1-5-24-9-4H19ZM19 4l-2 7 7 8 7-8-2-7M19 4l5 9 5-9M24 19v26M14.5 28h19",
	jacket:
		"M18 9 9 13 4 36l6 1 4-15v18h20V22l4 15 6-1-5-23-9-4M18 9V6h12v3l-6 5-6-5ZM24 14v26M17.5 33l2-4M30.5 33l-2-4",
	lightLayer:
		"M18 8 9 12 4 36l6 1 4-16v19h20V21l4 16 6-1-5-24-9-4c-1 3-3 4-6 4s-5-1-6-4ZM14 36h20",
	tShirt:
		"M18 9 8 13 4 22l7 3 2-4v19h22V21l2 4 7-3-4-9-10-4c-1 3-3 4.5-6 4.5S19 12 18 9Z",
	umbrellaOpen:
		"M4 25C5 14 13 7 24 7s19 7 20 18c-4-4-9-4-13 0-4-4-10-4-14 0-4-4-9-4-13 0ZM24 4v3M24 22v17c0 6-8 6-8 0",
	umbrellaClosed: "M24 3v4M24 7l-7 24 7-2 7 2-7-24ZM24 29v11c0 6-8 6-8 0",
};

export function drawSymbol(symbol: WidgetSymbol, color: string): string {
	return `<svg xmlns="http://www.w3.org/2000/svg" width="48" height="48" viewBox="0 0 48 48" fill="none" stroke="${color}" stroke-width="2.4" stroke-linecap="round" stroke-linejoin="round"><path d="${PATHS[symbol]}"/></svg>`;
}
