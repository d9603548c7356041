-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL DEFAULT now(),
  -- The highest server_updated_at among the user's records.
  last_server_updated_at timestamptz
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_used_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash bytea NOT NULL,
  expires_at timestamptz NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0
);

-- One row for each email or client address that a code request counts against.
CREATE TABLE code_requests (
  request_id uuid NOT NULL,
  subject_hash bytea NOT NULL,
  requested_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (subject_hash, request_id)
);

-- Records have no foreign keys to each other, because a payment may arrive before its invoice.
CREATE TABLE records (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE ON UPDATE CASCADE,
  entity_type text NOT NULL,
  -- Text, so that the client's spelling of an id or a time comes back unchanged.
  id text COLLATE "C" NOT NULL,
  write_id text NOT NULL,
  updated_at text NOT NULL,
  rank smallint NOT NULL,
  deleted boolean NOT NULL,
  number text COLLATE "C",
  -- Text, because PostgreSQL's JSON types and functions reject NUL and lone surrogates.
  data text NOT NULL,
  server_updated_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id, entity_type)
) PARTITION BY LIST (entity_type);
CREATE INDEX ON records (user_id, server_updated_at);
CREATE UNIQUE INDEX ON records (user_id, number, entity_type) WHERE number IS NOT NULL;

-- Signatures and quotes are a few KB. Storing them inline and uncompressed speeds up a push.
CREATE TABLE image_records PARTITION OF records FOR VALUES IN ('image')
  WITH (toast_tuple_target = 8160);
CREATE TABLE quote_records PARTITION OF records FOR VALUES IN ('quote')
  WITH (toast_tuple_target = 8160);

CREATE TABLE business_profile_records PARTITION OF records FOR VALUES IN ('businessProfile');
CREATE TABLE rate_inputs_records PARTITION OF records FOR VALUES IN ('rateInputs');
CREATE TABLE settings_records PARTITION OF records FOR VALUES IN ('settings');
CREATE TABLE task_records PARTITION OF records FOR VALUES IN ('task');
CREATE TABLE customer_records PARTITION OF records FOR VALUES IN ('customer');
CREATE TABLE quote_template_records PARTITION OF records FOR VALUES IN ('quoteTemplate');
CREATE TABLE invoice_records PARTITION OF records FOR VALUES IN ('invoice');
CREATE TABLE payment_records PARTITION OF records FOR VALUES IN ('payment');
