ALTER TABLE "trip_photos" ADD COLUMN "receiver_name" text;--> statement-breakpoint
ALTER TABLE "trip_photos" ADD COLUMN "remarks" text;--> statement-breakpoint
CREATE INDEX "remarked_photos" ON "trip_photos" USING btree ("received_at","service_id") WHERE "trip_photos"."remarks" is not null;