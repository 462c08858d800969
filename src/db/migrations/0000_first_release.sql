CREATE TABLE `boards` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`sortOrder` integer NOT NULL,
	`createdAt` integer NOT NULL,
	`lastUsedAt` integer,
	`boardEffectId` text,
	`boardEffectMix` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `players` (
	`id` text PRIMARY KEY NOT NULL,
	`boardId` text NOT NULL,
	`name` text NOT NULL,
	`audioFileId` text NOT NULL,
	`typeId` text,
	`volume` integer NOT NULL,
	`loop` integer NOT NULL,
	`restartOnTap` integer NOT NULL,
	`fadeInMs` integer NOT NULL,
	`fadeOutMs` integer NOT NULL,
	`effectId` text,
	`effectMix` integer NOT NULL,
	`position` integer NOT NULL,
	FOREIGN KEY (`boardId`) REFERENCES `boards`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`audioFileId`) REFERENCES `audio_files`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`typeId`) REFERENCES `sound_types`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `players_board` ON `players` (`boardId`);--> statement-breakpoint
CREATE INDEX `players_file` ON `players` (`audioFileId`);--> statement-breakpoint
CREATE TABLE `scenes` (
	`id` text PRIMARY KEY NOT NULL,
	`boardId` text NOT NULL,
	`name` text NOT NULL,
	`position` integer NOT NULL,
	`mix` text NOT NULL,
	FOREIGN KEY (`boardId`) REFERENCES `boards`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `sound_types` (
	`id` text PRIMARY KEY NOT NULL,
	`boardId` text NOT NULL,
	`name` text NOT NULL,
	`foldedName` text NOT NULL,
	`color` text NOT NULL,
	`builtIn` integer NOT NULL,
	`sortOrder` integer NOT NULL,
	`volume` integer NOT NULL,
	FOREIGN KEY (`boardId`) REFERENCES `boards`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sound_types_boardId_foldedName_unique` ON `sound_types` (`boardId`,`foldedName`);--> statement-breakpoint
CREATE TABLE `audio_files` (
	`id` text PRIMARY KEY NOT NULL,
	`localUri` text NOT NULL,
	`displayName` text NOT NULL,
	`sourceName` text NOT NULL,
	`sourceFolder` text,
	`titleTag` text,
	`hash` text NOT NULL,
	`codec` text NOT NULL,
	`sampleRate` integer NOT NULL,
	`channels` integer NOT NULL,
	`durationMs` integer NOT NULL,
	`sizeBytes` integer NOT NULL,
	`missing` integer NOT NULL,
	`keep` integer NOT NULL,
	`levelDb` real,
	`peakDb` real,
	`waveform` text,
	`addedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `audio_files_hash_unique` ON `audio_files` (`hash`);--> statement-breakpoint
CREATE TABLE `pending_imports` (
	`position` integer PRIMARY KEY NOT NULL,
	`path` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `playlists` (
	`id` text PRIMARY KEY NOT NULL,
	`boardId` text NOT NULL,
	`name` text NOT NULL,
	`position` integer NOT NULL,
	`typeId` text,
	`volume` integer NOT NULL,
	`shuffle` integer NOT NULL,
	`repeat` text NOT NULL,
	`crossfadeMs` integer NOT NULL,
	`currentTrackId` text,
	`resumeAtMs` integer NOT NULL,
	FOREIGN KEY (`boardId`) REFERENCES `boards`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`typeId`) REFERENCES `sound_types`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE TABLE `tracks` (
	`id` text PRIMARY KEY NOT NULL,
	`playlistId` text NOT NULL,
	`audioFileId` text NOT NULL,
	`position` integer NOT NULL,
	`trimDb` integer NOT NULL,
	FOREIGN KEY (`playlistId`) REFERENCES `playlists`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`audioFileId`) REFERENCES `audio_files`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `tracks_playlist` ON `tracks` (`playlistId`);--> statement-breakpoint
CREATE INDEX `tracks_file` ON `tracks` (`audioFileId`);--> statement-breakpoint
CREATE TABLE `board_tallies` (
	`id` text PRIMARY KEY NOT NULL,
	`stamp` text NOT NULL,
	`sums` text NOT NULL,
	FOREIGN KEY (`id`) REFERENCES `boards`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `play_events` (
	`id` text PRIMARY KEY NOT NULL,
	`sessionId` text NOT NULL,
	`sequence` integer NOT NULL,
	`playerId` text,
	`playlistTrackId` text,
	`soundId` text NOT NULL,
	`soundName` text NOT NULL,
	`typeName` text NOT NULL,
	`typeColor` text NOT NULL,
	`at` integer NOT NULL,
	FOREIGN KEY (`sessionId`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `play_events_session` ON `play_events` (`sessionId`,`sequence`);--> statement-breakpoint
CREATE TABLE `session_tallies` (
	`id` text PRIMARY KEY NOT NULL,
	`stamp` text NOT NULL,
	`sums` text NOT NULL,
	FOREIGN KEY (`id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`boardId` text NOT NULL,
	`system` text NOT NULL,
	`systemOtherName` text,
	`title` text,
	`startedAt` integer NOT NULL,
	`utcOffsetMinutes` integer NOT NULL,
	`endedAt` integer,
	`lastAliveAt` integer NOT NULL,
	`lastTouchAt` integer,
	`state` text NOT NULL,
	`playCount` integer NOT NULL,
	`finish` text NOT NULL,
	`cardNames` text,
	FOREIGN KEY (`boardId`) REFERENCES `boards`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` text PRIMARY KEY NOT NULL,
	`theme` text NOT NULL,
	`keepAwake` integer NOT NULL,
	`haptics` integer NOT NULL,
	`evenLoudness` integer NOT NULL,
	`masterVolume` integer NOT NULL
);
