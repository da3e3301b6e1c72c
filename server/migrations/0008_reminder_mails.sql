CREATE TABLE "reminder_mails" (
	"patient_id" uuid PRIMARY KEY NOT NULL,
	"enabled" boolean NOT NULL,
	"time_local" text NOT NULL,
	"time_zone" text NOT NULL,
	"stop_secret" uuid DEFAULT gen_random_uuid() NOT NULL,
	"next_at" timestamp (3) with time zone,
	"planned_at" timestamp (3) with time zone,
	CONSTRAINT "reminder_mails_stop_secret_unique" UNIQUE("stop_secret")
);
--> statement-breakpoint
ALTER TABLE "reminder_mails" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "reminder_mails" ADD CONSTRAINT "reminder_mails_patient_id_users_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "reminder_mails_by_next" ON "reminder_mails" USING btree ("next_at");--> statement-breakpoint
CREATE INDEX "reminder_mails_by_plan" ON "reminder_mails" USING btree ("planned_at");--> statement-breakpoint
CREATE POLICY "read" ON "reminder_mails" AS PERMISSIVE FOR SELECT TO public USING (patient_id = (select caller_id()));