CREATE TABLE "group_activities" (
	"group_id" uuid NOT NULL,
	"id" bigint GENERATED ALWAYS AS IDENTITY (sequence name "group_activities_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"actor_member_id" uuid NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"details" jsonb NOT NULL,
	CONSTRAINT "group_activities_group_id_id_pk" PRIMARY KEY("group_id","id")
);
--> statement-breakpoint
CREATE TABLE "group_entries" (
	"group_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "group_entries_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"description" text NOT NULL,
	"amount_minor" bigint NOT NULL,
	"payer_member_id" uuid NOT NULL,
	"split_mode" text NOT NULL,
	"date" date NOT NULL,
	"shares" jsonb NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	CONSTRAINT "group_entries_group_id_id_pk" PRIMARY KEY("group_id","id")
);
--> statement-breakpoint
CREATE TABLE "group_members" (
	"group_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"user_id" uuid,
	"guest_name" text,
	"role" text DEFAULT 'member' NOT NULL,
	"join_index" integer NOT NULL,
	"net_minor" bigint DEFAULT 0 NOT NULL,
	"is_claimable" boolean DEFAULT false NOT NULL,
	"is_removed" boolean DEFAULT false NOT NULL,
	"payment_alias" text DEFAULT '' NOT NULL,
	"counts_share_as_spending" boolean DEFAULT false NOT NULL,
	"share_category_id" uuid,
	CONSTRAINT "group_members_group_id_id_pk" PRIMARY KEY("group_id","id")
);
--> statement-breakpoint
CREATE TABLE "groups" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"currency" text NOT NULL,
	"join_code" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"settlement" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "groups_join_code_unique" UNIQUE("join_code")
);
--> statement-breakpoint
ALTER TABLE "group_activities" ADD CONSTRAINT "group_activities_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_entries" ADD CONSTRAINT "group_entries_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_members" ADD CONSTRAINT "group_members_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "group_members" ADD CONSTRAINT "group_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "group_entries_group_id_date_sequence_number_index" ON "group_entries" USING btree ("group_id","date","sequence_number");--> statement-breakpoint
CREATE UNIQUE INDEX "group_members_user_id_group_id_index" ON "group_members" USING btree ("user_id","group_id");