-- Up Migration
CREATE TABLE accounts (
	id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
	email text NOT NULL UNIQUE,
	created_at timestamptz NOT NULL DEFAULT now()
);

-- Keyed by email, because the account is only created once a code has been verified.
CREATE TABLE sign_in_codes (
	email text PRIMARY KEY,
	salt bytea NOT NULL,
	code_hash bytea NOT NULL,
	attempt_count integer NOT NULL DEFAULT 0,
	expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
	token_hash bytea PRIMARY KEY,
	account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
	expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_account_id_index ON sessions (account_id);
CREATE INDEX sessions_expires_at_index ON sessions (expires_at);
