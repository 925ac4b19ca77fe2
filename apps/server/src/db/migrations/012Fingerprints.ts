export const fingerprintsScript = `
ALTER TABLE idempotency_keys ADD body_hash bytea;

-- At most one row. The tenant role has no access.
CREATE TABLE app_secret (fingerprint bytea NOT NULL);
CREATE UNIQUE INDEX app_secret_singleton ON app_secret ((true));
`;
