import {
	boolean,
	customType,
	doublePrecision,
	index,
	integer,
	pgTable,
	primaryKey,
	real,
	text,
} from "drizzle-orm/pg-core";

/** Sorts by code point in any locale, so that a prefix is one range of an index. */
const searchKey = customType<{ data: string }>({
	dataType: () => 'text COLLATE "C"',
});

export const towns = pgTable(
	"towns",
	{
		/** GeoNames' own. */
		id: integer().primaryKey(),
		name: text().notNull(),
		region: text(),
		country: text().notNull(),
		lat: doublePrecision().notNull(),
		lon: doublePrecision().notNull(),
		timeZone: text("time_zone").notNull(),
		/** Estimated from the population. */
		radiusKm: real("radius_km").notNull(),
		isDistrict: boolean("is_district").notNull(),
		/** The codes of the divisions that it lies in, widest first: "GB.ENG.GLA." */
		divisions: text().notNull(),
		/** Words for its region and country, a space on both sides of each. */
		areaWords: text("area_words").notNull(),
	},
	({ lat, lon }) => [index("towns_position").on(lat, lon)],
);

export const townNames = pgTable(
	"town_names",
	{
		key: searchKey().notNull(),
		townId: integer("town_id").notNull(),
		/** The heavier match is listed first. */
		weight: integer().notNull(),
	},
	// With every column in the index, a search never reads the table.
	({ key, townId, weight }) => [primaryKey({ columns: [key, townId, weight] })],
);

export type TownRow = typeof towns.$inferSelect;
export type TownNameRow = typeof townNames.$inferSelect;
