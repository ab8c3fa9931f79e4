import { z } from 'zod';
import { ENTITY_DEFINITIONS } from './entities.js';
import { changeSchema, type Change, type RejectedChange } from './schemas.js';

/** Reads what it can of an invalid change, so that the reply can name the change and carry its row. */
const changeReferenceSchema = z
  .object({
    changeId: changeSchema.shape.changeId.catch(''),
    entity: changeSchema.shape.entity.nullable().catch(null),
    id: changeSchema.shape.id.nullable().catch(null),
  })
  .catch({ changeId: '', entity: null, id: null });

/** `index` is the position in the push. */
export type IndexedChange = Change & { index: number };
export type Rejection = z.infer<typeof changeReferenceSchema> & { index: number; code: RejectedChange['code'] };

function parseChange(input: unknown): Change | null {
  const { data: change } = changeSchema.safeParse(input);
  if (!change) return null;

  const { schemas, defaults } = ENTITY_DEFINITIONS[change.entity];
  const inputFields = change.operation === 'create' ? { ...defaults, ...change.fields } : change.fields;
  const fields = schemas[change.operation]?.safeParse(inputFields).data;
  return fields ? { ...change, fields } : null;
}

/** Splits a push into its valid changes, with defaults filled in and unknown fields removed, and its invalid ones. */
export function parseChanges(inputs: unknown[]): { changes: IndexedChange[]; rejections: Rejection[] } {
  const changes: IndexedChange[] = [];
  const rejections: Rejection[] = [];
  for (const [index, input] of inputs.entries()) {
    const change = parseChange(input);
    if (change) changes.push({ ...change, index });
    else rejections.push({ ...changeReferenceSchema.parse(input), index, code: 'invalidChange' });
  }
  return { changes, rejections };
}
