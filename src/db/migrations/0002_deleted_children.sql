CREATE TABLE `deleted_children` (
	`id` text PRIMARY KEY NOT NULL,
	`items` text NOT NULL,
	`deleted_at` integer NOT NULL
);
