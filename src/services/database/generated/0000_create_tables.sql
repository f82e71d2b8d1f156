CREATE TABLE `care_notes` (
	`id` text PRIMARY KEY NOT NULL,
	`plant_id` text NOT NULL,
	`text` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`sync_status` text DEFAULT 'pending' NOT NULL,
	`sync_attempts` integer DEFAULT 0 NOT NULL,
	`next_attempt_at` integer,
	`last_error` text,
	FOREIGN KEY (`plant_id`) REFERENCES `plants`(`id`) ON UPDATE no action ON DELETE no action
);

CREATE INDEX `care_notes_by_plant` ON `care_notes` (`plant_id`,`deleted_at`,`created_at`,`id`);
CREATE INDEX `care_notes_by_sync_status` ON `care_notes` (`sync_status`,`plant_id`);
CREATE TABLE `checkpoints` (
	`id` integer PRIMARY KEY NOT NULL,
	`sync_epoch` text NOT NULL,
	`cursor` integer NOT NULL,
	`is_restoring` integer NOT NULL
);

CREATE TABLE `checks` (
	`id` text PRIMARY KEY NOT NULL,
	`plant_id` text NOT NULL,
	`leaf1` integer NOT NULL,
	`leaf2` integer NOT NULL,
	`leaf3` integer NOT NULL,
	`status` integer NOT NULL,
	`confidence` real NOT NULL,
	`checked_at` integer NOT NULL,
	`lat` real,
	`lon` real,
	`geohash` text,
	`note` text,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`sync_status` text DEFAULT 'pending' NOT NULL,
	`sync_attempts` integer DEFAULT 0 NOT NULL,
	`next_attempt_at` integer,
	`last_error` text,
	FOREIGN KEY (`plant_id`) REFERENCES `plants`(`id`) ON UPDATE no action ON DELETE no action
);

CREATE INDEX `checks_by_plant` ON `checks` (`plant_id`,`deleted_at`,`checked_at`,`id`);
CREATE INDEX `checks_by_sync_status` ON `checks` (`sync_status`,`plant_id`);
CREATE TABLE `coordinate_deletions` (
	`id` integer PRIMARY KEY NOT NULL,
	`sync_attempts` integer DEFAULT 0 NOT NULL,
	`next_attempt_at` integer
);

CREATE TABLE `drafts` (
	`plant_id` text PRIMARY KEY NOT NULL,
	`document` text NOT NULL,
	FOREIGN KEY (`plant_id`) REFERENCES `plants`(`id`) ON UPDATE no action ON DELETE no action
);

CREATE TABLE `leaf_photos` (
	`check_id` text NOT NULL,
	`leaf_index` integer NOT NULL,
	`path` text NOT NULL,
	`plant_id` text NOT NULL,
	`checked_at` integer NOT NULL,
	`severity` integer NOT NULL,
	PRIMARY KEY(`check_id`, `leaf_index`),
	FOREIGN KEY (`check_id`) REFERENCES `checks`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`plant_id`) REFERENCES `plants`(`id`) ON UPDATE no action ON DELETE no action
);

CREATE INDEX `leaf_photos_by_plant` ON `leaf_photos` (`plant_id`,`checked_at`,`severity`);
CREATE TABLE `plants` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`species` text,
	`location_label` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted_at` integer,
	`sync_status` text DEFAULT 'pending' NOT NULL,
	`sync_attempts` integer DEFAULT 0 NOT NULL,
	`next_attempt_at` integer,
	`last_error` text
);

CREATE INDEX `plants_by_sync_status` ON `plants` (`sync_status`);
CREATE TABLE `signals` (
	`id` text PRIMARY KEY NOT NULL,
	`check_id` text NOT NULL,
	`geohash5` text NOT NULL,
	`status` integer NOT NULL,
	`day` text NOT NULL,
	`sync_attempts` integer DEFAULT 0 NOT NULL,
	`next_attempt_at` integer,
	FOREIGN KEY (`check_id`) REFERENCES `checks`(`id`) ON UPDATE no action ON DELETE no action
);
