ALTER TABLE "comparisons" ADD COLUMN "check_id_a" uuid;--> statement-breakpoint
ALTER TABLE "comparisons" ADD COLUMN "check_id_b" uuid;--> statement-breakpoint
ALTER TABLE "comparisons" ADD COLUMN "created_at" timestamp (3) with time zone;--> statement-breakpoint
-- Each side gains its photo's size and thumbnail. Its pieces and head were never stored.
UPDATE "comparisons" SET
  "created_at" = ("result"->>'createdAt')::timestamptz,
  "result" = ("result"::jsonb || (
    SELECT jsonb_object_agg(side.name, ("result"::jsonb->side.name) || jsonb_build_object(
      'thumbnailUrl', '/media/' || photos.id || '/thumbnail',
      'imageWidth', photos.width,
      'imageHeight', photos.height,
      'pieces', '[]'::jsonb,
      'headBox', null
    ))
    FROM (VALUES ('a', "photo_id_a"), ('b', "photo_id_b")) AS side (name, photo_id)
    JOIN photos ON photos.id = side.photo_id
  ))::json;--> statement-breakpoint
ALTER TABLE "comparisons" ALTER COLUMN "created_at" SET NOT NULL;--> statement-breakpoint
CREATE INDEX "comparisons_by_date" ON "comparisons" USING btree ("user_id","created_at","id");
