import { z } from 'zod';

/** Lower-cased as PostgreSQL returns it, so that ids compare equal as strings. */
export const idSchema = z.guid().toLowerCase().meta({ format: 'uuid' });

/** Text that PostgreSQL can store. zod, like `char_length`, counts code points. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .min(minLength)
    .max(maxLength)
    .refine((text) => text.isWellFormed() && !text.includes('\0'), 'must not contain NUL or a lone surrogate');
}

const dateTimeSchema = z.iso
  .datetime({ precision: 3 })
  .refine((dateTime) => !dateTime.startsWith('0000'), 'year must be at least 1')
  // The date-time format alone would also allow offsets and other precisions.
  .meta({ pattern: String.raw`\.\d{3}Z$` });
const deletedAtSchema = dateTimeSchema.nullable();

export const userFieldsSchema = z
  .object({ defaultView: z.enum(['badges', 'teams', 'list']) })
  .meta({ id: 'UserFields' });

export const groupFieldsSchema = z
  .object({
    name: createTextSchema(1, 60),
    teamNameStyle: z.enum(['colours', 'numbers']),
    createdAt: dateTimeSchema,
    deletedAt: deletedAtSchema,
  })
  .meta({ id: 'GroupFields' });

export const playerFieldsSchema = z
  .object({
    groupId: idSchema,
    name: createTextSchema(1, 80),
    gender: z.enum(['female', 'male', 'other', 'unset']),
    strength: z.int().min(1).max(5),
    active: z.boolean(),
    source: z.enum(['manual', 'file', 'classroom', 'contacts']),
    externalId: createTextSchema(0, 255).nullable(),
    teamId: idSchema.nullable(),
    order: z.int().min(0).max(2_147_483_647),
    previousTeamKeys: z.array(createTextSchema(1, 32)).max(8),
    deletedAt: deletedAtSchema,
  })
  .meta({ id: 'PlayerFields' });

export const teamFieldsSchema = z
  .object({
    groupId: idSchema,
    name: createTextSchema(1, 40),
    colour: z.string().regex(/^#[0-9A-Fa-f]{6}$/),
    order: z.int().min(0).max(99),
    deletedAt: deletedAtSchema,
  })
  .meta({ id: 'TeamFields' });

export const pointEntryFieldsSchema = z
  .object({
    teamId: idSchema,
    delta: z.int().min(-999).max(999),
    reason: createTextSchema(0, 80).nullable(),
    createdAt: dateTimeSchema,
    createdByDevice: createTextSchema(1, 64),
    deletedAt: deletedAtSchema,
  })
  .meta({ id: 'PointEntryFields' });

export const ruleFieldsSchema = z
  .object({
    groupId: idSchema,
    playerAId: idSchema,
    playerBId: idSchema,
    kind: z.enum(['apart', 'together']),
    deletedAt: deletedAtSchema,
  })
  .meta({ id: 'CompatibilityRuleFields' });

export const presetFieldsSchema = z
  .object({
    mode: z.enum(['countdown', 'stopwatch']),
    seconds: z.int().min(1).max(5940),
    endSoundId: createTextSchema(1, 40),
    deletedAt: deletedAtSchema,
  })
  .meta({ id: 'TimerPresetFields' });

const rowShape = { id: idSchema, updatedAt: dateTimeSchema };

export const userSchema = z
  .object({ ...rowShape, ...userFieldsSchema.shape, email: z.email(), createdAt: dateTimeSchema })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const groupSchema = z
  .object({
    ...rowShape,
    ...groupFieldsSchema.shape,
    ownerId: idSchema,
    purgeAt: dateTimeSchema.nullable().describe('30 days after the server received the deletion.'),
  })
  .meta({ id: 'Group' });

export const playerSchema = z.object({ ...rowShape, ...playerFieldsSchema.shape }).meta({ id: 'Player' });

export const teamSchema = z.object({ ...rowShape, ...teamFieldsSchema.shape }).meta({ id: 'Team' });

export const pointEntrySchema = z.object({ ...rowShape, ...pointEntryFieldsSchema.shape }).meta({ id: 'PointEntry' });

export const ruleSchema = z.object({ ...rowShape, ...ruleFieldsSchema.shape }).meta({ id: 'CompatibilityRule' });

export const presetSchema = z
  .object({ ...rowShape, ...presetFieldsSchema.shape, ownerId: idSchema })
  .meta({ id: 'TimerPreset' });
