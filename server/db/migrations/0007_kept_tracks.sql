CREATE TABLE "tracks" (
	"service_id" uuid NOT NULL,
	"is_whole" boolean NOT NULL,
	"through" timestamp (3) with time zone NOT NULL,
	"track" json NOT NULL,
	CONSTRAINT "tracks_service_id_is_whole_through_pk" PRIMARY KEY("service_id","is_whole","through")
);
--> statement-breakpoint
ALTER TABLE "positions" ADD COLUMN "odometer" text;--> statement-breakpoint
ALTER TABLE "positions" ADD COLUMN "distance_km" double precision DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "positions" ADD COLUMN "stopped_since" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "positions" ADD COLUMN "last_fix_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "positions" ADD COLUMN "changed_from" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "tracks" ADD CONSTRAINT "tracks_service_id_positions_service_id_fk" FOREIGN KEY ("service_id") REFERENCES "public"."positions"("service_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "positions" DROP COLUMN "rival";--> statement-breakpoint
-- The server makes each stored trip's track soon after it starts, or when the trip is read.
UPDATE "positions" SET "changed_from" = 'epoch', "last_fix_at" = "seen_at";
