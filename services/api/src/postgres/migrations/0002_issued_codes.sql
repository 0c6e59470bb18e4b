CREATE TABLE "issued_codes" (
	"code" text PRIMARY KEY NOT NULL,
	"expires_at" bigint NOT NULL
);
