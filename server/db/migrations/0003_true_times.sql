DROP INDEX "pings_in_order";--> statement-breakpoint
ALTER TABLE "pings" ADD COLUMN "at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "pings" ADD COLUMN "clock_offset" bigint;--> statement-breakpoint
ALTER TABLE "pings" ADD COLUMN "session_id" uuid;--> statement-breakpoint
ALTER TABLE "pings" ADD COLUMN "is_doubtful" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "pings" ADD COLUMN "counts" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "positions" ADD COLUMN "at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "positions" ADD COLUMN "any_doubtful" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "positions" ADD COLUMN "clock_offset" bigint;--> statement-breakpoint
ALTER TABLE "positions" ADD COLUMN "judged_version" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "trip_events" ADD COLUMN "at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "trip_events" ADD COLUMN "is_doubtful" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "trip_events" ADD COLUMN "untimed_by" uuid;--> statement-breakpoint
ALTER TABLE "trip_photos" ADD COLUMN "at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "trip_photos" ADD COLUMN "is_doubtful" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "turns" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "tracking_version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
-- What is known of each stored trip's clock: how far off it was at its latest position.
CREATE TEMPORARY TABLE "last_offsets" AS
SELECT "service_id", "heard_at", "seen_at" - "recorded_at" AS "behind" FROM "positions"
WHERE NOT "any_mocked" AND abs(extract(epoch FROM "seen_at" - "recorded_at")) > 120;--> statement-breakpoint
CREATE TEMPORARY TABLE "tap_times" AS
WITH "tap" AS (
  SELECT "service_id", "id", "status", "occurred_at" AS "shown", "received_at" FROM "trip_events"
  UNION ALL SELECT "service_id", "id", NULL, "taken_at", "received_at" FROM "trip_photos"
), "corrected" AS (
  SELECT "tap".*, "accepted_at", "behind" IS NOT NULL AS "was_off",
    CASE WHEN abs(extract(epoch FROM "received_at" - "shown")) <= 120 THEN "shown"
      ELSE "shown" + coalesce("behind", '0') END AS "reading"
  FROM "tap" JOIN "trips" ON "trips"."id" = "service_id" LEFT JOIN "last_offsets" USING ("service_id")
), "checked" AS (
  SELECT *, abs(extract(epoch FROM "received_at" - "reading")) <= 120 AS "came_at_once",
    "reading" BETWEEN "accepted_at" - interval '2 minutes' AND "received_at" + interval '2 minutes' AS "fits"
  FROM "corrected"
)
SELECT "service_id", "id", "status", "came_at_once",
  CASE WHEN "fits" THEN least(greatest("reading", "accepted_at"), "received_at") ELSE "received_at" END AS "at",
  NOT "fits" OR ("was_off" AND NOT "came_at_once") AS "is_doubtful"
FROM "checked";--> statement-breakpoint
UPDATE "trip_photos" SET "at" = "tap"."at", "is_doubtful" = "tap"."is_doubtful"
FROM "tap_times" "tap" WHERE "tap"."status" IS NULL AND "tap"."id" = "trip_photos"."id";--> statement-breakpoint
-- Steps keep their order. Of two that contradict each other, one that came at once is believed.
UPDATE "trip_events" SET
  "at" = least("step"."latest_so_far", "trip_events"."received_at"),
  "is_doubtful" = "step"."is_doubtful" OR (NOT "came_at_once" AND (
    "latest_so_far" > "step"."at" + interval '2 minutes' OR "earliest_to_come" < "step"."at" - interval '2 minutes'))
FROM (
  SELECT "tap_times".*,
    max("at") OVER (PARTITION BY "service_id" ORDER BY "place") AS "latest_so_far",
    min("at") OVER (PARTITION BY "service_id" ORDER BY "place" DESC) AS "earliest_to_come"
  FROM "tap_times",
    array_position('{assigned,en_route_pickup,loading,in_transit,delivered,cancelled}', "status") "place"
  WHERE "status" IS NOT NULL
) "step"
WHERE ("step"."service_id", "step"."status") = ("trip_events"."service_id", "trip_events"."status");--> statement-breakpoint
UPDATE "trips" SET "status_changed_at" = "step"."at" FROM "trip_events" "step"
WHERE ("step"."service_id", "step"."status") = ("trips"."id", "trips"."status")
  AND "status_changed_at" <> "step"."at";--> statement-breakpoint
UPDATE "positions" SET "at" = "seen_at";--> statement-breakpoint
-- Batches that keep arriving equally late or early show a wrong clock, not a backlog. The server
-- works out the pings' true times from these offsets when their trip is next read.
WITH "batch" AS (
  SELECT "service_id", "received_at", "received_at" - max("recorded_at") AS "delay", bool_or("mocked") AS "mocked"
  FROM "pings" GROUP BY 1, 2
), "compared" AS (
  SELECT *, NOT "mocked" AND abs(extract(epoch FROM "delay")) > 120 AND (
    (abs(extract(epoch FROM "delay" - lag("delay") OVER "in_turn")) <= 60
      AND "received_at" - lag("received_at") OVER "in_turn" > '30 seconds') OR
    (abs(extract(epoch FROM "delay" - lead("delay") OVER "in_turn")) <= 60
      AND lead("received_at") OVER "in_turn" - "received_at" > '30 seconds')) AS "is_steady"
  FROM "batch" WINDOW "in_turn" AS (PARTITION BY "service_id" ORDER BY "received_at")
)
UPDATE "pings" SET "at" = "recorded_at",
  "is_doubtful" = coalesce("recorded_at" < "accepted_at" - interval '1 day', false),
  "clock_offset" = 1000 * extract(epoch FROM
    CASE WHEN "is_steady" THEN "delay" WHEN "heard_at" = "pings"."received_at" THEN "behind" ELSE '0' END)
FROM "compared" LEFT JOIN "last_offsets" USING ("service_id") LEFT JOIN "trips" ON "trips"."id" = "compared"."service_id"
WHERE ("compared"."service_id", "compared"."received_at") = ("pings"."service_id", "pings"."received_at");--> statement-breakpoint
DROP TABLE "last_offsets", "tap_times";--> statement-breakpoint
ALTER TABLE "pings" ALTER COLUMN "at" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "trip_events" ALTER COLUMN "at" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "trip_photos" ALTER COLUMN "at" SET NOT NULL;--> statement-breakpoint
CREATE INDEX "pings_in_order" ON "pings" USING btree ("service_id","at");