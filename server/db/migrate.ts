import { migrate } from "drizzle-orm/node-postgres/migrator";
import { fileURLToPath } from "node:url";
import type { Database } from "./database";
import { withAdvisoryLock } from "./lock";

// The same folder from db/ and from the build in dist/.
const migrationsFolder = fileURLToPath(
	new URL("../migrations", import.meta.url),
);

/** Applies the committed migrations. Safe when several processes start at once. */
export function migrateDatabase(db: Database): Promise<void> {
	return withAdvisoryLock(db, "migrate", (session) =>
		migrate(session, { migrationsFolder }),
	);
}
