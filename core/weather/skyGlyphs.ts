import type { Sky } from "./conditions";

/** Code points in the Weather Icons font. */
const GLYPHS: Record<Sky, [day: string, night?: string]> = {
	clear: ["\uf00d", "\uf02e"],
	partlyCloudy: ["\uf002", "\uf086"],
	cloudy: ["\uf013"],
	fog: ["\uf003", "\uf04a"],
	haze: ["\uf0b6", "\uf04a"],
	smoke: ["\uf062"],
	dust: ["\uf063"],
	wind: ["\uf050"],
	drizzle: ["\uf01c"],
	showers: ["\uf009", "\uf029"],
	rain: ["\uf019"],
	sleet: ["\uf0b5"],
	hail: ["\uf015"],
	snow: ["\uf01b"],
	blizzard: ["\uf064"],
	storm: ["\uf01e"],
	hurricane: ["\uf073"],
	hot: ["\uf072", "\uf02e"],
	frigid: ["\uf076"],
	unknown: ["\uf055"],
};

export function getSkyGlyph(sky: Sky, isNight: boolean): string {
	const [day, night = day] = GLYPHS[sky];
	return isNight ? night : day;
}
