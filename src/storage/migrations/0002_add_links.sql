CREATE TABLE `links` (
	`id` text PRIMARY KEY NOT NULL,
	`handover_id` text NOT NULL,
	`server_url` text NOT NULL,
	`url` text NOT NULL,
	`management_token` text NOT NULL,
	`status` text NOT NULL,
	`acknowledgement` text,
	`created_at` text NOT NULL,
	`expires_at` text NOT NULL,
	`revoked_at` text,
	`checked_at` text NOT NULL,
	FOREIGN KEY (`handover_id`) REFERENCES `handovers`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `links_handover` ON `links` (`handover_id`);