CREATE TABLE "catalog_entries" (
	"work_key" text PRIMARY KEY NOT NULL,
	"id" text NOT NULL,
	"origin" text NOT NULL,
	"title" text NOT NULL,
	"author" text NOT NULL,
	"description" text NOT NULL,
	"subjects" text[] NOT NULL,
	"publication_year" integer,
	"char_count" integer NOT NULL,
	"vocabulary_score" integer NOT NULL,
	"sort_title" text NOT NULL,
	"search_text" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "catalog_files" (
	"id" text PRIMARY KEY NOT NULL,
	"epub" "bytea" NOT NULL,
	"cover" "bytea" NOT NULL
);
--> statement-breakpoint
ALTER TABLE "catalog_entries" ADD CONSTRAINT "catalog_entries_id_catalog_files_id_fk" FOREIGN KEY ("id") REFERENCES "public"."catalog_files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "catalog_entries_title_index" ON "catalog_entries" USING btree ("sort_title","id");--> statement-breakpoint
CREATE INDEX "catalog_entries_difficulty_index" ON "catalog_entries" USING btree ("vocabulary_score","id");--> statement-breakpoint
-- Without compression, substr reads only the requested part of a file.
ALTER TABLE "catalog_files" ALTER COLUMN "epub" SET STORAGE EXTERNAL, ALTER COLUMN "cover" SET STORAGE EXTERNAL;
