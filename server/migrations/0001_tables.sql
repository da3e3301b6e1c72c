CREATE TABLE "consents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"facility_id" uuid,
	"monitoring" boolean NOT NULL,
	"sharing" boolean NOT NULL,
	"reminders" boolean NOT NULL,
	"version" text NOT NULL,
	"given_at" timestamp (3) with time zone NOT NULL,
	"withdrawn_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "consents" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "enrolment_codes" (
	"code" text PRIMARY KEY NOT NULL,
	"facility_id" uuid NOT NULL,
	"role" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"revoked" boolean DEFAULT false NOT NULL,
	"invited_email" text,
	"used_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "enrolment_codes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "facilities" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"country" text NOT NULL,
	"timezone" text NOT NULL,
	"phone" text NOT NULL,
	"emergency_phone" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "facilities" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "instruments" (
	"facility_id" uuid NOT NULL,
	"instrument_id" text NOT NULL,
	"kind" text NOT NULL,
	"definition" jsonb NOT NULL,
	"loaded_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "instruments_facility_id_instrument_id_pk" PRIMARY KEY("facility_id","instrument_id")
);
--> statement-breakpoint
ALTER TABLE "instruments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" text NOT NULL,
	"role" text,
	"facility_id" uuid,
	"display_name" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_auth_subject_unique" UNIQUE("auth_subject")
);
--> statement-breakpoint
ALTER TABLE "users" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "passkey_challenges" (
	"challenge" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "passkey_challenges" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "passkeys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"credential_id" text NOT NULL,
	"public_key" text NOT NULL,
	"counter" bigint NOT NULL,
	"transports" text[] NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	CONSTRAINT "passkeys_credential_id_unique" UNIQUE("credential_id")
);
--> statement-breakpoint
ALTER TABLE "passkeys" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "rate_limits" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "server_secrets" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "server_secrets" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"address_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sign_in_codes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"slides" boolean NOT NULL,
	"deletion_id" uuid
);
--> statement-breakpoint
ALTER TABLE "tokens" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "patients" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"facility_id" uuid,
	"monitoring" boolean DEFAULT false NOT NULL,
	"sharing" boolean DEFAULT false NOT NULL,
	"sharing_since" timestamp (3) with time zone,
	"first_consent_at" timestamp (3) with time zone NOT NULL,
	"reference" text NOT NULL,
	"initials" text NOT NULL,
	"sort_key" text NOT NULL,
	"search_text" text NOT NULL,
	"record_number" text DEFAULT '' NOT NULL,
	"schedule_revision" integer DEFAULT 0 NOT NULL,
	"received_count" integer DEFAULT 0 NOT NULL,
	"last_received_at" timestamp (3) with time zone,
	"received_that_day" integer DEFAULT 0 NOT NULL,
	"reviewed_count" integer DEFAULT 0 NOT NULL,
	"reviewed_at" timestamp (3) with time zone,
	"summary_stale" boolean DEFAULT true NOT NULL,
	"last_session_at" timestamp (3) with time zone,
	"overdue_from" date DEFAULT '9999-12-31' NOT NULL,
	"attention" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"attention_rank" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "patients" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "schedules" (
	"patient_id" uuid NOT NULL,
	"task_type" text NOT NULL,
	"every_days" integer NOT NULL,
	"paused" boolean NOT NULL,
	"last_set_by" uuid,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "schedules_patient_id_task_type_pk" PRIMARY KEY("patient_id","task_type")
);
--> statement-breakpoint
ALTER TABLE "schedules" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"patient_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"task_type" text NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"sent_hash" text NOT NULL,
	"document" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "access_log" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"patient_id" uuid NOT NULL,
	"viewer_id" uuid,
	"viewer_name" text NOT NULL,
	"facility_name" text NOT NULL,
	"action" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"last_seen_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "access_log" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "deletion_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"state" text NOT NULL,
	CONSTRAINT "deletion_requests_user_id_unique" UNIQUE("user_id")
);
--> statement-breakpoint
ALTER TABLE "deletion_requests" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "device_registrations" (
	"user_id" uuid NOT NULL,
	"installation_id" uuid NOT NULL,
	"platform" text NOT NULL,
	"push_handle" text DEFAULT '' NOT NULL,
	"tags" text[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "device_registrations_user_id_installation_id_pk" PRIMARY KEY("user_id","installation_id")
);
--> statement-breakpoint
ALTER TABLE "device_registrations" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "consents" ADD CONSTRAINT "consents_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consents" ADD CONSTRAINT "consents_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrolment_codes" ADD CONSTRAINT "enrolment_codes_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "instruments" ADD CONSTRAINT "instruments_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkey_challenges" ADD CONSTRAINT "passkey_challenges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkeys" ADD CONSTRAINT "passkeys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_deletion_id_deletion_requests_id_fk" FOREIGN KEY ("deletion_id") REFERENCES "public"."deletion_requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "patients" ADD CONSTRAINT "patients_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "patients" ADD CONSTRAINT "patients_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_patient_id_users_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedules" ADD CONSTRAINT "schedules_last_set_by_users_id_fk" FOREIGN KEY ("last_set_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_patient_id_users_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_log" ADD CONSTRAINT "access_log_patient_id_users_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_log" ADD CONSTRAINT "access_log_viewer_id_users_id_fk" FOREIGN KEY ("viewer_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_registrations" ADD CONSTRAINT "device_registrations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "consents_in_order" ON "consents" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "enrolment_codes_by_facility" ON "enrolment_codes" USING btree ("facility_id");--> statement-breakpoint
CREATE INDEX "users_by_facility" ON "users" USING btree ("facility_id","role");--> statement-breakpoint
CREATE INDEX "passkeys_by_user" ON "passkeys" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "tokens_by_user" ON "tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "patients_by_name" ON "patients" USING btree ("facility_id","sort_key","user_id");--> statement-breakpoint
CREATE INDEX "patients_by_attention" ON "patients" USING btree ("facility_id","attention_rank","overdue_from","sort_key","user_id");--> statement-breakpoint
CREATE INDEX "patients_to_summarise" ON "patients" USING btree ("facility_id") WHERE summary_stale and sharing;--> statement-breakpoint
CREATE INDEX "schedules_by_setter" ON "schedules" USING btree ("last_set_by");--> statement-breakpoint
CREATE UNIQUE INDEX "sessions_in_order" ON "sessions" USING btree ("patient_id","position");--> statement-breakpoint
CREATE INDEX "access_log_by_patient" ON "access_log" USING btree ("patient_id","viewer_id","at");--> statement-breakpoint
CREATE INDEX "access_log_by_viewer" ON "access_log" USING btree ("viewer_id");--> statement-breakpoint
CREATE VIEW "public"."patient_names" WITH (security_barrier = true) AS (select id, display_name, reference, search_text from patients join users on id = user_id where monitoring and (select caller_role() = 'admin') and patients.facility_id = (select caller_facility()));--> statement-breakpoint
CREATE POLICY "read" ON "consents" AS PERMISSIVE FOR SELECT TO public USING (user_id = (select caller_id()));--> statement-breakpoint
CREATE POLICY "all" ON "enrolment_codes" AS PERMISSIVE FOR ALL TO public USING ((select caller_role() = 'admin') and facility_id = (select caller_facility()));--> statement-breakpoint
CREATE POLICY "read" ON "facilities" AS PERMISSIVE FOR SELECT TO public USING (id = (select caller_facility()));--> statement-breakpoint
CREATE POLICY "update" ON "facilities" AS PERMISSIVE FOR UPDATE TO public USING ((select caller_role() = 'admin') and id = (select caller_facility()));--> statement-breakpoint
CREATE POLICY "read" ON "instruments" AS PERMISSIVE FOR SELECT TO public USING (facility_id = (select caller_facility()));--> statement-breakpoint
CREATE POLICY "read" ON "users" AS PERMISSIVE FOR SELECT TO public USING (id = (select caller_id()) or ((select caller_role() = 'admin') and facility_id = (select caller_facility()) and role <> 'patient') or (select true from patients visible where visible.user_id = users.id));--> statement-breakpoint
CREATE POLICY "all" ON "passkeys" AS PERMISSIVE FOR ALL TO public USING (user_id = (select caller_id()));--> statement-breakpoint
CREATE POLICY "read" ON "patients" AS PERMISSIVE FOR SELECT TO public USING (user_id = (select caller_id()) or (sharing and (select caller_role() = 'clinician') and facility_id = (select caller_facility())));--> statement-breakpoint
CREATE POLICY "update" ON "patients" AS PERMISSIVE FOR UPDATE TO public USING (user_id = (select caller_id()) or (sharing and (select caller_role() = 'clinician') and facility_id = (select caller_facility())));--> statement-breakpoint
CREATE POLICY "read" ON "schedules" AS PERMISSIVE FOR SELECT TO public USING ((select true from patients visible where visible.user_id = schedules.patient_id));--> statement-breakpoint
CREATE POLICY "insert" ON "schedules" AS PERMISSIVE FOR INSERT TO public WITH CHECK ((select caller_role() = 'clinician') and (select true from patients visible where visible.user_id = schedules.patient_id));--> statement-breakpoint
CREATE POLICY "update" ON "schedules" AS PERMISSIVE FOR UPDATE TO public USING ((select caller_role() = 'clinician') and (select true from patients visible where visible.user_id = schedules.patient_id));--> statement-breakpoint
CREATE POLICY "read" ON "sessions" AS PERMISSIVE FOR SELECT TO public USING (patient_id = (select caller_id()) or patient_id = (select user_id from patients where user_id = nullif(current_setting('caller.record', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "insert" ON "sessions" AS PERMISSIVE FOR INSERT TO public WITH CHECK (patient_id = (select caller_id()) and (select sharing from patients where user_id = (select caller_id())));--> statement-breakpoint
CREATE POLICY "read" ON "access_log" AS PERMISSIVE FOR SELECT TO public USING (patient_id = (select caller_id()) or (viewer_id = (select caller_id()) and (select true from patients visible where visible.user_id = access_log.patient_id)));--> statement-breakpoint
CREATE POLICY "insert" ON "access_log" AS PERMISSIVE FOR INSERT TO public WITH CHECK (viewer_id = (select caller_id()) and (select true from patients visible where visible.user_id = access_log.patient_id));--> statement-breakpoint
CREATE POLICY "update" ON "access_log" AS PERMISSIVE FOR UPDATE TO public USING (viewer_id = (select caller_id()) and (select true from patients visible where visible.user_id = access_log.patient_id));--> statement-breakpoint
CREATE POLICY "all" ON "device_registrations" AS PERMISSIVE FOR ALL TO public USING (user_id = (select caller_id()));