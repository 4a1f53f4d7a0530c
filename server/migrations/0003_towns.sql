CREATE TABLE "town_names" (
	"key" text COLLATE "C" NOT NULL,
	"town_id" integer NOT NULL,
	"weight" integer NOT NULL,
	CONSTRAINT "town_names_key_town_id_weight_pk" PRIMARY KEY("key","town_id","weight")
);
--> statement-breakpoint
CREATE TABLE "towns" (
	"id" integer PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"region" text,
	"country" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"time_zone" text NOT NULL,
	"radius_km" real NOT NULL,
	"is_district" boolean NOT NULL,
	"divisions" text NOT NULL,
	"area_words" text NOT NULL
);
--> statement-breakpoint
CREATE INDEX "towns_position" ON "towns" USING btree ("lat","lon");