-- `to_char` counts as changeable only because of patterns that this one does not use.
CREATE FUNCTION "iso_text"("instant" timestamptz) RETURNS text
	LANGUAGE plpgsql IMMUTABLE STRICT
	AS $$ BEGIN RETURN to_char("instant" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'); END $$;--> statement-breakpoint
ALTER TABLE "appointments" ADD COLUMN "record_json" text NOT NULL GENERATED ALWAYS AS (
	ltrim(json_object(
		'{id,salonId,clientProfileId,staffId,serviceId,startAt,endAt,status,membershipId,visitState,cancelledBy,cancelReason,source,createdAt,updatedAt}'::text[],
		ARRAY["id"::text, "salon_id"::text, "client_profile_id"::text, "staff_id"::text, "service_id"::text,
			iso_text("start_at"), iso_text("end_at"), "status", "membership_id"::text, "visit_state",
			"cancelled_by", "cancel_reason", "source", iso_text("created_at"), iso_text("updated_at")]
	)::text, '{')
) STORED;
