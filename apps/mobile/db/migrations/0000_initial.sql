CREATE TABLE `conversations` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`created_at` text NOT NULL,
	`title` text NOT NULL,
	`origin` text NOT NULL,
	`dream_id` text,
	`perspective` text NOT NULL,
	FOREIGN KEY (`dream_id`) REFERENCES `dreams`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `conversations_updated_at_index` ON `conversations` (`updated_at`,`id`);--> statement-breakpoint
CREATE INDEX `conversations_dream_id_index` ON `conversations` (`dream_id`);--> statement-breakpoint
CREATE TABLE `message_drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`text` text NOT NULL,
	`mood` integer
);
--> statement-breakpoint
CREATE TABLE `messages` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`created_at` text NOT NULL,
	`conversation_id` text NOT NULL,
	`role` text NOT NULL,
	`text` text NOT NULL,
	`mood` integer,
	`status` text NOT NULL,
	`flagged` integer NOT NULL,
	`offered_meditation_id` text,
	FOREIGN KEY (`conversation_id`) REFERENCES `conversations`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `messages_conversation_index` ON `messages` (`conversation_id`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `messages_created_at_index` ON `messages` (`created_at`,`mood`);--> statement-breakpoint
CREATE INDEX `messages_in_flight_index` ON `messages` (`status`) WHERE status in ('sending', 'streaming');--> statement-breakpoint
CREATE TABLE `dream_drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`title` text NOT NULL,
	`description` text NOT NULL,
	`dream_date` text NOT NULL,
	`wake_emotion` text NOT NULL,
	`recurring` integer NOT NULL,
	`tags` text NOT NULL,
	`life_context` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `dreams` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`created_at` text NOT NULL,
	`title` text NOT NULL,
	`description` text NOT NULL,
	`dream_date` text NOT NULL,
	`wake_emotion` text NOT NULL,
	`recurring` integer NOT NULL,
	`tags` text NOT NULL,
	`life_context` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `dreams_date_index` ON `dreams` (`dream_date`,`created_at`,`id`);--> statement-breakpoint
CREATE TABLE `interpretations` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`created_at` text NOT NULL,
	`dream_id` text NOT NULL,
	`symbols` text NOT NULL,
	`themes` text NOT NULL,
	`waking_links` text NOT NULL,
	`questions` text NOT NULL,
	`source_description` text NOT NULL,
	`status` text NOT NULL,
	FOREIGN KEY (`dream_id`) REFERENCES `dreams`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `interpretations_dream_id_index` ON `interpretations` (`dream_id`,`status`);--> statement-breakpoint
CREATE TABLE `favorites` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `session_plays` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`meditation_id` text NOT NULL,
	`started_at` text NOT NULL,
	`listened_sec` integer NOT NULL,
	`completed` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `session_plays_started_at_index` ON `session_plays` (`started_at`);--> statement-breakpoint
CREATE TABLE `memory_notes` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`created_at` text NOT NULL,
	`text` text NOT NULL,
	`conversation_id` text,
	FOREIGN KEY (`conversation_id`) REFERENCES `conversations`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`created_at` text NOT NULL,
	`email` text NOT NULL,
	`display_name` text,
	`intentions` text NOT NULL,
	`wake_hour` integer NOT NULL,
	`sleep_hour` integer NOT NULL,
	`disclaimer_accepted_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `support_plan_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`created_at` text NOT NULL,
	`kind` text NOT NULL,
	`text` text NOT NULL,
	`phone_number` text
);
