CREATE TABLE "air_readings" (
	"station_id" integer NOT NULL,
	"time" timestamp with time zone NOT NULL,
	"pm25" double precision NOT NULL,
	"is_hourly" boolean NOT NULL,
	"is_forecast" boolean NOT NULL,
	CONSTRAINT "air_readings_station_id_time_is_forecast_pk" PRIMARY KEY("station_id","time","is_forecast")
);
--> statement-breakpoint
CREATE TABLE "air_stations" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "air_stations_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"credit" text NOT NULL,
	"x" double precision GENERATED ALWAYS AS (cosd(lat) * cosd(lon)) STORED,
	"y" double precision GENERATED ALWAYS AS (cosd(lat) * sind(lon)) STORED,
	"z" double precision GENERATED ALWAYS AS (sind(lat)) STORED,
	CONSTRAINT "air_stations_identity" UNIQUE("lat","lon","name")
);
--> statement-breakpoint
CREATE TABLE "alert_log" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "alert_log_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"install_id" uuid NOT NULL,
	"place_id" text NOT NULL,
	"type" text NOT NULL,
	"sent_at" timestamp with time zone NOT NULL,
	"digest" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "installs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"platform" text NOT NULL,
	"first_launch_at" timestamp with time zone NOT NULL,
	"push_token" text,
	"registered_at" timestamp with time zone NOT NULL,
	"prefs" jsonb NOT NULL,
	"purchase" jsonb,
	"plus_until" timestamp with time zone,
	"purchase_checked_at" timestamp with time zone,
	"recheck_at" timestamp with time zone,
	"written_at" timestamp with time zone NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "places" (
	"install_id" uuid NOT NULL,
	"id" text NOT NULL,
	"name" text NOT NULL,
	"country" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"time_zone" text NOT NULL,
	"is_current_location" boolean NOT NULL,
	"sort_order" integer NOT NULL,
	"alerts_enabled" boolean NOT NULL,
	"summaries_enabled" boolean NOT NULL,
	"moved_km" double precision DEFAULT 0 NOT NULL,
	"watch" jsonb DEFAULT '{"dueAt":{},"digests":{}}'::jsonb NOT NULL,
	"run_at" timestamp with time zone,
	"held_until" timestamp with time zone,
	"failed_attempts" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "places_install_id_id_pk" PRIMARY KEY("install_id","id")
);
--> statement-breakpoint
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
CREATE TABLE "weatherkit_calls" (
	"day" date PRIMARY KEY NOT NULL,
	"calls" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "air_readings" ADD CONSTRAINT "air_readings_station_id_air_stations_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."air_stations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_log" ADD CONSTRAINT "alert_log_install_id_place_id_places_install_id_id_fk" FOREIGN KEY ("install_id","place_id") REFERENCES "public"."places"("install_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "places" ADD CONSTRAINT "places_install_id_installs_id_fk" FOREIGN KEY ("install_id") REFERENCES "public"."installs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "air_stations_position" ON "air_stations" USING btree ("z","x","y");--> statement-breakpoint
CREATE INDEX "alert_log_place" ON "alert_log" USING btree ("install_id","place_id");--> statement-breakpoint
CREATE INDEX "installs_recheck" ON "installs" USING btree ("recheck_at") WHERE "installs"."recheck_at" is not null;--> statement-breakpoint
CREATE INDEX "places_due" ON "places" USING btree ("run_at","lat","lon") WHERE "places"."run_at" is not null;--> statement-breakpoint
CREATE INDEX "towns_position" ON "towns" USING btree ("lat","lon");