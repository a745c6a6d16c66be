-- A locked round is frozen by the database itself. Every refusal has the SQLSTATE GL001.

CREATE FUNCTION refuse_locked_round() RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'The round is locked' USING ERRCODE = 'GL001';
END $$;
--> statement-breakpoint

-- Guards a row that belongs to a round. The arguments name the columns that may still change after the lock.
-- Reading the round FOR NO KEY UPDATE waits for a lock in flight; a plain read would let a write slip in after it.
CREATE FUNCTION guard_round_row() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  locked boolean;
BEGIN
  IF TG_OP = 'UPDATE' AND NEW.round_id <> OLD.round_id THEN
    RAISE EXCEPTION 'A row cannot move to another round';
  END IF;
  SELECT status = 'locked' INTO locked FROM rounds WHERE id = coalesce(NEW.round_id, OLD.round_id) FOR NO KEY UPDATE;
  IF locked AND (TG_OP <> 'UPDATE' OR TG_NARGS = 0 OR to_jsonb(NEW) - TG_ARGV <> to_jsonb(OLD) - TG_ARGV) THEN
    PERFORM refuse_locked_round();
  END IF;
  IF TG_OP = 'DELETE' THEN
    RETURN OLD;
  END IF;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER guard BEFORE INSERT OR UPDATE OR DELETE ON hole_scores
  FOR EACH ROW EXECUTE FUNCTION guard_round_row('updated_by');
--> statement-breakpoint
CREATE TRIGGER guard BEFORE INSERT OR UPDATE OR DELETE ON round_players
  FOR EACH ROW EXECUTE FUNCTION guard_round_row('user_id', 'guest_name', 'trip_member_id', 'visibility', 'claim_token');
--> statement-breakpoint
CREATE TRIGGER guard BEFORE INSERT OR UPDATE OR DELETE ON side_games FOR EACH ROW EXECUTE FUNCTION guard_round_row();
--> statement-breakpoint
CREATE TRIGGER guard BEFORE INSERT OR UPDATE OR DELETE ON wolf_choices FOR EACH ROW EXECUTE FUNCTION guard_round_row();
--> statement-breakpoint

CREATE FUNCTION guard_locked_round() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  free text[] := '{version, host_id, former_host_ids, trip_id, visibility, note, pcc, tees}';
BEGIN
  IF TG_OP = 'DELETE' THEN
    IF EXISTS (SELECT FROM round_players WHERE round_id = OLD.id AND user_id <> OLD.host_id) THEN
      PERFORM refuse_locked_round();
    END IF;
    RETURN OLD;
  END IF;
  -- A tee may gain the rating or slope that it lacked, and nothing else.
  IF to_jsonb(NEW) - free <> to_jsonb(OLD) - free OR EXISTS (
    SELECT FROM ROWS FROM (jsonb_array_elements(OLD.tees), jsonb_array_elements(NEW.tees)) AS tee(was, now)
    WHERE was - 'rating' - 'slope' IS DISTINCT FROM now - 'rating' - 'slope' OR NOT now @> jsonb_strip_nulls(was)
  ) THEN
    PERFORM refuse_locked_round();
  END IF;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER guard BEFORE UPDATE OR DELETE ON rounds
  FOR EACH ROW WHEN (OLD.status = 'locked') EXECUTE FUNCTION guard_locked_round();
--> statement-breakpoint

-- TRUNCATE fires no row triggers. Emptying any table of a round cascades to one of these two.
CREATE FUNCTION guard_truncate() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (SELECT FROM rounds WHERE status = 'locked') THEN
    PERFORM refuse_locked_round();
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER guard_truncate BEFORE TRUNCATE ON hole_scores EXECUTE FUNCTION guard_truncate();
--> statement-breakpoint
CREATE TRIGGER guard_truncate BEFORE TRUNCATE ON wolf_choices EXECUTE FUNCTION guard_truncate();
--> statement-breakpoint

-- Stores a batch of score writes and the cells that they changed, in one round trip and one transaction.
-- It answers false, and stores nothing, when the round is no longer at the version that the cells were merged from.
CREATE FUNCTION save_scores(target uuid, read_version integer, author uuid, writes jsonb, cells jsonb)
RETURNS boolean LANGUAGE plpgsql AS $$
BEGIN
  UPDATE rounds SET version = version + 1, status = 'in_progress'
  WHERE id = target AND version = read_version AND status <> 'locked';
  IF NOT FOUND THEN
    RETURN false;
  END IF;
  INSERT INTO round_writes (round_id, id, author_id, outcome, score)
  SELECT target, (w.score ->> 'id')::uuid, author, w.outcome, w.score
  FROM jsonb_to_recordset(writes) AS w(outcome text, score jsonb);
  INSERT INTO hole_scores
    (round_id, round_player_id, hole, strokes, picked_up, putts, updated_at, updated_by, strokes_stamp, putts_stamp)
  SELECT target, c.* FROM jsonb_to_recordset(cells) AS c(
    "roundPlayerId" uuid, hole integer, strokes integer, "pickedUp" boolean, putts integer,
    "updatedAt" timestamptz, "updatedBy" uuid, "strokesStamp" text, "puttsStamp" text)
  ON CONFLICT (round_id, round_player_id, hole) DO UPDATE SET
    strokes = excluded.strokes, picked_up = excluded.picked_up, putts = excluded.putts,
    updated_at = excluded.updated_at, updated_by = excluded.updated_by,
    strokes_stamp = excluded.strokes_stamp, putts_stamp = excluded.putts_stamp;
  RETURN true;
END $$;
