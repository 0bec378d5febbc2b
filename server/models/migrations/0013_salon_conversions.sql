ALTER TABLE "salons" ADD COLUMN "conversions" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
CREATE OR REPLACE TRIGGER "raise_version" BEFORE UPDATE ON "salons"
	FOR EACH ROW WHEN (OLD."revision" = NEW."revision") EXECUTE FUNCTION "raise_version"('conversions|payout_%|search_%|%_at');
