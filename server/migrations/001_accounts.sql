-- Up Migration
-- Accounts, their sign-ins and subscriptions, and the counters that guard signing in.

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  password_hash text,
  pro_granted_until timestamptz,
  free_checks_used integer NOT NULL DEFAULT 0,
  free_listings_used integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sign_ins (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  method text NOT NULL CHECK (method IN ('code', 'password')),
  created_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sign_ins (user_id);
CREATE INDEX ON sign_ins (expires_at);

CREATE TABLE sign_in_codes (
  email_fingerprint text PRIMARY KEY,
  code_fingerprint text NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

-- The key makes one receipt serve one account at a time.
CREATE TABLE subscriptions (
  receipt_id text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON subscriptions (user_id);

-- The columns are rate-limiter-flexible's; `expire` is in milliseconds since 1970.
CREATE TABLE attempts (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
