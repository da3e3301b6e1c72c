CREATE TABLE "passkey_links" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"hash" text NOT NULL,
	"token_hash" text,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "passkey_links" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "passkey_rules" (
	"facility_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "passkey_rules" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "tokens" ADD COLUMN "by_passkey" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "tokens" ADD COLUMN "device_name" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "tokens" ADD COLUMN "signed_in_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "passkey_links" ADD CONSTRAINT "passkey_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "passkey_rules" ADD CONSTRAINT "passkey_rules_facility_id_facilities_id_fk" FOREIGN KEY ("facility_id") REFERENCES "public"."facilities"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
-- Null, unless the token's owner must sign in by passkey and did not. Then it is the API's error code: 'passkeyNeeded'
-- if the token may add one, and 'passkeyRequired' if it is good for nothing.
CREATE FUNCTION passkey_refusal(presented text, instant timestamptz) RETURNS text LANGUAGE plpgsql STABLE AS $$
DECLARE
  staff uuid;
BEGIN
  SELECT u.id INTO staff FROM tokens t JOIN users u ON u.id = t.user_id JOIN passkey_rules r ON r.facility_id = u.facility_id
  WHERE t.hash = presented AND NOT t.by_passkey AND u.role <> 'patient';
  IF NOT FOUND THEN
    RETURN NULL;
  END IF;
  IF EXISTS (
    SELECT FROM passkey_links WHERE user_id = staff AND token_hash = presented AND expires_at > instant
  ) OR NOT (
    EXISTS (SELECT FROM passkeys WHERE user_id = staff)
    OR EXISTS (SELECT FROM access_endings WHERE user_id = staff AND ending ->> 'kind' = 'passkeyRemoved')
  ) THEN
    RETURN 'passkeyNeeded';
  END IF;
  RETURN 'passkeyRequired';
END $$;
