import { parse } from "csv-parse/sync";
import { quote, toKeyword } from "./cells";
import { FORMATS, type Field, type StationFormat } from "./formats";

const SEPARATORS = [",", ";", "\t", "|"];
const MAX_HEADER_LINE = 50;
const AIRNOW_INDEX_ROW = /^(\d\d\/\d\d\/\d\d\|){2}/;

export interface Header {
	format: StationFormat;
	separator: string;
	/** Counted from 1. */
	line: number;
	names: string[];
	indexes: Partial<Record<Field, number>>;
}

type Row = Pick<Header, "separator" | "line" | "names">;

/** Finds the first line that names a known format's columns, below any title. */
export function findHeader(opening: string): Header {
	const rows = opening
		.split(/\r\n|\r|\n/, MAX_HEADER_LINE)
		.flatMap((text, index) =>
			SEPARATORS.map((separator) => ({
				separator,
				line: index + 1,
				names: splitLine(text, separator),
			})),
		);
	const [best] = rows
		.flatMap(compareWithFormats)
		.filter(({ foundCount, missing }) => foundCount > missing.length)
		.sort((a, b) => a.missing.length - b.missing.length);

	if (!best) throw new Error(explainUnknown(opening.trim()));
	const { row, format, missing } = best;
	if (missing.length > 0)
		throw new Error(
			`Line ${row.line}: the header is nearest to the ${format.name} format, but has no column ${missing.map(quote).join(" or ")}.${explainIndex(row, format)}`,
		);
	return { ...row, format, indexes: locateColumns(row, format) };
}

function splitLine(text: string, delimiter: string): string[] {
	const [cells = []] = parse(text, {
		delimiter,
		trim: true,
		relax_quotes: true,
		skip_records_with_error: true,
	});
	return cells;
}

function findColumns(keywords: string[], spellings: string): number[] {
	const wanted = spellings.split("|").map(toKeyword);
	return keywords.flatMap((word, index) =>
		wanted.includes(word) ? index : [],
	);
}

function compareWithFormats(row: Row): {
	row: Row;
	format: StationFormat;
	foundCount: number;
	missing: string[];
}[] {
	const keywords = row.names.map(toKeyword);
	return FORMATS.map((format) => {
		const columns = Object.values(format.columns);
		const missing = columns
			.filter((spellings) => findColumns(keywords, spellings).length === 0)
			.map((spellings) => spellings.replace(/\|.*/, ""));
		return {
			row,
			format,
			foundCount: columns.length - missing.length,
			missing,
		};
	});
}

function locateColumns(row: Row, format: StationFormat): Header["indexes"] {
	const keywords = row.names.map(toKeyword);
	const columns = { ...format.optionalColumns, ...format.columns };
	return Object.fromEntries(
		Object.entries(columns).map(([field, spellings]) => {
			const found = findColumns(keywords, spellings);
			if (found.length > 1)
				throw new Error(
					`Line ${row.line}: the columns ${found.map((index) => quote(row.names[index] ?? "")).join(" and ")} mean the same. Remove or rename one.`,
				);
			return [field, found[0]];
		}),
	);
}

function explainIndex({ names }: Row, { columns }: StationFormat): string {
	const values = findColumns(names.map(toKeyword), columns.value);
	return values.length === 0 && names.some((name) => /aqi|index/i.test(name))
		? " An index value can't stand in for a PM2.5 concentration."
		: "";
}

function explainUnknown(opening: string): string {
	if (!opening) return "The file is empty.";
	if (opening.startsWith("<"))
		return "This is HTML or XML, not a table of station readings.";
	if (/^[[{]/.test(opening))
		return "This is JSON, not a table of station readings.";
	if (AIRNOW_INDEX_ROW.test(opening))
		return "This is AirNow's reporting-area file, which has no header and holds index values, not PM2.5 concentrations. Import its HourlyAQObs files instead.";
	return `No known header in the first ${MAX_HEADER_LINE} lines. The file starts with ${quote(opening)}; a file of your own needs the header station,latitude,longitude,time,pm25.`;
}
