ALTER TABLE "users" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "blocks" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "memberships" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "plans" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "client_profiles" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "salons" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "services" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "staff_members" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
-- The argument matches the columns that nobody edits, whose changes leave an open form valid.
CREATE FUNCTION "raise_version"() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE "was" jsonb := to_jsonb(OLD);
BEGIN
	IF EXISTS (SELECT FROM jsonb_each(to_jsonb(NEW)) WHERE "value" <> "was" -> "key" AND "key" NOT SIMILAR TO TG_ARGV[0]) THEN
		NEW."version" := OLD."version" + 1;
	END IF;
	RETURN NEW;
END $$;--> statement-breakpoint
CREATE TRIGGER "raise_version" BEFORE UPDATE ON "users"
	FOR EACH ROW EXECUTE FUNCTION "raise_version"('password_hash|push_tokens|%_at');--> statement-breakpoint
-- Every change in a salon raises its revision first, and should not pay for a comparison.
CREATE TRIGGER "raise_version" BEFORE UPDATE ON "salons"
	FOR EACH ROW WHEN (OLD."revision" = NEW."revision") EXECUTE FUNCTION "raise_version"('payout_%|search_%|%_at');--> statement-breakpoint
CREATE TRIGGER "raise_version" BEFORE UPDATE ON "staff_members"
	FOR EACH ROW EXECUTE FUNCTION "raise_version"('user_id|invitation%');--> statement-breakpoint
CREATE TRIGGER "raise_version" BEFORE UPDATE ON "services"
	FOR EACH ROW EXECUTE FUNCTION "raise_version"('');--> statement-breakpoint
CREATE TRIGGER "raise_version" BEFORE UPDATE ON "plans"
	FOR EACH ROW EXECUTE FUNCTION "raise_version"('sold_count');--> statement-breakpoint
CREATE TRIGGER "raise_version" BEFORE UPDATE ON "client_profiles"
	FOR EACH ROW EXECUTE FUNCTION "raise_version"('search_%');--> statement-breakpoint
CREATE TRIGGER "raise_version" BEFORE UPDATE ON "blocks"
	FOR EACH ROW EXECUTE FUNCTION "raise_version"('');--> statement-breakpoint
CREATE TRIGGER "raise_version" BEFORE UPDATE ON "memberships"
	FOR EACH ROW EXECUTE FUNCTION "raise_version"('');
