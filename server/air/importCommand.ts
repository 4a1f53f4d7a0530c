import { SECOND_MS } from "@coatcheck/core/time/durations";
import { resolve } from "node:path";
import { parseArgs } from "node:util";
import { z } from "zod/v3";
import { reportFailure } from "../reportFailure";
import { runCommand } from "./command";
import { isAddress } from "./download";
import { describeSkipped } from "./files/skips";
import { importFile, type ImportReport } from "./importFile";
import { encodingSchema } from "./settings";

const PROGRESS_INTERVAL_MS = 2 * SECOND_MS;

const optionsSchema = z.object({ encoding: encodingSchema.optional() });
const { format: formatCount } = new Intl.NumberFormat("en");

function describeImport(file: string, report: ImportReport): string {
	const { format, stored, unchanged, skipped } = report;
	const skippedCount = skipped.reduce((sum, { count }) => sum + count, 0);
	return [
		`${file} (${format}): ${formatCount(stored)} stored, ${formatCount(unchanged)} unchanged, ${formatCount(skippedCount)} skipped`,
		...skipped.map(
			(rows) =>
				`${formatCount(rows.count).padStart(9)}  ${describeSkipped(rows)}`,
		),
	].join("\n");
}

function showProgress(file: string): (rowCount: number) => void {
	let shownAt = -Infinity;
	return (rowCount) => {
		if (performance.now() - shownAt < PROGRESS_INTERVAL_MS) return;
		shownAt = performance.now();
		console.error(`${file}: ${formatCount(rowCount)} usable so far…`);
	};
}

// npm runs scripts in the project's root, and keeps the caller's folder in INIT_CWD.
function locate(file: string): string {
	return isAddress(file) ? file : resolve(process.env.INIT_CWD ?? "", file);
}

await runCommand({
	name: "air:import",
	usage: "npm run air:import -- [--encoding NAME] FILE_OR_ADDRESS…",
	readOptions() {
		const { values, positionals: files } = parseArgs({
			options: { encoding: { type: "string" } },
			allowPositionals: true,
		});
		if (files.length === 0) throw new Error("Name at least one file");
		return { files, ...optionsSchema.parse(values) };
	},
	async run(db, { files, encoding }) {
		for (const file of files) {
			try {
				const report = await importFile(db, locate(file), {
					encoding,
					now: Date.now,
					onProgress: showProgress(file),
				});
				console.log(describeImport(file, report));
			} catch (error) {
				reportFailure(`${file} was not imported`, error);
			}
		}
	},
});
