import { connectDatabase, type Database } from "@coatcheck/server/db/database";
import { createLogger } from "@coatcheck/server/logger";
import { randomBytes } from "node:crypto";
import { Client } from "pg";

const SERVER_URL =
	process.env.DATABASE_URL || "postgres://postgres@127.0.0.1:5432/postgres";

export const silentLogger = createLogger("silent");

export interface TestDatabase {
	url: string;
	db: Database;
	drop(): Promise<void>;
}

/** A throwaway database with no tables. */
export async function createEmptyDatabase(): Promise<TestDatabase> {
	const name = `coatcheck_test_${randomBytes(6).toString("hex")}`;
	await administer(
		`create database ${name} template template0 encoding 'UTF8'`,
	);
	const url = Object.assign(new URL(SERVER_URL), { pathname: name }).href;
	const db = connectDatabase(url, silentLogger, {
		max: 4,
		connectionTimeoutMillis: 60_000,
	});
	return {
		url,
		db,
		async drop() {
			await db.$client.end();
			await administer(`drop database ${name} with (force)`);
		},
	};
}

/** A throwaway database with every table and no rows. */
export async function createTestDatabase(): Promise<TestDatabase> {
	const database = await createEmptyDatabase();
	// On demand, so that Playwright, which can't load it, can use the rest.
	const { migrateDatabase } = await import("@coatcheck/server/db/migrate");
	await migrateDatabase(database.db);
	return database;
}

export async function administer(statement: string) {
	const client = new Client(SERVER_URL);
	await client.connect().catch((error) => {
		const advice = `These tests need PostgreSQL at ${new URL(SERVER_URL).host} (${error.message || error.code}): start it, or set DATABASE_URL.`;
		throw Object.assign(new Error(advice), { stack: advice });
	});
	await client.query(statement).finally(() => client.end());
}
