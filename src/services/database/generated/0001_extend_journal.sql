CREATE TABLE `notices` (
	`type` text NOT NULL,
	`plant_id` text DEFAULT '' NOT NULL,
	PRIMARY KEY(`type`, `plant_id`)
);

CREATE TABLE `round_visits` (
	`plant_id` text PRIMARY KEY NOT NULL,
	`visit_index` integer NOT NULL,
	`check_id` text,
	`is_skipped` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`plant_id`) REFERENCES `plants`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`check_id`) REFERENCES `checks`(`id`) ON UPDATE no action ON DELETE no action
);

CREATE TABLE `rounds` (
	`id` integer PRIMARY KEY NOT NULL,
	`location_label` text,
	`started_at` integer NOT NULL
);

DROP INDEX `care_notes_by_plant`;
ALTER TABLE `care_notes` ADD `replaced_texts` text;
ALTER TABLE `care_notes` ADD `kind` text;
ALTER TABLE `care_notes` ADD `performed_at` integer DEFAULT 0 NOT NULL;
ALTER TABLE `care_notes` ADD `server_updated_at` integer;
CREATE INDEX `care_notes_by_plant` ON `care_notes` (`plant_id`,`deleted_at`,`performed_at`,`id`);
ALTER TABLE `checkpoints` ADD `location_generation` integer;
ALTER TABLE `checkpoints` ADD `batch_size` integer DEFAULT 500 NOT NULL;
ALTER TABLE `checkpoints` ADD `page_size` integer DEFAULT 500 NOT NULL;
ALTER TABLE `checks` ADD `accuracy_meters` real;
ALTER TABLE `checks` ADD `symptoms` text DEFAULT '[]' NOT NULL;
ALTER TABLE `checks` ADD `replaced_texts` text;
ALTER TABLE `checks` ADD `server_updated_at` integer;
ALTER TABLE `coordinate_deletions` ADD `last_error` text;
ALTER TABLE `plants` ADD `archived_at` integer;
ALTER TABLE `plants` ADD `archive_reason` text;
ALTER TABLE `plants` ADD `cover_photo_path` text;
ALTER TABLE `plants` ADD `server_updated_at` integer;
ALTER TABLE `signals` ADD `last_error` text;

UPDATE `care_notes` SET `performed_at` = `created_at`;
UPDATE `plants` SET `server_updated_at` = `updated_at` WHERE `sync_status` = 'synced';
UPDATE `checks` SET `server_updated_at` = `updated_at` WHERE `sync_status` = 'synced';
UPDATE `care_notes` SET `server_updated_at` = `updated_at` WHERE `sync_status` = 'synced';
-- Version 1.0.0 did not record which text an unsent edit replaced, so any other text is a conflict.
UPDATE `checks` SET `replaced_texts` = '[]' WHERE `sync_status` <> 'synced' AND `deleted_at` IS NULL;
UPDATE `care_notes` SET `replaced_texts` = '[]' WHERE `sync_status` <> 'synced' AND `deleted_at` IS NULL;
-- Version 1.0.0 stored a tombstone's placeholder as the plant's name.
UPDATE `plants` SET `name` = '' WHERE `deleted_at` IS NOT NULL AND `name` = 'Deleted';
-- Version 1.0.0 ignored the new fields in the records that it pulled, so they are pulled again.
UPDATE `checkpoints` SET `cursor` = 0, `location_generation` = 0;
