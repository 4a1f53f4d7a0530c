import { parse, type Info } from "csv-parse";
import { quote } from "./cells";
import { findHeader, type Header } from "./header";
import { createRowReader, type StationRow } from "./rows";
import { describeSkipped, isFault, type Skip, type SkippedRows } from "./skips";
import { pipeThrough, prepend, takeOpening } from "./streams";
import { readText } from "./text";

const MAX_ROW_LENGTH = 64 * 1024;

export interface StationFile {
	format: string;
	/** Throws on reaching a part that is broken or ambiguous. */
	rows: AsyncIterable<StationRow>;
	/** Grows as `rows` is read. */
	skipped: SkippedRows[];
}

/** Reads as far as the header, and throws if it is not a known one. */
export async function openStationFile(
	bytes: AsyncIterable<Uint8Array>,
	{ encoding = "utf-8", now }: { encoding?: string; now: () => number },
): Promise<StationFile> {
	const text = await takeOpening(readText(bytes, encoding), MAX_ROW_LENGTH);
	const opening = text.opening.join("");
	const header = findHeader(opening.slice(0, MAX_ROW_LENGTH));
	const table = prepend(blankTitle(opening, header), text.rest);
	const skipped: SkippedRows[] = [];
	return {
		format: header.format.name,
		rows: readRows(table, header, now(), skipped),
		skipped,
	};
}

/** A title need not be valid CSV. Empty lines in its place keep line numbers true. */
function blankTitle(opening: string, { line }: Header): string {
	const title = new RegExp(`^([^\\r\\n]*(\\r\\n|\\r|\\n)){${line - 1}}`);
	return opening.replace(title, "\n".repeat(line - 1));
}

async function* readRows(
	text: AsyncIterable<string>,
	header: Header,
	now: number,
	skipped: SkippedRows[],
): AsyncIterable<StationRow> {
	const readRow = createRowReader(header, now);
	let hasReading = false;
	for await (const { record, info } of splitRecords(text, header)) {
		if (record.every((cell) => !cell)) continue;
		let row: StationRow | Skip;
		try {
			checkWidth(record, header);
			row = readRow(record);
		} catch (error) {
			throw new Error(`Line ${info.lines}: ${(error as Error).message}`);
		}
		if ("reason" in row) countSkip(skipped, row, info.lines);
		else {
			hasReading = true;
			yield row;
		}
	}
	if (hasReading) return;
	const fault = skipped.find(isFault);
	if (fault) throw new Error(`No row is usable: ${describeSkipped(fault)}.`);
	if (skipped.length === 0) throw new Error("No rows follow the header.");
}

function splitRecords(
	text: AsyncIterable<string>,
	header: Header,
): AsyncIterable<{ record: string[]; info: Info }> {
	const parser = parse({
		delimiter: header.separator,
		record_delimiter: ["\r\n", "\n", "\r"],
		from: 2,
		info: true,
		max_record_size: MAX_ROW_LENGTH,
		relax_column_count: true,
		relax_quotes: true,
		skip_empty_lines: true,
		trim: true,
	});
	return pipeThrough(text, parser);
}

/** A cell too many or too few would move values into the wrong columns. */
function checkWidth(cells: string[], header: Header): void {
	const { names, indexes, separator } = header;
	const width = names.findLastIndex(Boolean) + 1;
	const isShort = cells.length < width;
	// Behind a column that may be empty, a spare empty cell can hide such a move.
	const isLong =
		cells.findLastIndex(Boolean) >= width ||
		(cells.length > names.length && indexes.value !== width - 1);
	if (!isShort && !isLong) return;
	const advice = isShort
		? "Complete or remove it, or fetch the file again if it was cut short."
		: `Put quotes around any value that holds ${quote(separator)}.`;
	throw new Error(
		`${quote(cells.join(separator))} has ${isShort ? "fewer" : "more"} cells than the header's ${width}. ${advice}`,
	);
}

function countSkip(
	skipped: SkippedRows[],
	{ reason, cell }: Skip,
	line: number,
): void {
	const rows = skipped.find((counted) => counted.reason === reason);
	if (rows) rows.count += 1;
	else skipped.push({ reason, count: 1, first: { line, cell } });
}
