import { findHeader, type Header } from "./header";
import { checkShape, MAX_ROW_LENGTH, splitRecords } from "./records";
import { createRowReader, type StationRow } from "./rows";
import { describeSkipped, isFault, type Skip, type SkippedRows } from "./skips";
import { prepend, takeOpening } from "./streams";
import { readText } from "./text";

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
	for await (const { cells, line } of splitRecords(text, header)) {
		let row: StationRow | Skip;
		try {
			checkShape(cells, header);
			row = readRow(cells);
		} catch (error) {
			throw new Error(`Line ${line}: ${(error as Error).message}`);
		}
		if ("reason" in row) countSkip(skipped, row, line);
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

function countSkip(
	skipped: SkippedRows[],
	{ reason, cell }: Skip,
	line: number,
): void {
	const rows = skipped.find((counted) => counted.reason === reason);
	if (rows) rows.count += 1;
	else skipped.push({ reason, count: 1, first: { line, cell } });
}
