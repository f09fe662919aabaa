ALTER TABLE `restored_copies` ADD `source_number` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `restored_copies` ADD `source_updated_at` text DEFAULT '' NOT NULL;--> statement-breakpoint
UPDATE `restored_copies` SET
	`source_number` = coalesce((SELECT `number` FROM `sheets` WHERE `id` = `source_sheet_id`), ''),
	`source_updated_at` = coalesce((SELECT `updated_at` FROM `sheets` WHERE `id` = `sheet_id`), '');
