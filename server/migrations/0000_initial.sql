CREATE TABLE "charges" (
	"user_id" uuid NOT NULL,
	"request_id" uuid NOT NULL,
	CONSTRAINT "charges_user_id_request_id_pk" PRIMARY KEY("user_id","request_id")
);
--> statement-breakpoint
CREATE TABLE "checks" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"photo_id" uuid NOT NULL,
	"occasion" text NOT NULL,
	"total_score" integer NOT NULL,
	"review" json NOT NULL,
	"challenge_id" text,
	"favorite" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "checks_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "comparisons" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"photo_id_a" uuid NOT NULL,
	"photo_id_b" uuid NOT NULL,
	"result" json NOT NULL,
	CONSTRAINT "comparisons_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "demo_secrets" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "former_accounts" (
	"fingerprint" text PRIMARY KEY NOT NULL,
	"day_ends_at" timestamp (3) with time zone NOT NULL,
	"day_zone" text NOT NULL,
	"checks_used" integer NOT NULL,
	"last_season_at" timestamp (3) with time zone,
	"redeem_by" timestamp (3) with time zone,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "identities" (
	"provider" text NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "identities_provider_subject_pk" PRIMARY KEY("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"digest" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"observation" json,
	"expires_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "rate_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"hits" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "referrals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"inviter_id" uuid,
	"invitee_id" uuid,
	"rewarded_at" timestamp (3) with time zone,
	CONSTRAINT "referrals_invitee_unique" UNIQUE("invitee_id")
);
--> statement-breakpoint
CREATE TABLE "reservations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"request_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"generation" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"address_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"guesses" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"display_name" text,
	"default_voice" text DEFAULT 'balanced' NOT NULL,
	"reminder_time" text,
	"onboarded" boolean DEFAULT false NOT NULL,
	"is_premium" boolean DEFAULT false NOT NULL,
	"referral_code" text NOT NULL,
	"referred_by" text,
	"bonus_spent" integer DEFAULT 0 NOT NULL,
	"day_ends_at" timestamp (3) with time zone NOT NULL,
	"day_zone" text NOT NULL,
	"checks_used" integer NOT NULL,
	"last_season_at" timestamp (3) with time zone,
	"redeem_by" timestamp (3) with time zone,
	"tally" json NOT NULL,
	"color_analysis" json,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_referral_code_unique" UNIQUE("referral_code")
);
--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checks" ADD CONSTRAINT "checks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checks" ADD CONSTRAINT "checks_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comparisons" ADD CONSTRAINT "comparisons_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comparisons" ADD CONSTRAINT "comparisons_photo_id_a_photos_id_fk" FOREIGN KEY ("photo_id_a") REFERENCES "public"."photos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comparisons" ADD CONSTRAINT "comparisons_photo_id_b_photos_id_fk" FOREIGN KEY ("photo_id_b") REFERENCES "public"."photos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "referrals" ADD CONSTRAINT "referrals_inviter_id_users_id_fk" FOREIGN KEY ("inviter_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "referrals" ADD CONSTRAINT "referrals_invitee_id_users_id_fk" FOREIGN KEY ("invitee_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "checks_by_date" ON "checks" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "checks_by_score" ON "checks" USING btree ("user_id","total_score","created_at","id");--> statement-breakpoint
CREATE INDEX "checks_by_occasion" ON "checks" USING btree ("user_id","occasion","created_at","id");--> statement-breakpoint
CREATE INDEX "checks_by_occasion_score" ON "checks" USING btree ("user_id","occasion","total_score","created_at","id");--> statement-breakpoint
CREATE INDEX "checks_by_favorite_score" ON "checks" USING btree ("user_id","total_score","created_at","id") WHERE "checks"."favorite";--> statement-breakpoint
CREATE INDEX "checks_by_favorite" ON "checks" USING btree ("user_id","created_at","id") WHERE "checks"."favorite";--> statement-breakpoint
CREATE INDEX "checks_by_photo" ON "checks" USING btree ("photo_id");--> statement-breakpoint
CREATE INDEX "comparisons_by_photo_a" ON "comparisons" USING btree ("photo_id_a");--> statement-breakpoint
CREATE INDEX "comparisons_by_photo_b" ON "comparisons" USING btree ("photo_id_b");--> statement-breakpoint
CREATE INDEX "identities_by_user" ON "identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "photos_by_digest" ON "photos" USING btree ("user_id","digest");--> statement-breakpoint
CREATE INDEX "photos_by_expiry" ON "photos" USING btree ("expires_at") WHERE "photos"."expires_at" is not null;--> statement-breakpoint
CREATE INDEX "referrals_by_inviter" ON "referrals" USING btree ("inviter_id");--> statement-breakpoint
CREATE INDEX "reservations_by_user" ON "reservations" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");