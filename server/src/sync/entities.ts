import type { z } from 'zod';
import {
  groupFieldsSchema,
  playerFieldsSchema,
  pointEntryFieldsSchema,
  presetFieldsSchema,
  ruleFieldsSchema,
  teamFieldsSchema,
  userFieldsSchema,
} from './entitySchemas.js';
import type { Change, Entity } from './schemas.js';

interface EntityDefinition {
  /** The schema of `fields` for each operation that the entity allows. */
  schemas: Partial<Record<Change['operation'], z.ZodType<Change['fields']>>>;
  /** Values of the fields that a `create` may omit. */
  defaults: Change['fields'];
  /** Fields that only the first `create` of a row writes. */
  immutableFields: string[];
  /** The row that must exist before this one is created, and the field that holds its id. */
  parent?: { entity: Entity; field: string };
}

export const ENTITY_DEFINITIONS: Record<Entity, EntityDefinition> = {
  user: {
    schemas: { update: userFieldsSchema.partial() },
    defaults: {},
    immutableFields: [],
  },
  group: {
    schemas: { create: groupFieldsSchema, update: groupFieldsSchema.partial(), purge: groupFieldsSchema.pick({}) },
    defaults: { deletedAt: null },
    immutableFields: ['createdAt'],
  },
  player: {
    schemas: { create: playerFieldsSchema, update: playerFieldsSchema.partial() },
    defaults: { externalId: null, teamId: null, previousTeamKeys: [], deletedAt: null },
    immutableFields: ['groupId'],
    parent: { entity: 'group', field: 'groupId' },
  },
  team: {
    schemas: { create: teamFieldsSchema, update: teamFieldsSchema.partial() },
    defaults: { deletedAt: null },
    immutableFields: ['groupId', 'order'],
    parent: { entity: 'group', field: 'groupId' },
  },
  rule: {
    schemas: {
      create: ruleFieldsSchema.refine((rule) => rule.playerAId !== rule.playerBId),
      update: ruleFieldsSchema.partial(),
    },
    defaults: { deletedAt: null },
    immutableFields: ['groupId', 'playerAId', 'playerBId'],
    parent: { entity: 'group', field: 'groupId' },
  },
  preset: {
    schemas: { create: presetFieldsSchema, update: presetFieldsSchema.partial() },
    defaults: { deletedAt: null },
    immutableFields: [],
  },
  pointEntry: {
    schemas: { create: pointEntryFieldsSchema, update: pointEntryFieldsSchema.partial() },
    defaults: { reason: null, deletedAt: null },
    immutableFields: ['teamId', 'delta', 'reason', 'createdAt', 'createdByDevice'],
    parent: { entity: 'team', field: 'teamId' },
  },
};

/** Returns the id of the parent that a `create` names, or null for any other change. */
export function getParentId({ entity, operation, fields }: Change): string | null {
  const { parent } = ENTITY_DEFINITIONS[entity];
  return parent && operation === 'create' ? String(fields[parent.field]) : null;
}
