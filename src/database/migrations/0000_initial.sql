CREATE TABLE `appliances` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`version` integer,
	`client_id` text NOT NULL,
	`category` text NOT NULL,
	`brand` text,
	`model` text,
	`serial` text
);
--> statement-breakpoint
CREATE INDEX `appliances_client` ON `appliances` (`client_id`);--> statement-breakpoint
CREATE INDEX `appliances_category_brand` ON `appliances` (`category`,`brand`);--> statement-breakpoint
CREATE TABLE `clients` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`version` integer,
	`name` text NOT NULL,
	`phone` text NOT NULL,
	`alt_phone` text,
	`address` text,
	`notes` text,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `clients_search` ON `clients` (`search_text`,`deleted`,`id`);--> statement-breakpoint
CREATE TABLE `ai_messages` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`mode` text NOT NULL,
	`role` text NOT NULL,
	`text` text NOT NULL,
	`draft` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `ai_messages_mode` ON `ai_messages` (`mode`);--> statement-breakpoint
CREATE TABLE `local_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `pending_changes` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`table_name` text NOT NULL,
	`record_id` text NOT NULL,
	`op` text NOT NULL,
	`payload` text NOT NULL,
	`created_at` text NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`rejection_code` text
);
--> statement-breakpoint
CREATE INDEX `pending_changes_record` ON `pending_changes` (`record_id`);--> statement-breakpoint
CREATE TABLE `expenses` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`version` integer,
	`amount_minor` integer NOT NULL,
	`category` text NOT NULL,
	`note` text,
	`order_id` text,
	`spent_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `expenses_order` ON `expenses` (`order_id`);--> statement-breakpoint
CREATE INDEX `expenses_spent` ON `expenses` (`spent_at`,`created_at`);--> statement-breakpoint
CREATE TABLE `payments` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`version` integer,
	`order_id` text NOT NULL,
	`kind` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`waived_minor` integer NOT NULL,
	`method` text NOT NULL,
	`paid_at` text NOT NULL,
	`received_by` text
);
--> statement-breakpoint
CREATE INDEX `payments_order` ON `payments` (`order_id`);--> statement-breakpoint
CREATE INDEX `payments_paid` ON `payments` (`paid_at`);--> statement-breakpoint
CREATE TABLE `certificates` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`version` integer,
	`order_id` text NOT NULL,
	`file_key` text NOT NULL,
	`total_minor` integer NOT NULL,
	`currency` text NOT NULL,
	`signed` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `certificates_order` ON `certificates` (`order_id`);--> statement-breakpoint
CREATE TABLE `earlier_visits` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`version` integer,
	`order_id` text NOT NULL,
	`visit_start` text NOT NULL,
	`visit_end` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `earlier_visits_order` ON `earlier_visits` (`order_id`);--> statement-breakpoint
CREATE INDEX `earlier_visits_visit` ON `earlier_visits` (`visit_start`);--> statement-breakpoint
CREATE TABLE `line_items` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`version` integer,
	`order_id` text NOT NULL,
	`kind` text NOT NULL,
	`part_id` text,
	`name` text NOT NULL,
	`qty_milli` integer NOT NULL,
	`unit_price_minor` integer NOT NULL,
	`unit_cost_minor` integer,
	`removed_at` text
);
--> statement-breakpoint
CREATE INDEX `line_items_order` ON `line_items` (`order_id`);--> statement-breakpoint
CREATE INDEX `line_items_part` ON `line_items` (`part_id`,`deleted`,`created_at`,`qty_milli`);--> statement-breakpoint
CREATE TABLE `orders` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`version` integer,
	`number` integer,
	`temporary_number` text,
	`client_id` text NOT NULL,
	`appliance_id` text,
	`address` text NOT NULL,
	`visit_start` text,
	`visit_end` text,
	`fault` text NOT NULL,
	`error_code` text,
	`notes` text,
	`status` text NOT NULL,
	`status_changed_at` text,
	`discount_type` text NOT NULL,
	`discount_value` integer NOT NULL,
	`assigned_to` text,
	`needed_part` text,
	`warranty_months` integer NOT NULL,
	`warranty_until` text,
	`callback_of_order_id` text,
	`search_text` text NOT NULL,
	`total_minor` integer DEFAULT 0 NOT NULL,
	`paid_minor` integer DEFAULT 0 NOT NULL,
	`balance_minor` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE INDEX `orders_client` ON `orders` (`client_id`,`deleted`,`created_at`);--> statement-breakpoint
CREATE INDEX `orders_appliance` ON `orders` (`appliance_id`);--> statement-breakpoint
CREATE INDEX `orders_visit` ON `orders` (`visit_start`);--> statement-breakpoint
CREATE INDEX `orders_created` ON `orders` (`created_at`,`deleted`,`client_id`,`search_text`);--> statement-breakpoint
CREATE INDEX `orders_temporary_number` ON `orders` (`temporary_number`);--> statement-breakpoint
CREATE INDEX `orders_status_changed` ON `orders` (`status`,`deleted`,`status_changed_at`);--> statement-breakpoint
CREATE INDEX `orders_status_balance` ON `orders` (`status`,`deleted`,`balance_minor`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`version` integer,
	`order_id` text NOT NULL,
	`file_key` text NOT NULL,
	`kind` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `photos_order` ON `photos` (`order_id`);--> statement-breakpoint
CREATE TABLE `parts` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`version` integer,
	`name` text NOT NULL,
	`sku` text,
	`category` text,
	`min_stock_milli` integer NOT NULL,
	`purchase_price_minor` integer NOT NULL,
	`sale_price_minor` integer NOT NULL,
	`search_text` text NOT NULL,
	`stock_milli` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE INDEX `parts_search` ON `parts` (`search_text`,`deleted`,`id`);--> statement-breakpoint
CREATE TABLE `price_list_items` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`version` integer,
	`name` text NOT NULL,
	`category` text,
	`price_minor` integer NOT NULL,
	`search_text` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `price_list_items_search` ON `price_list_items` (`search_text`,`deleted`,`id`);--> statement-breakpoint
CREATE TABLE `stock_moves` (
	`id` text PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`version` integer,
	`part_id` text NOT NULL,
	`reason` text NOT NULL,
	`delta_milli` integer NOT NULL,
	`counted_milli` integer
);
--> statement-breakpoint
CREATE INDEX `stock_moves_part` ON `stock_moves` (`part_id`,`created_at`);