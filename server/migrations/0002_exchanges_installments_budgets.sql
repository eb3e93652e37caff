CREATE TABLE "budgets" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"synced_at" bigint NOT NULL,
	"byte_count" integer NOT NULL,
	"deleted" boolean NOT NULL,
	"category_id" uuid,
	"amount_minor" bigint NOT NULL,
	"currency" text NOT NULL,
	CONSTRAINT "budgets_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "movements" ADD COLUMN "counter_amount_minor" bigint;--> statement-breakpoint
ALTER TABLE "movements" ADD COLUMN "installment_label" text;--> statement-breakpoint
ALTER TABLE "movements" ADD COLUMN "import_id" uuid;--> statement-breakpoint
ALTER TABLE "movements" ADD COLUMN "group_id" uuid;--> statement-breakpoint
ALTER TABLE "preferences" ADD COLUMN "own_usd_ars" text;--> statement-breakpoint
ALTER TABLE "preferences" ADD COLUMN "own_rate_set_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "recurring_rules" ADD COLUMN "installment_count" integer;--> statement-breakpoint
ALTER TABLE "budgets" ADD CONSTRAINT "budgets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "budgets_user_id_synced_at_index" ON "budgets" USING btree ("user_id","synced_at");--> statement-breakpoint
CREATE INDEX "movements_user_id_group_id_index" ON "movements" USING btree ("user_id","group_id") WHERE "movements"."group_id" is not null;