-- The last line of defence: the services check for overlap under the salon's lock.
ALTER TABLE "appointments" ADD CONSTRAINT "no_overlap"
	EXCLUDE USING gist ("staff_id" WITH =, tstzrange("start_at", "end_at") WITH &&)
	WHERE ("status" IN ('pending', 'confirmed'));
