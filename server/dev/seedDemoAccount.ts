import { randomUUID } from 'node:crypto';
import type { Pool } from 'pg';
import { v5 as createUuidV5 } from 'uuid';
import { findOrCreateUser } from '../src/account/queries.js';
import { runTransaction } from '../src/database/pool.js';
import { pushChanges } from '../src/sync/pushChanges.js';
import type { Change, Entity } from '../src/sync/schemas.js';
import { DEMO_GROUPS, TEAM_COLOURS, type DemoGroup } from './demoGroups.js';

const DEMO_EMAIL = 'demo@example.com';
const DEVICE_ID = 'demo-seed';
const MINUTE_MS = 60_000;
const POINT_ENTRY_INTERVAL_MS = 3 * MINUTE_MS;
const GROUP_AGE_MS = 28 * 24 * 60 * MINUTE_MS;

function buildGroupChanges(group: DemoGroup): Change[] {
  const groupId = randomUUID();
  const timestamp = Date.now() - group.minutesSinceLastChange * MINUTE_MS;
  const getTeamId = (order: number): string => createUuidV5(String(order), groupId);
  const getPlayerId = (order: number): string => createUuidV5(`player-${order}`, groupId);

  function buildCreate(entity: Entity, id: string, fields: Change['fields']): Change {
    return { changeId: randomUUID(), entity, operation: 'create', id, fields, timestamp, deviceId: DEVICE_ID };
  }

  return [
    buildCreate('group', groupId, {
      name: group.name,
      teamNameStyle: 'colours',
      createdAt: new Date(timestamp - GROUP_AGE_MS).toISOString(),
    }),
    ...TEAM_COLOURS.slice(0, group.teamCount).map((team, order) =>
      buildCreate('team', getTeamId(order), { ...team, groupId, order }),
    ),
    ...group.players.map(([name, gender, strength, teamIndex], order) =>
      buildCreate('player', getPlayerId(order), {
        groupId,
        name,
        gender,
        strength,
        order,
        source: 'manual',
        active: teamIndex !== null,
        teamId: teamIndex === null ? null : getTeamId(teamIndex),
      }),
    ),
    ...group.rules.map(([kind, firstPlayerIndex, secondPlayerIndex]) => {
      const playerIds: [string, string] = [getPlayerId(firstPlayerIndex), getPlayerId(secondPlayerIndex)];
      const [playerAId, playerBId] = playerIds.sort();
      return buildCreate('rule', createUuidV5(playerBId, playerAId), { groupId, playerAId, playerBId, kind });
    }),
    ...group.pointEntries.toReversed().map(([teamIndex, delta, reason], index) =>
      buildCreate('pointEntry', randomUUID(), {
        teamId: getTeamId(teamIndex),
        delta,
        reason,
        createdAt: new Date(timestamp - index * POINT_ENTRY_INTERVAL_MS).toISOString(),
        createdByDevice: DEVICE_ID,
      }),
    ),
  ];
}

/** Gives the demo account its groups, unless it has ever had a change. */
export async function seedDemoAccount(pool: Pool): Promise<void> {
  const { rowCount } = await pool.query('SELECT FROM users WHERE email = $1 AND max_timestamp > 0', [DEMO_EMAIL]);
  if (rowCount) return;

  const user = await runTransaction(pool, (client) => findOrCreateUser(client, DEMO_EMAIL));
  const rejectedChanges = await pushChanges(pool, user.id, DEMO_GROUPS.flatMap(buildGroupChanges));
  if (rejectedChanges.length > 0) throw new Error(`demo changes were rejected: ${JSON.stringify(rejectedChanges)}`);
}
