import { z } from 'zod';
import {
  createTextSchema,
  groupSchema,
  idSchema,
  playerSchema,
  pointEntrySchema,
  presetSchema,
  ruleSchema,
  teamSchema,
  userSchema,
} from './entitySchemas.js';

export const MAX_CHANGES_PER_PUSH = 1000;
export const MAX_PUSH_BYTES = 2 * 1024 * 1024;

/** The last instant that `updatedAt` can express with a four-digit year. */
const MAX_TIMESTAMP = Date.parse('9999-12-31T23:59:59.999Z');

const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP).describe('Milliseconds since the Unix epoch.');

/** Each parent precedes its children: a push applies the entities in this order. */
export const entitySchema = z.enum(['user', 'group', 'player', 'team', 'rule', 'preset', 'pointEntry']);
export type Entity = z.infer<typeof entitySchema>;

export const changeSchema = z
  .object({
    changeId: z.string().min(1).max(255),
    entity: entitySchema,
    operation: z.enum(['create', 'update', 'purge']),
    id: idSchema,
    fields: z
      .record(z.string(), z.unknown())
      .describe(
        "The entity's Fields schema: complete for `create`, where nullable fields and `previousTeamKeys` may be " +
          'omitted; partial for `update`; empty for `purge`. Other keys are ignored.',
      ),
    timestamp: timestampSchema,
    deviceId: createTextSchema(1, 64),
  })
  .meta({ id: 'Change' });
export type Change = z.infer<typeof changeSchema>;

export const pushRequestSchema = z.object({ changes: z.array(changeSchema).max(MAX_CHANGES_PER_PUSH) });

/** The part of a push that must be valid as a whole. Each change is then validated, and rejected, alone. */
export const pushEnvelopeSchema = pushRequestSchema.extend({ changes: z.array(z.unknown()) });

export const rejectedChangeSchema = z
  .object({
    changeId: z.string().describe('Empty if the change had no valid changeId.'),
    code: z.enum(['invalidChange', 'rowNotFound', 'parentNotFound', 'immutableField', 'groupNotDeleted']),
    row: z
      .union([userSchema, groupSchema, playerSchema, teamSchema, ruleSchema, presetSchema, pointEntrySchema, z.null()])
      .describe("The server's row after the whole push, or null if it has none."),
  })
  .meta({ id: 'RejectedChange' });
export type RejectedChange = z.infer<typeof rejectedChangeSchema>;

export const pushResponseSchema = z
  .object({ rejectedChanges: z.array(rejectedChangeSchema), serverTime: timestampSchema })
  .meta({ id: 'PushResponse' });
export type PushResponse = z.infer<typeof pushResponseSchema>;

export const pullQuerySchema = z.object({
  since: z
    .string()
    .regex(/^\d{1,15}$/, 'must be the cursor of an earlier pull')
    .optional(),
});

export const pullResponseSchema = z
  .object({
    user: z.union([userSchema, z.null()]).describe('Null unless it changed. A first pull always has it.'),
    groups: z.array(groupSchema),
    players: z.array(playerSchema),
    teams: z.array(teamSchema),
    rules: z.array(ruleSchema),
    presets: z.array(presetSchema),
    pointEntries: z.array(pointEntrySchema),
    purgedGroupIds: z.array(idSchema),
    cursor: z.string().describe('Opaque. Send it as `since` in the next pull.'),
    hasMore: z.boolean(),
    maxTimestamp: timestampSchema,
    serverTime: timestampSchema,
  })
  .meta({ id: 'PullResponse' });
export type PullResponse = z.infer<typeof pullResponseSchema>;
