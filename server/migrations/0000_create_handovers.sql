CREATE TABLE "handovers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"link_token_hash" text NOT NULL,
	"management_token_hash" text NOT NULL,
	"title" text NOT NULL,
	"site" text NOT NULL,
	"sheets" jsonb NOT NULL,
	"sha256" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"utc_offset_minutes" integer NOT NULL,
	"upload_id" uuid,
	"acknowledgement" jsonb,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"revoked_at" timestamp with time zone,
	CONSTRAINT "handovers_link_token_hash_unique" UNIQUE("link_token_hash")
);
--> statement-breakpoint
CREATE TABLE "pdf_chunks" (
	"handover_id" uuid NOT NULL,
	"upload_id" uuid NOT NULL,
	"chunk_index" integer NOT NULL,
	"data" "bytea" NOT NULL,
	CONSTRAINT "pdf_chunks_upload_id_chunk_index_pk" PRIMARY KEY("upload_id","chunk_index")
);
--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key" text NOT NULL,
	"window_ends_at" timestamp with time zone NOT NULL,
	"request_count" integer NOT NULL,
	CONSTRAINT "rate_limit_counters_key_window_ends_at_pk" PRIMARY KEY("key","window_ends_at")
);
--> statement-breakpoint
ALTER TABLE "pdf_chunks" ADD CONSTRAINT "pdf_chunks_handover_id_handovers_id_fk" FOREIGN KEY ("handover_id") REFERENCES "public"."handovers"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "handovers_incomplete_upload_index" ON "handovers" USING btree ("created_at") WHERE "handovers"."upload_id" is null;--> statement-breakpoint
CREATE INDEX "pdf_chunks_handover_index" ON "pdf_chunks" USING btree ("handover_id");