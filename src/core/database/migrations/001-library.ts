export const LIBRARY_MIGRATION = `
CREATE TABLE sources (
	id TEXT PRIMARY KEY,
	provider TEXT NOT NULL,
	display_name TEXT NOT NULL,
	base_url TEXT,
	username TEXT,
	status TEXT NOT NULL DEFAULT 'connected',
	is_scan_pending INTEGER NOT NULL DEFAULT 0,
	last_scan_at INTEGER,
	imported_count INTEGER NOT NULL DEFAULT 0,
	unsupported_count INTEGER NOT NULL DEFAULT 0,
	unreadable_count INTEGER NOT NULL DEFAULT 0,
	-- Tracks with a greater id were added after the last complete scan.
	last_scanned_track_id INTEGER NOT NULL DEFAULT 0
);
INSERT INTO sources (id, provider, display_name) VALUES ('local', 'local', '');

CREATE TABLE scan_directories (
	source_id TEXT NOT NULL REFERENCES sources ON DELETE CASCADE,
	remote_id TEXT NOT NULL,
	name TEXT NOT NULL,
	path TEXT NOT NULL,
	is_included INTEGER NOT NULL,
	PRIMARY KEY (source_id, remote_id)
);

-- AUTOINCREMENT keeps an id in the saved queue from ever naming another track.
CREATE TABLE tracks (
	id INTEGER PRIMARY KEY AUTOINCREMENT,
	source_id TEXT NOT NULL REFERENCES sources ON DELETE CASCADE,
	remote_id TEXT NOT NULL,
	content_id TEXT,
	path TEXT NOT NULL,
	format TEXT NOT NULL,
	codec TEXT,
	size_bytes INTEGER,
	modified_at INTEGER,
	duration_ms INTEGER NOT NULL,
	disc_number INTEGER,
	cover_ref TEXT,
	lyrics_id TEXT,
	-- JSON: the tags as the source states them, whatever the user has edited.
	source_tags TEXT NOT NULL,

	title TEXT NOT NULL,
	artist TEXT,
	album TEXT,
	album_artist TEXT,
	genre TEXT,
	year INTEGER,
	track_number INTEGER,
	title_key TEXT NOT NULL,
	artist_key TEXT NOT NULL,
	album_title_key TEXT NOT NULL,
	search_key TEXT NOT NULL,
	-- Set for tracks without an album artist, which are grouped by directory and album name.
	group_key TEXT,
	album_key TEXT,
	album_credit TEXT,

	custom_cover_ref TEXT,
	has_edited_tags INTEGER NOT NULL DEFAULT 0,
	is_favorite INTEGER NOT NULL DEFAULT 0,
	play_count INTEGER NOT NULL DEFAULT 0,
	last_played_at INTEGER,
	download_state TEXT NOT NULL DEFAULT 'none',
	local_path TEXT,
	added_at INTEGER NOT NULL,
	missing_since INTEGER,
	is_listed INTEGER GENERATED ALWAYS AS (missing_since IS NULL OR download_state = 'done') STORED,
	is_offline INTEGER GENERATED ALWAYS AS (source_id = 'local' OR download_state = 'done') STORED,
	UNIQUE (source_id, remote_id)
);

-- The trailing columns let filters, offsets and search read the index alone.
CREATE INDEX tracks_by_title ON tracks (title_key, id, is_offline, search_key) WHERE is_listed = 1;
CREATE INDEX tracks_by_artist ON tracks (artist_key, album_title_key, disc_number, track_number, id, is_offline) WHERE is_listed = 1;
CREATE INDEX tracks_by_added_at ON tracks (added_at, id, is_offline) WHERE is_listed = 1;
CREATE INDEX tracks_by_play_count ON tracks (play_count, id, is_offline) WHERE is_listed = 1;
CREATE INDEX tracks_by_year ON tracks (year, id, is_offline) WHERE is_listed = 1;
CREATE INDEX tracks_by_last_played_at ON tracks (last_played_at) WHERE last_played_at IS NOT NULL;
CREATE INDEX tracks_by_album ON tracks (album_key);
CREATE INDEX tracks_by_group ON tracks (group_key) WHERE group_key IS NOT NULL;
CREATE INDEX tracks_by_cover ON tracks (cover_ref);
CREATE INDEX tracks_by_download_state ON tracks (download_state) WHERE download_state != 'none';
CREATE INDEX favorite_tracks ON tracks (id) WHERE is_favorite = 1;

CREATE TABLE albums (
	key TEXT PRIMARY KEY,
	title TEXT NOT NULL,
	album_artist TEXT,
	title_key TEXT NOT NULL,
	artist_key TEXT NOT NULL,
	search_key TEXT NOT NULL,
	year INTEGER,
	cover_ref TEXT,
	track_count INTEGER NOT NULL,
	duration_ms INTEGER NOT NULL,
	play_count INTEGER NOT NULL,
	added_at INTEGER NOT NULL,
	is_offline INTEGER NOT NULL
);
CREATE INDEX albums_by_title ON albums (title_key, key, is_offline, search_key);
CREATE INDEX albums_by_artist ON albums (artist_key, year, key, is_offline);
CREATE INDEX albums_by_added_at ON albums (added_at, key, is_offline);
CREATE INDEX albums_by_play_count ON albums (play_count, key, is_offline);
CREATE INDEX albums_by_year ON albums (year, key, is_offline);

CREATE TABLE artists (
	key TEXT PRIMARY KEY,
	name TEXT NOT NULL,
	cover_ref TEXT,
	track_count INTEGER NOT NULL,
	is_offline INTEGER NOT NULL
) WITHOUT ROWID;

-- One row, so that the Songs tab learns its length without scanning an index.
CREATE TABLE track_counts (listed_count INTEGER NOT NULL, offline_count INTEGER NOT NULL);
INSERT INTO track_counts VALUES (0, 0);

CREATE TRIGGER count_after_insert AFTER INSERT ON tracks WHEN new.is_listed BEGIN
	UPDATE track_counts SET listed_count = listed_count + 1, offline_count = offline_count + new.is_offline;
END;

CREATE TRIGGER count_after_delete AFTER DELETE ON tracks WHEN old.is_listed BEGIN
	UPDATE track_counts SET listed_count = listed_count - 1, offline_count = offline_count - old.is_offline;
END;

CREATE TRIGGER count_after_update AFTER UPDATE OF source_id, download_state, missing_since ON tracks BEGIN
	UPDATE track_counts SET listed_count = listed_count + new.is_listed - old.is_listed,
		offline_count = offline_count + new.is_listed * new.is_offline - old.is_listed * old.is_offline;
END;

-- Triggers record the keys whose albums and artists rows refreshCollections must rebuild.
CREATE TABLE stale_keys (
	kind TEXT NOT NULL,
	key TEXT NOT NULL,
	PRIMARY KEY (kind, key)
) WITHOUT ROWID;

CREATE TRIGGER mark_stale_after_insert AFTER INSERT ON tracks BEGIN
	INSERT INTO stale_keys VALUES
		('group', ifnull(new.group_key, '')), ('album', ifnull(new.album_key, '')), ('artist', new.artist_key)
	ON CONFLICT DO NOTHING;
END;

CREATE TRIGGER mark_stale_after_delete AFTER DELETE ON tracks BEGIN
	INSERT INTO stale_keys VALUES
		('group', ifnull(old.group_key, '')), ('album', ifnull(old.album_key, '')), ('artist', old.artist_key)
	ON CONFLICT DO NOTHING;
END;

CREATE TRIGGER mark_stale_after_update AFTER UPDATE OF
	source_id, group_key, album_key, artist_key, year, duration_ms, cover_ref, custom_cover_ref,
	play_count, download_state, missing_since
ON tracks BEGIN
	INSERT INTO stale_keys VALUES
		('group', ifnull(old.group_key, '')), ('album', ifnull(old.album_key, '')), ('artist', old.artist_key),
		('group', ifnull(new.group_key, '')), ('album', ifnull(new.album_key, '')), ('artist', new.artist_key)
	ON CONFLICT DO NOTHING;
END;
`;
