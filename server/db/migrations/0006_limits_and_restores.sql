CREATE TABLE "limit_hits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"count" integer DEFAULT 1 NOT NULL,
	"first_at" timestamp (3) with time zone NOT NULL,
	"last_at" timestamp (3) with time zone NOT NULL,
	"cleared_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "server_runs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"quiet_since" timestamp (3) with time zone NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"alive_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "unplaced_photos" (
	"user_id" uuid NOT NULL,
	"work_id" text NOT NULL,
	"media_id" uuid NOT NULL,
	CONSTRAINT "unplaced_photos_user_id_work_id_media_id_pk" PRIMARY KEY("user_id","work_id","media_id")
);
--> statement-breakpoint
CREATE TABLE "unplaced_work" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"case_id" uuid NOT NULL,
	"type" text NOT NULL,
	"payload" jsonb NOT NULL,
	"reason" text NOT NULL,
	"made_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone,
	CONSTRAINT "unplaced_work_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "removed_trip_photos" ADD COLUMN "noted_at" timestamp (3) with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "applied_saves" ADD COLUMN "noted_at" timestamp (3) with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "limit_hits" ADD CONSTRAINT "limit_hits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unplaced_photos" ADD CONSTRAINT "unplaced_photos_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unplaced_photos" ADD CONSTRAINT "unplaced_photos_work_fk" FOREIGN KEY ("user_id","work_id") REFERENCES "public"."unplaced_work"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unplaced_work" ADD CONSTRAINT "unplaced_work_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "one_open_hit_per_limit" ON "limit_hits" USING btree ("user_id","kind") WHERE "limit_hits"."cleared_at" is null;--> statement-breakpoint
CREATE INDEX "limit_hits_by_user" ON "limit_hits" USING btree ("user_id","cleared_at");--> statement-breakpoint
CREATE INDEX "unplaced_photos_by_media" ON "unplaced_photos" USING btree ("media_id");--> statement-breakpoint
CREATE INDEX "open_unplaced_work" ON "unplaced_work" USING btree ("case_id","received_at") WHERE "unplaced_work"."closed_at" is null;