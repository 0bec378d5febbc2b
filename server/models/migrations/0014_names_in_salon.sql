DROP INDEX "client_profiles_salon_id_name_key_index";--> statement-breakpoint
CREATE INDEX "client_profiles_name" ON "client_profiles" USING btree ((salon_id::text || name_key));