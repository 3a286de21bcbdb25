export const DOWNLOADS_MIGRATION = `
-- Downloads start in ascending order of this column.
ALTER TABLE tracks ADD COLUMN download_position INTEGER;
-- JSON: the TransferTask of a track that is downloading, for re-attaching after a relaunch.
ALTER TABLE tracks ADD COLUMN download_task TEXT;
ALTER TABLE tracks ADD COLUMN download_failure_cause TEXT;
ALTER TABLE tracks ADD COLUMN download_size_bytes INTEGER;
CREATE INDEX tracks_by_download_position ON tracks (download_position) WHERE download_position IS NOT NULL;
CREATE INDEX queued_tracks ON tracks (download_position) WHERE download_state = 'queued';

CREATE TABLE cached_files (
	track_id INTEGER NOT NULL REFERENCES tracks ON DELETE CASCADE,
	-- 'stream' for the source's audio, else the extension of a file that is derived from it.
	variant TEXT NOT NULL,
	-- Identifies the state of the source file at the time of the copy.
	source_version TEXT NOT NULL,
	path TEXT NOT NULL,
	size_bytes INTEGER NOT NULL,
	-- The greatest value belongs to the most recently used file.
	use_order INTEGER NOT NULL,
	PRIMARY KEY (track_id, variant)
);
`;
