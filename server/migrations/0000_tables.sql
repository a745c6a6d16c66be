CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"subject" text NOT NULL,
	"display_name" text NOT NULL,
	"country" text,
	"default_visibility" text DEFAULT 'private' NOT NULL,
	"units" text DEFAULT 'yd' NOT NULL,
	"starting_index" double precision,
	"computed_index" double precision,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_subject_unique" UNIQUE("subject")
);
--> statement-breakpoint
CREATE TABLE "activities" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"ended_at" timestamp (3) with time zone NOT NULL,
	"distance_m" double precision,
	"path" jsonb,
	"shots" integer,
	"hits" integer,
	"discipline" text,
	"visibility" text DEFAULT 'private' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "catalogue_state" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"sources" text[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "course_records" (
	"key" text PRIMARY KEY NOT NULL,
	"course_id" uuid NOT NULL,
	"record" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "courses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"town" text,
	"nearest_town" text,
	"region" text,
	"country" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"holes" integer NOT NULL,
	"source" text NOT NULL,
	"owner_id" uuid,
	"known_pars" jsonb,
	"listed" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "favourite_courses" (
	"user_id" uuid NOT NULL,
	"course_id" uuid NOT NULL,
	"saved_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "favourite_courses_user_id_course_id_pk" PRIMARY KEY("user_id","course_id")
);
--> statement-breakpoint
CREATE TABLE "tee_sets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"course_id" uuid NOT NULL,
	"name" text NOT NULL,
	"pars" integer[] NOT NULL,
	"rating" double precision,
	"slope" integer,
	"stroke_index" integer[],
	"yardages" integer[],
	"source" text NOT NULL,
	"owner_id" uuid,
	"replaces_id" uuid
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "friendships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"requester_id" uuid NOT NULL,
	"addressee_id" uuid NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"round_id" uuid,
	"trip_id" uuid,
	"hole" integer,
	"kind" text NOT NULL,
	"storage_key" text NOT NULL,
	"thumbnail_key" text,
	"content_type" text NOT NULL,
	"bytes" integer NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"duration_sec" double precision,
	"camera_time" text NOT NULL,
	"signing_secret" uuid DEFAULT gen_random_uuid() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "media_one_album" CHECK (("media"."round_id" is null) <> ("media"."trip_id" is null))
);
--> statement-breakpoint
CREATE TABLE "media_files" (
	"key" text PRIMARY KEY NOT NULL,
	"media_id" uuid,
	"busy_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "connections" (
	"user_id" uuid NOT NULL,
	"server_id" uuid NOT NULL,
	"left_at" timestamp (3) with time zone,
	CONSTRAINT "connections_user_id_server_id_pk" PRIMARY KEY("user_id","server_id")
);
--> statement-breakpoint
CREATE TABLE "servers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seen_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "hole_scores" (
	"round_id" uuid NOT NULL,
	"round_player_id" uuid NOT NULL,
	"hole" integer NOT NULL,
	"strokes" integer,
	"picked_up" boolean DEFAULT false NOT NULL,
	"putts" integer,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"updated_by" uuid,
	"strokes_stamp" text,
	"putts_stamp" text,
	CONSTRAINT "hole_scores_round_id_round_player_id_hole_pk" PRIMARY KEY("round_id","round_player_id","hole"),
	CONSTRAINT "hole_scores_strokes" CHECK ("hole_scores"."strokes" between 1 and 15)
);
--> statement-breakpoint
CREATE TABLE "round_players" (
	"id" uuid PRIMARY KEY NOT NULL,
	"round_id" uuid NOT NULL,
	"seat" integer NOT NULL,
	"user_id" uuid,
	"guest_name" text,
	"trip_member_id" uuid,
	"tee_set_id" uuid NOT NULL,
	"handicap_index" double precision,
	"course_handicap" integer,
	"course_handicap_typed" boolean DEFAULT false NOT NULL,
	"withdrawn" boolean DEFAULT false NOT NULL,
	"visibility" text DEFAULT 'private' NOT NULL,
	"claim_token" text,
	"result" jsonb,
	CONSTRAINT "round_players_claim_token" UNIQUE("claim_token"),
	CONSTRAINT "round_players_in_round" UNIQUE("round_id","id"),
	CONSTRAINT "round_players_one_seat_each" UNIQUE("user_id","round_id"),
	CONSTRAINT "round_players_seat" CHECK ("round_players"."seat" between 1 and 10)
);
--> statement-breakpoint
CREATE TABLE "round_writes" (
	"round_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"author_id" uuid,
	"outcome" text DEFAULT 'applied' NOT NULL,
	"score" jsonb,
	"received_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "round_writes_round_id_id_pk" PRIMARY KEY("round_id","id")
);
--> statement-breakpoint
CREATE TABLE "rounds" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"host_id" uuid NOT NULL,
	"former_host_ids" uuid[] DEFAULT '{}' NOT NULL,
	"course_id" uuid NOT NULL,
	"course_name" text NOT NULL,
	"tee_set_id" uuid NOT NULL,
	"tees" jsonb NOT NULL,
	"date" date NOT NULL,
	"trip_id" uuid,
	"holes" text NOT NULL,
	"start_hole" integer NOT NULL,
	"status" text NOT NULL,
	"visibility" text DEFAULT 'private' NOT NULL,
	"locked_at" timestamp (3) with time zone,
	"incomplete" boolean DEFAULT false NOT NULL,
	"pcc" integer DEFAULT 0 NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "side_games" (
	"id" uuid NOT NULL,
	"round_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"type" text NOT NULL,
	"stake" integer NOT NULL,
	"config" jsonb NOT NULL,
	CONSTRAINT "side_games_round_id_id_pk" PRIMARY KEY("round_id","id")
);
--> statement-breakpoint
CREATE TABLE "wolf_choices" (
	"round_id" uuid NOT NULL,
	"side_game_id" uuid NOT NULL,
	"hole" integer NOT NULL,
	"wolf_player_id" uuid NOT NULL,
	"partner_id" uuid,
	"lone" boolean NOT NULL,
	"stamp" text NOT NULL,
	CONSTRAINT "wolf_choices_round_id_side_game_id_hole_pk" PRIMARY KEY("round_id","side_game_id","hole")
);
--> statement-breakpoint
CREATE TABLE "handicap_records" (
	"user_id" uuid NOT NULL,
	"round_id" uuid NOT NULL,
	"date" date NOT NULL,
	"position" integer NOT NULL,
	"differential" double precision NOT NULL,
	"index_after" double precision,
	"computed_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "handicap_records_user_id_round_id_pk" PRIMARY KEY("user_id","round_id")
);
--> statement-breakpoint
CREATE TABLE "former_line_ups" (
	"id" integer PRIMARY KEY GENERATED BY DEFAULT AS IDENTITY (sequence name "former_line_ups_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"trip_id" uuid NOT NULL,
	"round_id" uuid NOT NULL,
	"setup" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "itinerary_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"trip_id" uuid NOT NULL,
	"day" date NOT NULL,
	"time" text NOT NULL,
	"position" integer,
	"type" text NOT NULL,
	"title" text NOT NULL,
	"place_name" text,
	"lat" double precision,
	"lng" double precision,
	"notes" text,
	"tee_sheet_id" uuid,
	"slot" integer,
	"round_id" uuid,
	"arrival" integer GENERATED BY DEFAULT AS IDENTITY (sequence name "itinerary_items_arrival_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1)
);
--> statement-breakpoint
CREATE TABLE "tee_sheets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"trip_id" uuid NOT NULL,
	"day" date NOT NULL,
	"course_id" uuid NOT NULL,
	"course_name" text NOT NULL,
	"tee_set_id" uuid NOT NULL,
	"tees" jsonb NOT NULL,
	"member_tees" jsonb NOT NULL,
	"holes" text NOT NULL,
	"first_time" text NOT NULL,
	"interval_minutes" integer NOT NULL,
	"games" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "trip_members" (
	"id" uuid PRIMARY KEY NOT NULL,
	"trip_id" uuid NOT NULL,
	"user_id" uuid,
	"guest_name" text,
	"role" text DEFAULT 'member' NOT NULL,
	"status" text NOT NULL,
	"handicap_index" double precision,
	"team" integer,
	"adjustment" integer DEFAULT 0 NOT NULL,
	"adjustment_reason" text DEFAULT '' NOT NULL,
	"arrival" integer GENERATED BY DEFAULT AS IDENTITY (sequence name "trip_members_arrival_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "trip_members_once" UNIQUE("user_id","trip_id")
);
--> statement-breakpoint
CREATE TABLE "trip_posts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"trip_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "trips" (
	"id" uuid PRIMARY KEY NOT NULL,
	"organiser_id" uuid NOT NULL,
	"name" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"location_name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"time_zone" text NOT NULL,
	"visibility" text DEFAULT 'private' NOT NULL,
	"join_token" text,
	"cup_team_names" jsonb,
	"uncounted_days" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "trips_join_token" UNIQUE("join_token")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activities" ADD CONSTRAINT "activities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "courses" ADD CONSTRAINT "courses_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourite_courses" ADD CONSTRAINT "favourite_courses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourite_courses" ADD CONSTRAINT "favourite_courses_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tee_sets" ADD CONSTRAINT "tee_sets_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tee_sets" ADD CONSTRAINT "tee_sets_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_requester_id_users_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "friendships" ADD CONSTRAINT "friendships_addressee_id_users_id_fk" FOREIGN KEY ("addressee_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_round_id_rounds_id_fk" FOREIGN KEY ("round_id") REFERENCES "public"."rounds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_files" ADD CONSTRAINT "media_files_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_server_id_servers_id_fk" FOREIGN KEY ("server_id") REFERENCES "public"."servers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hole_scores" ADD CONSTRAINT "hole_scores_seat" FOREIGN KEY ("round_id","round_player_id") REFERENCES "public"."round_players"("round_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "round_players" ADD CONSTRAINT "round_players_round_id_rounds_id_fk" FOREIGN KEY ("round_id") REFERENCES "public"."rounds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "round_players" ADD CONSTRAINT "round_players_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "round_players" ADD CONSTRAINT "round_players_trip_member_id_trip_members_id_fk" FOREIGN KEY ("trip_member_id") REFERENCES "public"."trip_members"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "round_writes" ADD CONSTRAINT "round_writes_round_id_rounds_id_fk" FOREIGN KEY ("round_id") REFERENCES "public"."rounds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "round_writes" ADD CONSTRAINT "round_writes_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rounds" ADD CONSTRAINT "rounds_host_id_users_id_fk" FOREIGN KEY ("host_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rounds" ADD CONSTRAINT "rounds_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rounds" ADD CONSTRAINT "rounds_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "side_games" ADD CONSTRAINT "side_games_round_id_rounds_id_fk" FOREIGN KEY ("round_id") REFERENCES "public"."rounds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wolf_choices" ADD CONSTRAINT "wolf_choices_game" FOREIGN KEY ("round_id","side_game_id") REFERENCES "public"."side_games"("round_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handicap_records" ADD CONSTRAINT "handicap_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "handicap_records" ADD CONSTRAINT "handicap_records_round_id_rounds_id_fk" FOREIGN KEY ("round_id") REFERENCES "public"."rounds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "former_line_ups" ADD CONSTRAINT "former_line_ups_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "itinerary_items" ADD CONSTRAINT "itinerary_items_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "itinerary_items" ADD CONSTRAINT "itinerary_items_tee_sheet_id_tee_sheets_id_fk" FOREIGN KEY ("tee_sheet_id") REFERENCES "public"."tee_sheets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tee_sheets" ADD CONSTRAINT "tee_sheets_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_members" ADD CONSTRAINT "trip_members_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_members" ADD CONSTRAINT "trip_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_posts" ADD CONSTRAINT "trip_posts_trip_id_trips_id_fk" FOREIGN KEY ("trip_id") REFERENCES "public"."trips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trip_posts" ADD CONSTRAINT "trip_posts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trips" ADD CONSTRAINT "trips_organiser_id_users_id_fk" FOREIGN KEY ("organiser_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "activities_user_id_started_at_id_index" ON "activities" USING btree ("user_id","started_at","id");--> statement-breakpoint
CREATE INDEX "courses_owner_id_index" ON "courses" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "courses_source_index" ON "courses" USING btree ("source");--> statement-breakpoint
CREATE INDEX "tee_sets_course_id_index" ON "tee_sets" USING btree ("course_id");--> statement-breakpoint
CREATE INDEX "tee_sets_owner_id_index" ON "tee_sets" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE UNIQUE INDEX "friendships_pair" ON "friendships" USING btree (least("requester_id", "addressee_id"),greatest("requester_id", "addressee_id"));--> statement-breakpoint
CREATE INDEX "friendships_requester_id_index" ON "friendships" USING btree ("requester_id");--> statement-breakpoint
CREATE INDEX "friendships_addressee_id_index" ON "friendships" USING btree ("addressee_id");--> statement-breakpoint
CREATE INDEX "media_round_id_index" ON "media" USING btree ("round_id");--> statement-breakpoint
CREATE INDEX "media_trip_id_index" ON "media" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "media_owner_id_index" ON "media" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "media_files_media_id_index" ON "media_files" USING btree ("media_id");--> statement-breakpoint
CREATE INDEX "round_players_trip_member_id_index" ON "round_players" USING btree ("trip_member_id");--> statement-breakpoint
CREATE INDEX "round_writes_author_id_index" ON "round_writes" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "rounds_host_id_index" ON "rounds" USING btree ("host_id");--> statement-breakpoint
CREATE INDEX "rounds_trip_id_index" ON "rounds" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "rounds_course_id_index" ON "rounds" USING btree ("course_id");--> statement-breakpoint
CREATE INDEX "handicap_records_user_id_date_position_index" ON "handicap_records" USING btree ("user_id","date","position");--> statement-breakpoint
CREATE INDEX "handicap_records_round_id_index" ON "handicap_records" USING btree ("round_id");--> statement-breakpoint
CREATE INDEX "former_line_ups_trip_id_index" ON "former_line_ups" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "former_line_ups_round_id_index" ON "former_line_ups" USING btree ("round_id");--> statement-breakpoint
CREATE INDEX "itinerary_items_trip_id_index" ON "itinerary_items" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "itinerary_items_tee_sheet_id_index" ON "itinerary_items" USING btree ("tee_sheet_id");--> statement-breakpoint
CREATE INDEX "tee_sheets_trip_id_index" ON "tee_sheets" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "trip_members_trip_id_index" ON "trip_members" USING btree ("trip_id");--> statement-breakpoint
CREATE INDEX "trip_posts_trip_id_created_at_id_index" ON "trip_posts" USING btree ("trip_id","created_at","id");--> statement-breakpoint
CREATE INDEX "trip_posts_author_id_index" ON "trip_posts" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "trips_organiser_id_index" ON "trips" USING btree ("organiser_id");