CREATE TABLE "offline_dictionaries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" text NOT NULL,
	"source" text NOT NULL,
	"target" text NOT NULL,
	"byte_count" integer NOT NULL,
	"sha256" text NOT NULL,
	"download_byte_count" integer NOT NULL,
	"gzip_content" "bytea" NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "offline_dictionaries_version_source_target_unique" UNIQUE("version","source","target")
);
