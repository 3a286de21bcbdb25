export const RADIO_MIGRATION = `
CREATE TABLE favorite_stations (
	id TEXT PRIMARY KEY,
	name TEXT NOT NULL,
	stream_url TEXT NOT NULL,
	logo_url TEXT,
	country TEXT NOT NULL,
	category TEXT NOT NULL,
	origin TEXT NOT NULL,
	-- Favorites are listed in ascending order of this column, which can have gaps.
	position INTEGER NOT NULL
);
`;
