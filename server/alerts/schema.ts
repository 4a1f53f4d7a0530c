import { PUSH_TYPES } from "@coatcheck/core/alerts/pushTypes";
import {
	bigint,
	foreignKey,
	index,
	pgTable,
	text,
	uuid,
} from "drizzle-orm/pg-core";
import { instant, places } from "../installs/schema";

/** The pushes that a push service accepted. */
export const alertLog = pgTable(
	"alert_log",
	{
		id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
		installId: uuid("install_id").notNull(),
		placeId: text("place_id").notNull(),
		type: text({ enum: PUSH_TYPES }).notNull(),
		sentAt: instant("sent_at").notNull(),
		digest: text().notNull(),
	},
	({ installId, placeId }) => [
		foreignKey({
			columns: [installId, placeId],
			foreignColumns: [places.installId, places.id],
		}).onDelete("cascade"),
		index("alert_log_place").on(installId, placeId),
	],
);
