import pick from 'lodash/pick';

import type { Change, EntityName, FieldsByEntity } from '@/lib/api/types';

import type { Row } from './rows';
import { createSortKey } from './sortKey';

type EntityDraft<Entity extends EntityName> = { entity: Entity; id: string } & (
  | { operation: 'create'; fields: FieldsByEntity[Entity] }
  | { operation: 'update'; fields: Partial<FieldsByEntity[Entity]> }
);

/** A `Change` before `commitChanges` has given it an id, a timestamp and a device id. */
export type ChangeDraft =
  | { [Entity in EntityName]: EntityDraft<Entity> }[EntityName]
  | { entity: 'group'; id: string; operation: 'purge'; fields: Record<string, never> };

export function buildDeletion(entity: Exclude<EntityName, 'user'>, id: string, deletedAt: string): ChangeDraft {
  return { entity, operation: 'update', id, fields: { deletedAt } };
}

export function buildRestoration(entity: Exclude<EntityName, 'user'>, id: string): ChangeDraft {
  return { entity, operation: 'update', id, fields: { deletedAt: null } };
}

/** Returns the defined `fields` that differ from `row`. Sending the others could overwrite another device's edits. */
export function pickChangedFields<Fields extends object>(row: NoInfer<Fields>, fields: Fields): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const key in fields) {
    if (fields[key] !== undefined && fields[key] !== row[key]) changedFields[key] = fields[key];
  }
  return changedFields;
}

/** Adds the fields that are derived on the device and never synced. */
export function addLocalFields<Fields extends object>(entity: EntityName, fields: Fields): Fields {
  return entity === 'player' && 'name' in fields ? { ...fields, sortKey: createSortKey(String(fields.name)) } : fields;
}

/** Returns `rowsById` after `changes`, in order. A change to an absent row has no effect unless it creates the row. */
export function applyChanges(rowsById: ReadonlyMap<string, Row>, changes: Change[]): Map<string, Row> {
  const result = new Map(rowsById);
  for (const change of changes) {
    const row = result.get(change.id);
    // The user exists on the server before the first pull delivers its row.
    if (row || change.operation === 'create' || change.entity === 'user') {
      const updatedAt = new Date(change.timestamp).toISOString();
      result.set(change.id, { ...row, ...getStoredFields(change), id: change.id, updatedAt });
    }
  }
  return result;
}

function getStoredFields(change: Change): object {
  // The content stays until a pull confirms the purge, which the server rejects if another device restored the group.
  if (change.operation === 'purge') return { isPurged: true };
  // The server sets `purgeAt` when it receives the deletion.
  if (change.entity === 'group' && 'deletedAt' in change.fields) return { ...change.fields, purgeAt: null };
  return addLocalFields(change.entity, change.fields);
}

/** Returns the changes that undo `draft`, given its row as it was before. */
export function invertChange(draft: ChangeDraft, previousRow: Row | undefined, now: string): ChangeDraft[] {
  // If a `create` reused a deleted team's id, restoring that row's values would rename a team that points keep visible.
  const isNewRow = draft.operation === 'create' && (!previousRow || previousRow.deletedAt !== null);
  if (isNewRow && draft.entity !== 'user') return [buildDeletion(draft.entity, draft.id, now)];
  return previousRow ? [Object.assign({}, draft, { fields: pick(previousRow, Object.keys(draft.fields)) })] : [];
}
