CREATE TABLE "trip_settlements" (
	"id" uuid NOT NULL,
	"service_id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"outcome" text NOT NULL,
	"note" text NOT NULL,
	"author_id" uuid NOT NULL,
	"author_name" text,
	"occurred_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "trip_settlements_service_id_id_pk" PRIMARY KEY("service_id","id")
);
--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "reopened_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "trip_changes" ADD COLUMN "cause" text DEFAULT 'edit' NOT NULL;--> statement-breakpoint
ALTER TABLE "trip_changes" ADD COLUMN "author_id" uuid;--> statement-breakpoint
ALTER TABLE "trip_changes" ADD COLUMN "awaits_driver" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "trip_changes" ADD COLUMN "acknowledged_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "trip_events" ADD COLUMN "author_id" uuid;--> statement-breakpoint
ALTER TABLE "trip_photos" ADD COLUMN "source" text;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "delivered_by" text;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "unsettled_since" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "trip_settlements" ADD CONSTRAINT "trip_settlements_service_id_trips_id_fk" FOREIGN KEY ("service_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_settlements" ADD CONSTRAINT "trip_settlements_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_changes" ADD CONSTRAINT "trip_changes_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_events" ADD CONSTRAINT "trip_events_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "offers_needing_times" ON "offers" USING btree ("created_at","id") WHERE ("offers"."status" = 'open' and "offers"."pickup_to" < "offers"."reopened_at");--> statement-breakpoint
CREATE INDEX "unacknowledged_changes" ON "trip_changes" USING btree ("service_id","occurred_at") WHERE "trip_changes"."awaits_driver";--> statement-breakpoint
CREATE INDEX "unsettled_trips" ON "trips" USING btree ("offer_id") WHERE "trips"."unsettled_since" is not null;--> statement-breakpoint
UPDATE trips SET delivered_by = 'driver' WHERE status = 'delivered';--> statement-breakpoint
UPDATE trip_changes SET awaits_driver = true
WHERE service_id IN (SELECT id FROM trips WHERE ended_at IS NULL);--> statement-breakpoint
-- A load that is still wanted, and whose photos came after someone else cancelled, goes to an agent.
UPDATE trips SET unsettled_since = late.since, version = trips.version + 1
FROM (
	SELECT t.id, min(p.received_at) AS since
	FROM trips t
	JOIN offers o ON o.id = t.offer_id
	JOIN trip_photos p ON p.service_id = t.id AND p.kind <> 'incident' AND p.received_at > t.ended_at
	WHERE t.status = 'cancelled' AND t.cancelled_by <> 'driver' AND (
		(o.status = 'open' AND o.pickup_to > now())
		OR o.id IN (SELECT offer_id FROM trips WHERE ended_at IS NULL))
	GROUP BY t.id
) late WHERE trips.id = late.id;--> statement-breakpoint
UPDATE offers SET status = 'taken', version = version + 1
WHERE status = 'open' AND id IN (SELECT offer_id FROM trips WHERE unsettled_since IS NOT NULL);
