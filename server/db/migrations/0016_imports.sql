CREATE TABLE "sheet_layouts" (
	"shipper_key" text PRIMARY KEY NOT NULL,
	"shipper_name" text NOT NULL,
	"matches" jsonb NOT NULL,
	"common" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "offers" ADD COLUMN "import_key" text;--> statement-breakpoint
CREATE UNIQUE INDEX "offers_by_import_key" ON "offers" USING btree ("import_key") WHERE "offers"."import_key" is not null;--> statement-breakpoint
CREATE INDEX "offers_by_customer_reference" ON "offers" USING btree (lower("customer_reference")) WHERE "offers"."customer_reference" is not null;