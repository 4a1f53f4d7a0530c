import { describeInvalid } from "@coatcheck/core/api/errors";
import { DrizzleQueryError } from "drizzle-orm";
import { ZodError } from "zod/v3";
import { connectDatabase, type Database } from "../db/database";
import { migrateDatabase } from "../db/migrate";
import { createLogger } from "../logger";
import { baseSettingsSchema, loadEnvFile, readSettings } from "../settings";

function describeFailure(error: unknown): string {
	if (error instanceof ZodError) return `--${describeInvalid(error)}`;
	// Its own message is the whole query with its values.
	if (error instanceof DrizzleQueryError) return describeFailure(error.cause);
	if (error instanceof AggregateError) return describeFailure(error.errors[0]);
	return error instanceof Error ? error.message : String(error);
}

/** One plain line on standard error and a failing exit code, never a stack. */
export function reportFailure(subject: string, error: unknown): void {
	console.error(`${subject}: ${describeFailure(error)}`);
	process.exitCode = 1;
}

interface Command<Options> {
	name: string;
	usage: string;
	readOptions(): Options;
	run(db: Database, options: Options): Promise<void>;
}

/** Runs a command on the configured database, which may be new and empty. */
export async function runCommand<Options>(
	command: Command<Options>,
): Promise<void> {
	let options: Options;
	try {
		options = command.readOptions();
	} catch (error) {
		reportFailure(command.name, error);
		console.error(`Usage: ${command.usage}`);
		return;
	}

	let db: Database | undefined;
	try {
		loadEnvFile();
		const { DATABASE_URL } = readSettings(baseSettingsSchema);
		db = connectDatabase(DATABASE_URL, createLogger("silent"));
		await migrateDatabase(db);
		await command.run(db, options);
	} catch (error) {
		reportFailure(`${command.name}: can't use the database`, error);
	} finally {
		await db?.$client.end();
	}
}
