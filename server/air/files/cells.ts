import type { Position } from "@coatcheck/core/places/position";

const MAX_QUOTED_LENGTH = 60;

/** A cell as a message shows it: short, and with nothing that a terminal would obey. */
export function quote(cell: string): string {
	const shown = cell.slice(0, MAX_QUOTED_LENGTH).replace(/\p{C}/gu, "?");
	return `"${shown}${cell.length > MAX_QUOTED_LENGTH ? "…" : ""}"`;
}

/** Drops what spellings of a keyword differ in: "PM2.5" is pm25, "µg/m³" is ugm3. */
export function toKeyword(cell: string): string {
	return cell
		.normalize("NFKC")
		.toLowerCase()
		.replaceAll("μ", "u")
		.replace(/[^a-z0-9]/g, "");
}

const COLOUR_CODES = /\p{Cc}\[[\d;]*m/gu;

/** One line of text with single spaces and composed accents. */
export function cleanText(cell: string): string {
	return cell
		.normalize()
		.replace(COLOUR_CODES, "")
		.replace(/[\s\p{Cc}\p{Cs}]+/gu, " ")
		.trim();
}

/** Whether a name holds what a wrong encoding leaves, as "QuÃ©bec" does. */
export function isGarbled(name: string): boolean {
	return /[\x80-\x9f\ufffd]|[Â-Ñ][¡-¿‚„…†‡‰™]|Ã\xa0|â€|[à-í][¡-¿]{2}/.test(
		name,
	);
}

const NUMBER = /^[-+]?(\d+(\.\d*)?|\.\d+)(e[-+]?\d+)?$/i;

const SPREADSHEET_NEGATIVE = /^\((.+)\)$|^(.+)-$/;

/** Reads a decimal point or comma. */
export function readNumber(cell: string): number | null {
	if (NUMBER.test(cell)) return Number(cell);
	const text = cell
		.normalize("NFKC")
		.replace("−", "-")
		.replace(SPREADSHEET_NEGATIVE, "-$1$2")
		.replace(",", ".");
	return NUMBER.test(text) ? Number(text) : null;
}

export function isMissing(cell: string): boolean {
	return /^(|-+|[–—]|#?n\/?a|nan|null|none)$/i.test(cell);
}

/** Coordinates have no thousands, so theirs is the row's decimal mark. */
export function mayGroupThousands(cell: string, coordinates: string): boolean {
	const mark = /^[-+]?[1-9]\d{0,2}([.,])\d{3}$/.exec(cell)?.[1];
	const decimalMark = coordinates.includes(",") ? "," : ".";
	return mark !== undefined && mark !== decimalMark;
}

/** "54.7, 25.3", "54.7,25.3" or "54,7; 25,3". A lone "54,7" is one number. */
export function splitCoordinates(cell: string): string[] {
	return cell.split(cell.includes(".") ? /[,;\s]+/ : /,?[;\s]+/);
}

export function readPosition(cells: string[]): Position | null {
	const [lat = null, lon = null] = cells.map(readNumber);
	if (cells.length !== 2 || lat === null || lon === null) return null;
	return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}
