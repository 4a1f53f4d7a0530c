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
ALTER TABLE "air_readings" ADD CONSTRAINT "air_readings_station_id_air_stations_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."air_stations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "air_stations_position" ON "air_stations" USING btree ("z","x","y");