ALTER TABLE "services" ADD COLUMN "color" text;--> statement-breakpoint
ALTER TABLE "services" ADD COLUMN "short_label" text;