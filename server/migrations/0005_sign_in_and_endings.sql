ALTER TABLE "sign_in_codes" DROP CONSTRAINT "sign_in_codes_pkey", DROP COLUMN "tries";
--> statement-breakpoint
CREATE TABLE "access_endings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"ending" jsonb NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "access_endings" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "position" bigint PRIMARY KEY NOT NULL GENERATED ALWAYS AS IDENTITY (sequence name "sign_in_codes_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1);--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "applicant_hash" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "access_endings" ADD CONSTRAINT "access_endings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "access_endings_by_user" ON "access_endings" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_by_address" ON "sign_in_codes" USING btree ("address_hash");
--> statement-breakpoint
-- A sliding token lasts 90 days from its last use, and a staff member's 12 hours. Hours take no notice of summer time.
CREATE FUNCTION token_life(slides boolean) RETURNS interval LANGUAGE sql IMMUTABLE
AS $$ SELECT interval '1 hour' * CASE WHEN slides THEN 90 * 24 ELSE 12 END $$;
--> statement-breakpoint
-- True of a time that was stored by a clock which ran ahead. Machines that share the database may differ a little.
CREATE FUNCTION is_future(stored timestamptz, at timestamptz) RETURNS boolean LANGUAGE sql STABLE
AS $$ SELECT stored > at + interval '5 minutes' $$;
--> statement-breakpoint
-- Whose token this is. `refusal` is null, or the API's error code. A sliding token is renewed at most once a day.
CREATE OR REPLACE FUNCTION identify(
  token_hash text, at timestamptz,
  OUT refusal text, OUT user_id uuid, OUT user_role text, OUT facility_id uuid
) LANGUAGE plpgsql AS $$
DECLARE
  token record;
BEGIN
  SELECT t.expires_at, t.slides, t.deletion_id, u.id, u.role, u.facility_id INTO token
  FROM tokens t LEFT JOIN users u ON u.id = t.user_id WHERE t.hash = token_hash;

  IF token.deletion_id IS NOT NULL THEN
    refusal := 'accountDeleted';
  ELSIF token.id IS NULL OR token.expires_at <= at
    OR (NOT token.slides AND is_future(token.expires_at - token_life(false), at)) THEN
    refusal := 'unauthenticated';
  ELSE
    user_id := token.id;
    user_role := token.role;
    facility_id := token.facility_id;
    IF token.slides AND token.expires_at < at + token_life(true) - interval '24 hours' THEN
      UPDATE tokens SET expires_at = at + token_life(true) WHERE hash = token_hash AND slides;
    END IF;
  END IF;
END $$;
--> statement-breakpoint
-- A whole upload in one round trip: token, role, consent, rate, insert. `refusal` is null, or the API's error code.
-- The patient's row stays locked until the commit, so positions and times of receipt rise in order of commit,
-- and no session gets past a withdrawal.
CREATE OR REPLACE FUNCTION store_session(
  token_hash text, at timestamptz, daily_limit integer,
  session_id uuid, owner_id uuid, task text, started timestamptz, content_hash text, content text,
  OUT refusal text, OUT received_at text
) LANGUAGE plpgsql AS $$
DECLARE
  caller record := identify(token_hash, at);
  patient record;
  acting text;
  receipt timestamptz;
  that_day integer;
BEGIN
  IF caller.refusal IS NOT NULL OR caller.user_role IS DISTINCT FROM 'patient' OR caller.user_id <> owner_id THEN
    refusal := coalesce(caller.refusal, 'forbidden');
    RETURN;
  END IF;
  acting := act_as(caller.user_id, caller.user_role, caller.facility_id);

  SELECT received_count, last_received_at, received_that_day INTO patient
  FROM patients WHERE user_id = owner_id AND sharing FOR NO KEY UPDATE;
  IF NOT FOUND THEN
    refusal := 'consentRequired';
    RETURN;
  END IF;

  receipt := CASE WHEN is_future(patient.last_received_at, at) THEN at
    ELSE greatest(at, patient.last_received_at + interval '1 millisecond') END;
  that_day := CASE WHEN (patient.last_received_at AT TIME ZONE 'UTC')::date = (receipt AT TIME ZONE 'UTC')::date
    THEN patient.received_that_day + 1 ELSE 1 END;
  IF that_day > daily_limit THEN
    refusal := 'tooManyRequests';
    RETURN;
  END IF;

  received_at := to_char(receipt AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');
  INSERT INTO sessions (id, patient_id, position, task_type, started_at, sent_hash, document)
  VALUES (session_id, owner_id, patient.received_count + 1, task, started, content_hash,
    '{"receivedAt":"' || received_at || '",' || substr(content, 2))
  ON CONFLICT (id) DO NOTHING;

  IF FOUND THEN
    UPDATE patients SET received_count = received_count + 1, last_received_at = receipt, received_that_day = that_day,
      summary_stale = true
    WHERE user_id = owner_id;
  ELSIF EXISTS (SELECT FROM sessions WHERE id = session_id AND patient_id = owner_id AND sent_hash = content_hash) THEN
    refusal := 'duplicateSession';
  ELSE
    refusal := 'sessionClash';
  END IF;
END $$;
--> statement-breakpoint
-- Opens a patient's record to the calling clinician for the rest of the transaction, and logs the visit.
-- False if the patient does not share with the caller's facility. It runs under row-level security.
CREATE OR REPLACE FUNCTION open_record(patient uuid, doing text, instant timestamptz) RETURNS boolean LANGUAGE plpgsql AS $$
DECLARE
  -- A visit ends after this long without a look at the record.
  since timestamptz := instant - interval '30 minutes';
  visit record;
BEGIN
  PERFORM set_config('caller.record', user_id::text, true)
  FROM patients WHERE user_id = patient AND sharing AND facility_id = caller_facility();
  IF NOT FOUND THEN
    RETURN false;
  END IF;

  -- A screen opens with several requests at once. Those that find no visit take turns and look again.
  FOR attempt IN 1..2 LOOP
    SELECT id, last_seen_at INTO visit FROM access_log
    WHERE patient_id = patient AND viewer_id = caller_id() AND action = doing AND last_seen_at > since
      AND NOT is_future(last_seen_at, instant);
    EXIT WHEN FOUND;
    PERFORM pg_advisory_xact_lock(hashtext(patient::text), hashtext(caller_id()::text));
  END LOOP;

  IF visit.id IS NULL THEN
    INSERT INTO access_log (patient_id, viewer_id, viewer_name, facility_name, action, at, last_seen_at)
    SELECT patient, u.id, u.display_name, f.name, doing, instant, instant
    FROM users u JOIN facilities f ON f.id = u.facility_id WHERE u.id = caller_id();
    -- Nothing is inserted for a viewer who was removed a moment ago.
    RETURN FOUND;
  END IF;
  -- Most polls write nothing.
  IF visit.last_seen_at <= instant - interval '2 minutes' THEN
    UPDATE access_log SET last_seen_at = instant WHERE id = visit.id;
  END IF;
  RETURN true;
END $$;
