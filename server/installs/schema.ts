import { NEW_WATCH, type Watch } from "@coatcheck/core/alerts/watch";
import type { InstallBody, PrefsBody } from "@coatcheck/core/api/installs";
import { toInstant } from "@coatcheck/core/time/instant";
import { isNotNull } from "drizzle-orm";
import {
	boolean,
	customType,
	doublePrecision,
	index,
	integer,
	jsonb,
	pgTable,
	primaryKey,
	text,
	uuid,
} from "drizzle-orm/pg-core";
import type { PurchaseReference } from "../billing/StoreCheck";

/** A timestamp that reads and writes as epoch milliseconds. */
export const instant = customType<{ data: number; driverData: string }>({
	dataType: () => "timestamp with time zone",
	toDriver: toInstant,
	fromDriver: Date.parse,
});

export const installs = pgTable(
	"installs",
	{
		id: uuid().primaryKey(),
		platform: text().$type<InstallBody["platform"]>().notNull(),
		firstLaunchAt: instant("first_launch_at").notNull(),
		pushToken: text("push_token"),
		/** When the app last sent its token. */
		registeredAt: instant("registered_at").notNull(),
		prefs: jsonb().$type<PrefsBody>().notNull(),
		purchase: jsonb().$type<PurchaseReference>(),
		plusUntil: instant("plus_until"),
		purchaseCheckedAt: instant("purchase_checked_at"),
		recheckAt: instant("recheck_at"),
		writtenAt: instant("written_at").notNull(),
		/** Counts writes, so that a worker can tell that one overtook its batch. */
		revision: integer().notNull().default(0),
	},
	({ recheckAt }) => [
		index("installs_recheck").on(recheckAt).where(isNotNull(recheckAt)),
	],
);

export const places = pgTable(
	"places",
	{
		installId: uuid("install_id")
			.notNull()
			.references(() => installs.id, { onDelete: "cascade" }),
		/** The client's choice, so it means nothing without the install's id. */
		id: text().notNull(),
		name: text().notNull(),
		country: text().notNull(),
		lat: doublePrecision().notNull(),
		lon: doublePrecision().notNull(),
		timeZone: text("time_zone").notNull(),
		isCurrentLocation: boolean("is_current_location").notNull(),
		sortOrder: integer("sort_order").notNull(),
		alertsEnabled: boolean("alerts_enabled").notNull(),
		summariesEnabled: boolean("summaries_enabled").notNull(),
		movedKm: doublePrecision("moved_km").notNull().default(0),
		watch: jsonb().$type<Watch>().notNull().default(NEW_WATCH),
		/** When a worker should next take it up. Null when it can't be alerted. */
		runAt: instant("run_at"),
		/** The end of a worker's claim, or of the pause before a retry. */
		heldUntil: instant("held_until"),
		failedAttempts: integer("failed_attempts").notNull().default(0),
	},
	({ installId, id, runAt, lat, lon }) => [
		primaryKey({ columns: [installId, id] }),
		index("places_due").on(runAt, lat, lon).where(isNotNull(runAt)),
	],
);
