ALTER TABLE `handovers` ADD `includes_prices` integer;--> statement-breakpoint
ALTER TABLE `handovers` ADD `sort_time` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
CREATE INDEX `handovers_order` ON `handovers` (`sort_time`);--> statement-breakpoint
UPDATE `handovers` SET `sort_time` = coalesce(`running`.`max_time`, 0)
FROM (
	SELECT `sequence`, max(unixepoch(`issued_at`)) OVER (ORDER BY `sequence`) AS `max_time`
	FROM `handovers`
) AS `running`
WHERE `running`.`sequence` = `handovers`.`sequence`;
