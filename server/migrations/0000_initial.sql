CREATE TABLE "auth_sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "auth_sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "sign_in_codes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"email_hash" text NOT NULL,
	"code_hash" text NOT NULL,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"display_name" text,
	"photo_id" uuid,
	"phone" text,
	"country" text,
	"language" text DEFAULT 'en' NOT NULL,
	"currency" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"event_start_at" timestamp (3) with time zone NOT NULL,
	"user_id" uuid NOT NULL,
	"status" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "seat_assignments" (
	"booking_id" uuid NOT NULL,
	"event_id" uuid NOT NULL,
	"day_index" integer NOT NULL,
	"table_number" integer NOT NULL,
	"seat_number" integer NOT NULL,
	"stack" bigint NOT NULL,
	CONSTRAINT "seat_assignments_booking_id_day_index_pk" PRIMARY KEY("booking_id","day_index")
);
--> statement-breakpoint
CREATE TABLE "clubs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"logo_id" uuid,
	"address" text,
	"latitude" double precision,
	"longitude" double precision,
	"search_text" text NOT NULL,
	"phone" text,
	"hours" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"time_zone" text NOT NULL,
	"country" text NOT NULL,
	"currency" text NOT NULL,
	"is_private" boolean NOT NULL,
	"payment_link" text,
	"rating_sum" integer DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"club_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" text NOT NULL,
	"status" text NOT NULL,
	"search_name" text NOT NULL,
	"requested_at" timestamp (3) with time zone,
	"invite_id" bigint,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "memberships_club_id_user_id_pk" PRIMARY KEY("club_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "event_days" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event_id" uuid NOT NULL,
	"label" text NOT NULL,
	"day_index" integer NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"club_id" uuid NOT NULL,
	"name" text NOT NULL,
	"type" text NOT NULL,
	"mode" text NOT NULL,
	"game" text NOT NULL,
	"status" text NOT NULL,
	"buy_in" bigint NOT NULL,
	"currency" text,
	"start_at" timestamp (3) with time zone NOT NULL,
	"seats_total" integer NOT NULL,
	"seats_taken" integer DEFAULT 0 NOT NULL,
	"starting_stack" bigint,
	"blind_minutes" integer,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "events_start_key" UNIQUE("id","start_at"),
	CONSTRAINT "events_seats_in_range" CHECK ("events"."seats_taken" BETWEEN 0 AND "events"."seats_total")
);
--> statement-breakpoint
CREATE TABLE "images" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"uploader_id" uuid NOT NULL,
	"data" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "invites_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"code" text NOT NULL,
	"club_id" uuid NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone,
	CONSTRAINT "invites_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "notifications_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"payload" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"booking_id" uuid NOT NULL,
	"club_id" uuid NOT NULL,
	"status" text NOT NULL,
	"method" text NOT NULL,
	"provider_ref" text NOT NULL,
	"qr_data" text NOT NULL,
	"amount" bigint NOT NULL,
	"currency" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "payments_bookingId_unique" UNIQUE("booking_id")
);
--> statement-breakpoint
CREATE TABLE "review_reports" (
	"review_id" bigint NOT NULL,
	"reporter_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "review_reports_review_id_reporter_id_pk" PRIMARY KEY("review_id","reporter_id")
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "reviews_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"club_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"stars" integer NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "hands" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "hands_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"table_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"record" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "session_hands" (
	"session_id" uuid NOT NULL,
	"hand_id" bigint NOT NULL,
	CONSTRAINT "session_hands_session_id_hand_id_pk" PRIMARY KEY("session_id","hand_id")
);
--> statement-breakpoint
CREATE TABLE "table_sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"table_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"seat_index" integer NOT NULL,
	"hand_count" integer DEFAULT 0 NOT NULL,
	"net" bigint DEFAULT 0 NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "tables" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"club_id" uuid NOT NULL,
	"event_id" uuid NOT NULL,
	"name" text NOT NULL,
	"mode" text NOT NULL,
	"status" text NOT NULL,
	"state" json NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	"deadline" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tournament_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "tournament_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"event_id" uuid NOT NULL,
	"event_start_at" timestamp (3) with time zone NOT NULL,
	"user_id" uuid NOT NULL,
	"buy_in" bigint NOT NULL,
	"session_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"table_id" uuid,
	"table_number" integer DEFAULT 0 NOT NULL,
	"stack" bigint DEFAULT 0 NOT NULL,
	"place" integer,
	"prize" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chip_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"club_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"amount" bigint NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "ledger_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"club_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"amount" bigint NOT NULL,
	"balance_after" bigint NOT NULL,
	"actor_id" uuid,
	"request_id" uuid,
	"table_id" uuid,
	"session_id" uuid,
	"event_id" uuid,
	"subject_name" text,
	"note" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ledger_entries_requestId_unique" UNIQUE("request_id")
);
--> statement-breakpoint
CREATE TABLE "wallets" (
	"club_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"balance" bigint NOT NULL,
	CONSTRAINT "wallets_club_id_user_id_pk" PRIMARY KEY("club_id","user_id"),
	CONSTRAINT "wallets_balance_not_negative" CHECK ("wallets"."balance" >= 0)
);
--> statement-breakpoint
ALTER TABLE "auth_sessions" ADD CONSTRAINT "auth_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_photo_id_images_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."images"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_event" FOREIGN KEY ("event_id","event_start_at") REFERENCES "public"."events"("id","start_at") ON DELETE no action ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "seat_assignments" ADD CONSTRAINT "seat_assignments_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seat_assignments" ADD CONSTRAINT "seat_assignments_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clubs" ADD CONSTRAINT "clubs_logo_id_images_id_fk" FOREIGN KEY ("logo_id") REFERENCES "public"."images"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_days" ADD CONSTRAINT "event_days_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_booking_id_bookings_id_fk" FOREIGN KEY ("booking_id") REFERENCES "public"."bookings"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_reports" ADD CONSTRAINT "review_reports_review_id_reviews_id_fk" FOREIGN KEY ("review_id") REFERENCES "public"."reviews"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_reports" ADD CONSTRAINT "review_reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hands" ADD CONSTRAINT "hands_table_id_tables_id_fk" FOREIGN KEY ("table_id") REFERENCES "public"."tables"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_hands" ADD CONSTRAINT "session_hands_session_id_table_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."table_sessions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_hands" ADD CONSTRAINT "session_hands_hand_id_hands_id_fk" FOREIGN KEY ("hand_id") REFERENCES "public"."hands"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "table_sessions" ADD CONSTRAINT "table_sessions_table_id_tables_id_fk" FOREIGN KEY ("table_id") REFERENCES "public"."tables"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "table_sessions" ADD CONSTRAINT "table_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tables" ADD CONSTRAINT "tables_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tables" ADD CONSTRAINT "tables_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tournament_entries" ADD CONSTRAINT "tournament_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tournament_entries" ADD CONSTRAINT "tournament_entries_table_id_tables_id_fk" FOREIGN KEY ("table_id") REFERENCES "public"."tables"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tournament_entries" ADD CONSTRAINT "tournament_entries_event" FOREIGN KEY ("event_id","event_start_at") REFERENCES "public"."events"("id","start_at") ON DELETE no action ON UPDATE cascade;--> statement-breakpoint
ALTER TABLE "chip_requests" ADD CONSTRAINT "chip_requests_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chip_requests" ADD CONSTRAINT "chip_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallets" ADD CONSTRAINT "wallets_club_id_clubs_id_fk" FOREIGN KEY ("club_id") REFERENCES "public"."clubs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wallets" ADD CONSTRAINT "wallets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "auth_sessions_user_id_index" ON "auth_sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_email_hash_index" ON "sign_in_codes" USING btree ("email_hash");--> statement-breakpoint
CREATE INDEX "users_photo_id_index" ON "users" USING btree ("photo_id");--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_one_active" ON "bookings" USING btree ("event_id","user_id") WHERE "bookings"."status" IN ('pending', 'paid', 'seated');--> statement-breakpoint
CREATE INDEX "bookings_pending" ON "bookings" USING btree ("expires_at") WHERE "bookings"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "bookings_event_id_created_at_id_index" ON "bookings" USING btree ("event_id","created_at","id");--> statement-breakpoint
CREATE INDEX "bookings_user_id_event_start_at_id_index" ON "bookings" USING btree ("user_id","event_start_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "seat_assignments_one_player" ON "seat_assignments" USING btree ("event_id","day_index","table_number","seat_number");--> statement-breakpoint
CREATE INDEX "clubs_logo_id_index" ON "clubs" USING btree ("logo_id");--> statement-breakpoint
CREATE INDEX "clubs_country_index" ON "clubs" USING btree ("country");--> statement-breakpoint
CREATE INDEX "clubs_location" ON "clubs" USING gist (point("longitude", "latitude"));--> statement-breakpoint
CREATE INDEX "memberships_user_id_index" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "memberships_by_name" ON "memberships" USING btree ("club_id","search_name" COLLATE "und-x-icu","user_id") WHERE "memberships"."status" = 'active';--> statement-breakpoint
CREATE INDEX "memberships_managers" ON "memberships" USING btree ("club_id") WHERE "memberships"."role" = 'manager';--> statement-breakpoint
CREATE INDEX "memberships_requested" ON "memberships" USING btree ("club_id","requested_at","user_id") WHERE "memberships"."status" = 'requested';--> statement-breakpoint
CREATE INDEX "event_days_event_id_day_index_index" ON "event_days" USING btree ("event_id","day_index");--> statement-breakpoint
CREATE INDEX "events_club_id_start_at_index" ON "events" USING btree ("club_id","start_at");--> statement-breakpoint
CREATE INDEX "events_current_by_start" ON "events" USING btree ("start_at","id") WHERE "events"."status" NOT IN ('finished', 'cancelled');--> statement-breakpoint
CREATE INDEX "events_current_by_club" ON "events" USING btree ("club_id","start_at","status") WHERE "events"."status" NOT IN ('finished', 'cancelled');--> statement-breakpoint
CREATE INDEX "events_online_tournaments" ON "events" USING btree ("status") WHERE "events"."mode" = 'online' AND "events"."type" <> 'cash';--> statement-breakpoint
CREATE INDEX "images_uploader_id_index" ON "images" USING btree ("uploader_id");--> statement-breakpoint
CREATE UNIQUE INDEX "invites_one_active" ON "invites" USING btree ("created_by","target_type","target_id") WHERE "invites"."revoked_at" IS NULL;--> statement-breakpoint
CREATE INDEX "invites_active_by_club" ON "invites" USING btree ("club_id","id") WHERE "invites"."revoked_at" IS NULL;--> statement-breakpoint
CREATE INDEX "notifications_user_id_id_index" ON "notifications" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("user_id","id") WHERE "notifications"."read_at" IS NULL;--> statement-breakpoint
CREATE INDEX "payments_club_id_status_index" ON "payments" USING btree ("club_id","status");--> statement-breakpoint
CREATE UNIQUE INDEX "reviews_one_per_club" ON "reviews" USING btree ("user_id","club_id");--> statement-breakpoint
CREATE INDEX "reviews_club_id_id_index" ON "reviews" USING btree ("club_id","id");--> statement-breakpoint
CREATE UNIQUE INDEX "hands_table_number" ON "hands" USING btree ("table_id","number");--> statement-breakpoint
CREATE UNIQUE INDEX "table_sessions_one_open" ON "table_sessions" USING btree ("user_id","table_id") WHERE "table_sessions"."ended_at" IS NULL;--> statement-breakpoint
CREATE INDEX "table_sessions_open_by_start" ON "table_sessions" USING btree ("started_at") WHERE "table_sessions"."ended_at" IS NULL;--> statement-breakpoint
CREATE INDEX "tables_open_cash" ON "tables" USING btree ("club_id") WHERE "tables"."status" = 'open' AND "tables"."mode" = 'cash';--> statement-breakpoint
CREATE INDEX "tables_club_id_status_index" ON "tables" USING btree ("club_id","status");--> statement-breakpoint
CREATE INDEX "tables_event_id_index" ON "tables" USING btree ("event_id");--> statement-breakpoint
CREATE UNIQUE INDEX "tournament_entries_one_per_user" ON "tournament_entries" USING btree ("event_id","user_id");--> statement-breakpoint
CREATE INDEX "tournament_entries_user_id_event_start_at_event_id_index" ON "tournament_entries" USING btree ("user_id","event_start_at","event_id");--> statement-breakpoint
CREATE INDEX "tournament_entries_standings" ON "tournament_entries" USING btree ("event_id","stack" DESC NULLS FIRST,"place","id");--> statement-breakpoint
CREATE UNIQUE INDEX "chip_requests_one_open" ON "chip_requests" USING btree ("club_id","user_id") WHERE "chip_requests"."status" = 'open';--> statement-breakpoint
CREATE INDEX "chip_requests_open" ON "chip_requests" USING btree ("club_id","created_at","id") WHERE "chip_requests"."status" = 'open';--> statement-breakpoint
CREATE INDEX "chip_requests_user_id_club_id_created_at_index" ON "chip_requests" USING btree ("user_id","club_id","created_at");--> statement-breakpoint
CREATE INDEX "ledger_entries_user_id_club_id_id_index" ON "ledger_entries" USING btree ("user_id","club_id","id");--> statement-breakpoint
CREATE INDEX "ledger_entries_club_id_id_index" ON "ledger_entries" USING btree ("club_id","id");--> statement-breakpoint
CREATE INDEX "ledger_entries_adjustments" ON "ledger_entries" USING btree ("club_id","amount") WHERE "ledger_entries"."kind" IN ('credit', 'debit');