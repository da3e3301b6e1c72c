-- Whether a patient shares under a consent text that covers reports, events and notes.
-- It runs as its owner, because clinicians cannot read consent records.
CREATE FUNCTION shares_notes(patient uuid) RETURNS boolean LANGUAGE sql STABLE SECURITY DEFINER
SET search_path = public, pg_temp
AS $$
  SELECT coalesce((
    SELECT sharing AND version = '2' FROM consents WHERE user_id = patient ORDER BY position DESC LIMIT 1
  ), false)
$$;
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"patient_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"document" jsonb NOT NULL,
	"author_id" uuid,
	"corrects" uuid,
	CONSTRAINT "events_corrects_unique" UNIQUE("corrects")
);
--> statement-breakpoint
ALTER TABLE "events" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"patient_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"document" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "reports" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "patients" ADD COLUMN "report_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_patient_id_users_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_patient_id_users_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "events_in_order" ON "events" USING btree ("patient_id","position");--> statement-breakpoint
CREATE INDEX "events_by_author" ON "events" USING btree ("author_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_in_order" ON "reports" USING btree ("patient_id","position");--> statement-breakpoint
CREATE POLICY "read" ON "events" AS PERMISSIVE FOR SELECT TO public USING (patient_id = (select caller_id()) or patient_id = (select user_id from patients where user_id = nullif(current_setting('caller.record', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "insert" ON "events" AS PERMISSIVE FOR INSERT TO public WITH CHECK ((select caller_role() = 'clinician') and author_id = (select caller_id()) and patient_id = (select user_id from patients where user_id = nullif(current_setting('caller.record', true), '')::uuid) and shares_notes(patient_id));--> statement-breakpoint
CREATE POLICY "read" ON "reports" AS PERMISSIVE FOR SELECT TO public USING (patient_id = (select caller_id()) or patient_id = (select user_id from patients where user_id = nullif(current_setting('caller.record', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "insert" ON "reports" AS PERMISSIVE FOR INSERT TO public WITH CHECK (patient_id = (select caller_id()) and shares_notes(patient_id));