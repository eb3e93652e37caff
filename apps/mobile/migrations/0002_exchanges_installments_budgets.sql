CREATE TABLE `budgets` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`category_id` text,
	`amount_minor` integer NOT NULL,
	`currency` text NOT NULL
);
--> statement-breakpoint
ALTER TABLE `movement_totals` ADD `counter_amount_minor` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `movements` ADD `counter_amount_minor` integer;--> statement-breakpoint
ALTER TABLE `movements` ADD `installment_label` text;--> statement-breakpoint
ALTER TABLE `movements` ADD `import_id` text;--> statement-breakpoint
ALTER TABLE `movements` ADD `group_id` text;--> statement-breakpoint
ALTER TABLE `recurring_rules` ADD `installment_count` integer;--> statement-breakpoint
ALTER TABLE `preferences` ADD `own_usd_ars` text;--> statement-breakpoint
ALTER TABLE `preferences` ADD `own_rate_set_at` text;
--> statement-breakpoint
DROP TRIGGER movements_insert_totals;
--> statement-breakpoint
DROP TRIGGER movements_update_totals;
--> statement-breakpoint
DROP TRIGGER movements_delete_totals;
--> statement-breakpoint
CREATE TRIGGER movements_insert_totals AFTER INSERT ON movements WHEN NOT new.deleted BEGIN
  INSERT INTO movement_totals (month, type, currency, category_id, amount_minor, counter_amount_minor, movement_count)
  VALUES (substr(new.date, 1, 7), new.type, new.currency, coalesce(new.category_id, ''), new.amount_minor, coalesce(new.counter_amount_minor, 0), 1)
  ON CONFLICT DO UPDATE SET amount_minor = amount_minor + excluded.amount_minor, counter_amount_minor = counter_amount_minor + excluded.counter_amount_minor, movement_count = movement_count + 1;
END;
--> statement-breakpoint
CREATE TRIGGER movements_update_totals AFTER UPDATE ON movements BEGIN
  UPDATE movement_totals SET amount_minor = amount_minor - old.amount_minor, counter_amount_minor = counter_amount_minor - coalesce(old.counter_amount_minor, 0), movement_count = movement_count - 1
  WHERE NOT old.deleted AND (month, type, currency, category_id) = (substr(old.date, 1, 7), old.type, old.currency, coalesce(old.category_id, ''));
  INSERT INTO movement_totals (month, type, currency, category_id, amount_minor, counter_amount_minor, movement_count)
  SELECT substr(new.date, 1, 7), new.type, new.currency, coalesce(new.category_id, ''), new.amount_minor, coalesce(new.counter_amount_minor, 0), 1 WHERE NOT new.deleted
  ON CONFLICT DO UPDATE SET amount_minor = amount_minor + excluded.amount_minor, counter_amount_minor = counter_amount_minor + excluded.counter_amount_minor, movement_count = movement_count + 1;
END;
--> statement-breakpoint
CREATE TRIGGER movements_delete_totals AFTER DELETE ON movements WHEN NOT old.deleted BEGIN
  UPDATE movement_totals SET amount_minor = amount_minor - old.amount_minor, counter_amount_minor = counter_amount_minor - coalesce(old.counter_amount_minor, 0), movement_count = movement_count - 1
  WHERE (month, type, currency, category_id) = (substr(old.date, 1, 7), old.type, old.currency, coalesce(old.category_id, ''));
END;
