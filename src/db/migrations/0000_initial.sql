CREATE TABLE `classes` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`position` integer NOT NULL,
	`archived` integer NOT NULL,
	`student_count` integer NOT NULL,
	`vacant_seats` text NOT NULL,
	`seats_per_row` integer,
	`colour` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`class_id` text NOT NULL,
	`subject_id` text NOT NULL,
	`date` text NOT NULL,
	`seats` text NOT NULL,
	`started_from` text
);
--> statement-breakpoint
CREATE TABLE `notices` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`text` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `records` (
	`id` text PRIMARY KEY NOT NULL,
	`class_id` text NOT NULL,
	`subject_id` text NOT NULL,
	`date` text NOT NULL,
	`seats` text NOT NULL,
	`source` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `records_by_class` ON `records` (`class_id`,`date`);--> statement-breakpoint
CREATE INDEX `records_by_date` ON `records` (`date`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `subjects` (
	`id` text PRIMARY KEY NOT NULL,
	`class_id` text NOT NULL,
	`name` text NOT NULL,
	`position` integer NOT NULL,
	`archived` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `versions` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`deleted` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`base_updated_at` integer,
	`superseded` text NOT NULL,
	`sync_state` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `versions_by_state` ON `versions` (`sync_state`);