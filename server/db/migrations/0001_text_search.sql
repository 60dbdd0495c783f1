-- Trigram indexes serve the console's text searches. Some hosts do not allow the extension, and the
-- searches then give the same results by reading every row.
DO $$
BEGIN
	CREATE EXTENSION IF NOT EXISTS pg_trgm;
	-- On the columns themselves, it would draw drivers' searches by town away from their better indexes.
	CREATE INDEX "offers_by_text" ON "offers"
		USING gin (("origin_key" || chr(1) || "dest_key" || chr(1) || "shipper_name") gin_trgm_ops);
	CREATE INDEX "users_by_name" ON "users" USING gin ("full_name" gin_trgm_ops);
EXCEPTION WHEN OTHERS THEN
	RAISE WARNING 'Text searches will have no index: %', SQLERRM;
END
$$;
