CREATE TABLE "benefits" (
	"id" uuid PRIMARY KEY NOT NULL,
	"partner_name" text NOT NULL,
	"category" text NOT NULL,
	"discount_text" text NOT NULL,
	"code" text NOT NULL,
	"instructions" text NOT NULL,
	"valid_until" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "chat_messages" (
	"id" text NOT NULL,
	"thread_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"sender_id" uuid NOT NULL,
	"text" text,
	"media_id" uuid,
	"service_id" uuid,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"written_at" timestamp (3) with time zone,
	CONSTRAINT "chat_messages_thread_id_seq_pk" PRIMARY KEY("thread_id","seq")
);
--> statement-breakpoint
CREATE TABLE "chat_threads" (
	"id" uuid PRIMARY KEY NOT NULL,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"user_read_seq" integer DEFAULT 0 NOT NULL,
	"agent_read_seq" integer DEFAULT 0 NOT NULL,
	"last_message_at" timestamp (3) with time zone NOT NULL,
	"unanswered_since" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "trailers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"plate" text NOT NULL,
	"capacity_kg" integer NOT NULL,
	"registration_photo_id" uuid,
	"status" text NOT NULL,
	"reject_reason" text,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"trailer_type" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "vehicles" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"plate" text NOT NULL,
	"capacity_kg" integer NOT NULL,
	"registration_photo_id" uuid,
	"status" text NOT NULL,
	"reject_reason" text,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"driver_id" uuid,
	"body_type" text NOT NULL,
	"brand" text NOT NULL,
	"model_year" integer NOT NULL,
	"insurance_expiry" date NOT NULL,
	"insurance_photo_id" uuid
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY NOT NULL,
	"uploader_id" uuid NOT NULL,
	"bytes" integer NOT NULL,
	"hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "meta" (
	"key" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"data" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"inserted_in" "xid8" DEFAULT pg_current_xact_id() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"shipper_type" text NOT NULL,
	"shipper_name" text NOT NULL,
	"shipper_phone" text NOT NULL,
	"origin_city" text NOT NULL,
	"origin_department" text,
	"origin_lat" double precision NOT NULL,
	"origin_lng" double precision NOT NULL,
	"dest_city" text NOT NULL,
	"dest_department" text,
	"dest_lat" double precision NOT NULL,
	"dest_lng" double precision NOT NULL,
	"distance_km" double precision NOT NULL,
	"cargo_type" text NOT NULL,
	"cargo_description" text NOT NULL,
	"weight_kg" integer NOT NULL,
	"required_body_type" text NOT NULL,
	"pickup_from" timestamp (3) with time zone NOT NULL,
	"pickup_to" timestamp (3) with time zone NOT NULL,
	"delivery_by" timestamp (3) with time zone NOT NULL,
	"pay_amount" numeric NOT NULL,
	"currency" text NOT NULL,
	"status" text NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"terms_version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"inserted_in" "xid8" DEFAULT pg_current_xact_id() NOT NULL,
	"origin_key" text NOT NULL,
	"origin_department_key" text,
	"dest_key" text NOT NULL,
	"dest_department_key" text,
	"pay_per_km" numeric GENERATED ALWAYS AS (round(pay_amount / distance_km::numeric, 4)) STORED
);
--> statement-breakpoint
CREATE TABLE "ops_log" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "ops_log_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"agent_id" uuid NOT NULL,
	"agent_email" text,
	"method" text NOT NULL,
	"path" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pings" (
	"id" uuid NOT NULL,
	"service_id" uuid NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"speed_kmh" real,
	"accuracy_m" real,
	"mocked" boolean DEFAULT false NOT NULL,
	"after_cancellation" boolean DEFAULT false NOT NULL,
	"recorded_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "pings_service_id_id_pk" PRIMARY KEY("service_id","id")
);
--> statement-breakpoint
CREATE TABLE "positions" (
	"service_id" uuid PRIMARY KEY NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"accuracy_m" real,
	"recorded_at" timestamp (3) with time zone,
	"seen_at" timestamp (3) with time zone,
	"rival" jsonb,
	"revision" integer NOT NULL,
	"heard_at" timestamp (3) with time zone NOT NULL,
	"any_mocked" boolean NOT NULL,
	"any_after_cancellation" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "removed_trip_photos" (
	"service_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "removed_trip_photos_service_id_id_pk" PRIMARY KEY("service_id","id")
);
--> statement-breakpoint
CREATE TABLE "trip_changes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"service_id" uuid NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"occurred_at" timestamp (3) with time zone NOT NULL,
	"fields" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trip_events" (
	"id" uuid NOT NULL,
	"service_id" uuid NOT NULL,
	"status" text NOT NULL,
	"occurred_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "trip_events_service_id_status_pk" PRIMARY KEY("service_id","status")
);
--> statement-breakpoint
CREATE TABLE "trip_photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"service_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"media_id" uuid NOT NULL,
	"taken_at" timestamp (3) with time zone NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"received_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trips" (
	"id" uuid PRIMARY KEY NOT NULL,
	"offer_id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"trailer_id" uuid,
	"status" text NOT NULL,
	"accepted_at" timestamp (3) with time zone NOT NULL,
	"status_changed_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone,
	"cancel_reason" text,
	"cancel_note" text,
	"cancelled_by" text,
	"driver_last_heard_at" timestamp (3) with time zone,
	"version" integer DEFAULT 1 NOT NULL,
	"terms" jsonb NOT NULL,
	"vehicle" jsonb NOT NULL,
	"trailer" jsonb
);
--> statement-breakpoint
CREATE TABLE "applied_saves" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "applied_saves_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone,
	CONSTRAINT "one_session_per_token" UNIQUE("refresh_token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" text,
	"email" text,
	"given_name" text,
	"full_name" text,
	"national_id" text,
	"phone" text,
	"roles" text[] DEFAULT '{}' NOT NULL,
	"licence_number" text,
	"licence_category" text,
	"licence_expiry" date,
	"licence_photo_id" uuid,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "one_user_per_subject" UNIQUE("auth_subject"),
	CONSTRAINT "one_user_per_national_id" UNIQUE("national_id"),
	CONSTRAINT "one_user_per_phone" UNIQUE("phone")
);
--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_thread_id_chat_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."chat_threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_service_id_trips_id_fk" FOREIGN KEY ("service_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_threads" ADD CONSTRAINT "chat_threads_id_users_id_fk" FOREIGN KEY ("id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trailers" ADD CONSTRAINT "trailers_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trailers" ADD CONSTRAINT "trailers_registration_photo_id_media_id_fk" FOREIGN KEY ("registration_photo_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_registration_photo_id_media_id_fk" FOREIGN KEY ("registration_photo_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_insurance_photo_id_media_id_fk" FOREIGN KEY ("insurance_photo_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ops_log" ADD CONSTRAINT "ops_log_agent_id_users_id_fk" FOREIGN KEY ("agent_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "removed_trip_photos" ADD CONSTRAINT "removed_trip_photos_service_id_trips_id_fk" FOREIGN KEY ("service_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_changes" ADD CONSTRAINT "trip_changes_service_id_trips_id_fk" FOREIGN KEY ("service_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_events" ADD CONSTRAINT "trip_events_service_id_trips_id_fk" FOREIGN KEY ("service_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_photos" ADD CONSTRAINT "trip_photos_service_id_trips_id_fk" FOREIGN KEY ("service_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_photos" ADD CONSTRAINT "trip_photos_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_offer_id_offers_id_fk" FOREIGN KEY ("offer_id") REFERENCES "public"."offers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_trailer_id_trailers_id_fk" FOREIGN KEY ("trailer_id") REFERENCES "public"."trailers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applied_saves" ADD CONSTRAINT "applied_saves_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_licence_photo_id_media_id_fk" FOREIGN KEY ("licence_photo_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "one_message_per_id" ON "chat_messages" USING btree ("thread_id","id");--> statement-breakpoint
CREATE INDEX "chat_messages_by_media" ON "chat_messages" USING btree ("media_id");--> statement-breakpoint
CREATE INDEX "chat_threads_unanswered" ON "chat_threads" USING btree ("unanswered_since","id") WHERE "chat_threads"."unanswered_since" is not null;--> statement-breakpoint
CREATE INDEX "chat_threads_answered" ON "chat_threads" USING btree ("last_message_at","id") WHERE "chat_threads"."unanswered_since" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "trailers_approved_plate" ON "trailers" USING btree ("plate") WHERE "trailers"."status" = 'approved' and "trailers"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX "trailers_awaiting_review" ON "trailers" USING btree ("updated_at","id") WHERE "trailers"."status" = 'pending_review' and "trailers"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX "trailers_by_owner" ON "trailers" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "trailers_by_registration_photo" ON "trailers" USING btree ("registration_photo_id");--> statement-breakpoint
CREATE UNIQUE INDEX "vehicles_approved_plate" ON "vehicles" USING btree ("plate") WHERE "vehicles"."status" = 'approved' and "vehicles"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX "vehicles_awaiting_review" ON "vehicles" USING btree ("updated_at","id") WHERE "vehicles"."status" = 'pending_review' and "vehicles"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX "vehicles_by_owner" ON "vehicles" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "vehicles_by_registration_photo" ON "vehicles" USING btree ("registration_photo_id");--> statement-breakpoint
CREATE INDEX "vehicles_by_driver" ON "vehicles" USING btree ("driver_id");--> statement-breakpoint
CREATE INDEX "vehicles_by_insurance_photo" ON "vehicles" USING btree ("insurance_photo_id");--> statement-breakpoint
CREATE INDEX "media_by_uploader" ON "media" USING btree ("uploader_id");--> statement-breakpoint
CREATE INDEX "notifications_by_user" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_by_insertion" ON "notifications" USING btree ("user_id","inserted_in");--> statement-breakpoint
CREATE INDEX "open_offers_by_pickup" ON "offers" USING btree ("pickup_from","id","pickup_to") WHERE "offers"."status" = 'open';--> statement-breakpoint
CREATE INDEX "open_offers_by_origin" ON "offers" USING btree ("origin_key","pickup_from","id","pickup_to") WHERE "offers"."status" = 'open';--> statement-breakpoint
CREATE INDEX "open_offers_by_destination" ON "offers" USING btree ("dest_key","pickup_from","id","pickup_to") WHERE "offers"."status" = 'open';--> statement-breakpoint
CREATE INDEX "open_offers_by_origin_department" ON "offers" USING btree ("origin_department_key","pickup_from","id","pickup_to") WHERE "offers"."status" = 'open';--> statement-breakpoint
CREATE INDEX "open_offers_by_dest_department" ON "offers" USING btree ("dest_department_key","pickup_from","id","pickup_to") WHERE "offers"."status" = 'open';--> statement-breakpoint
CREATE INDEX "open_offers_by_body_type" ON "offers" USING btree ("required_body_type","pickup_from","id","pickup_to") WHERE "offers"."status" = 'open';--> statement-breakpoint
CREATE INDEX "open_offers_by_pay" ON "offers" USING btree ("pay_amount","id","pickup_to") WHERE "offers"."status" = 'open';--> statement-breakpoint
CREATE INDEX "open_offers_by_pay_per_km" ON "offers" USING btree ("pay_per_km","id","pickup_to") WHERE "offers"."status" = 'open';--> statement-breakpoint
CREATE INDEX "open_offers_by_position" ON "offers" USING btree ("origin_lat","origin_lng","id","pickup_to") WHERE "offers"."status" = 'open';--> statement-breakpoint
CREATE INDEX "open_offers_by_insertion" ON "offers" USING btree ("inserted_in","pickup_to") WHERE "offers"."status" = 'open';--> statement-breakpoint
CREATE INDEX "offers_by_age" ON "offers" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "closed_offers_by_age" ON "offers" USING btree ("status","created_at","id") WHERE "offers"."status" <> 'open';--> statement-breakpoint
CREATE INDEX "pings_in_order" ON "pings" USING btree ("service_id","recorded_at");--> statement-breakpoint
CREATE INDEX "trip_changes_by_trip" ON "trip_changes" USING btree ("service_id");--> statement-breakpoint
CREATE INDEX "trip_photos_by_trip" ON "trip_photos" USING btree ("service_id");--> statement-breakpoint
CREATE INDEX "trip_photos_by_media" ON "trip_photos" USING btree ("media_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_live_trip_per_offer" ON "trips" USING btree ("offer_id") WHERE "trips"."status" <> 'cancelled';--> statement-breakpoint
CREATE UNIQUE INDEX "one_active_trip_per_vehicle" ON "trips" USING btree ("vehicle_id") WHERE "trips"."status" in ('assigned', 'en_route_pickup', 'loading', 'in_transit');--> statement-breakpoint
CREATE UNIQUE INDEX "one_active_trip_per_trailer" ON "trips" USING btree ("trailer_id") WHERE "trips"."status" in ('assigned', 'en_route_pickup', 'loading', 'in_transit');--> statement-breakpoint
CREATE UNIQUE INDEX "one_running_trip_per_driver" ON "trips" USING btree ("driver_id") WHERE "trips"."status" in ('en_route_pickup', 'loading', 'in_transit');--> statement-breakpoint
CREATE INDEX "trips_by_driver" ON "trips" USING btree ("driver_id","status_changed_at","id");--> statement-breakpoint
CREATE INDEX "trips_by_owner" ON "trips" USING btree ("owner_id","status_changed_at","id");--> statement-breakpoint
CREATE INDEX "active_trips_by_driver" ON "trips" USING btree ("driver_id") WHERE "trips"."status" in ('assigned', 'en_route_pickup', 'loading', 'in_transit');--> statement-breakpoint
CREATE INDEX "active_trips_by_owner" ON "trips" USING btree ("owner_id") WHERE "trips"."status" in ('assigned', 'en_route_pickup', 'loading', 'in_transit');--> statement-breakpoint
CREATE INDEX "trips_by_end" ON "trips" USING btree ("ended_at","id") WHERE "trips"."ended_at" is not null;--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_by_revocation" ON "sessions" USING btree ("revoked_at");--> statement-breakpoint
CREATE INDEX "users_by_licence_photo" ON "users" USING btree ("licence_photo_id");