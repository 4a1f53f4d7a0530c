import type { InstallBody } from "@coatcheck/core/api/installs";
import { METRIC_PREFS } from "@coatcheck/core/prefs/display";
import { DEFAULT_NOTIFICATION_PREFS } from "@coatcheck/core/prefs/notifications";
import { sql } from "drizzle-orm";
import type { Database } from "../db/database";
import { replan } from "./changeInstall";
import { installs } from "./schema";

export function registerInstall(
	db: Database,
	{ installId, platform, pushToken, firstLaunchAt }: InstallBody,
	now: number,
): Promise<{ isNew: boolean }> {
	const device = { platform, pushToken, registeredAt: now, writtenAt: now };
	return db.transaction(async (tx) => {
		const [install] = await tx
			.insert(installs)
			.values({
				...device,
				id: installId,
				// A device's clock can be anywhere, and must not stretch the preview.
				firstLaunchAt: Math.max(0, Math.min(Date.parse(firstLaunchAt), now)),
				prefs: { ...DEFAULT_NOTIFICATION_PREFS, ...METRIC_PREFS },
			})
			.onConflictDoUpdate({
				target: installs.id,
				set: {
					...device,
					firstLaunchAt: sql`least(${installs.firstLaunchAt}, excluded.first_launch_at)`,
					revision: sql`${installs.revision} + 1`,
				},
			})
			.returning({ revision: installs.revision });
		const isNew = install?.revision === 0;
		if (!isNew) await replan(tx, [installId], now);
		return { isNew };
	});
}
