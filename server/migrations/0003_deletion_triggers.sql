-- What was deleted cannot be made again under the same id. The refusal has the SQLSTATE GL002.

CREATE FUNCTION remember_deleted_id() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO deleted_ids VALUES (md5(TG_TABLE_NAME || OLD.id)::uuid) ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;
--> statement-breakpoint

-- It runs after the insert, which has by then waited for any deletion of that id in flight.
CREATE FUNCTION refuse_deleted_id() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (SELECT FROM deleted_ids WHERE hash = md5(TG_TABLE_NAME || NEW.id)::uuid) THEN
    RAISE EXCEPTION 'That id was deleted' USING ERRCODE = 'GL002';
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint

DO $$
DECLARE
  name text;
BEGIN
  FOREACH name IN ARRAY '{rounds, trips, activities, media}'::text[] LOOP
    EXECUTE format('CREATE TRIGGER remember_deleted AFTER DELETE ON %I FOR EACH ROW EXECUTE FUNCTION remember_deleted_id()', name);
    EXECUTE format('CREATE TRIGGER refuse_deleted AFTER INSERT ON %I FOR EACH ROW EXECUTE FUNCTION refuse_deleted_id()', name);
  END LOOP;
END $$;
--> statement-breakpoint

-- The guard of a locked round's seats runs before their tally is worked out. The result that it comes from stays guarded.
DROP TRIGGER guard ON round_players;
--> statement-breakpoint
CREATE TRIGGER guard BEFORE INSERT OR UPDATE OR DELETE ON round_players FOR EACH ROW
  EXECUTE FUNCTION guard_round_row('user_id', 'guest_name', 'trip_member_id', 'visibility', 'claim_token', 'tally');
