import { administer } from "./database";

/** With no database, one line says so in place of a failure in every file. */
export default function requireDatabase() {
	return administer("select 1").catch(({ message }) => {
		// Thrown, it would come under Vitest's misleading "No test files found".
		console.error(message);
		process.exit(1);
	});
}
