-- Up Migration
-- eBay connections, and what publishing keeps between requests. Every bytea is encrypted with EBAY_TOKEN_KEY.

-- A user's one consent under way. It begins with a state, which eBay's callback trades for a ticket.
CREATE TABLE ebay_consents (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  state_fingerprint text UNIQUE,
  ticket_fingerprint text,
  code bytea,
  expires_at timestamptz NOT NULL
);

-- A dead sign-in empties the tokens and keeps the row, so that the set-up survives reconnecting.
CREATE TABLE ebay_connections (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  ebay_user_id text NOT NULL,
  username text,
  refresh_token bytea,
  access_token bytea,
  access_expires_at timestamptz,
  refreshing_until timestamptz,
  setup jsonb
);
CREATE INDEX ON ebay_connections (ebay_user_id);

-- Where eBay put a photo, so that a broken upload carries on from there. The photo itself is not kept.
CREATE TABLE ebay_photos (
  user_id uuid NOT NULL REFERENCES ebay_connections ON DELETE CASCADE,
  item_id uuid NOT NULL,
  name text NOT NULL,
  url text NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, item_id, name)
);
CREATE INDEX ON ebay_photos (expires_at);

-- Says that the unpublished offer at eBay is as the last quote left it, so publishing need not write it again.
CREATE TABLE ebay_staged (
  user_id uuid NOT NULL REFERENCES ebay_connections ON DELETE CASCADE,
  item_id uuid NOT NULL,
  fingerprint text NOT NULL,
  expires_at timestamptz NOT NULL DEFAULT now() + interval '15 minutes',
  PRIMARY KEY (user_id, item_id)
);

-- The one request that is changing an item's listing. A row, so that no connection is held while eBay works.
CREATE TABLE ebay_locks (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  item_id uuid NOT NULL,
  id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, item_id)
);

-- eBay allows 5,000 taxonomy calls a day for all users and processes together.
CREATE TABLE ebay_taxonomy (
  key text PRIMARY KEY,
  value json NOT NULL,
  expires_at timestamptz NOT NULL
);
