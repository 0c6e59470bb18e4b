ALTER TABLE "accounts" ADD COLUMN "checksum" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
UPDATE "items" SET "item" = (
	"item"::jsonb - 'earlier'
	|| jsonb_build_object('seen', coalesce("item" -> 'earlier', '[]'), 'outranked', '[]'::json, 'editedAt', '{}'::json)
	|| CASE WHEN "item" -> 'beaten' IS NULL THEN '{}'
		ELSE jsonb_build_object('beaten', ("item" -> 'beaten')::jsonb || '{"seen": [], "outranked": [], "editedAt": {}}')
	END
)::json;--> statement-breakpoint
-- A version's checksum is its time squared, modulo 2147483647.
UPDATE "accounts" SET "checksum" = "totals"."checksum"
FROM (
	SELECT "account_id", sum(mod(("item" ->> 'updatedAt')::numeric * ("item" ->> 'updatedAt')::numeric, 2147483647)) AS "checksum"
	FROM "items" GROUP BY "account_id"
) AS "totals"
WHERE "totals"."account_id" = "accounts"."id";
