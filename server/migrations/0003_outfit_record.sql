ALTER TABLE "checks" ADD COLUMN "observation" json;--> statement-breakpoint
ALTER TABLE "checks" ADD COLUMN "corrections" json DEFAULT '[]'::json NOT NULL;--> statement-breakpoint
ALTER TABLE "checks" ADD COLUMN "declined" json DEFAULT '[]'::json NOT NULL;--> statement-breakpoint
ALTER TABLE "checks" ADD COLUMN "before_id" uuid;--> statement-breakpoint
ALTER TABLE "checks" ADD COLUMN "before" json;--> statement-breakpoint
ALTER TABLE "checks" ADD COLUMN "challenge_passed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "checks_by_before" ON "checks" USING btree ("user_id","before_id") WHERE "checks"."before_id" is not null;--> statement-breakpoint
-- These checks were never corrected, so their total is the one as photographed.
UPDATE "checks" SET "challenge_passed" = true WHERE "challenge_id" IS NOT NULL AND "total_score" >= 60;
