DROP INDEX `care_notes_by_plant`;
ALTER TABLE `care_notes` ADD `kind` text;
ALTER TABLE `care_notes` ADD `performed_at` integer DEFAULT 0 NOT NULL;
UPDATE `care_notes` SET `performed_at` = `created_at`;
CREATE INDEX `care_notes_by_plant` ON `care_notes` (`plant_id`,`deleted_at`,`performed_at`,`id`);
ALTER TABLE `checks` ADD `accuracy_meters` real;
ALTER TABLE `checks` ADD `symptoms` text DEFAULT '[]' NOT NULL;
ALTER TABLE `plants` ADD `archived_at` integer;
ALTER TABLE `plants` ADD `archive_reason` text;
ALTER TABLE `plants` ADD `cover_photo_path` text;
-- Version 1.0.0 ignored the new fields in the records that it pulled, so they are pulled again.
UPDATE `checkpoints` SET `cursor` = 0;
