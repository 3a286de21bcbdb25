-- Up Migration
-- Unlogged, because every limited request writes here and a crash only restarts the windows.
CREATE UNLOGGED TABLE rate_limit_windows (
	key text PRIMARY KEY,
	hit_count integer NOT NULL,
	expires_at timestamptz NOT NULL
);
