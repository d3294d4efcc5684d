CREATE TABLE "apple_grants" (
	"key" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"client_id" text NOT NULL,
	"token" text NOT NULL,
	"expires_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "former_accounts" ADD COLUMN "last_check_at" timestamp (3) with time zone DEFAULT 'epoch' NOT NULL;--> statement-breakpoint
ALTER TABLE "former_accounts" ADD COLUMN "short_day_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "referrals" ADD COLUMN "over_ceiling" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "seed" uuid DEFAULT gen_random_uuid() NOT NULL;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "used_by" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "mailbox" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "last_check_at" timestamp (3) with time zone DEFAULT 'epoch' NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "short_day_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "apple_grants" ADD CONSTRAINT "apple_grants_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "apple_grants_by_user" ON "apple_grants" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_by_mailbox" ON "users" USING btree ("mailbox");--> statement-breakpoint
ALTER TABLE "sign_in_codes" DROP COLUMN "code_hash";--> statement-breakpoint
ALTER TABLE "sign_in_codes" DROP COLUMN "guesses";--> statement-breakpoint
DELETE FROM "sign_in_codes";--> statement-breakpoint
-- The time of the last check was not kept. The start of its day is the guess that takes no reset from anyone.
UPDATE "users" SET "last_check_at" = "day_ends_at" - interval '23 hours' WHERE "checks_used" > 0;--> statement-breakpoint
UPDATE "former_accounts" SET "last_check_at" = "day_ends_at" - interval '23 hours' WHERE "checks_used" > 0;--> statement-breakpoint
UPDATE "users" SET "mailbox" = regexp_replace("email", '\+[^@]*', '');--> statement-breakpoint
UPDATE "users" SET "mailbox" = replace(split_part("mailbox", '@', 1), '.', '') || '@gmail.com' WHERE "mailbox" ~ '@(gmail|googlemail)\.com$';
