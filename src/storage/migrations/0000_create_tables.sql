CREATE TABLE `handovers` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`sheet_id` text,
	`revision` integer,
	`title` text NOT NULL,
	`site` text NOT NULL,
	`issued_at` text NOT NULL,
	`sheets` text NOT NULL,
	`content_hash` text NOT NULL,
	`file_path` text NOT NULL,
	`sha256` text NOT NULL,
	`byte_count` integer NOT NULL,
	`page_count` integer NOT NULL,
	FOREIGN KEY (`sheet_id`) REFERENCES `sheets`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `handovers_id_unique` ON `handovers` (`id`);--> statement-breakpoint
CREATE UNIQUE INDEX `handovers_revision` ON `handovers` (`sheet_id`,`revision`);--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `circuits` (
	`sheet_id` text NOT NULL,
	`id` text NOT NULL,
	`position` integer NOT NULL,
	`number` text NOT NULL,
	`description` text NOT NULL,
	`phase_count` integer NOT NULL,
	`cable_size_mm2` real,
	`protection` text NOT NULL,
	`is_spare` integer NOT NULL,
	PRIMARY KEY(`sheet_id`, `id`),
	FOREIGN KEY (`sheet_id`) REFERENCES `sheets`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `defects` (
	`sheet_id` text NOT NULL,
	`id` text NOT NULL,
	`position` integer NOT NULL,
	`description` text NOT NULL,
	`severity` text NOT NULL,
	`action` text NOT NULL,
	`status` text NOT NULL,
	`photo_id` text,
	PRIMARY KEY(`sheet_id`, `id`),
	FOREIGN KEY (`sheet_id`) REFERENCES `sheets`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `instruments` (
	`sheet_id` text NOT NULL,
	`id` text NOT NULL,
	`position` integer NOT NULL,
	`model` text NOT NULL,
	`serial_no` text NOT NULL,
	`calibration_due_date` text,
	PRIMARY KEY(`sheet_id`, `id`),
	FOREIGN KEY (`sheet_id`) REFERENCES `sheets`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `parts` (
	`sheet_id` text NOT NULL,
	`id` text NOT NULL,
	`position` integer NOT NULL,
	`description` text NOT NULL,
	`qty` integer NOT NULL,
	`unit_cost` real NOT NULL,
	PRIMARY KEY(`sheet_id`, `id`),
	FOREIGN KEY (`sheet_id`) REFERENCES `sheets`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`sheet_id` text NOT NULL,
	`id` text NOT NULL,
	`position` integer NOT NULL,
	`file_uri` text NOT NULL,
	`caption` text NOT NULL,
	`taken_at` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	PRIMARY KEY(`sheet_id`, `id`),
	FOREIGN KEY (`sheet_id`) REFERENCES `sheets`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `qa_items` (
	`sheet_id` text NOT NULL,
	`id` text NOT NULL,
	`position` integer NOT NULL,
	`text` text NOT NULL,
	`answer` text,
	PRIMARY KEY(`sheet_id`, `id`),
	FOREIGN KEY (`sheet_id`) REFERENCES `sheets`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `readings` (
	`sheet_id` text NOT NULL,
	`id` text NOT NULL,
	`position` integer NOT NULL,
	`circuit_id` text,
	`kind` text NOT NULL,
	`conductor` text NOT NULL,
	`value_text` text NOT NULL,
	`pass_fail` text,
	`test_voltage_v` real,
	`rcd_multiple` real,
	`pass_limit` text,
	`limit_basis` text NOT NULL,
	`default_limit` text,
	`override_result` text,
	`note` text NOT NULL,
	`retest_of_id` text,
	PRIMARY KEY(`sheet_id`, `id`),
	FOREIGN KEY (`sheet_id`) REFERENCES `sheets`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `signatures` (
	`sheet_id` text NOT NULL,
	`id` text NOT NULL,
	`position` integer NOT NULL,
	`role` text NOT NULL,
	`name` text NOT NULL,
	`signed_at` text NOT NULL,
	`path_data` text NOT NULL,
	PRIMARY KEY(`sheet_id`, `id`),
	FOREIGN KEY (`sheet_id`) REFERENCES `sheets`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `sheets` (
	`id` text PRIMARY KEY NOT NULL,
	`number` text NOT NULL,
	`status` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`last_exported_at` text,
	`site` text NOT NULL,
	`location` text NOT NULL,
	`client` text NOT NULL,
	`job_no` text NOT NULL,
	`equipment_type` text NOT NULL,
	`board` text NOT NULL,
	`circuit` text NOT NULL,
	`asset_tag` text NOT NULL,
	`rating_a` real,
	`voltage_v` real,
	`technician` text NOT NULL,
	`test_date` text NOT NULL,
	`test_type` text NOT NULL,
	`permit_no` text NOT NULL,
	`lockout_ref` text NOT NULL,
	`isolation_confirmed_at` text,
	`locks_applied_at` text,
	`zero_energy_at` text,
	`tester_proved` integer NOT NULL,
	`supply_restored_at` text,
	`supply_restored_by` text NOT NULL,
	`standard` text,
	`protection` text NOT NULL,
	`last_reading_id` text,
	`label_status` text,
	`label_text` text NOT NULL,
	`drawing_no` text NOT NULL,
	`drawing_rev` text NOT NULL,
	`as_built_updated` integer NOT NULL,
	`labour_hours` real NOT NULL,
	`labour_rate` real NOT NULL,
	`hold_point_affected` integer NOT NULL,
	`delay_days` integer NOT NULL,
	`estimate_note` text NOT NULL,
	`recommendation` text,
	`conditions` text NOT NULL,
	`reviewer` text NOT NULL,
	`circuit_count` integer NOT NULL,
	`result_counts` text NOT NULL,
	`is_incomplete` integer NOT NULL,
	`search_text` text NOT NULL,
	`change_sequence` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sheets_search` ON `sheets` (`change_sequence`,`status`,`search_text`);--> statement-breakpoint
CREATE INDEX `sheets_status` ON `sheets` (`status`,`change_sequence`);