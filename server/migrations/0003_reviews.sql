CREATE TABLE "mail_choices" (
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	CONSTRAINT "mail_choices_user_id_kind_pk" PRIMARY KEY("user_id","kind")
);
--> statement-breakpoint
ALTER TABLE "mail_choices" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "mailed_days" (
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"day" date NOT NULL,
	CONSTRAINT "mailed_days_user_id_kind_day_pk" PRIMARY KEY("user_id","kind","day")
);
--> statement-breakpoint
ALTER TABLE "mailed_days" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"patient_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"facility_id" uuid NOT NULL,
	"author_id" uuid,
	"author_name" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"sessions_seen" integer NOT NULL,
	"reports_seen" integer NOT NULL,
	"outcome" text,
	"note" text DEFAULT '' NOT NULL,
	"look_again_on" date,
	"undone_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "reviews" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
DROP INDEX "patients_by_attention";--> statement-breakpoint
ALTER TABLE "patients" ADD COLUMN "record_key" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "patients" ADD COLUMN "assignee_id" uuid;--> statement-breakpoint
ALTER TABLE "patients" ADD COLUMN "test_requests" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "patients" ADD COLUMN "reviewed_reports" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "patients" ADD COLUMN "reviewed_by" text;--> statement-breakpoint
ALTER TABLE "patients" ADD COLUMN "look_again_on" date;--> statement-breakpoint
ALTER TABLE "patients" ADD COLUMN "report_marks" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "patients" ADD COLUMN "reported_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "patients" ADD COLUMN "last_result_position" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "patients" ADD COLUMN "marked_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "mail_choices" ADD CONSTRAINT "mail_choices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mailed_days" ADD CONSTRAINT "mailed_days_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_patient_id_users_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "reviews_in_order" ON "reviews" USING btree ("patient_id","facility_id","position");--> statement-breakpoint
CREATE INDEX "reviews_by_author" ON "reviews" USING btree ("author_id");--> statement-breakpoint
ALTER TABLE "patients" ADD CONSTRAINT "patients_assignee_id_users_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "patients_by_urgency" ON "patients" USING btree ("facility_id",greatest(reported_at, marked_at));--> statement-breakpoint
CREATE INDEX "patients_by_assignee" ON "patients" USING btree ("assignee_id");--> statement-breakpoint
CREATE POLICY "all" ON "mail_choices" AS PERMISSIVE FOR ALL TO public USING (user_id = (select caller_id()));--> statement-breakpoint
CREATE POLICY "read" ON "reviews" AS PERMISSIVE FOR SELECT TO public USING (patient_id = (select caller_id()) or (patient_id = (select user_id from patients where user_id = nullif(current_setting('caller.record', true), '')::uuid) and facility_id = (select caller_facility())));--> statement-breakpoint
CREATE POLICY "insert" ON "reviews" AS PERMISSIVE FOR INSERT TO public WITH CHECK ((select caller_role() = 'clinician') and author_id = (select caller_id()) and patient_id = (select user_id from patients where user_id = nullif(current_setting('caller.record', true), '')::uuid) and facility_id = (select caller_facility()));--> statement-breakpoint
CREATE POLICY "update" ON "reviews" AS PERMISSIVE FOR UPDATE TO public USING ((select caller_role() = 'clinician') and author_id = (select caller_id()) and patient_id = (select user_id from patients where user_id = nullif(current_setting('caller.record', true), '')::uuid) and facility_id = (select caller_facility()));--> statement-breakpoint
-- Release 1.0.0 kept only the last review's time and reach. As a row, it is what an undo goes back to.
INSERT INTO reviews (patient_id, position, facility_id, author_name, at, sessions_seen, reports_seen)
SELECT user_id, 1, facility_id, '', reviewed_at, reviewed_count, 0
FROM patients WHERE reviewed_at IS NOT NULL AND facility_id IS NOT NULL;--> statement-breakpoint
-- Letters are given as ranges, because character classes depend on the database's locale.
UPDATE patients
SET record_key = regexp_replace(lower(normalize(record_number, NFKD)), '[^a-z0-9\u00c0-\u02af\u0370-\u1fff\u3040-\ud7ff]', '', 'g')
WHERE record_number <> '';
