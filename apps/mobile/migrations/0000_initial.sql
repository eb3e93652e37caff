CREATE TABLE `meal_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`date` text NOT NULL,
	`meal` text NOT NULL,
	`name` text NOT NULL,
	`kcal` integer NOT NULL,
	`grams` real,
	`source` text NOT NULL,
	`food_id` text,
	`kcal_per_100g` real
);
--> statement-breakpoint
CREATE INDEX `meal_entries_date` ON `meal_entries` (`deleted`,`date`);--> statement-breakpoint
CREATE TABLE `categories` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`color` text NOT NULL,
	`icon` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `debts` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`direction` text NOT NULL,
	`counterpart` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`currency` text NOT NULL,
	`due_date` text,
	`status` text NOT NULL,
	`paid_at` text,
	`paid_date` text,
	`date` text,
	`note` text NOT NULL,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `movement_totals` (
	`month` text NOT NULL,
	`type` text NOT NULL,
	`currency` text NOT NULL,
	`category_id` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`movement_count` integer NOT NULL,
	PRIMARY KEY(`month`, `type`, `currency`, `category_id`)
);
--> statement-breakpoint
CREATE TABLE `movements` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`type` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`currency` text NOT NULL,
	`category_id` text,
	`date` text NOT NULL,
	`note` text NOT NULL,
	`recurring_rule_id` text,
	`debt_id` text,
	`created_at` text NOT NULL,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `movements_date` ON `movements` (`date`,`created_at`);--> statement-breakpoint
CREATE INDEX `movements_rule` ON `movements` (`recurring_rule_id`) WHERE recurring_rule_id is not null;--> statement-breakpoint
CREATE INDEX `movements_debt` ON `movements` (`debt_id`) WHERE debt_id is not null;--> statement-breakpoint
CREATE TABLE `recurring_rules` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`template` text NOT NULL,
	`template_changes` text NOT NULL,
	`frequency` text NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text,
	`last_posted_date` text
);
--> statement-breakpoint
CREATE TABLE `note_folders` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`name` text NOT NULL,
	`color` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `notes` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`folder_id` text,
	`title` text NOT NULL,
	`color` text NOT NULL,
	`pinned` integer NOT NULL,
	`conflict_of_note_id` text,
	`excerpt` text NOT NULL,
	`search_text` text NOT NULL,
	`body_html` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `notes_order` ON `notes` (`deleted`,`pinned`,`updated_at`,`folder_id`);--> statement-breakpoint
CREATE TABLE `local_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`entity` text NOT NULL,
	`record_id` text NOT NULL,
	`updated_at` text NOT NULL,
	`rejection_code` text,
	`base_updated_at` text,
	`base_text_hash` text,
	PRIMARY KEY(`entity`, `record_id`)
);
--> statement-breakpoint
CREATE TABLE `preferences` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`default_currency` text NOT NULL,
	`theme` text NOT NULL,
	`language` text NOT NULL,
	`time_zone` text NOT NULL,
	`calendar_linked` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_state` (
	`device_id` text NOT NULL,
	`cursor` text,
	`has_completed_pull` integer DEFAULT false NOT NULL,
	`clock_offset_ms` integer DEFAULT 0 NOT NULL,
	`reconciled_date` text
);
--> statement-breakpoint
CREATE TABLE `unreconciled_sources` (
	`entity` text NOT NULL,
	`record_id` text NOT NULL,
	PRIMARY KEY(`entity`, `record_id`)
);
--> statement-breakpoint
CREATE TABLE `tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`title` text NOT NULL,
	`notes` text NOT NULL,
	`date` text NOT NULL,
	`time` text,
	`priority` integer NOT NULL,
	`color` text NOT NULL,
	`repeat` text NOT NULL,
	`status` text NOT NULL,
	`completed_at` text,
	`calendar_event_id` text,
	`sync_calendar` integer NOT NULL,
	`series` text,
	`occurrence_date` text,
	`previous_task_id` text,
	`skipped_at` text,
	`closed_date` text,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `tasks_status_date` ON `tasks` (`deleted`,`status`,`date`);--> statement-breakpoint
CREATE INDEX `tasks_status_completion` ON `tasks` (`deleted`,`status`,`completed_at`);--> statement-breakpoint
CREATE INDEX `tasks_previous` ON `tasks` (`previous_task_id`) WHERE previous_task_id is not null;--> statement-breakpoint
CREATE TABLE `walks` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`started_at` text NOT NULL,
	`ended_at` text NOT NULL,
	`distance_m` integer NOT NULL,
	`duration_s` integer NOT NULL,
	`preview_points` text NOT NULL,
	`points` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `walks_start` ON `walks` (`deleted`,`started_at`);