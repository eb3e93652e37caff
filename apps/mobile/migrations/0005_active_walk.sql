CREATE TABLE `active_walk` (
	`id` text PRIMARY KEY NOT NULL,
	`started_at_ms` integer NOT NULL,
	`distance_m` real NOT NULL,
	`point_count` integer NOT NULL,
	`segment_count` integer NOT NULL,
	`completed_duration_ms` integer NOT NULL,
	`interval` text
);
--> statement-breakpoint
CREATE TABLE `active_walk_points` (
	`point_index` integer PRIMARY KEY NOT NULL,
	`segment_index` integer NOT NULL,
	`lat` real NOT NULL,
	`lng` real NOT NULL,
	`t` integer NOT NULL
);
