CREATE TYPE "public"."appliance_category" AS ENUM('fridge', 'washer', 'dishwasher', 'air_conditioner', 'stove', 'oven', 'water_heater', 'coffee_machine', 'tv', 'vacuum', 'other');--> statement-breakpoint
CREATE TYPE "public"."discount_type" AS ENUM('none', 'percent', 'amount');--> statement-breakpoint
CREATE TYPE "public"."expense_category" AS ENUM('parts', 'consumables', 'fuel', 'advertising', 'other');--> statement-breakpoint
CREATE TYPE "public"."line_item_kind" AS ENUM('work', 'part');--> statement-breakpoint
CREATE TYPE "public"."member_role" AS ENUM('owner', 'member');--> statement-breakpoint
CREATE TYPE "public"."order_status" AS ENUM('new', 'scheduled', 'in_progress', 'waiting_parts', 'done', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."payment_kind" AS ENUM('payment', 'refund');--> statement-breakpoint
CREATE TYPE "public"."payment_method" AS ENUM('cash', 'card', 'transfer');--> statement-breakpoint
CREATE TYPE "public"."photo_kind" AS ENUM('nameplate', 'before', 'after');--> statement-breakpoint
CREATE TYPE "public"."stock_move_reason" AS ENUM('purchase', 'adjust');--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"key_hash" text NOT NULL,
	"name" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"last_seen_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "devices_key_hash_unique" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "email_codes" (
	"device_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"guess_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feedback" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"text" text NOT NULL,
	"app_version" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"next_attempt_at" timestamp (3) with time zone NOT NULL,
	"mailed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"device_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "appliances" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"initial_timestamp_ms" bigint NOT NULL,
	"restored_version" bigint NOT NULL,
	"field_edits" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"client_id" uuid NOT NULL,
	"category" "appliance_category" NOT NULL,
	"brand" text,
	"model" text,
	"serial" text,
	CONSTRAINT "appliances_workspace_id_id_pk" PRIMARY KEY("workspace_id","id")
);
--> statement-breakpoint
CREATE TABLE "certificates" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"initial_timestamp_ms" bigint NOT NULL,
	"restored_version" bigint NOT NULL,
	"field_edits" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"order_id" uuid NOT NULL,
	"file_key" text NOT NULL,
	"total_minor" bigint NOT NULL,
	"currency" text NOT NULL,
	"signed" boolean NOT NULL,
	CONSTRAINT "certificates_workspace_id_id_pk" PRIMARY KEY("workspace_id","id")
);
--> statement-breakpoint
CREATE TABLE "clients" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"initial_timestamp_ms" bigint NOT NULL,
	"restored_version" bigint NOT NULL,
	"field_edits" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"name" text NOT NULL,
	"phone" text NOT NULL,
	"alt_phone" text,
	"address" text,
	"notes" text,
	CONSTRAINT "clients_workspace_id_id_pk" PRIMARY KEY("workspace_id","id")
);
--> statement-breakpoint
CREATE TABLE "earlier_visits" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"initial_timestamp_ms" bigint NOT NULL,
	"restored_version" bigint NOT NULL,
	"field_edits" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"order_id" uuid NOT NULL,
	"visit_start" timestamp (3) with time zone NOT NULL,
	"visit_end" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "earlier_visits_workspace_id_id_pk" PRIMARY KEY("workspace_id","id"),
	CONSTRAINT "earlier_visits_visit" CHECK (visit_end > visit_start)
);
--> statement-breakpoint
CREATE TABLE "expenses" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"initial_timestamp_ms" bigint NOT NULL,
	"restored_version" bigint NOT NULL,
	"field_edits" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"amount_minor" bigint NOT NULL,
	"category" "expense_category" NOT NULL,
	"note" text,
	"order_id" uuid,
	"spent_at" date NOT NULL,
	CONSTRAINT "expenses_workspace_id_id_pk" PRIMARY KEY("workspace_id","id"),
	CONSTRAINT "expenses_amount" CHECK (amount_minor >= 0)
);
--> statement-breakpoint
CREATE TABLE "line_items" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"initial_timestamp_ms" bigint NOT NULL,
	"restored_version" bigint NOT NULL,
	"field_edits" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"order_id" uuid NOT NULL,
	"kind" "line_item_kind" NOT NULL,
	"part_id" uuid,
	"name" text NOT NULL,
	"qty_milli" integer NOT NULL,
	"unit_price_minor" bigint NOT NULL,
	"unit_cost_minor" bigint,
	"removed_at" timestamp (3) with time zone,
	CONSTRAINT "line_items_workspace_id_id_pk" PRIMARY KEY("workspace_id","id"),
	CONSTRAINT "line_items_amounts" CHECK (qty_milli > 0 and unit_price_minor >= 0)
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"initial_timestamp_ms" bigint NOT NULL,
	"restored_version" bigint NOT NULL,
	"field_edits" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"number" integer NOT NULL,
	"temporary_number" text,
	"client_id" uuid NOT NULL,
	"appliance_id" uuid,
	"address" text NOT NULL,
	"visit_start" timestamp (3) with time zone,
	"visit_end" timestamp (3) with time zone,
	"fault" text NOT NULL,
	"error_code" text,
	"notes" text,
	"status" "order_status" NOT NULL,
	"status_changed_at" timestamp (3) with time zone,
	"discount_type" "discount_type" NOT NULL,
	"discount_value" bigint NOT NULL,
	"assigned_to" uuid,
	"needed_part" text,
	"warranty_months" integer NOT NULL,
	"warranty_until" date,
	"callback_of_order_id" uuid,
	CONSTRAINT "orders_workspace_id_id_pk" PRIMARY KEY("workspace_id","id"),
	CONSTRAINT "orders_number_unique" UNIQUE("number","workspace_id"),
	CONSTRAINT "orders_visit" CHECK (visit_end > visit_start),
	CONSTRAINT "orders_discount" CHECK (discount_value >= 0)
);
--> statement-breakpoint
CREATE TABLE "parts" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"initial_timestamp_ms" bigint NOT NULL,
	"restored_version" bigint NOT NULL,
	"field_edits" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"name" text NOT NULL,
	"sku" text,
	"category" text,
	"min_stock_milli" integer NOT NULL,
	"purchase_price_minor" bigint NOT NULL,
	"sale_price_minor" bigint NOT NULL,
	CONSTRAINT "parts_workspace_id_id_pk" PRIMARY KEY("workspace_id","id"),
	CONSTRAINT "parts_prices" CHECK (purchase_price_minor >= 0 and sale_price_minor >= 0)
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"initial_timestamp_ms" bigint NOT NULL,
	"restored_version" bigint NOT NULL,
	"field_edits" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"order_id" uuid NOT NULL,
	"kind" "payment_kind" NOT NULL,
	"amount_minor" bigint NOT NULL,
	"waived_minor" bigint NOT NULL,
	"method" "payment_method" NOT NULL,
	"paid_at" timestamp (3) with time zone NOT NULL,
	"received_by" uuid,
	CONSTRAINT "payments_workspace_id_id_pk" PRIMARY KEY("workspace_id","id"),
	CONSTRAINT "payments_amounts" CHECK (amount_minor >= 0 and waived_minor >= 0)
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"initial_timestamp_ms" bigint NOT NULL,
	"restored_version" bigint NOT NULL,
	"field_edits" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"order_id" uuid NOT NULL,
	"file_key" text NOT NULL,
	"kind" "photo_kind" NOT NULL,
	CONSTRAINT "photos_workspace_id_id_pk" PRIMARY KEY("workspace_id","id")
);
--> statement-breakpoint
CREATE TABLE "price_list_items" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"initial_timestamp_ms" bigint NOT NULL,
	"restored_version" bigint NOT NULL,
	"field_edits" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"name" text NOT NULL,
	"category" "appliance_category",
	"price_minor" bigint NOT NULL,
	CONSTRAINT "price_list_items_workspace_id_id_pk" PRIMARY KEY("workspace_id","id"),
	CONSTRAINT "price_list_items_price" CHECK (price_minor >= 0)
);
--> statement-breakpoint
CREATE TABLE "stock_moves" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"initial_timestamp_ms" bigint NOT NULL,
	"restored_version" bigint NOT NULL,
	"field_edits" jsonb NOT NULL,
	"deleted" boolean NOT NULL,
	"part_id" uuid NOT NULL,
	"reason" "stock_move_reason" NOT NULL,
	"delta_milli" bigint NOT NULL,
	"counted_milli" integer,
	CONSTRAINT "stock_moves_workspace_id_id_pk" PRIMARY KEY("workspace_id","id")
);
--> statement-breakpoint
CREATE TABLE "applied_changes" (
	"workspace_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "applied_changes_workspace_id_id_pk" PRIMARY KEY("workspace_id","id")
);
--> statement-breakpoint
CREATE TABLE "files" (
	"workspace_id" uuid NOT NULL,
	"file_key" text NOT NULL,
	"content_type" text NOT NULL,
	"content" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "files_workspace_id_file_key_pk" PRIMARY KEY("workspace_id","file_key")
);
--> statement-breakpoint
CREATE TABLE "former_members" (
	"user_id" uuid NOT NULL,
	"workspace_id" uuid NOT NULL,
	CONSTRAINT "former_members_user_id_workspace_id_pk" PRIMARY KEY("user_id","workspace_id")
);
--> statement-breakpoint
CREATE TABLE "invite_codes" (
	"workspace_id" uuid PRIMARY KEY NOT NULL,
	"code" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invite_codes_code_unique" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"workspace_id" uuid NOT NULL,
	"role" "member_role" NOT NULL,
	"display_name" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "workspaces" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"currency" text NOT NULL,
	"country" text NOT NULL,
	"certificate_header" text DEFAULT '' NOT NULL,
	"default_warranty_months" integer DEFAULT 0 NOT NULL,
	"needs_review" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"last_order_number" integer DEFAULT 0 NOT NULL,
	"stored_file_bytes" bigint DEFAULT 0 NOT NULL,
	"version" bigint DEFAULT 0 NOT NULL,
	"settings_version" bigint DEFAULT 0 NOT NULL,
	"latest_timestamp_ms" bigint DEFAULT 0 NOT NULL,
	"epoch" bigint DEFAULT 0 NOT NULL,
	"backup_epoch" bigint DEFAULT 0 NOT NULL,
	"backup_version" bigint DEFAULT 0 NOT NULL
);
--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "email_codes" ADD CONSTRAINT "email_codes_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feedback" ADD CONSTRAINT "feedback_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_device_id_devices_id_fk" FOREIGN KEY ("device_id") REFERENCES "public"."devices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appliances" ADD CONSTRAINT "appliances_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appliances" ADD CONSTRAINT "appliances_client_fk" FOREIGN KEY ("workspace_id","client_id") REFERENCES "public"."clients"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certificates" ADD CONSTRAINT "certificates_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "certificates" ADD CONSTRAINT "certificates_order_fk" FOREIGN KEY ("workspace_id","order_id") REFERENCES "public"."orders"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clients" ADD CONSTRAINT "clients_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "earlier_visits" ADD CONSTRAINT "earlier_visits_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "earlier_visits" ADD CONSTRAINT "earlier_visits_order_fk" FOREIGN KEY ("workspace_id","order_id") REFERENCES "public"."orders"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_order_fk" FOREIGN KEY ("workspace_id","order_id") REFERENCES "public"."orders"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "line_items" ADD CONSTRAINT "line_items_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "line_items" ADD CONSTRAINT "line_items_order_fk" FOREIGN KEY ("workspace_id","order_id") REFERENCES "public"."orders"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "line_items" ADD CONSTRAINT "line_items_part_fk" FOREIGN KEY ("workspace_id","part_id") REFERENCES "public"."parts"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_client_fk" FOREIGN KEY ("workspace_id","client_id") REFERENCES "public"."clients"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_appliance_fk" FOREIGN KEY ("workspace_id","appliance_id") REFERENCES "public"."appliances"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_callback_fk" FOREIGN KEY ("workspace_id","callback_of_order_id") REFERENCES "public"."orders"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parts" ADD CONSTRAINT "parts_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_order_fk" FOREIGN KEY ("workspace_id","order_id") REFERENCES "public"."orders"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_order_fk" FOREIGN KEY ("workspace_id","order_id") REFERENCES "public"."orders"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_list_items" ADD CONSTRAINT "price_list_items_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_moves" ADD CONSTRAINT "stock_moves_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_moves" ADD CONSTRAINT "stock_moves_part_fk" FOREIGN KEY ("workspace_id","part_id") REFERENCES "public"."parts"("workspace_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "former_members" ADD CONSTRAINT "former_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invite_codes" ADD CONSTRAINT "invite_codes_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "devices_user_id_index" ON "devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "feedback_user_id_index" ON "feedback" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "feedback_next_attempt_at_index" ON "feedback" USING btree ("next_attempt_at") WHERE "feedback"."mailed_at" is null;--> statement-breakpoint
CREATE INDEX "sessions_device_id_index" ON "sessions" USING btree ("device_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "appliances_workspace_id_version_index" ON "appliances" USING btree ("workspace_id","version") WHERE version > 0;--> statement-breakpoint
CREATE INDEX "appliances_client_index" ON "appliances" USING btree ("client_id","workspace_id") WHERE "appliances"."client_id" is not null;--> statement-breakpoint
CREATE INDEX "certificates_workspace_id_version_index" ON "certificates" USING btree ("workspace_id","version") WHERE version > 0;--> statement-breakpoint
CREATE INDEX "certificates_order_index" ON "certificates" USING btree ("order_id","workspace_id") WHERE "certificates"."order_id" is not null;--> statement-breakpoint
CREATE INDEX "clients_workspace_id_version_index" ON "clients" USING btree ("workspace_id","version") WHERE version > 0;--> statement-breakpoint
CREATE INDEX "earlier_visits_workspace_id_version_index" ON "earlier_visits" USING btree ("workspace_id","version") WHERE version > 0;--> statement-breakpoint
CREATE INDEX "earlier_visits_order_index" ON "earlier_visits" USING btree ("order_id","workspace_id") WHERE "earlier_visits"."order_id" is not null;--> statement-breakpoint
CREATE INDEX "expenses_workspace_id_version_index" ON "expenses" USING btree ("workspace_id","version") WHERE version > 0;--> statement-breakpoint
CREATE INDEX "expenses_order_index" ON "expenses" USING btree ("order_id","workspace_id") WHERE "expenses"."order_id" is not null;--> statement-breakpoint
CREATE INDEX "line_items_workspace_id_version_index" ON "line_items" USING btree ("workspace_id","version") WHERE version > 0;--> statement-breakpoint
CREATE INDEX "line_items_order_index" ON "line_items" USING btree ("order_id","workspace_id") WHERE "line_items"."order_id" is not null;--> statement-breakpoint
CREATE INDEX "line_items_part_index" ON "line_items" USING btree ("part_id","workspace_id") WHERE "line_items"."part_id" is not null;--> statement-breakpoint
CREATE INDEX "orders_workspace_id_version_index" ON "orders" USING btree ("workspace_id","version") WHERE version > 0;--> statement-breakpoint
CREATE INDEX "orders_client_index" ON "orders" USING btree ("client_id","workspace_id") WHERE "orders"."client_id" is not null;--> statement-breakpoint
CREATE INDEX "orders_appliance_index" ON "orders" USING btree ("appliance_id","workspace_id") WHERE "orders"."appliance_id" is not null;--> statement-breakpoint
CREATE INDEX "orders_callback_index" ON "orders" USING btree ("callback_of_order_id","workspace_id") WHERE "orders"."callback_of_order_id" is not null;--> statement-breakpoint
CREATE INDEX "parts_workspace_id_version_index" ON "parts" USING btree ("workspace_id","version") WHERE version > 0;--> statement-breakpoint
CREATE INDEX "payments_workspace_id_version_index" ON "payments" USING btree ("workspace_id","version") WHERE version > 0;--> statement-breakpoint
CREATE INDEX "payments_order_index" ON "payments" USING btree ("order_id","workspace_id") WHERE "payments"."order_id" is not null;--> statement-breakpoint
CREATE INDEX "photos_workspace_id_version_index" ON "photos" USING btree ("workspace_id","version") WHERE version > 0;--> statement-breakpoint
CREATE INDEX "photos_order_index" ON "photos" USING btree ("order_id","workspace_id") WHERE "photos"."order_id" is not null;--> statement-breakpoint
CREATE INDEX "price_list_items_workspace_id_version_index" ON "price_list_items" USING btree ("workspace_id","version") WHERE version > 0;--> statement-breakpoint
CREATE INDEX "stock_moves_workspace_id_version_index" ON "stock_moves" USING btree ("workspace_id","version") WHERE version > 0;--> statement-breakpoint
CREATE INDEX "stock_moves_part_index" ON "stock_moves" USING btree ("part_id","workspace_id") WHERE "stock_moves"."part_id" is not null;--> statement-breakpoint
CREATE INDEX "members_workspace_id_index" ON "members" USING btree ("workspace_id");--> statement-breakpoint
CREATE UNIQUE INDEX "members_single_owner" ON "members" USING btree ("workspace_id") WHERE role = 'owner';