-- Up Migration
CREATE TABLE catalog_covers (
	-- SHA-256 of the source image, so that the tracks of an album share one row.
	id text PRIMARY KEY,
	jpeg bytea NOT NULL
);

CREATE TABLE catalog_recordings (
	id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
	title text NOT NULL,
	artist text NOT NULL,
	album text,
	album_artist text,
	genre text,
	year integer,
	track_number integer,
	duration_ms integer NOT NULL,
	cover_id text REFERENCES catalog_covers,
	title_key text NOT NULL,
	artist_title_key text NOT NULL,
	source_path text NOT NULL UNIQUE,
	-- Changes with the size or modification time of the audio, lyrics or cover file.
	source_version text NOT NULL
);

CREATE INDEX ON catalog_recordings (title_key);
CREATE INDEX ON catalog_recordings USING gist (title_key gist_trgm_ops(siglen = 128));
CREATE INDEX ON catalog_recordings USING gist (artist_title_key gist_trgm_ops(siglen = 128));
CREATE INDEX ON catalog_recordings (cover_id);

CREATE TABLE catalog_lyrics (
	recording_id integer PRIMARY KEY REFERENCES catalog_recordings ON DELETE CASCADE,
	kind text NOT NULL CHECK (kind IN ('synced', 'plain')),
	text text NOT NULL
);

CREATE TABLE catalog_fingerprints (
	recording_id integer PRIMARY KEY REFERENCES catalog_recordings ON DELETE CASCADE,
	peaks bytea NOT NULL
);

CREATE TABLE catalog_landmarks (
	hash integer NOT NULL,
	recording_id integer NOT NULL REFERENCES catalog_fingerprints ON DELETE CASCADE,
	frame integer NOT NULL,
	PRIMARY KEY (hash, recording_id, frame)
);

CREATE INDEX ON catalog_landmarks (recording_id);
