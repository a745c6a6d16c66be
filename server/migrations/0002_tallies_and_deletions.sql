CREATE TABLE "deleted_ids" (
	"hash" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "given_up_seats" (
	"user_id" uuid NOT NULL,
	"round_player_id" uuid NOT NULL,
	"name" text NOT NULL,
	CONSTRAINT "given_up_seats_user_id_round_player_id_pk" PRIMARY KEY("user_id","round_player_id")
);
--> statement-breakpoint
DROP INDEX "rounds_host_id_index";--> statement-breakpoint
ALTER TABLE "round_players" ADD COLUMN "tally" integer[] GENERATED ALWAYS AS (case when result is not null then array[(result #>> '{holesPlayed}')::integer, (result #>> '{gross}')::integer, (result #>> '{pickedUp}')::boolean::integer, (result #>> '{putts}')::integer, (result #>> '{byPar,3,holes}')::integer, (result #>> '{byPar,3,strokes}')::integer, (result #>> '{byPar,4,holes}')::integer, (result #>> '{byPar,4,strokes}')::integer, (result #>> '{byPar,5,holes}')::integer, (result #>> '{byPar,5,strokes}')::integer] end) STORED;--> statement-breakpoint
ALTER TABLE "given_up_seats" ADD CONSTRAINT "given_up_seats_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "given_up_seats" ADD CONSTRAINT "given_up_seats_round_player_id_round_players_id_fk" FOREIGN KEY ("round_player_id") REFERENCES "public"."round_players"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "given_up_seats_round_player_id_index" ON "given_up_seats" USING btree ("round_player_id");--> statement-breakpoint
CREATE INDEX "round_players_tallies" ON "round_players" USING btree ("user_id","round_id","visibility","tally");--> statement-breakpoint
CREATE INDEX "rounds_host_id_course_id_id_index" ON "rounds" USING btree ("host_id","course_id","id");--> statement-breakpoint
CREATE INDEX "rounds_headings" ON "rounds" USING btree ("id","status","date","created_at","host_id","visibility","course_id","course_name");