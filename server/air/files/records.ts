import { CsvError, Parser } from "csv-parse";
import type { TransformCallback } from "node:stream";
import { quote } from "./cells";
import type { Header } from "./header";
import { pipeThrough } from "./streams";

export const MAX_ROW_LENGTH = 64 * 1024;

const CODE_FENCE = "```";

interface NumberedRecord {
	cells: string[];
	line: number;
}

class RowParser extends Parser {
	lastLine?: number;
	private unendedLength = 0;

	// The `info` option gives lines too, but copies a dozen counters for every row.
	override push(cells: string[] | null): boolean {
		this.lastLine = this.info.lines;
		this.unendedLength = 0;
		return super.push(cells && { cells, line: this.lastLine });
	}

	// `max_record_size` counts no separators, so empty cells alone could fill the memory.
	override _transform(
		chunk: Buffer,
		encoding: BufferEncoding,
		done: TransformCallback,
	): void {
		if (this.unendedLength > MAX_ROW_LENGTH)
			return done(new CsvError("CSV_MAX_RECORD_SIZE", "", this.options));
		if (chunk.includes(String(this.options.delimiter)))
			this.unendedLength += chunk.length;
		super._transform(chunk, encoding, done);
	}
}

/** The rows below the header that are not blank. */
export async function* splitRecords(
	text: AsyncIterable<string>,
	header: Header,
): AsyncIterable<NumberedRecord> {
	const parser = new RowParser({
		delimiter: header.separator,
		record_delimiter: ["\r\n", "\n", "\r"],
		from: 2,
		max_record_size: MAX_ROW_LENGTH,
		relax_column_count: true,
		relax_quotes: true,
		skip_empty_lines: true,
		trim: true,
	});
	try {
		for await (const record of pipeThrough<NumberedRecord>(text, parser))
			if (hasContent(record)) yield record;
	} catch (cause) {
		if (!(cause instanceof CsvError)) throw cause;
		const isLong = cause.code === "CSV_MAX_RECORD_SIZE";
		throw new Error(
			`The row after line ${parser.lastLine ?? header.line} ${isLong ? `is over ${MAX_ROW_LENGTH / 1024} KB, or ` : ""}has a quote that is not closed. Mend or remove it.`,
		);
	}
}

function hasContent({ cells }: NumberedRecord): boolean {
	return cells[0] !== CODE_FENCE && cells.some((cell) => cell.trim());
}

/** Throws where values may have moved into the wrong columns. */
export function checkShape(cells: string[], header: Header): void {
	const problem = findShapeProblem(cells, header);
	if (problem)
		throw new Error(`${quote(cells.join(header.separator))} ${problem}`);
}

function findShapeProblem(
	cells: string[],
	{ names, indexes, separator }: Header,
): string | null {
	const width = names.findLastIndex(Boolean) + 1;
	const holdsRow = (cell: string): boolean =>
		/[\r\n]/.test(cell) && cell.split(separator).length >= width;
	if (cells.some(holdsRow))
		return "has a quote that is not closed. Close or remove the quote.";
	if (cells.length < width)
		return `has fewer cells than the header's ${width}. Complete or remove it, or fetch the file again if it was cut short.`;
	// Behind a column that may be empty, even an empty spare cell can hide a move.
	const mayHideMove =
		cells.length > names.length && indexes.value !== width - 1;
	return mayHideMove || cells.findLastIndex(Boolean) >= width
		? `has more cells than the header's ${width}. Put quotes around any value that holds ${quote(separator)}.`
		: null;
}
