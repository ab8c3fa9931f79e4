import { randomUUID } from 'node:crypto';
import type { Change, Entity } from '../../src/sync/schemas.js';

export const DATE_TIME = '2027-01-04T09:30:00.000Z';

type Fields = Change['fields'];

let lastTimestamp = Date.parse(DATE_TIME);

export function buildEmail() {
  return `${randomUUID()}@example.com`;
}

/** Each change is newer than every change built before it. */
function buildChange(entity: Entity, fields: Fields, overrides: Partial<Change> = {}): Change {
  lastTimestamp += 1000;
  return {
    changeId: randomUUID(),
    entity,
    operation: 'create',
    id: randomUUID(),
    fields,
    timestamp: lastTimestamp,
    deviceId: 'phone',
    ...overrides,
  };
}

export function buildGroup(fields: Fields = {}) {
  return buildChange('group', { name: 'Year 7 PE', teamNameStyle: 'colours', createdAt: DATE_TIME, ...fields });
}

export function buildPlayer(group: Change, fields: Fields = {}) {
  return buildChange('player', {
    groupId: group.id,
    name: 'Amara Okafor',
    gender: 'female',
    strength: 3,
    active: true,
    source: 'manual',
    order: 0,
    ...fields,
  });
}

export function buildTeam(group: Change, fields: Fields = {}) {
  return buildChange('team', { groupId: group.id, name: 'Red', colour: '#F85454', order: 0, ...fields });
}

export function buildPointEntry(team: Change, fields: Fields = {}) {
  return buildChange('pointEntry', {
    teamId: team.id,
    delta: 5,
    createdAt: DATE_TIME,
    createdByDevice: 'phone',
    ...fields,
  });
}

export function buildRule(group: Change, fields: Fields = {}) {
  return buildChange('rule', {
    groupId: group.id,
    playerAId: randomUUID(),
    playerBId: randomUUID(),
    kind: 'apart',
    ...fields,
  });
}

export function buildPreset(fields: Fields = {}) {
  return buildChange('preset', { mode: 'countdown', seconds: 60, endSoundId: 'whistle', ...fields });
}

/** One `create` for each entity, parents first. */
export function buildEveryEntity() {
  const group = buildGroup();
  const team = buildTeam(group);
  return {
    group,
    team,
    player: buildPlayer(group),
    rule: buildRule(group),
    pointEntry: buildPointEntry(team),
    preset: buildPreset(),
  };
}

export function buildUpdate(row: Pick<Change, 'entity' | 'id'>, fields: Fields, overrides: Partial<Change> = {}) {
  return buildChange(row.entity, fields, { operation: 'update', id: row.id, ...overrides });
}

export function buildDeletion(row: Change) {
  return buildUpdate(row, { deletedAt: DATE_TIME });
}

export function buildPurge(row: Change) {
  return buildUpdate(row, {}, { operation: 'purge' });
}
