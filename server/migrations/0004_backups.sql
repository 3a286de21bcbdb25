-- Up Migration
CREATE TABLE entitlements (
	account_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
	expires_at timestamptz NOT NULL
);

CREATE TABLE backups (
	account_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
	version integer NOT NULL,
	-- Not jsonb: the document is never queried, and jsonb rejects the \u0000 that some tags contain.
	document text NOT NULL,
	document_hash bytea NOT NULL,
	updated_at timestamptz NOT NULL
);

-- Base64 covers dominate large documents and do not compress, so compression only costs time.
ALTER TABLE backups ALTER COLUMN document SET STORAGE EXTERNAL;
