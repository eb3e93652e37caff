CREATE TABLE "exchange_rates" (
	"date" date PRIMARY KEY NOT NULL,
	"usd_ars" numeric NOT NULL,
	"fetched_at" timestamp(3) with time zone NOT NULL
);
