ALTER TABLE "offers" ADD COLUMN "written_at" timestamp (3) with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
CREATE INDEX "offers_by_writing" ON "offers" USING btree ("written_at");