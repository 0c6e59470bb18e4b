CREATE TABLE `expected_totals` (
	`count` integer NOT NULL,
	`checksum` integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE `drafts` ADD `spared` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `versions` ADD `outranked` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `versions` ADD `edited_at` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `versions` ADD `made_here` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `versions` ADD `server_updated_at` integer;--> statement-breakpoint
ALTER TABLE `versions` ADD `waiting_since` integer;--> statement-breakpoint
UPDATE `versions` SET `server_updated_at` = `base_updated_at`;--> statement-breakpoint
UPDATE `versions` SET `waiting_since` = `updated_at`, `made_here` = `updated_at` IS NOT `base_updated_at`
WHERE `sync_state` != 'synced';--> statement-breakpoint
UPDATE `notices` SET `text` = json_object('about', 'other', 'text', `text`);--> statement-breakpoint
-- A version's checksum is its time squared, modulo 2147483647. Reducing it first keeps it in 64 bits.
INSERT INTO `expected_totals`
SELECT count(`time`), coalesce(sum(`time` * `time` % 2147483647), 0)
FROM (SELECT `server_updated_at` % 2147483647 AS `time` FROM `versions`);--> statement-breakpoint
CREATE TRIGGER `version_added` AFTER INSERT ON `versions` WHEN new.`server_updated_at` NOT NULL BEGIN
	UPDATE `expected_totals` SET `count` = `count` + 1,
		`checksum` = `checksum` + (new.`server_updated_at` % 2147483647) * (new.`server_updated_at` % 2147483647) % 2147483647;
END;--> statement-breakpoint
CREATE TRIGGER `version_changed_to` AFTER UPDATE OF `server_updated_at` ON `versions` WHEN new.`server_updated_at` NOT NULL BEGIN
	UPDATE `expected_totals` SET `count` = `count` + 1,
		`checksum` = `checksum` + (new.`server_updated_at` % 2147483647) * (new.`server_updated_at` % 2147483647) % 2147483647;
END;--> statement-breakpoint
CREATE TRIGGER `version_changed_from` AFTER UPDATE OF `server_updated_at` ON `versions` WHEN old.`server_updated_at` NOT NULL BEGIN
	UPDATE `expected_totals` SET `count` = `count` - 1,
		`checksum` = `checksum` - (old.`server_updated_at` % 2147483647) * (old.`server_updated_at` % 2147483647) % 2147483647;
END;--> statement-breakpoint
CREATE TRIGGER `version_removed` AFTER DELETE ON `versions` WHEN old.`server_updated_at` NOT NULL BEGIN
	UPDATE `expected_totals` SET `count` = `count` - 1,
		`checksum` = `checksum` - (old.`server_updated_at` % 2147483647) * (old.`server_updated_at` % 2147483647) % 2147483647;
END;
