CREATE TABLE "dated_hours" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"salon_id" uuid NOT NULL,
	"staff_id" uuid,
	"date" date NOT NULL,
	"ranges" jsonb NOT NULL,
	"version" bigint NOT NULL,
	CONSTRAINT "dated_hours_salonId_date_staffId_unique" UNIQUE NULLS NOT DISTINCT("salon_id","date","staff_id")
);
--> statement-breakpoint
CREATE TABLE "flag_checks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"salon_id" uuid NOT NULL,
	"staff_id" uuid,
	"start_at" timestamp(3) with time zone,
	"end_at" timestamp(3) with time zone,
	"date" date,
	"resume_at" timestamp(3) with time zone
);
--> statement-breakpoint
ALTER TABLE "appointments" ALTER COLUMN "client_profile_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "appointment_events" ADD COLUMN "delay_min" integer;--> statement-breakpoint
ALTER TABLE "appointment_events" ADD COLUMN "moved_ids" uuid[];--> statement-breakpoint
ALTER TABLE "appointments" ADD COLUMN "extras" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "appointments" ADD COLUMN "free_cancellation" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "appointments" ADD COLUMN "accepted_overtime" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "appointments" ADD COLUMN "note" text;--> statement-breakpoint
ALTER TABLE "appointments" ADD COLUMN "arrived_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "appointments" ADD COLUMN "previous_start_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "staff_members" ADD COLUMN "front_desk" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "dated_hours" ADD CONSTRAINT "dated_hours_salon_id_salons_id_fk" FOREIGN KEY ("salon_id") REFERENCES "public"."salons"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dated_hours" ADD CONSTRAINT "dated_hours_staff_id_staff_members_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff_members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flag_checks" ADD CONSTRAINT "flag_checks_salon_id_salons_id_fk" FOREIGN KEY ("salon_id") REFERENCES "public"."salons"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "flag_checks_salon_id_index" ON "flag_checks" USING btree ("salon_id");--> statement-breakpoint
CREATE INDEX "appointments_to_call" ON "appointments" USING btree ("salon_id",greatest(previous_start_at, start_at)) WHERE previous_start_at is not null;--> statement-breakpoint
-- One statement, so that the table is rewritten once.
ALTER TABLE "appointments"
	ADD COLUMN "duration_min" integer GENERATED ALWAYS AS (date_part('epoch', end_at - start_at) / 60) STORED NOT NULL,
	ADD COLUMN "extra_service_ids" jsonb GENERATED ALWAYS AS (jsonb_path_query_array(extras, '$[*].serviceId')) STORED NOT NULL,
	ADD COLUMN "to_pay_minor" integer GENERATED ALWAYS AS (case when membership_id is null then price_minor else 0 end) STORED NOT NULL,
	ADD COLUMN "overtime" boolean GENERATED ALWAYS AS (accepted_overtime <> '[]') STORED NOT NULL;--> statement-breakpoint
ALTER TABLE "appointments" ALTER COLUMN "to_pay_minor" DROP EXPRESSION;--> statement-breakpoint
-- A move from just before the upgrade can still be undone.
UPDATE "appointment_events" e
	SET "before" = e."before" || jsonb_build_object(
		'endAt', to_char(((e."before" ->> 'startAt')::timestamptz + (a."end_at" - a."start_at")) AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
		'toPayMinor', CASE WHEN e."before" ->> 'membershipId' IS NULL THEN a."price_minor" ELSE 0 END)
	FROM "appointments" a
	WHERE a."id" = e."appointment_id" AND a."version" = e."version" AND e."action" = 'reschedule';--> statement-breakpoint
-- A service taken from a barber used to flag nothing.
INSERT INTO "flag_checks" ("salon_id", "staff_id")
	SELECT DISTINCT a."salon_id", a."staff_id"
	FROM "appointments" a JOIN "staff_members" s ON s."id" = a."staff_id"
	WHERE a."status" IN ('pending', 'confirmed') AND a."service_id" <> ALL (s."service_ids");--> statement-breakpoint
-- `barbershop.revision` is set only inside a change to a salon, so a restore queues nothing.
CREATE FUNCTION "queue_flag_check"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	IF coalesce(current_setting('barbershop.revision', true), '') = '' THEN
		RETURN NULL;
	END IF;
	CASE tg_table_name
	WHEN 'salons' THEN
		INSERT INTO "flag_checks" ("salon_id") VALUES (new."id");
	WHEN 'staff_members' THEN
		INSERT INTO "flag_checks" ("salon_id", "staff_id") VALUES (new."salon_id", new."id");
	WHEN 'dated_hours' THEN
		INSERT INTO "flag_checks" ("salon_id", "staff_id", "date")
			SELECT DISTINCT "salon_id", "staff_id", "date"
			FROM unnest(ARRAY[old, new]) WHERE "id" IS NOT NULL;
	WHEN 'blocks' THEN
		INSERT INTO "flag_checks" ("salon_id", "staff_id", "start_at", "end_at")
			SELECT "salon_id", "staff_id", "start_at", "end_at"
			FROM unnest(ARRAY[old, new]) WHERE "id" IS NOT NULL;
	END CASE;
	RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER "queue_flag_check" AFTER UPDATE OF "opening_hours", "time_zone" ON "salons" FOR EACH ROW
	WHEN ((old."opening_hours", old."time_zone") <> (new."opening_hours", new."time_zone"))
	EXECUTE FUNCTION "queue_flag_check"();--> statement-breakpoint
CREATE TRIGGER "queue_flag_check" AFTER UPDATE ON "staff_members" FOR EACH ROW
	WHEN ((old."working_hours", old."service_ids", old."active") <> (new."working_hours", new."service_ids", new."active"))
	EXECUTE FUNCTION "queue_flag_check"();--> statement-breakpoint
CREATE TRIGGER "queue_flag_check" AFTER INSERT OR UPDATE OR DELETE ON "dated_hours" FOR EACH ROW
	EXECUTE FUNCTION "queue_flag_check"();--> statement-breakpoint
CREATE TRIGGER "queue_flag_check" AFTER INSERT OR DELETE ON "blocks" FOR EACH ROW
	EXECUTE FUNCTION "queue_flag_check"();--> statement-breakpoint
CREATE TRIGGER "queue_flag_check_on_move" AFTER UPDATE ON "blocks" FOR EACH ROW
	WHEN ((old."staff_id", old."start_at", old."end_at") IS DISTINCT FROM (new."staff_id", new."start_at", new."end_at"))
	EXECUTE FUNCTION "queue_flag_check"();
