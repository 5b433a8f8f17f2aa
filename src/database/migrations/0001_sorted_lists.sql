DROP INDEX `orders_status_balance`;--> statement-breakpoint
CREATE INDEX `orders_active` ON `orders` (case status when 'in_progress' then 0 when 'scheduled' then 1 when 'waiting_parts' then 2 when 'new' then 3 end,visit_start is null,`visit_start`,created_at desc) WHERE case status when 'in_progress' then 0 when 'scheduled' then 1 when 'waiting_parts' then 2 when 'new' then 3 end is not null;--> statement-breakpoint
CREATE INDEX `orders_status_balance` ON `orders` (`status`,`deleted`,`balance_minor`,`client_id`);--> statement-breakpoint
ALTER TABLE `parts` ADD `last_used_at` text;--> statement-breakpoint
CREATE INDEX `parts_last_used` ON `parts` (last_used_at desc,`search_text`);--> statement-breakpoint
UPDATE `parts` SET `last_used_at` = (SELECT max(`created_at`) FROM `line_items` WHERE `part_id` = `parts`.`id` AND `deleted` = 0);
