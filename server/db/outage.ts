import { DrizzleQueryError } from "drizzle-orm";
import { DatabaseError } from "pg";

// SQLSTATEs: connection, login or database lost; read-only after a failover;
// a conflict worth a retry; out of resources; shutting down or timed out.
const OUTAGE_STATES = /^(08|28|3D|25006|40|53|57|58)/;

export class NoConnectionError extends Error {}

/** Whether the database failed us, and not our query the database. */
export function isDatabaseDown(error: unknown): boolean {
	if (error instanceof NoConnectionError) return true;
	if (!(error instanceof DrizzleQueryError)) return false;
	const { cause } = error;
	// Any other cause is the driver's: a socket that closed, or a timeout.
	return (
		!(cause instanceof DatabaseError) || OUTAGE_STATES.test(cause.code ?? "")
	);
}
