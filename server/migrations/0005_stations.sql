-- Up Migration
-- Removes accents, letter case and punctuation. The result contains no LIKE wildcard.
CREATE FUNCTION normalize_station_name(name text) RETURNS text
LANGUAGE sql STABLE STRICT PARALLEL SAFE
RETURN trim(regexp_replace(
	lower(unaccent(normalize(name, NFKC))), '[[:punct:][:space:]]+', ' ', 'g'
));

CREATE TABLE stations (
	id text COLLATE "C" PRIMARY KEY,
	name text NOT NULL,
	search_name text COLLATE "C" NOT NULL,
	stream_url text NOT NULL,
	logo_url text,
	country text NOT NULL,
	category text NOT NULL CHECK (category IN ('music', 'news', 'culture', 'other')),
	origin text NOT NULL CHECK (origin IN ('curated', 'directory')),
	popularity integer NOT NULL,
	imported_at timestamptz NOT NULL
);

-- Exact and prefix matches.
CREATE INDEX stations_search_name_index ON stations (search_name);
-- Rare substrings.
CREATE INDEX stations_search_name_trigram_index ON stations USING gin (search_name gin_trgm_ops);
-- Frequent substrings: a scan in popularity order stops as soon as the result is full.
CREATE INDEX stations_popularity_index ON stations (popularity DESC, id) INCLUDE (search_name);

-- The choice between the last two indexes depends on good selectivity estimates for LIKE.
ALTER TABLE stations ALTER COLUMN search_name SET STATISTICS 1000;
