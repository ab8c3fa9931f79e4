-- Up Migration

-- Columns that the synced tables share:
--   field_timestamps   { field: [timestamp, deviceId] } of the change that last wrote each mutable field
--   version            unique within the user; a pull pages by it
--   deleted_at         an ordinary field, from the device's clock
--   retention_ends_at  when a deleted row is purged or scrubbed, from the server's clock
--
-- Each foreign key has an index on both of its columns. Otherwise a cascade may scan the user's rows once a parent.

CREATE TABLE groups (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 60),
  team_name_style text NOT NULL CHECK (team_name_style IN ('colours', 'numbers')),
  created_at timestamptz NOT NULL,
  deleted_at timestamptz,
  retention_ends_at timestamptz,
  updated_at timestamptz NOT NULL,
  field_timestamps jsonb NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON groups (user_id, version);
CREATE INDEX ON groups (retention_ends_at) WHERE retention_ends_at IS NOT NULL;

CREATE TABLE players (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  group_id uuid NOT NULL,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 80),
  gender text NOT NULL CHECK (gender IN ('female', 'male', 'other', 'unset')),
  strength integer NOT NULL CHECK (strength BETWEEN 1 AND 5),
  active boolean NOT NULL,
  source text NOT NULL CHECK (source IN ('manual', 'file', 'classroom', 'contacts')),
  external_id text CHECK (char_length(external_id) <= 255),
  -- No foreign key: a player whose team is absent reads as unassigned.
  team_id uuid,
  sort_order integer NOT NULL CHECK (sort_order >= 0),
  previous_team_keys varchar(32)[] NOT NULL CHECK (cardinality(previous_team_keys) <= 8),
  deleted_at timestamptz,
  retention_ends_at timestamptz,
  updated_at timestamptz NOT NULL,
  field_timestamps jsonb NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, group_id) REFERENCES groups ON DELETE CASCADE
);
CREATE INDEX ON players (user_id, version);
CREATE INDEX ON players (user_id, group_id);
CREATE INDEX ON players (retention_ends_at) WHERE retention_ends_at IS NOT NULL;

CREATE TABLE teams (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  group_id uuid NOT NULL,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 40),
  colour text NOT NULL CHECK (colour ~ '^#[0-9A-Fa-f]{6}$'),
  sort_order integer NOT NULL CHECK (sort_order BETWEEN 0 AND 99),
  deleted_at timestamptz,
  updated_at timestamptz NOT NULL,
  field_timestamps jsonb NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, group_id) REFERENCES groups ON DELETE CASCADE
);
CREATE INDEX ON teams (user_id, version);
CREATE INDEX ON teams (user_id, group_id);

CREATE TABLE point_entries (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  team_id uuid NOT NULL,
  delta integer NOT NULL CHECK (delta BETWEEN -999 AND 999),
  reason text CHECK (char_length(reason) <= 80),
  created_at timestamptz NOT NULL,
  created_by_device text NOT NULL CHECK (char_length(created_by_device) BETWEEN 1 AND 64),
  deleted_at timestamptz,
  retention_ends_at timestamptz,
  updated_at timestamptz NOT NULL,
  field_timestamps jsonb NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, team_id) REFERENCES teams ON DELETE CASCADE
);
CREATE INDEX ON point_entries (user_id, version);
CREATE INDEX ON point_entries (user_id, team_id);
CREATE INDEX ON point_entries (retention_ends_at) WHERE retention_ends_at IS NOT NULL;

CREATE TABLE compatibility_rules (
  user_id uuid NOT NULL,
  id uuid NOT NULL,
  group_id uuid NOT NULL,
  -- No foreign keys: a rule whose player is absent is ignored.
  player_a_id uuid NOT NULL,
  player_b_id uuid NOT NULL CHECK (player_b_id <> player_a_id),
  kind text NOT NULL CHECK (kind IN ('apart', 'together')),
  deleted_at timestamptz,
  updated_at timestamptz NOT NULL,
  field_timestamps jsonb NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (user_id, id),
  FOREIGN KEY (user_id, group_id) REFERENCES groups ON DELETE CASCADE
);
CREATE INDEX ON compatibility_rules (user_id, version);
CREATE INDEX ON compatibility_rules (user_id, group_id);

CREATE TABLE timer_presets (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  mode text NOT NULL CHECK (mode IN ('countdown', 'stopwatch')),
  seconds integer NOT NULL CHECK (seconds BETWEEN 1 AND 5940),
  end_sound_id text NOT NULL CHECK (char_length(end_sound_id) BETWEEN 1 AND 40),
  deleted_at timestamptz,
  updated_at timestamptz NOT NULL,
  field_timestamps jsonb NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON timer_presets (user_id, version);

-- Tells devices to remove their copy of a group.
CREATE TABLE purged_groups (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON purged_groups (user_id, version);

-- The ids of each purged group and of its rows. An update names no group, so its id is all that shows that it is
-- to be dropped and not rejected.
CREATE TABLE tombstones (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  entity text NOT NULL CHECK (entity IN ('group', 'player', 'team', 'rule', 'pointEntry')),
  id uuid NOT NULL,
  group_id uuid NOT NULL,
  PRIMARY KEY (user_id, entity, id)
);

-- Down Migration

DROP TABLE tombstones, purged_groups, timer_presets, compatibility_rules, point_entries, teams, players, groups;
