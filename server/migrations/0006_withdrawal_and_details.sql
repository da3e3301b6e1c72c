CREATE TABLE "patient_details" (
	"patient_id" uuid PRIMARY KEY NOT NULL,
	"details" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "patient_details" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "users" DROP CONSTRAINT "users_auth_subject_unique";--> statement-breakpoint
ALTER TABLE "consents" ADD COLUMN "withdrawal_secret" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "patient_details" ADD CONSTRAINT "patient_details_patient_id_users_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "users_by_address" ON "users" USING btree ("auth_subject") WHERE auth_subject is not null;--> statement-breakpoint
ALTER TABLE "consents" ADD CONSTRAINT "consents_withdrawal_secret_unique" UNIQUE("withdrawal_secret");--> statement-breakpoint
CREATE POLICY "all" ON "patient_details" AS PERMISSIVE FOR ALL TO public USING (patient_id = (select caller_id()));