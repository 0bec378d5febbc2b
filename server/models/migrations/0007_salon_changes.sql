CREATE TABLE "salon_changes" (
	"salon_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"table_name" text NOT NULL,
	"record_id" uuid,
	"staff_id" uuid
);
--> statement-breakpoint
CREATE INDEX "salon_changes_salon_id_revision_index" ON "salon_changes" USING btree ("salon_id","revision");--> statement-breakpoint
ALTER TABLE "appointments" DROP COLUMN "record_json";--> statement-breakpoint
DROP FUNCTION "iso_text";
