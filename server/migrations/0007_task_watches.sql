CREATE TABLE "task_watches" (
	"patient_id" uuid NOT NULL,
	"task_type" text NOT NULL,
	"digest" text NOT NULL,
	"state" text NOT NULL,
	CONSTRAINT "task_watches_patient_id_task_type_pk" PRIMARY KEY("patient_id","task_type")
);
--> statement-breakpoint
ALTER TABLE "task_watches" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "patients" ADD COLUMN "watched_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "patients" ADD COLUMN "watched_by" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "patients" ADD COLUMN "watched_in" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "task_watches" ADD CONSTRAINT "task_watches_patient_id_users_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "patients" RENAME COLUMN "summary_stale" TO "marks_stale";--> statement-breakpoint
ALTER INDEX "patients_to_summarise" RENAME TO "patients_to_refresh";--> statement-breakpoint
-- Stored marks have another shape and order now. They follow from the sessions, and are worked out again.
UPDATE "patients" SET "marks_stale" = true, "attention" = '[]', "attention_rank" = CASE WHEN "attention" = '[]' THEN 9 ELSE "attention_rank" END;--> statement-breakpoint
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
      marks_stale = true
    WHERE user_id = owner_id;
  ELSIF EXISTS (SELECT FROM sessions WHERE id = session_id AND patient_id = owner_id AND sent_hash = content_hash) THEN
    refusal := 'duplicateSession';
  ELSE
    refusal := 'sessionClash';
  END IF;
END $$;
