CREATE TABLE "request_keys" (
	"key" text PRIMARY KEY NOT NULL,
	"fingerprint" text NOT NULL,
	"salon_id" uuid,
	"result" text,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "appointments" DROP CONSTRAINT "appointments_requestKey_unique";--> statement-breakpoint
ALTER TABLE "blocks" DROP CONSTRAINT "blocks_requestKey_unique";--> statement-breakpoint
ALTER TABLE "memberships" DROP CONSTRAINT "memberships_requestKey_unique";--> statement-breakpoint
CREATE INDEX "request_keys_salon_id_index" ON "request_keys" USING btree ("salon_id");--> statement-breakpoint
CREATE INDEX "request_keys_created_at_index" ON "request_keys" USING btree ("created_at");--> statement-breakpoint
ALTER TABLE "appointments" DROP COLUMN "request_key";--> statement-breakpoint
ALTER TABLE "appointments" DROP COLUMN "request_fingerprint";--> statement-breakpoint
ALTER TABLE "blocks" DROP COLUMN "request_key";--> statement-breakpoint
ALTER TABLE "blocks" DROP COLUMN "request_fingerprint";--> statement-breakpoint
ALTER TABLE "memberships" DROP COLUMN "request_key";