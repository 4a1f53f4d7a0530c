import type { Database } from "@coatcheck/server/db/database";
import { DEV_PURCHASE_TOKENS, DEV_PUSH_TOKEN_PREFIX } from "../scenarios";

/** Whether any push token or purchase there did not come from the dev app. */
export async function hasRealInstalls(db: Database): Promise<boolean> {
	const { rows } = await db.$client.query(
		`select from installs
		where not starts_with(push_token, $2) or purchase ->> 'id' <> all($1)
		limit 1`,
		[Object.values(DEV_PURCHASE_TOKENS), DEV_PUSH_TOKEN_PREFIX],
	);
	return rows.length > 0;
}
