INSERT INTO sync_state (device_id) VALUES (lower(hex(randomblob(16))));
--> statement-breakpoint
CREATE TRIGGER movements_insert_totals AFTER INSERT ON movements WHEN NOT new.deleted BEGIN
  INSERT INTO movement_totals (month, type, currency, category_id, amount_minor, movement_count)
  VALUES (substr(new.date, 1, 7), new.type, new.currency, coalesce(new.category_id, ''), new.amount_minor, 1)
  ON CONFLICT DO UPDATE SET amount_minor = amount_minor + excluded.amount_minor, movement_count = movement_count + 1;
END;
--> statement-breakpoint
CREATE TRIGGER movements_update_totals AFTER UPDATE ON movements BEGIN
  UPDATE movement_totals SET amount_minor = amount_minor - old.amount_minor, movement_count = movement_count - 1
  WHERE NOT old.deleted AND (month, type, currency, category_id) = (substr(old.date, 1, 7), old.type, old.currency, coalesce(old.category_id, ''));
  INSERT INTO movement_totals (month, type, currency, category_id, amount_minor, movement_count)
  SELECT substr(new.date, 1, 7), new.type, new.currency, coalesce(new.category_id, ''), new.amount_minor, 1 WHERE NOT new.deleted
  ON CONFLICT DO UPDATE SET amount_minor = amount_minor + excluded.amount_minor, movement_count = movement_count + 1;
END;
--> statement-breakpoint
CREATE TRIGGER movements_delete_totals AFTER DELETE ON movements WHEN NOT old.deleted BEGIN
  UPDATE movement_totals SET amount_minor = amount_minor - old.amount_minor, movement_count = movement_count - 1
  WHERE (month, type, currency, category_id) = (substr(old.date, 1, 7), old.type, old.currency, coalesce(old.category_id, ''));
END;
