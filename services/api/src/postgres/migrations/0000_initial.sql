CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"token_digest" text NOT NULL,
	"last_stamp" bigint DEFAULT 0 NOT NULL,
	"item_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "accounts_token_digest_unique" UNIQUE("token_digest")
);
--> statement-breakpoint
CREATE TABLE "failures" (
	"device_digest" text NOT NULL,
	"address_digest" text NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "items" (
	"account_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	"item" json NOT NULL,
	CONSTRAINT "items_account_id_id_pk" PRIMARY KEY("account_id","id")
);
--> statement-breakpoint
CREATE TABLE "rooms" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"code" text NOT NULL,
	"secret" text NOT NULL,
	"expires_at" bigint NOT NULL,
	CONSTRAINT "rooms_account_id_unique" UNIQUE("account_id"),
	CONSTRAINT "rooms_code_unique" UNIQUE("code")
);
--> statement-breakpoint
ALTER TABLE "items" ADD CONSTRAINT "items_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rooms" ADD CONSTRAINT "rooms_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "failures_by_device" ON "failures" USING btree ("device_digest");--> statement-breakpoint
CREATE INDEX "failures_by_address" ON "failures" USING btree ("address_digest");--> statement-breakpoint
CREATE UNIQUE INDEX "items_by_stamp" ON "items" USING btree ("account_id","stamp");