CREATE TABLE "saved_lanes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"items" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"limits_notifications" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "is_distance_approximate" boolean;--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "rate" double precision GENERATED ALWAYS AS (pay_amount::float8 / distance_km) STORED;--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "pickup_town" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "pickup_leg_km" double precision DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "delivery_town" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "saved_lanes" ADD CONSTRAINT "saved_lanes_id_users_id_fk" FOREIGN KEY ("id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "open_offers_by_town_and_rate" ON "offers" USING btree ("pickup_town","rate","distance_km","pickup_leg_km","origin_lat","origin_lng","required_body_type","weight_kg","id","delivery_town","pickup_to") WHERE "offers"."status" = 'open';--> statement-breakpoint
CREATE INDEX "open_offers_by_far_rate" ON "offers" USING btree (("rate" * "distance_km" / ("distance_km" + 100)),"pickup_town","rate","distance_km","pickup_leg_km","origin_lat","origin_lng","required_body_type","weight_kg","id","pickup_to") WHERE "offers"."status" = 'open';--> statement-breakpoint
CREATE INDEX "unplaced_offers" ON "offers" USING btree ("id") WHERE "offers"."is_distance_approximate" is null;