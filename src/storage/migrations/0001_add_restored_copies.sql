CREATE TABLE `restored_copies` (
	`sheet_id` text PRIMARY KEY NOT NULL,
	`source_sheet_id` text NOT NULL,
	`source_content_hash` text NOT NULL,
	FOREIGN KEY (`sheet_id`) REFERENCES `sheets`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `restored_copies_source` ON `restored_copies` (`source_sheet_id`);