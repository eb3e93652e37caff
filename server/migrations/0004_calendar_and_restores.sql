CREATE TABLE "deleted_users" (
	"id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "calendar_events" (
	"user_id" uuid NOT NULL,
	"task_id" uuid NOT NULL,
	"retired_id_count" integer NOT NULL,
	"content_hash" text,
	CONSTRAINT "calendar_events_user_id_task_id_pk" PRIMARY KEY("user_id","task_id")
);
--> statement-breakpoint
CREATE TABLE "calendar_links" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"encrypted_refresh_token" text,
	"is_revoked" boolean DEFAULT false NOT NULL,
	"calendar_id" text,
	"exported_synced_at" bigint DEFAULT 0 NOT NULL,
	"exported_time_zone" text
);
--> statement-breakpoint
CREATE TABLE "restores" (
	"restored_at" timestamp(3) with time zone PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "calendar_events" ADD CONSTRAINT "calendar_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_links" ADD CONSTRAINT "calendar_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;