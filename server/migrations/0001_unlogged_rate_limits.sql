-- The counters are disposable, so they skip the write-ahead log.
ALTER TABLE "rate_limit_counters" SET UNLOGGED;
