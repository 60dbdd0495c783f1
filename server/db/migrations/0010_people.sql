DROP INDEX "trailers_approved_plate";--> statement-breakpoint
DROP INDEX "vehicles_approved_plate";--> statement-breakpoint
ALTER TABLE "trailers" ADD COLUMN "keeps_plate" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "vehicles" ADD COLUMN "keeps_plate" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "vehicles" ADD COLUMN "invited_id" uuid;--> statement-breakpoint
ALTER TABLE "vehicles" ADD COLUMN "invited_phone" text;--> statement-breakpoint
ALTER TABLE "trips" ADD COLUMN "driver_name" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "consents" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "suspended_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "suspension_note" text;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_invited_id_users_id_fk" FOREIGN KEY ("invited_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "vehicles_by_invited" ON "vehicles" USING btree ("invited_id");--> statement-breakpoint
CREATE UNIQUE INDEX "trailers_approved_plate" ON "trailers" USING btree ("plate") WHERE ("trailers"."status" = 'approved' or "trailers"."keeps_plate") and "trailers"."deleted_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "vehicles_approved_plate" ON "vehicles" USING btree ("plate") WHERE ("vehicles"."status" = 'approved' or "vehicles"."keeps_plate") and "vehicles"."deleted_at" is null;--> statement-breakpoint
UPDATE trips SET driver_name = users.full_name FROM users WHERE users.id = trips.driver_id;
--> statement-breakpoint
-- A vehicle in review holds its plate if that was its last verdict's, and nobody has it since.
UPDATE vehicles SET keeps_plate = true WHERE id IN (
	SELECT DISTINCT ON (r.plate) r.id
	FROM vehicles r
	JOIN (
		SELECT DISTINCT ON (data ->> 'id') data, created_at FROM notifications
		WHERE kind = 'vehicle_reviewed' ORDER BY data ->> 'id', created_at DESC
	) verdict ON verdict.data ->> 'id' = r.id::text
	WHERE r.status = 'pending_review' AND r.deleted_at IS NULL
		AND verdict.data ->> 'status' = 'approved' AND verdict.data ->> 'plate' = r.plate
		AND r.plate NOT IN (SELECT plate FROM vehicles WHERE status = 'approved' AND deleted_at IS NULL)
	ORDER BY r.plate, verdict.created_at DESC);
--> statement-breakpoint
-- A trailer in review holds its plate if that was its last verdict's, and nobody has it since.
UPDATE trailers SET keeps_plate = true WHERE id IN (
	SELECT DISTINCT ON (r.plate) r.id
	FROM trailers r
	JOIN (
		SELECT DISTINCT ON (data ->> 'id') data, created_at FROM notifications
		WHERE kind = 'trailer_reviewed' ORDER BY data ->> 'id', created_at DESC
	) verdict ON verdict.data ->> 'id' = r.id::text
	WHERE r.status = 'pending_review' AND r.deleted_at IS NULL
		AND verdict.data ->> 'status' = 'approved' AND verdict.data ->> 'plate' = r.plate
		AND r.plate NOT IN (SELECT plate FROM trailers WHERE status = 'approved' AND deleted_at IS NULL)
	ORDER BY r.plate, verdict.created_at DESC);
