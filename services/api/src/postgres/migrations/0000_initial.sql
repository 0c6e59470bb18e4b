CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"token_digest" text NOT NULL,
	"last_stamp" bigint DEFAULT 0 NOT NULL,
	"item_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "accounts_token_digest_unique" UNIQUE("token_digest")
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
ALTER TABLE "items" ADD CONSTRAINT "items_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "items_by_stamp" ON "items" USING btree ("account_id","stamp");