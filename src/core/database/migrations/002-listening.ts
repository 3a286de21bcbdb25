export const LISTENING_MIGRATION = `
CREATE TABLE playlists (
	id TEXT PRIMARY KEY,
	name TEXT NOT NULL,
	name_key TEXT NOT NULL,
	sort_mode TEXT NOT NULL DEFAULT 'custom',
	created_at INTEGER NOT NULL,
	updated_at INTEGER NOT NULL
);

CREATE TABLE playlist_items (
	id INTEGER PRIMARY KEY,
	playlist_id TEXT NOT NULL REFERENCES playlists ON DELETE CASCADE,
	track_id INTEGER NOT NULL REFERENCES tracks ON DELETE CASCADE,
	position INTEGER NOT NULL
);
CREATE INDEX playlist_items_by_position ON playlist_items (playlist_id, position, track_id);
CREATE INDEX playlist_items_by_track ON playlist_items (track_id);

CREATE TABLE play_events (
	id INTEGER PRIMARY KEY,
	track_id INTEGER NOT NULL REFERENCES tracks ON DELETE CASCADE,
	played_at INTEGER NOT NULL,
	listened_ms INTEGER NOT NULL
);
CREATE INDEX play_events_by_track ON play_events (track_id);

CREATE TABLE lyrics (
	track_id INTEGER NOT NULL REFERENCES tracks ON DELETE CASCADE,
	origin TEXT NOT NULL,
	-- JSON: LyricLine[].
	lines TEXT NOT NULL,
	-- The tracks.lyrics_id that the lines were fetched from; null for embedded lyrics.
	lyrics_id TEXT,
	PRIMARY KEY (track_id, origin)
);
`;
