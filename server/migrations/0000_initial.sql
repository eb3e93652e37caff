CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"google_sub" text NOT NULL,
	"display_name" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"last_synced_at" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "users_google_sub_unique" UNIQUE("google_sub")
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"request_count" integer NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "note_origins" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"text_device_id" text,
	"base_text_hash" text,
	"received_versions" jsonb NOT NULL,
	CONSTRAINT "note_origins_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "categories" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"synced_at" bigint NOT NULL,
	"byte_count" integer NOT NULL,
	"deleted" boolean NOT NULL,
	"name" text NOT NULL,
	"kind" text NOT NULL,
	"color" text NOT NULL,
	"icon" text NOT NULL,
	CONSTRAINT "categories_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "debts" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"synced_at" bigint NOT NULL,
	"byte_count" integer NOT NULL,
	"deleted" boolean NOT NULL,
	"direction" text NOT NULL,
	"counterpart" text NOT NULL,
	"amount_minor" bigint NOT NULL,
	"currency" text NOT NULL,
	"due_date" date,
	"status" text NOT NULL,
	"paid_at" timestamp(3) with time zone,
	"paid_date" date,
	"date" date,
	"note" text NOT NULL,
	CONSTRAINT "debts_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "groups_versions" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "meal_entries" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"synced_at" bigint NOT NULL,
	"byte_count" integer NOT NULL,
	"deleted" boolean NOT NULL,
	"date" date NOT NULL,
	"meal" text NOT NULL,
	"name" text NOT NULL,
	"kcal" integer NOT NULL,
	"grams" double precision,
	"source" text NOT NULL,
	"food_id" text,
	"kcal_per_100g" double precision,
	CONSTRAINT "meal_entries_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "movements" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"synced_at" bigint NOT NULL,
	"byte_count" integer NOT NULL,
	"deleted" boolean NOT NULL,
	"type" text NOT NULL,
	"amount_minor" bigint NOT NULL,
	"currency" text NOT NULL,
	"category_id" uuid,
	"date" date NOT NULL,
	"note" text NOT NULL,
	"recurring_rule_id" uuid,
	"debt_id" uuid,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "movements_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "note_folders" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"synced_at" bigint NOT NULL,
	"byte_count" integer NOT NULL,
	"deleted" boolean NOT NULL,
	"name" text NOT NULL,
	"color" text NOT NULL,
	CONSTRAINT "note_folders_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "notes" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"synced_at" bigint NOT NULL,
	"byte_count" integer NOT NULL,
	"deleted" boolean NOT NULL,
	"folder_id" uuid,
	"title" text NOT NULL,
	"body_html" text NOT NULL,
	"color" text NOT NULL,
	"pinned" boolean NOT NULL,
	"conflict_of_note_id" uuid,
	CONSTRAINT "notes_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "preferences" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"synced_at" bigint NOT NULL,
	"byte_count" integer NOT NULL,
	"deleted" boolean NOT NULL,
	"default_currency" text NOT NULL,
	"theme" text NOT NULL,
	"language" text NOT NULL,
	"time_zone" text NOT NULL,
	"calendar_linked" boolean NOT NULL,
	CONSTRAINT "preferences_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "recurring_rules" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"synced_at" bigint NOT NULL,
	"byte_count" integer NOT NULL,
	"deleted" boolean NOT NULL,
	"template" jsonb NOT NULL,
	"template_changes" jsonb NOT NULL,
	"frequency" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date,
	"last_posted_date" date,
	"next_due_date" date,
	CONSTRAINT "recurring_rules_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"synced_at" bigint NOT NULL,
	"byte_count" integer NOT NULL,
	"deleted" boolean NOT NULL,
	"title" text NOT NULL,
	"notes" text NOT NULL,
	"date" date NOT NULL,
	"time" text,
	"priority" integer NOT NULL,
	"color" text NOT NULL,
	"repeat" text NOT NULL,
	"status" text NOT NULL,
	"completed_at" timestamp(3) with time zone,
	"calendar_event_id" text,
	"sync_calendar" boolean NOT NULL,
	"series" jsonb,
	"occurrence_date" date,
	"previous_task_id" uuid,
	"skipped_at" timestamp(3) with time zone,
	"closed_date" date,
	CONSTRAINT "tasks_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "walks" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"synced_at" bigint NOT NULL,
	"byte_count" integer NOT NULL,
	"deleted" boolean NOT NULL,
	"started_at" timestamp(3) with time zone NOT NULL,
	"ended_at" timestamp(3) with time zone NOT NULL,
	"distance_m" integer NOT NULL,
	"duration_s" integer NOT NULL,
	"preview_points" jsonb NOT NULL,
	"points" jsonb NOT NULL,
	CONSTRAINT "walks_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "note_origins" ADD CONSTRAINT "note_origins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "categories" ADD CONSTRAINT "categories_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "debts" ADD CONSTRAINT "debts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "groups_versions" ADD CONSTRAINT "groups_versions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meal_entries" ADD CONSTRAINT "meal_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "movements" ADD CONSTRAINT "movements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "note_folders" ADD CONSTRAINT "note_folders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "preferences" ADD CONSTRAINT "preferences_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recurring_rules" ADD CONSTRAINT "recurring_rules_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "walks" ADD CONSTRAINT "walks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "categories_user_id_synced_at_index" ON "categories" USING btree ("user_id","synced_at");--> statement-breakpoint
CREATE INDEX "debts_user_id_synced_at_index" ON "debts" USING btree ("user_id","synced_at");--> statement-breakpoint
CREATE INDEX "meal_entries_user_id_synced_at_index" ON "meal_entries" USING btree ("user_id","synced_at");--> statement-breakpoint
CREATE INDEX "movements_user_id_synced_at_index" ON "movements" USING btree ("user_id","synced_at");--> statement-breakpoint
CREATE INDEX "movements_user_id_recurring_rule_id_index" ON "movements" USING btree ("user_id","recurring_rule_id") WHERE "movements"."recurring_rule_id" is not null;--> statement-breakpoint
CREATE INDEX "movements_user_id_debt_id_index" ON "movements" USING btree ("user_id","debt_id") WHERE "movements"."debt_id" is not null;--> statement-breakpoint
CREATE INDEX "note_folders_user_id_synced_at_index" ON "note_folders" USING btree ("user_id","synced_at");--> statement-breakpoint
CREATE INDEX "notes_user_id_synced_at_index" ON "notes" USING btree ("user_id","synced_at");--> statement-breakpoint
CREATE INDEX "preferences_user_id_synced_at_index" ON "preferences" USING btree ("user_id","synced_at");--> statement-breakpoint
CREATE INDEX "recurring_rules_user_id_synced_at_index" ON "recurring_rules" USING btree ("user_id","synced_at");--> statement-breakpoint
CREATE INDEX "recurring_rules_next_due_date_index" ON "recurring_rules" USING btree ("next_due_date");--> statement-breakpoint
CREATE INDEX "tasks_user_id_synced_at_index" ON "tasks" USING btree ("user_id","synced_at");--> statement-breakpoint
CREATE INDEX "tasks_user_id_previous_task_id_index" ON "tasks" USING btree ("user_id","previous_task_id") WHERE "tasks"."previous_task_id" is not null;--> statement-breakpoint
CREATE INDEX "walks_user_id_synced_at_index" ON "walks" USING btree ("user_id","synced_at");