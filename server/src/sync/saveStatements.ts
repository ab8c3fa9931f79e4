import type { Entity } from './schemas.js';

/** One set-based write an entity. $1 is the user's id and $2 a JSON array of merged rows, each id at most once. */
export const SAVE_STATEMENTS: Record<Entity, string> = {
  user: `
    UPDATE users SET
      default_view = merged."defaultView", updated_at = merged."updatedAt",
      field_timestamps = merged."fieldTimestamps", version = merged.version
    FROM jsonb_to_recordset($2) AS merged(
      "defaultView" text, "updatedAt" timestamptz, "fieldTimestamps" jsonb, version bigint)
    WHERE users.id = $1`,

  group: `
    INSERT INTO groups (
      user_id, id, name, team_name_style, created_at, deleted_at, retention_ends_at, updated_at, field_timestamps,
      version)
    SELECT $1, * FROM jsonb_to_recordset($2) AS merged(
      id uuid, name text, "teamNameStyle" text, "createdAt" timestamptz, "deletedAt" timestamptz,
      "retentionEndsAt" timestamptz, "updatedAt" timestamptz, "fieldTimestamps" jsonb, version bigint)
    ON CONFLICT (user_id, id) DO UPDATE SET
      name = excluded.name, team_name_style = excluded.team_name_style, deleted_at = excluded.deleted_at,
      retention_ends_at = excluded.retention_ends_at, updated_at = excluded.updated_at,
      field_timestamps = excluded.field_timestamps, version = excluded.version`,

  player: `
    INSERT INTO players (
      user_id, id, group_id, name, gender, strength, active, source, external_id, team_id, sort_order,
      previous_team_keys, deleted_at, retention_ends_at, updated_at, field_timestamps, version)
    SELECT $1, * FROM jsonb_to_recordset($2) AS merged(
      id uuid, "groupId" uuid, name text, gender text, strength integer, active boolean, source text,
      "externalId" text, "teamId" uuid, "order" integer, "previousTeamKeys" text[], "deletedAt" timestamptz,
      "retentionEndsAt" timestamptz, "updatedAt" timestamptz, "fieldTimestamps" jsonb, version bigint)
    ON CONFLICT (user_id, id) DO UPDATE SET
      name = excluded.name, gender = excluded.gender, strength = excluded.strength, active = excluded.active,
      source = excluded.source, external_id = excluded.external_id, team_id = excluded.team_id,
      sort_order = excluded.sort_order, previous_team_keys = excluded.previous_team_keys,
      deleted_at = excluded.deleted_at, retention_ends_at = excluded.retention_ends_at,
      updated_at = excluded.updated_at, field_timestamps = excluded.field_timestamps, version = excluded.version`,

  team: `
    INSERT INTO teams (
      user_id, id, group_id, name, colour, sort_order, deleted_at, updated_at, field_timestamps, version)
    SELECT $1, * FROM jsonb_to_recordset($2) AS merged(
      id uuid, "groupId" uuid, name text, colour text, "order" integer, "deletedAt" timestamptz,
      "updatedAt" timestamptz, "fieldTimestamps" jsonb, version bigint)
    ON CONFLICT (user_id, id) DO UPDATE SET
      name = excluded.name, colour = excluded.colour, deleted_at = excluded.deleted_at,
      updated_at = excluded.updated_at, field_timestamps = excluded.field_timestamps, version = excluded.version`,

  rule: `
    INSERT INTO compatibility_rules (
      user_id, id, group_id, player_a_id, player_b_id, kind, deleted_at, updated_at, field_timestamps, version)
    SELECT $1, * FROM jsonb_to_recordset($2) AS merged(
      id uuid, "groupId" uuid, "playerAId" uuid, "playerBId" uuid, kind text, "deletedAt" timestamptz,
      "updatedAt" timestamptz, "fieldTimestamps" jsonb, version bigint)
    ON CONFLICT (user_id, id) DO UPDATE SET
      kind = excluded.kind, deleted_at = excluded.deleted_at, updated_at = excluded.updated_at,
      field_timestamps = excluded.field_timestamps, version = excluded.version`,

  preset: `
    INSERT INTO timer_presets (
      user_id, id, mode, seconds, end_sound_id, deleted_at, updated_at, field_timestamps, version)
    SELECT $1, * FROM jsonb_to_recordset($2) AS merged(
      id uuid, mode text, seconds integer, "endSoundId" text, "deletedAt" timestamptz, "updatedAt" timestamptz,
      "fieldTimestamps" jsonb, version bigint)
    ON CONFLICT (user_id, id) DO UPDATE SET
      mode = excluded.mode, seconds = excluded.seconds, end_sound_id = excluded.end_sound_id,
      deleted_at = excluded.deleted_at, updated_at = excluded.updated_at,
      field_timestamps = excluded.field_timestamps, version = excluded.version`,

  pointEntry: `
    INSERT INTO point_entries (
      user_id, id, team_id, delta, reason, created_at, created_by_device, deleted_at, retention_ends_at, updated_at,
      field_timestamps, version)
    SELECT $1, * FROM jsonb_to_recordset($2) AS merged(
      id uuid, "teamId" uuid, delta integer, reason text, "createdAt" timestamptz, "createdByDevice" text,
      "deletedAt" timestamptz, "retentionEndsAt" timestamptz, "updatedAt" timestamptz, "fieldTimestamps" jsonb,
      version bigint)
    ON CONFLICT (user_id, id) DO UPDATE SET
      reason = excluded.reason, deleted_at = excluded.deleted_at, retention_ends_at = excluded.retention_ends_at,
      updated_at = excluded.updated_at, field_timestamps = excluded.field_timestamps, version = excluded.version`,
};
