-- Up Migration

CREATE FUNCTION format_date_time(value timestamptz) RETURNS text LANGUAGE sql STABLE
RETURN to_char(value AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- Every synced row, with "data" in the API's format. A filter on entity reads one table, and ORDER BY version merges
-- the tables' (user_id, version) indexes.
CREATE VIEW sync_rows (entity, user_id, id, version, field_timestamps, retention_ends_at, data) AS
SELECT 'user'::text, id, id, version, field_timestamps, NULL::timestamptz, json_build_object(
    'id', id, 'email', email, 'defaultView', default_view,
    'createdAt', format_date_time(created_at), 'updatedAt', format_date_time(updated_at))
  FROM users
UNION ALL
SELECT 'group', user_id, id, version, field_timestamps, retention_ends_at, json_build_object(
    'id', id, 'ownerId', user_id, 'name', name, 'teamNameStyle', team_name_style,
    'createdAt', format_date_time(created_at), 'purgeAt', format_date_time(retention_ends_at),
    'deletedAt', format_date_time(deleted_at), 'updatedAt', format_date_time(updated_at))
  FROM groups
UNION ALL
SELECT 'player', user_id, id, version, field_timestamps, retention_ends_at, json_build_object(
    'id', id, 'groupId', group_id, 'name', name, 'gender', gender, 'strength', strength, 'active', active,
    'source', source, 'externalId', external_id, 'teamId', team_id, 'order', sort_order,
    'previousTeamKeys', previous_team_keys,
    'deletedAt', format_date_time(deleted_at), 'updatedAt', format_date_time(updated_at))
  FROM players
UNION ALL
SELECT 'team', user_id, id, version, field_timestamps, NULL, json_build_object(
    'id', id, 'groupId', group_id, 'name', name, 'colour', colour, 'order', sort_order,
    'deletedAt', format_date_time(deleted_at), 'updatedAt', format_date_time(updated_at))
  FROM teams
UNION ALL
SELECT 'rule', user_id, id, version, field_timestamps, NULL, json_build_object(
    'id', id, 'groupId', group_id, 'playerAId', player_a_id, 'playerBId', player_b_id, 'kind', kind,
    'deletedAt', format_date_time(deleted_at), 'updatedAt', format_date_time(updated_at))
  FROM compatibility_rules
UNION ALL
SELECT 'preset', user_id, id, version, field_timestamps, NULL, json_build_object(
    'id', id, 'ownerId', user_id, 'mode', mode, 'seconds', seconds, 'endSoundId', end_sound_id,
    'deletedAt', format_date_time(deleted_at), 'updatedAt', format_date_time(updated_at))
  FROM timer_presets
UNION ALL
SELECT 'pointEntry', user_id, id, version, field_timestamps, retention_ends_at, json_build_object(
    'id', id, 'teamId', team_id, 'delta', delta, 'reason', reason,
    'createdAt', format_date_time(created_at), 'createdByDevice', created_by_device,
    'deletedAt', format_date_time(deleted_at), 'updatedAt', format_date_time(updated_at))
  FROM point_entries
UNION ALL
SELECT 'purgedGroup', user_id, id, version, NULL, NULL, to_json(id)
  FROM purged_groups;

-- Down Migration

DROP VIEW sync_rows;
DROP FUNCTION format_date_time;
