CREATE TABLE "trip_marks" (
	"id" uuid NOT NULL,
	"service_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"occurred_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"is_doubtful" boolean DEFAULT false NOT NULL,
	CONSTRAINT "trip_marks_service_id_kind_pk" PRIMARY KEY("service_id","kind")
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"service_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"kind" text NOT NULL,
	"effect" numeric NOT NULL,
	"stop" text,
	"entry_id" uuid,
	"note" text,
	"author_id" uuid,
	"author_name" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ledgers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"currency" text NOT NULL,
	"pay" numeric DEFAULT '0' NOT NULL,
	"extras" numeric DEFAULT '0' NOT NULL,
	"waiting" numeric DEFAULT '0' NOT NULL,
	"deductions" numeric DEFAULT '0' NOT NULL,
	"total" numeric DEFAULT '0' NOT NULL,
	"paid" numeric DEFAULT '0' NOT NULL,
	"balance" numeric DEFAULT '0' NOT NULL,
	"ended_on" date,
	"due_on" date,
	"free_until" timestamp (3) with time zone,
	"proposed_since" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "trip_marks" ADD CONSTRAINT "trip_marks_service_id_trips_id_fk" FOREIGN KEY ("service_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_service_id_trips_id_fk" FOREIGN KEY ("service_id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledgers" ADD CONSTRAINT "ledgers_id_trips_id_fk" FOREIGN KEY ("id") REFERENCES "public"."trips"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledgers" ADD CONSTRAINT "ledgers_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "ledger_entries_in_order" ON "ledger_entries" USING btree ("service_id","seq");--> statement-breakpoint
CREATE INDEX "ledgers_by_owner" ON "ledgers" USING btree ("owner_id","ended_on","id");--> statement-breakpoint
CREATE INDEX "owed_ledgers" ON "ledgers" USING btree (coalesce("due_on", "ended_on"),"id") WHERE "ledgers"."ended_on" is not null and "ledgers"."balance" > 0;--> statement-breakpoint
CREATE INDEX "overpaid_ledgers" ON "ledgers" USING btree ("ended_on","id") WHERE "ledgers"."ended_on" is not null and "ledgers"."balance" < 0;--> statement-breakpoint
CREATE INDEX "waiting_ledgers" ON "ledgers" USING btree ("free_until") WHERE "ledgers"."free_until" is not null;--> statement-breakpoint
CREATE INDEX "proposing_ledgers" ON "ledgers" USING btree ("proposed_since","id") WHERE "ledgers"."proposed_since" is not null;--> statement-breakpoint
-- Services under way get an account with their present pay. Those that have ended get none.
INSERT INTO ledger_entries (id, service_id, seq, kind, effect, created_at)
SELECT gen_random_uuid(), id, 1, 'pay', (terms ->> 'payAmount')::numeric, accepted_at
FROM trips WHERE ended_at IS NULL;
--> statement-breakpoint
INSERT INTO ledgers (id, owner_id, vehicle_id, currency, pay, total, balance)
SELECT trips.id, owner_id, vehicle_id, terms ->> 'currency', effect, effect, effect
FROM trips JOIN ledger_entries ON service_id = trips.id;
