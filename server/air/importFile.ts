import { createReadStream } from "node:fs";
import type { Database } from "../db/database";
import {
	download,
	isAddress,
	type Download,
	type DownloadOptions,
} from "./download";
import type { SkippedRows } from "./files/skips";
import { openStationFile } from "./files/stationFile";
import { storeRows } from "./storeRows";

export interface ImportOptions extends Partial<DownloadOptions> {
	now: () => number;
	encoding?: string;
	onProgress?: (rowCount: number) => void;
}

export interface ImportReport {
	format: string;
	stored: number;
	unchanged: number;
	skipped: SkippedRows[];
	etag?: string;
}

function openFile(path: string, signal: AbortSignal): Download {
	const bytes = createReadStream(path);
	signal.addEventListener("abort", () => bytes.destroy());
	return { bytes };
}

/** Imports a station file from a path or an address: all of it, or nothing. */
export async function importFile(
	db: Database,
	location: string,
	options: ImportOptions,
): Promise<ImportReport> {
	const reading = new AbortController();
	const { signal } = reading;
	options.signal?.addEventListener("abort", () => reading.abort(), { signal });
	try {
		const { bytes, etag } = isAddress(location)
			? await download(location, { ...options, signal })
			: openFile(location, signal);
		const file = await openStationFile(bytes, options);
		const { stored, unchanged, duplicates, oldForecasts } = await storeRows(
			db,
			file.rows,
			options.onProgress,
		);
		const skipped = file.skipped
			.concat(
				{ reason: "duplicate", count: duplicates },
				{ reason: "oldForecast", count: oldForecasts },
			)
			.filter(({ count }) => count > 0)
			.sort((a, b) => b.count - a.count);
		return { format: file.format, stored, unchanged, skipped, etag };
	} finally {
		reading.abort();
	}
}
