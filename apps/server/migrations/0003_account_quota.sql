ALTER TABLE "users" ADD COLUMN "stored_byte_count" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
UPDATE "users" SET "stored_byte_count" = (SELECT coalesce(sum("byte_count"), 0) FROM "records" WHERE "user_id" = "users"."id");
