import { connectDatabase, type Database } from "../db/database";
import { migrateDatabase } from "../db/migrate";
import { createLogger } from "../logger";
import { reportFailure } from "../reportFailure";
import { baseSettingsSchema, loadEnvFile, readSettings } from "../settings";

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
