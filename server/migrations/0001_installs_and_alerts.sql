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
ALTER TABLE "alert_log" ADD CONSTRAINT "alert_log_install_id_place_id_places_install_id_id_fk" FOREIGN KEY ("install_id","place_id") REFERENCES "public"."places"("install_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "places" ADD CONSTRAINT "places_install_id_installs_id_fk" FOREIGN KEY ("install_id") REFERENCES "public"."installs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alert_log_place" ON "alert_log" USING btree ("install_id","place_id");--> statement-breakpoint
CREATE INDEX "installs_recheck" ON "installs" USING btree ("recheck_at") WHERE "installs"."recheck_at" is not null;--> statement-breakpoint
CREATE INDEX "places_due" ON "places" USING btree ("run_at","lat","lon") WHERE "places"."run_at" is not null;