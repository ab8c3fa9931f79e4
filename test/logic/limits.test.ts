import { MAX_EXTERNAL_ID_LENGTH, MAX_SOUND_ID_LENGTH } from '@/lib/db/validation';
import * as limits from '@/lib/limits';
import { MAX_PUSH_CHANGE_COUNT } from '@/lib/sync/outbox';
import openApi from '@/server/openapi.json';

const { schemas } = openApi.components;
const group = schemas.GroupFields.properties;
const player = schemas.PlayerFields.properties;
const team = schemas.TeamFields.properties;
const pointEntry = schemas.PointEntryFields.properties;
const preset = schemas.TimerPresetFields.properties;
const push = openApi.paths['/sync'].post.requestBody.content['application/json'].schema.properties;

it.each([
  ['group name length', limits.MAX_GROUP_NAME_LENGTH, group.name.maxLength],
  ['player name length', limits.MAX_PLAYER_NAME_LENGTH, player.name.maxLength],
  ['minimum strength', limits.MIN_STRENGTH, player.strength.minimum],
  ['maximum strength', limits.MAX_STRENGTH, player.strength.maximum],
  ['external id length', MAX_EXTERNAL_ID_LENGTH, player.externalId.maxLength],
  ['previous team key count', limits.MAX_PREVIOUS_TEAM_KEYS, player.previousTeamKeys.maxItems],
  ['team name length', limits.MAX_TEAM_NAME_LENGTH, team.name.maxLength],
  ['team count', limits.MAX_TEAM_COUNT, team.order.maximum + 1],
  ['minimum delta', -limits.MAX_POINT_DELTA, pointEntry.delta.minimum],
  ['maximum delta', limits.MAX_POINT_DELTA, pointEntry.delta.maximum],
  ['reason length', limits.MAX_REASON_LENGTH, pointEntry.reason.maxLength],
  ['timer seconds', limits.MAX_TIMER_SECONDS, preset.seconds.maximum],
  ['sound id length', MAX_SOUND_ID_LENGTH, preset.endSoundId.maxLength],
  ['changes in a push', MAX_PUSH_CHANGE_COUNT, push.changes.maxItems],
])("has the server's limit for %s", (_description, appLimit, serverLimit) => {
  expect(appLimit).toBe(serverLimit);
});
