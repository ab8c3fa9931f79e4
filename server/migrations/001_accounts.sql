-- Up Migration

-- In any other encoding, char_length would not count code points as the API does.
DO $$ BEGIN
  IF getdatabaseencoding() <> 'UTF8' THEN
    RAISE 'database encoding must be UTF8, received %', getdatabaseencoding();
  END IF;
END $$;

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  default_view text NOT NULL DEFAULT 'badges' CHECK (default_view IN ('badges', 'teams', 'list')),
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now(),
  field_timestamps jsonb NOT NULL DEFAULT '{}',
  version bigint NOT NULL DEFAULT 1,
  -- The highest version and the highest change timestamp among all of this user's rows.
  max_version bigint NOT NULL DEFAULT 1,
  max_timestamp bigint NOT NULL DEFAULT 0
);
-- Like every synced table, so that a pull merges indexes and sorts nothing.
CREATE INDEX ON users (id, version);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  last_used_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (user_id);

-- The columns and their order are those that rate-limiter-flexible requires. expire is in epoch milliseconds.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Down Migration

DROP TABLE rate_limits, sessions, sign_in_codes, users;
