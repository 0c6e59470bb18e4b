ALTER TABLE "items" ADD COLUMN "memory" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "items" ALTER COLUMN "memory" DROP DEFAULT;