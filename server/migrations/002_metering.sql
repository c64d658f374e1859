-- Up Migration
-- Model calls and what they are counted against.

-- Daily limits reset at midnight US Pacific time.
CREATE FUNCTION usage_day(moment timestamptz) RETURNS date LANGUAGE sql IMMUTABLE
AS $$ SELECT (moment AT TIME ZONE 'America/Los_Angeles')::date $$;

-- A call that is running. It holds a place under each limit until it is settled or lapses.
CREATE TABLE reservations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('check', 'listing')),
  request_id uuid NOT NULL,
  is_free boolean NOT NULL,
  day date NOT NULL DEFAULT usage_day(now()),
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON reservations (user_id);

-- json, not jsonb: the answer is only ever read whole, and jsonb refuses some strings that JSON allows.
CREATE TABLE answers (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL,
  request_id uuid NOT NULL,
  answer json NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, request_id, kind)
);
CREATE INDEX ON answers (expires_at);

-- `calls` counts toward fair use; `free_calls` is every call made without Pro, failed ones included.
CREATE TABLE daily_usage (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  day date NOT NULL,
  calls integer NOT NULL,
  free_calls integer NOT NULL,
  PRIMARY KEY (user_id, day)
);

-- Calls by all free accounts together.
CREATE TABLE free_pool (
  day date PRIMARY KEY,
  calls integer NOT NULL
);

-- What a deleted account had used, so that making it again resets nothing.
-- It holds no id and no address, only a hash keyed with the server's secret.
CREATE TABLE spent_allowances (
  email_fingerprint text PRIMARY KEY,
  free_checks_used integer NOT NULL,
  free_listings_used integer NOT NULL,
  day date NOT NULL,
  calls integer NOT NULL,
  free_calls integer NOT NULL,
  expires_at timestamptz NOT NULL
);
